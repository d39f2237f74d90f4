import { BadgePercent } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import type { Schemas } from '../../../api/client';
import { NewRecordButton } from '../../../components/actions/NewRecordButton';
import { TitleCell } from '../../../components/fields/TitleCell';
import { ListPage } from '../../../components/pages/ListPage';
import { SearchFilter } from '../../../components/inputs/SearchFilter';
import { CategoryInput } from '../categories/CategoryInput';
import { Thumbnail } from '../images/Thumbnail';
import { VisibilityField } from '../publication/visibility';

const Column = DataTable.Col<Schemas['StaffBenefit']>;

export function BenefitList(): ReactElement {
  const createButton = <NewRecordButton label="Novo benefício" />;
  return (
    <ListPage
      title="Benefícios"
      description="Convênios e descontos para quem mostra a carteirinha."
      actions={createButton}
      filters={
        <>
          <SearchFilter placeholder="Estabelecimento ou vantagem" />
          <CategoryInput kind="benefit" emptyText="Todas" />
        </>
      }
      empty={{
        icon: BadgePercent,
        title: 'Nenhum benefício ainda',
        description: 'Cadastre o primeiro convênio do sindicato.',
        action: createButton,
      }}
    >
      <DataTable rowClick="edit">
        <Column
          label="Convênio"
          render={benefit => (
            <TitleCell
              title={benefit.partnerName}
              caption={benefit.category}
              to={`/benefits/${benefit.id}`}
              leading={<Thumbnail image={benefit.logo} width={44} />}
            />
          )}
        />
        <Column label="Desconto" source="discount" />
        <Column label="Situação" field={VisibilityField} />
      </DataTable>
    </ListPage>
  );
}
