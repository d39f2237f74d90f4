import type { ReactElement } from 'react';
import { regex, TextInput, type TextInputProps } from 'react-admin';

const validateWebAddress = regex(
  /^\s*https?:\/\/\S+\s*$/,
  'Cole o endereço completo, começando com https://',
);

export function WebAddressInput(props: TextInputProps): ReactElement {
  return (
    <TextInput
      type="url"
      placeholder="https://"
      validate={validateWebAddress}
      {...props}
    />
  );
}
