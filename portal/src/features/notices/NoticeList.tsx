import { Megaphone } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';

import type { Schemas } from '../../api/client';
import { UnionDateTimeField } from '../../components/fields/formatted-fields';
import { TitleCell } from '../../components/fields/TitleCell';
import { ListPage } from '../../components/pages/ListPage';
import { AUDIENCE_LABELS } from './notice-labels';
import { SendNoticeButton } from './SendNoticeButton';

const Column = DataTable.Col<Schemas['StaffNotice']>;

export function NoticeList(): ReactElement {
  return (
    <ListPage
      title="Avisos"
      description="Chegam na hora a quem está com o aplicativo aberto. Com ele fechado, podem levar 15 minutos ou mais."
      actions={<SendNoticeButton />}
      empty={{
        icon: Megaphone,
        title: 'Nenhum aviso enviado',
        description:
          'Use "Novo aviso", ou "Avisar" ao lado de uma notícia publicada.',
      }}
    >
      <DataTable rowClick={false}>
        <Column
          label="Aviso"
          width="45%"
          render={({ title, body, targetId }) => (
            <TitleCell
              title={title}
              caption={body}
              to={targetId ? `/news/${targetId}` : undefined}
            />
          )}
        />
        <Column
          label="Público"
          render={({ audience }) => AUDIENCE_LABELS[audience]}
        />
        <DataTable.NumberCol
          source="audienceSize"
          label="Destinatários"
          locales="pt-BR"
        />
        <Column
          label="Enviado em"
          source="createdAt"
          field={UnionDateTimeField}
        />
        <Column label="Por" source="senderName" />
      </DataTable>
    </ListPage>
  );
}
