import type { ReactElement } from 'react';
import {
  AutocompleteInput,
  ReferenceInput,
  type AutocompleteInputProps,
} from 'react-admin';

/** Finds an employer by name or CNPJ, and holds the employer's id. */
export function EmployerPicker({
  source = 'employerId',
  ...props
}: AutocompleteInputProps): ReactElement {
  return (
    <ReferenceInput source={source} reference="employers" perPage={15}>
      <AutocompleteInput
        label="Empresa"
        optionText="name"
        TextFieldProps={{ placeholder: 'Nome ou CNPJ' }}
        {...props}
      />
    </ReferenceInput>
  );
}
