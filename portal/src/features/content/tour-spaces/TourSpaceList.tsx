import { Rotate3d } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import type { Schemas } from '../../../api/client';
import { NewRecordButton } from '../../../components/actions/NewRecordButton';
import { TitleCell } from '../../../components/fields/TitleCell';
import { ListPage } from '../../../components/pages/ListPage';
import { Thumbnail } from '../images/Thumbnail';
import { VisibilityField } from '../publication/visibility';

const Column = DataTable.Col<Schemas['StaffTourSpace']>;

export function TourSpaceList(): ReactElement {
  const createButton = <NewRecordButton label="Novo espaço" />;
  return (
    <ListPage
      title="Tour virtual"
      description="Os espaços que podem ser visitados em 360°."
      actions={createButton}
      empty={{
        icon: Rotate3d,
        title: 'Nenhum espaço ainda',
        description: 'Envie uma foto 360° da sede ou do clube.',
        action: createButton,
      }}
    >
      <DataTable rowClick="edit">
        <Column
          label="Espaço"
          render={space => (
            <TitleCell
              title={space.name}
              caption={space.description}
              to={`/tour-spaces/${space.id}`}
              leading={<Thumbnail image={space.panorama} />}
            />
          )}
        />
        <Column label="Ordem" source="position" />
        <Column label="Situação" field={VisibilityField} />
      </DataTable>
    </ListPage>
  );
}
