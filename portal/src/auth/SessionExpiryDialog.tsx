import { Alert, Button } from '@mui/material';
import { useMutation, useQuery } from '@tanstack/react-query';
import { LockKeyhole } from 'lucide-react';
import type { ReactElement } from 'react';
import { Form, PasswordInput, required, useLogout } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import { refetchFailedQueries, sessionExpiryQuery } from '../api/query-client';
import { DialogButtons, PanelDialog } from '../components/actions/PanelDialog';
import { authProvider } from './auth-provider';
import { useStaffAccount } from './session';

/** Hides the page behind a password prompt while the session is expired, which keeps typed text. */
export function SessionExpiryDialog(): ReactElement | null {
  const { email } = useStaffAccount();
  const logout = useLogout();
  const { data: isExpired } = useQuery(sessionExpiryQuery);
  const signIn = useMutation({
    mutationFn: ({ password }: FieldValues) =>
      authProvider.login({ email, password }),
    onSuccess: refetchFailedQueries,
  });

  if (!isExpired) {
    return null;
  }
  return (
    <PanelDialog
      hidesPage
      icon={LockKeyhole}
      title="Sua sessão terminou"
      description={`Digite a senha de ${email} para continuar de onde parou.`}
    >
      <Form
        noValidate
        disableInvalidFormNotification
        onSubmit={(values: FieldValues) => signIn.mutate(values)}
      >
        <PasswordInput
          source="password"
          label="Senha"
          autoComplete="current-password"
          autoFocus
          validate={required()}
        />
        {signIn.error && (
          <Alert severity="error" sx={{ mb: 2 }}>
            {signIn.error.message}
          </Alert>
        )}
        <DialogButtons>
          <Button
            variant="outlined"
            onClick={() => logout({}, '/login', false)}
          >
            Usar outra conta
          </Button>
          <Button type="submit" variant="contained" loading={signIn.isPending}>
            Entrar
          </Button>
        </DialogButtons>
      </Form>
    </PanelDialog>
  );
}
