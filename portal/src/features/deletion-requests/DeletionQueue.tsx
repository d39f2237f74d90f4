import { ShieldCheck, UserRoundX } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable, SelectInput } from 'react-admin';

import type { Schemas } from '../../api/client';
import {
  StatusChip,
  type StatusChipProps,
} from '../../components/feedback/StatusChip';
import { TitleCell } from '../../components/fields/TitleCell';
import { createChoices } from '../../components/inputs/choices';
import { ListCountTile } from '../../components/pages/DashboardTile';
import { ListPage } from '../../components/pages/ListPage';
import { formatDate, getUnionToday, toUnionTime } from '../../utils/dates';
import { DeletionButtons } from './DeletionButtons';

type DeletionRequest = Schemas['StaffDeletionRequest'];

const DEADLINE_DAYS = 15;

const Column = DataTable.Col<DeletionRequest>;

function describeStatus({
  status,
  createdAt,
  closedAt,
}: DeletionRequest): StatusChipProps {
  if (closedAt) {
    const outcome = status === 'completed' ? 'Concluído' : 'Arquivado';
    return { label: `${outcome} em ${formatDate(closedAt)}`, tone: 'neutral' };
  }
  const deadline = toUnionTime(createdAt)
    .add(DEADLINE_DAYS, 'day')
    .format('YYYY-MM-DD');
  return deadline < getUnionToday()
    ? { label: `Atrasado desde ${formatDate(deadline)}`, tone: 'danger' }
    : { label: `Concluir até ${formatDate(deadline)}`, tone: 'warning' };
}

export function DeletionQueue(): ReactElement {
  return (
    <ListPage
      title="Exclusões de conta"
      description={`O prazo prometido é de ${DEADLINE_DAYS} dias. Qualquer pessoa pode pedir pelo site: nesses casos, confira a identidade antes.`}
      filters={
        <SelectInput
          source="status"
          label="Situação"
          emptyText="Pendentes"
          choices={createChoices({
            completed: 'Concluídos',
            dismissed: 'Arquivados',
          })}
        />
      }
      empty={{
        icon: ShieldCheck,
        title: 'Nenhum pedido de exclusão',
        description: 'Os pedidos feitos no aplicativo e no site aparecem aqui.',
      }}
    >
      <DataTable rowClick={false}>
        <Column
          label="Sócio"
          render={({ memberId, memberName, registrationNumber }) => (
            <TitleCell
              title={memberName}
              caption={`Matrícula ${registrationNumber}`}
              to={`/members/${memberId}/show`}
            />
          )}
        />
        <Column
          label="Pedido"
          render={({ source, contact, createdAt }) => (
            <TitleCell
              title={`${source === 'app' ? 'Aplicativo' : 'Site'}, ${formatDate(createdAt)}`}
              caption={contact}
            />
          )}
        />
        <Column
          label="Situação"
          render={request => <StatusChip {...describeStatus(request)} />}
        />
        <Column
          label="Ações"
          align="right"
          render={request =>
            request.status === 'pending' && (
              <DeletionButtons request={request} />
            )
          }
        />
      </DataTable>
    </ListPage>
  );
}

export function PendingDeletionsTile(): ReactElement {
  return (
    <ListCountTile
      label="Contas a excluir"
      icon={UserRoundX}
      tone="danger"
      resource="deletion-requests"
      filter={{}}
    />
  );
}
