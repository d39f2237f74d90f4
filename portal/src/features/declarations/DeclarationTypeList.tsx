import { FileCog } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';

import type { Schemas } from '../../api/client';
import { NewRecordButton } from '../../components/actions/NewRecordButton';
import { StatusChip } from '../../components/feedback/StatusChip';
import { TitleCell } from '../../components/fields/TitleCell';
import { ListPage } from '../../components/pages/ListPage';

const Column = DataTable.Col<Schemas['StaffDeclarationType']>;

export function DeclarationTypeList(): ReactElement {
  return (
    <ListPage
      title="Tipos de declaração"
      description="O que o sócio pode pedir, e o texto de cada documento."
      backTo="/declarations"
      actions={<NewRecordButton label="Novo tipo" />}
      empty={{
        icon: FileCog,
        title: 'Nenhum tipo ainda',
        description: 'Cadastre o primeiro em "Novo tipo".',
      }}
    >
      <DataTable rowClick="edit">
        <Column
          label="Tipo"
          render={({ id, name, description }) => (
            <TitleCell
              title={name}
              caption={description}
              to={`/declaration-types/${id}`}
            />
          )}
        />
        <Column
          label="No aplicativo"
          render={({ isActive }) => (
            <StatusChip
              label={isActive ? 'Disponível' : 'Oculto'}
              tone={isActive ? 'success' : 'neutral'}
            />
          )}
        />
      </DataTable>
    </ListPage>
  );
}
