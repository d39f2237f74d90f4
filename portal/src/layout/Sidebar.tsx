import { Box, Stack } from '@mui/material';
import { House } from 'lucide-react';
import type { ReactElement } from 'react';
import { useLocation } from 'react-admin';
import { DEPARTMENT_LABELS, useContributions } from '../features/feature';
import { AccountMenu } from './AccountMenu';
import { SidebarGroup } from './SidebarGroup';
import { SidebarLink } from './SidebarLink';
import { Wordmark } from './Wordmark';

/** A longer menu expands only the department of the open page, or the first one. */
const MAX_EXPANDED_LINK_COUNT = 12;

interface SidebarProps {
  onNavigate: () => void;
}

export function Sidebar({ onNavigate }: SidebarProps): ReactElement {
  const sections = useContributions('sections');
  const [, routeName] = useLocation().pathname.split('/');
  const currentName =
    sections.find(({ name }) => name === routeName)?.parentName ?? routeName;
  const links = sections.flatMap(({ name, menu }) =>
    menu
      ? [{ ...menu, path: `/${name}`, isCurrent: name === currentName }]
      : [],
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
        <SidebarLink
          path="/"
          label="Início"
          icon={House}
          isCurrent={!routeName}
        />
        {groups.map(({ label, groupLinks }, index) => (
          <SidebarGroup
            key={label}
            label={label}
            links={groupLinks}
            isExpandedByDefault={
              links.length <= MAX_EXPANDED_LINK_COUNT ||
              groupLinks.some(link => link.isCurrent) ||
              (!routeName && index === 0)
            }
          />
        ))}
      </Box>
      <AccountMenu />
    </Stack>
  );
}
