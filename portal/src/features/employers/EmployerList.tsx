import { Store } from 'lucide-react';
import type { MouseEvent, ReactElement } from 'react';
import { DataTable, Link } from 'react-admin';
import type { Schemas } from '../../api/client';
import { NewRecordButton } from '../../components/actions/NewRecordButton';
import { CnpjField } from '../../components/fields/formatted-fields';
import { TitleCell } from '../../components/fields/TitleCell';
import { SearchFilter } from '../../components/inputs/SearchFilter';
import { ListPage } from '../../components/pages/ListPage';
import { formatQuantity } from '../../utils/formats';
import { getFilteredListPath } from '../../utils/paths';

const Column = DataTable.Col<Schemas['EmployerSummary']>;

function renderMemberLink({
  id,
  activeMemberCount,
}: Schemas['EmployerSummary']): ReactElement {
  return (
    <Link
      to={getFilteredListPath('members', { employerId: id, status: 'active' })}
      onClick={(event: MouseEvent) => event.stopPropagation()}
    >
      {formatQuantity(activeMemberCount, 'sócio')}
    </Link>
  );
}

export function EmployerList(): ReactElement {
  return (
    <ListPage
      title="Empresas"
      description="Onde os sócios trabalham."
      actions={<NewRecordButton label="Nova empresa" />}
      filters={<SearchFilter placeholder="Nome ou CNPJ" />}
      empty={{
        icon: Store,
        title: 'Nenhuma empresa ainda',
        description:
          'Cadastre a primeira em "Nova empresa" ou importe a planilha de sócios.',
      }}
    >
      <DataTable rowClick="edit">
        <Column
          label="Empresa"
          render={employer => (
            <TitleCell title={employer.name} to={`/employers/${employer.id}`} />
          )}
        />
        <Column source="cnpj" label="CNPJ" field={CnpjField} />
        <Column label="Sócios ativos" align="right" render={renderMemberLink} />
      </DataTable>
    </ListPage>
  );
}
