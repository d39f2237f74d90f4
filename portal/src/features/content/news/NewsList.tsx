import { Stack } from '@mui/material';
import { Newspaper } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable, SelectInput } from 'react-admin';
import type { Schemas } from '../../../api/client';
import { NewRecordButton } from '../../../components/actions/NewRecordButton';
import { TitleCell } from '../../../components/fields/TitleCell';
import { ListPage } from '../../../components/pages/ListPage';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { UnionDateTimeField } from '../../../components/fields/formatted-fields';
import { createChoices } from '../../../components/inputs/choices';
import { SearchFilter } from '../../../components/inputs/SearchFilter';
import { SendNoticeButton } from '../../notices/SendNoticeButton';
import { CategoryInput } from '../categories/CategoryInput';
import { Thumbnail } from '../images/Thumbnail';
import { NEWS_CHIPS } from './news-labels';
import { UnpublishButton } from './UnpublishButton';

const Column = DataTable.Col<Schemas['StaffNewsArticle']>;

export function NewsList(): ReactElement {
  const createButton = <NewRecordButton label="Nova notícia" />;
  return (
    <ListPage
      title="Notícias"
      description="O que os comerciários leem no aplicativo."
      actions={createButton}
      filters={
        <>
          <SearchFilter placeholder="Título ou texto" />
          <CategoryInput kind="news" emptyText="Todas" />
          <SelectInput
            source="status"
            label="Situação"
            emptyText="Todas"
            choices={createChoices(NEWS_CHIPS)}
          />
        </>
      }
      empty={{
        icon: Newspaper,
        title: 'Nenhuma notícia ainda',
        description: 'Conte a primeira novidade do sindicato.',
        action: createButton,
      }}
    >
      <DataTable rowClick="edit">
        <Column
          label="Notícia"
          render={article => (
            <TitleCell
              title={article.title}
              caption={article.category}
              to={`/news/${article.id}`}
              leading={<Thumbnail image={article.cover} />}
            />
          )}
        />
        <Column
          label="Situação"
          render={article => <StatusChip {...NEWS_CHIPS[article.status]} />}
        />
        <Column
          label="Publicação"
          source="publishedAt"
          field={UnionDateTimeField}
        />
        <Column
          label="Ações"
          align="right"
          render={article =>
            article.status === 'published' && (
              <Stack
                direction="row"
                justifyContent="flex-end"
                flexWrap={{ xs: 'wrap', lg: 'nowrap' }}
                gap={1}
              >
                <SendNoticeButton article={article} />
                <UnpublishButton articleId={article.id} />
              </Stack>
            )
          }
        />
      </DataTable>
    </ListPage>
  );
}
