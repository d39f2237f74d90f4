import type { ReactElement } from 'react';
import { required, TextInput } from 'react-admin';
import { DeleteRecordButton } from '../../components/actions/DeleteRecordButton';
import { FieldRow } from '../../components/inputs/FieldRow';
import { CnpjInput } from '../../components/inputs/masked-inputs';
import { CreatePage, EditPage } from '../../components/pages/RecordFormPages';
import { SectionCard } from '../../components/pages/SectionCard';

function EmployerInputs(): ReactElement {
  return (
    <SectionCard
      title="Dados da empresa"
      description="O nome aparece na carteirinha dos sócios."
    >
      <FieldRow columns="2fr 1fr">
        <TextInput source="name" label="Nome" autoFocus validate={required()} />
        <CnpjInput source="cnpj" label="CNPJ" />
      </FieldRow>
    </SectionCard>
  );
}

export function EmployerCreate(): ReactElement {
  return (
    <CreatePage title="Nova empresa">
      <EmployerInputs />
    </CreatePage>
  );
}

export function EmployerEdit(): ReactElement {
  return (
    <EditPage
      title="Editar empresa"
      actions={
        <DeleteRecordButton
          title="Excluir esta empresa?"
          description="Só é possível excluir uma empresa sem sócios e sem mensalidades em aberto."
        />
      }
    >
      <EmployerInputs />
    </EditPage>
  );
}
