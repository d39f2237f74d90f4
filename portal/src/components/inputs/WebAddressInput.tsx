import type { ReactElement } from 'react';
import { regex, TextInput, type TextInputProps } from 'react-admin';
import { useFormContext } from 'react-hook-form';

const validateWebAddress = regex(
  /^\s*https?:\/\/\S+\s*$/,
  'Cole o endereço completo, começando com https://',
);

export function WebAddressInput(props: TextInputProps): ReactElement {
  const { getValues, setValue } = useFormContext();

  function addMissingScheme(): void {
    const address: string = getValues(props.source)?.trim() ?? '';
    if (/^[\w-]+(\.[\w-]+)+(\/|$)/.test(address)) {
      setValue(props.source, `https://${address}`, { shouldValidate: true });
    }
  }

  return (
    <TextInput
      type="url"
      placeholder="https://"
      validate={validateWebAddress}
      onBlur={addMissingScheme}
      {...props}
    />
  );
}
