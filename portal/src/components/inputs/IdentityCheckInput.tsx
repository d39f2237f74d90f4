import type { ReactElement } from 'react';
import { BooleanInput } from 'react-admin';

function validateConfirmation(isConfirmed: boolean): string | undefined {
  return isConfirmed ? undefined : 'Confirme a identidade para continuar.';
}

/** The required `identityConfirmed` of an action that an unauthenticated person requested. */
export function IdentityCheckInput(): ReactElement {
  return (
    <BooleanInput
      source="identityConfirmed"
      label="Conferi a identidade desta pessoa"
      helperText="Peça um documento com foto."
      validate={validateConfirmation}
      sx={{ mb: 2 }}
    />
  );
}
