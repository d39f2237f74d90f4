import { ListItemButton } from '@mui/material';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { LinkBase } from 'react-admin';
import { SCROLL_TO_TOP } from '../utils/paths';

export interface SidebarLinkProps {
  path: string;
  label: string;
  icon: LucideIcon;
  isCurrent: boolean;
}

export function SidebarLink({
  path,
  label,
  icon: Icon,
  isCurrent,
}: SidebarLinkProps): ReactElement {
  return (
    <ListItemButton
      component={LinkBase}
      to={path}
      state={SCROLL_TO_TOP}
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
