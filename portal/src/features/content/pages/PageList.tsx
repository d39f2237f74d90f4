import { FileText } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import type { Schemas } from '../../../api/client';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { TitleCell } from '../../../components/fields/TitleCell';
import { ListPage } from '../../../components/pages/ListPage';
import { VisibilityField } from '../publication/visibility';
import { PAGE_LABELS } from './page-labels';

const Column = DataTable.Col<Schemas['StaffPage']>;

export function PageList(): ReactElement {
  return (
    <ListPage
      title="Páginas"
      description="Os textos sobre o sindicato. Uma página em branco não aparece no aplicativo."
      empty={{
        icon: FileText,
        title: 'Nenhuma página',
        description: 'Atualize a tela para carregar as páginas.',
      }}
    >
      <DataTable rowClick="edit">
        <Column
          label="Página"
          render={page => (
            <TitleCell {...PAGE_LABELS[page.id]} to={`/pages/${page.id}`} />
          )}
        />
        <Column
          label="Situação"
          render={page =>
            page.isEmpty ? (
              <StatusChip label="Em branco" tone="warning" />
            ) : (
              <VisibilityField />
            )
          }
        />
      </DataTable>
    </ListPage>
  );
}
