import { useMutation } from '@tanstack/react-query';
import { useRef, type ChangeEvent, type ReactElement } from 'react';
import { required, SelectInput, TextInput } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { listReplacedParts } from '../../../../src/utils/address-lookup';
import { STATE_CODES } from '../../../../src/utils/states';
import { api, unwrapData, type Schemas } from '../../api/client';
import { extractDigits } from '../../utils/formats';
import { FieldRow } from './FieldRow';
import { PostalCodeInput } from './masked-inputs';

const POSTAL_CODE_LENGTH = 8;
const STATE_CHOICES = STATE_CODES.map(state => ({ id: state, name: state }));

interface PostalCodeLookup {
  hasFailed: boolean;
  onChange: (event: ChangeEvent<HTMLInputElement>) => void;
}

/** Fills the address from a complete postal code, except the parts edited while it loaded. */
function usePostalCodeLookup(source: string): PostalCodeLookup {
  const { getFieldState, getValues, setValue } = useFormContext();
  const lookedUpAddress = useRef<Schemas['PostalCodeAddress']>(null);
  const lookup = useMutation({
    mutationFn: (code: string) =>
      unwrapData(api.GET('/cep/{code}', { params: { path: { code } } })),
  });

  function onChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const code = extractDigits(target.value);
    lookup.reset();
    if (code.length !== POSTAL_CODE_LENGTH) {
      return;
    }
    const initial = { ...getValues(source) };
    lookup.mutate(code, {
      onSuccess: found => {
        const parts = listReplacedParts({
          found,
          initial,
          previous: lookedUpAddress.current,
          current: getValues(source),
          isDirty: part => getFieldState(`${source}.${part}`).isDirty,
        });
        for (const part of parts) {
          setValue(`${source}.${part}`, found[part], {
            shouldDirty: true,
            shouldValidate: found[part] !== null,
          });
        }
        lookedUpAddress.current = found;
      },
    });
  }

  return { hasFailed: lookup.isError, onChange };
}

interface AddressInputsProps {
  source?: string;
  isRequired?: boolean;
}

export function AddressInputs({
  source = 'address',
  isRequired = false,
}: AddressInputsProps): ReactElement {
  const validate = isRequired ? required() : undefined;
  const lookup = usePostalCodeLookup(source);
  return (
    <>
      <FieldRow columns="1fr 3fr 1fr">
        <PostalCodeInput
          source={`${source}.postalCode`}
          label="CEP"
          validate={validate}
          onChange={lookup.onChange}
        />
        <TextInput
          source={`${source}.street`}
          label="Rua"
          validate={validate}
          helperText={
            lookup.hasFailed
              ? 'CEP não encontrado. Preencha o endereço à mão.'
              : undefined
          }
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
