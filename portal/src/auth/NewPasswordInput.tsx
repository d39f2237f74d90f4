import type { ReactElement } from 'react';
import { minLength, PasswordInput, required } from 'react-admin';

const MINIMUM_LENGTH = 8;

export function NewPasswordInput({
  source,
  label,
}: {
  source: string;
  label: string;
}): ReactElement {
  return (
    <PasswordInput
      source={source}
      label={label}
      autoComplete="new-password"
      helperText={`Pelo menos ${MINIMUM_LENGTH} caracteres.`}
      validate={[required(), minLength(MINIMUM_LENGTH)]}
    />
  );
}
