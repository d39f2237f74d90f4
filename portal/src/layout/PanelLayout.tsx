import {
  Box,
  CssBaseline,
  Drawer,
  IconButton,
  Stack,
  useMediaQuery,
} from '@mui/material';
import { Menu } from 'lucide-react';
import { Suspense, useState, type ReactElement, type ReactNode } from 'react';
import { SkipNavigationButton } from 'react-admin';
import { SessionExpiryDialog } from '../auth/SessionExpiryDialog';
import { PageSkeleton } from '../components/feedback/skeletons';
import { OfflineBanner } from './OfflineBanner';
import { PageErrorBoundary } from './PageErrorBoundary';
import { Sidebar } from './Sidebar';
import { Wordmark } from './Wordmark';

const SIDEBAR_WIDTH = { xs: '264px', md: '216px', lg: '264px' };

interface PanelLayoutProps {
  children: ReactNode;
}

export function PanelLayout({ children }: PanelLayoutProps): ReactElement {
  const isWide = useMediaQuery(theme => theme.breakpoints.up('md'), {
    noSsr: true,
  });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = (): void => setIsMenuOpen(false);
  return (
    <Suspense>
      <CssBaseline enableColorScheme />
      <SkipNavigationButton />
      <SessionExpiryDialog />
      <Drawer
        variant={isWide ? 'permanent' : 'temporary'}
        open={isMenuOpen}
        onClose={closeMenu}
        slotProps={{ paper: { sx: { width: SIDEBAR_WIDTH, border: 0 } } }}
      >
        <Sidebar onNavigate={closeMenu} />
      </Drawer>
      {!isWide && (
        <Stack component="header" direction="row" gap={1} p={1}>
          <IconButton
            aria-label="Abrir menu"
            size="large"
            onClick={() => setIsMenuOpen(true)}
          >
            <Menu />
          </IconButton>
          <Wordmark />
        </Stack>
      )}
      <Box
        component="main"
        id="main-content"
        ml={isWide ? SIDEBAR_WIDTH : 0}
        sx={{ outline: 0 }}
      >
        <OfflineBanner />
        <Box
          maxWidth={1320}
          mx="auto"
          px={{ xs: 2, lg: 4 }}
          py={{ xs: 2, md: 3, lg: 4 }}
        >
          <PageErrorBoundary>
            <Suspense fallback={<PageSkeleton />}>{children}</Suspense>
          </PageErrorBoundary>
        </Box>
      </Box>
    </Suspense>
  );
}
