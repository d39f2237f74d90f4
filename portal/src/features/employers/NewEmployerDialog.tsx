import { Store } from 'lucide-react';
import type { ReactElement } from 'react';
import { TextInput, useCreateSuggestionContext } from 'react-admin';
import { api, unwrapData, type Schemas } from '../../api/client';
import { ActionDialog } from '../../components/actions/ActionDialog';
import { CnpjInput } from '../../components/inputs/masked-inputs';
import { requireText } from '../../components/inputs/validators';

/** The `create` element of an `EmployerPicker`: registers the typed name and selects it. */
export function NewEmployerDialog(): ReactElement {
  const { filter, onCreate, onCancel } = useCreateSuggestionContext();
  return (
    <ActionDialog
      icon={Store}
      title="Nova empresa"
      description="O nome aparece na carteirinha dos sócios."
      confirmLabel="Cadastrar empresa"
      defaultValues={{ name: filter }}
      onSubmit={(body: Schemas['EmployerInput']) =>
        unwrapData(api.POST('/staff/employers', { body }))
      }
      onSuccess={onCreate}
      onClose={onCancel}
      refetchesPage={false}
    >
      <TextInput
        source="name"
        label="Nome"
        autoFocus
        validate={requireText(120)}
      />
      <CnpjInput source="cnpj" label="CNPJ" />
    </ActionDialog>
  );
}
