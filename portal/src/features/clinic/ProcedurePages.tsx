import { ClipboardList, Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import {
  BooleanInput,
  DataTable,
  maxValue,
  minValue,
  NumberInput,
  required,
  TextInput,
} from 'react-admin';
import type { Schemas } from '../../api/client';
import { LinkButton } from '../../components/actions/LinkButton';
import { StatusChip } from '../../components/feedback/StatusChip';
import { TitleCell } from '../../components/fields/TitleCell';
import { FieldRow } from '../../components/inputs/FieldRow';
import { ListPage } from '../../components/pages/ListPage';
import { CreatePage, EditPage } from '../../components/pages/RecordFormPages';
import { SectionCard } from '../../components/pages/SectionCard';
import { getActivityChip, SPECIALTY_LABELS } from './labels';
import { SpecialtySelect } from './SpecialtySelect';

const Column = DataTable.Col<Schemas['ProcedureDetail']>;

export function ProcedureList(): ReactElement {
  return (
    <ListPage
      title="Procedimentos"
      description="Os atendimentos que o sócio pode marcar."
      actions={
        <LinkButton
          to="/procedures/create"
          label="Novo procedimento"
          icon={Plus}
          variant="contained"
        />
      }
      empty={{
        icon: ClipboardList,
        title: 'Nenhum procedimento ainda',
        description: 'Comece por "Consulta clínica" ou "Limpeza dental".',
      }}
    >
      <DataTable rowClick="edit">
        <Column
          label="Procedimento"
          render={({ id, name, specialty }) => (
            <TitleCell
              title={name}
              caption={SPECIALTY_LABELS[specialty]}
              to={`/procedures/${id}`}
            />
          )}
        />
        <Column label="Duração" render={item => `${item.durationMin} min`} />
        <Column
          label="Situação"
          render={({ active }) => <StatusChip {...getActivityChip(active)} />}
        />
      </DataTable>
    </ListPage>
  );
}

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
