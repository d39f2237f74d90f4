import { ClipboardList } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import type { Schemas } from '../../api/client';
import { NewRecordButton } from '../../components/actions/NewRecordButton';
import { StatusChip } from '../../components/feedback/StatusChip';
import { TitleCell } from '../../components/fields/TitleCell';
import { ListPage } from '../../components/pages/ListPage';
import { getActivityChip, SPECIALTY_LABELS } from './clinic-labels';

const Column = DataTable.Col<Schemas['ProcedureDetail']>;

export function ProcedureList(): ReactElement {
  return (
    <ListPage
      title="Procedimentos"
      description="Os atendimentos que o sócio pode marcar."
      actions={<NewRecordButton label="Novo procedimento" />}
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
