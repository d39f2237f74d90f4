import { Box, ListItemButton, Stack, Typography } from '@mui/material';
import { House, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { LinkBase, useLocation } from 'react-admin';
import { DEPARTMENT_LABELS, useContributions } from '../features/feature';
import { AccountMenu } from './AccountMenu';
import { Wordmark } from './Wordmark';

interface SidebarLinkProps {
  path: string;
  label: string;
  icon: LucideIcon;
}

function SidebarLink({
  path,
  label,
  icon: Icon,
}: SidebarLinkProps): ReactElement {
  const { pathname } = useLocation();
  const isCurrent = pathname === path || pathname.startsWith(`${path}/`);
  return (
    <ListItemButton
      component={LinkBase}
      to={path}
      aria-current={isCurrent ? 'page' : undefined}
      sx={{
        gap: 1.5,
        minHeight: 38,
        py: 0.5,
        px: 1.5,
        borderRadius: 99,
        typography: 'body2',
        fontWeight: 600,
        '&[aria-current]': {
          bgcolor: 'tokens.accent',
          color: 'tokens.onAccent',
        },
      }}
    >
      <Icon size={19} style={{ flexShrink: 0 }} />
      {label}
    </ListItemButton>
  );
}

interface SidebarProps {
  onNavigate: () => void;
}

export function Sidebar({ onNavigate }: SidebarProps): ReactElement {
  const links = useContributions('sections').flatMap(({ name, menu }) =>
    menu ? [{ ...menu, path: `/${name}` }] : [],
  );
  const groups = Object.entries(DEPARTMENT_LABELS)
    .map(([department, label]) => ({
      label,
      groupLinks: links.filter(link => link.department === department),
    }))
    .filter(({ groupLinks }) => groupLinks.length > 0);
  return (
    <Stack component="aside" height="100%" bgcolor="tokens.surface">
      <Box px={3} pt={3} pb={2}>
        <Wordmark />
      </Box>
      <Box
        component="nav"
        aria-label="Menu principal"
        onClick={onNavigate}
        sx={{
          flex: 1,
          px: 1.5,
          py: 0.5,
          overflowY: 'auto',
          scrollbarWidth: 'thin',
        }}
      >
        <SidebarLink path="/" label="Início" icon={House} />
        {groups.map(({ label, groupLinks }) => (
          <Box key={label} role="group" aria-label={label} mt={2}>
            <Typography
              variant="caption"
              component="p"
              color="textSecondary"
              fontWeight={600}
              px={1.5}
              mb={0.5}
            >
              {label}
            </Typography>
            {groupLinks.map(link => (
              <SidebarLink key={link.path} {...link} />
            ))}
          </Box>
        ))}
      </Box>
      <AccountMenu />
    </Stack>
  );
}
