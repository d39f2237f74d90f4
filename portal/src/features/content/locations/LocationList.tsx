import { MapPin } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import type { Schemas } from '../../../api/client';
import { NewRecordButton } from '../../../components/actions/NewRecordButton';
import { TitleCell } from '../../../components/fields/TitleCell';
import { ListPage } from '../../../components/pages/ListPage';
import { formatAddress } from '../../../utils/formats';
import { VisibilityField } from '../publication/visibility';
import { LOCATION_KIND_LABELS } from './location-kinds';

const Column = DataTable.Col<Schemas['StaffLocation']>;

export function LocationList(): ReactElement {
  const createButton = <NewRecordButton label="Novo local" />;
  return (
    <ListPage
      title="Locais"
      description="Os endereços do mapa “Onde estamos”."
      actions={createButton}
      empty={{
        icon: MapPin,
        title: 'Nenhum local ainda',
        description: 'Comece pela sede do sindicato.',
        action: createButton,
      }}
    >
      <DataTable rowClick="edit">
        <Column
          label="Local"
          render={location => (
            <TitleCell
              title={location.name}
              caption={formatAddress(location.address)}
              to={`/locations/${location.id}`}
            />
          )}
        />
        <Column
          label="Tipo"
          render={location => LOCATION_KIND_LABELS[location.kind]}
        />
        <Column label="Situação" field={VisibilityField} />
      </DataTable>
    </ListPage>
  );
}
