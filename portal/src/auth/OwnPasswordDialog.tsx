import { LockKeyhole } from 'lucide-react';
import type { ReactElement } from 'react';
import { PasswordInput, required } from 'react-admin';
import { api, type Schemas } from '../api/client';
import { ActionDialog } from '../components/actions/ActionDialog';
import { NewPasswordInput } from './NewPasswordInput';

export function OwnPasswordDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  return (
    <ActionDialog
      icon={LockKeyhole}
      title="Trocar minha senha"
      description="Sua conta será desconectada dos outros computadores."
      confirmLabel="Trocar senha"
      onSubmit={(body: Schemas['StaffPasswordChange']) =>
        api.PUT('/staff/auth/password', { body })
      }
      successMessage="Senha trocada."
      onClose={onClose}
    >
      <PasswordInput
        source="currentPassword"
        label="Senha atual"
        autoComplete="current-password"
        autoFocus
        validate={required()}
      />
      <NewPasswordInput source="newPassword" label="Nova senha" />
    </ActionDialog>
  );
}
