import { Tags } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import type { Schemas } from '../../../api/client';
import { NewRecordButton } from '../../../components/actions/NewRecordButton';
import { TitleCell } from '../../../components/fields/TitleCell';
import { ListPage } from '../../../components/pages/ListPage';
import { CATEGORY_KIND_LABELS } from './category-kinds';

const Column = DataTable.Col<Schemas['StaffCategory']>;

export function CategoryList(): ReactElement {
  const createButton = <NewRecordButton label="Nova categoria" />;
  return (
    <ListPage
      title="Categorias"
      description="Os filtros das notícias e dos benefícios no aplicativo."
      actions={createButton}
      empty={{
        icon: Tags,
        title: 'Nenhuma categoria ainda',
        description: 'Crie uma para organizar notícias ou benefícios.',
        action: createButton,
      }}
    >
      <DataTable rowClick="edit">
        <Column
          label="Categoria"
          render={category => (
            <TitleCell
              title={category.name}
              to={`/categories/${category.id}`}
            />
          )}
        />
        <Column
          label="Usada em"
          render={category => CATEGORY_KIND_LABELS[category.kind]}
        />
        <Column label="Ordem" source="position" />
      </DataTable>
    </ListPage>
  );
}
