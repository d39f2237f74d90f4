import { UsersRound } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import type { Schemas } from '../../../api/client';
import { NewRecordButton } from '../../../components/actions/NewRecordButton';
import { TitleCell } from '../../../components/fields/TitleCell';
import { ListPage } from '../../../components/pages/ListPage';
import { PersonAvatar } from '../../../components/fields/PersonAvatar';

const Column = DataTable.Col<Schemas['StaffLeader']>;

export function LeaderList(): ReactElement {
  const createButton = <NewRecordButton label="Novo dirigente" />;
  return (
    <ListPage
      title="Diretoria"
      description="Quem aparece na tela sobre o sindicato."
      actions={createButton}
      empty={{
        icon: UsersRound,
        title: 'Nenhum dirigente ainda',
        description: 'Apresente a diretoria com nome, cargo e foto.',
        action: createButton,
      }}
    >
      <DataTable rowClick="edit">
        <Column
          label="Nome"
          render={leader => (
            <TitleCell
              title={leader.name}
              to={`/leaders/${leader.id}`}
              leading={
                <PersonAvatar
                  name={leader.name}
                  photoUrl={leader.photo?.thumbnailUrl}
                />
              }
            />
          )}
        />
        <Column label="Cargo" source="role" />
        <Column label="Ordem" source="position" />
      </DataTable>
    </ListPage>
  );
}
