import {
  Box,
  createTheme,
  GlobalStyles,
  Portal,
  Stack,
  ThemeProvider,
  Typography,
} from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { useUnion } from '../../auth/session';
import { lightTheme } from '../../theme/panel-theme';
import { formatDateTime } from '../../utils/dates';

const paperTheme = createTheme(lightTheme);

const printStyles = {
  '@page': { margin: '16mm' },
  '@media screen': { '.print-sheet': { display: 'none' } },
  '@media print': {
    'html:root': { colorScheme: 'light' },
    'html body': { background: 'none', overflow: 'visible !important' },
    'body > :not(.print-sheet)': { display: 'none !important' },
  },
};

interface PrintSheetProps {
  title: string;
  children: ReactNode;
}

/** Invisible on screen. While mounted, it is all that prints, under the union's letterhead. */
export function PrintSheet({ title, children }: PrintSheetProps): ReactElement {
  const union = useUnion();
  return (
    <Portal>
      <ThemeProvider theme={paperTheme}>
        <GlobalStyles styles={printStyles} />
        <Box className="print-sheet" color="text.primary">
          <Stack
            direction="row"
            justifyContent="space-between"
            gap={2}
            pb={1}
            borderBottom={1}
          >
            <Typography fontWeight={700}>{union.name}</Typography>
            <Typography variant="caption">
              {formatDateTime(new Date().toISOString())}
            </Typography>
          </Stack>
          <Typography variant="h2" my={2}>
            {title}
          </Typography>
          {children}
        </Box>
      </ThemeProvider>
    </Portal>
  );
}
