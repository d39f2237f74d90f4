import type { ReactElement } from 'react';
import { required, SelectInput, TextInput } from 'react-admin';
import { FieldRow } from './FieldRow';
import { PostalCodeInput } from './masked-inputs';

const STATE_CHOICES =
  'AC AL AM AP BA CE DF ES GO MA MG MS MT PA PB PE PI PR RJ RN RO RR RS SC SE SP TO'
    .split(' ')
    .map(state => ({ id: state, name: state }));

interface AddressInputsProps {
  source?: string;
  isRequired?: boolean;
}

export function AddressInputs({
  source = 'address',
  isRequired = false,
}: AddressInputsProps): ReactElement {
  const validate = isRequired ? required() : undefined;
  return (
    <>
      <FieldRow columns="1fr 3fr 1fr">
        <PostalCodeInput
          source={`${source}.postalCode`}
          label="CEP"
          validate={validate}
        />
        <TextInput
          source={`${source}.street`}
          label="Rua"
          validate={validate}
        />
        <TextInput
          source={`${source}.number`}
          label="Número"
          validate={validate}
        />
      </FieldRow>
      <FieldRow columns="2fr 2fr 2fr 1fr">
        <TextInput source={`${source}.complement`} label="Complemento" />
        <TextInput
          source={`${source}.district`}
          label="Bairro"
          validate={validate}
        />
        <TextInput
          source={`${source}.city`}
          label="Cidade"
          validate={validate}
        />
        <SelectInput
          source={`${source}.state`}
          label="UF"
          choices={STATE_CHOICES}
          validate={validate}
        />
      </FieldRow>
    </>
  );
}
