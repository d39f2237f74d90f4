import type { ReactElement } from 'react';
import {
  BooleanInput,
  maxValue,
  minValue,
  NumberInput,
  required,
  TextInput,
} from 'react-admin';
import { FieldRow } from '../../components/inputs/FieldRow';
import { CreatePage, EditPage } from '../../components/pages/RecordFormPages';
import { SectionCard } from '../../components/pages/SectionCard';
import { SpecialtySelect } from './SpecialtySelect';

function ProcedureInputs(): ReactElement {
  return (
    <SectionCard title="Dados do procedimento">
      <TextInput source="name" label="Nome" autoFocus validate={required()} />
      <FieldRow>
        <SpecialtySelect />
        <NumberInput
          source="durationMin"
          label="Duração (minutos)"
          defaultValue={30}
          validate={[required(), minValue(5), maxValue(480)]}
        />
      </FieldRow>
      <BooleanInput
        source="active"
        label="Ativo"
        defaultValue
        helperText="Um procedimento inativo some do aplicativo."
      />
    </SectionCard>
  );
}

export function ProcedureCreate(): ReactElement {
  return (
    <CreatePage title="Novo procedimento">
      <ProcedureInputs />
    </CreatePage>
  );
}

export function ProcedureEdit(): ReactElement {
  return (
    <EditPage title="Editar procedimento">
      <ProcedureInputs />
    </EditPage>
  );
}
