import {
  Box,
  ButtonBase,
  ListItemIcon,
  Menu,
  MenuItem,
  Typography,
  useTheme,
} from '@mui/material';
import { ChevronsUpDown, LockKeyhole, LogOut, Moon, Sun } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useLogout, useNotify, useTheme as useThemeMode } from 'react-admin';
import { api } from '../api/client';
import { OwnPasswordDialog } from '../auth/OwnPasswordDialog';
import { ROLE_LABELS } from '../auth/roles';
import { useStaffAccount } from '../auth/session';
import { PersonAvatar } from '../components/fields/PersonAvatar';

export function AccountMenu(): ReactElement {
  const account = useStaffAccount();
  const logout = useLogout();
  const notify = useNotify();
  const isDark = useTheme().palette.mode === 'dark';
  const [, setThemeMode] = useThemeMode();
  const [anchor, setAnchor] = useState<HTMLElement | null>(null);
  const [isChangingPassword, setIsChangingPassword] = useState(false);

  function signOut(): void {
    api.POST('/staff/auth/logout').then(
      () => logout({}, '/login', false),
      (error: Error) => notify(error.message, { type: 'error' }),
    );
  }

  return (
    <Box p={1.5} borderTop={1} borderColor="divider">
      <ButtonBase
        aria-haspopup="menu"
        onClick={event => setAnchor(event.currentTarget)}
        sx={{
          width: '100%',
          gap: 1.5,
          p: 1,
          borderRadius: 1,
          textAlign: 'left',
        }}
      >
        <PersonAvatar name={account.name} />
        <Box flex={1} minWidth={0}>
          <Typography variant="body2" fontWeight={700} noWrap>
            {account.name}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {ROLE_LABELS[account.role]}
          </Typography>
        </Box>
        <ChevronsUpDown size={18} />
      </ButtonBase>
      <Menu
        anchorEl={anchor}
        open={anchor !== null}
        onClose={() => setAnchor(null)}
        onClick={() => setAnchor(null)}
        anchorOrigin={{ vertical: 'top', horizontal: 'left' }}
        transformOrigin={{ vertical: 'bottom', horizontal: 'left' }}
      >
        <MenuItem onClick={() => setThemeMode(isDark ? 'light' : 'dark')}>
          <ListItemIcon>
            {isDark ? <Sun size={20} /> : <Moon size={20} />}
          </ListItemIcon>
          {isDark ? 'Usar tema claro' : 'Usar tema escuro'}
        </MenuItem>
        <MenuItem onClick={() => setIsChangingPassword(true)}>
          <ListItemIcon>
            <LockKeyhole size={20} />
          </ListItemIcon>
          Trocar minha senha
        </MenuItem>
        <MenuItem onClick={signOut}>
          <ListItemIcon>
            <LogOut size={20} />
          </ListItemIcon>
          Sair
        </MenuItem>
      </Menu>
      {isChangingPassword && (
        <OwnPasswordDialog onClose={() => setIsChangingPassword(false)} />
      )}
    </Box>
  );
}
