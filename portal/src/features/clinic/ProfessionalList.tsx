import { Stethoscope } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import type { Schemas } from '../../api/client';
import { NewRecordButton } from '../../components/actions/NewRecordButton';
import { StatusChip } from '../../components/feedback/StatusChip';
import { PersonAvatar } from '../../components/fields/PersonAvatar';
import { TitleCell } from '../../components/fields/TitleCell';
import { ListPage } from '../../components/pages/ListPage';
import { getActivityChip, SPECIALTY_LABELS } from './clinic-labels';

const Column = DataTable.Col<Schemas['ProfessionalProfile']>;

export function ProfessionalList(): ReactElement {
  return (
    <ListPage
      title="Profissionais"
      description="Médicos e dentistas que atendem os sócios."
      actions={<NewRecordButton label="Novo profissional" />}
      empty={{
        icon: Stethoscope,
        title: 'Nenhum profissional ainda',
        description:
          'Cadastre os profissionais e os procedimentos. Depois, abra os horários na agenda.',
      }}
    >
      <DataTable rowClick="edit">
        <Column
          label="Nome"
          render={({ id, name, practiceArea, photoUrl }) => (
            <TitleCell
              title={name}
              caption={practiceArea}
              to={`/professionals/${id}`}
              leading={<PersonAvatar name={name} photoUrl={photoUrl} />}
            />
          )}
        />
        <Column
          label="Especialidade"
          render={({ specialty }) => SPECIALTY_LABELS[specialty]}
        />
        <Column
          label="Situação"
          render={({ active }) => <StatusChip {...getActivityChip(active)} />}
        />
      </DataTable>
    </ListPage>
  );
}
