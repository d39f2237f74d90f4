import { ScrollText, UserRoundCheck, UserRoundPlus } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable, SelectInput } from 'react-admin';

import type { Schemas } from '../../api/client';
import { LinkButton } from '../../components/actions/LinkButton';
import { StatusChip } from '../../components/feedback/StatusChip';
import { UnionDateTimeField } from '../../components/fields/formatted-fields';
import { PersonAvatar } from '../../components/fields/PersonAvatar';
import { TitleCell } from '../../components/fields/TitleCell';
import { createChoices } from '../../components/inputs/choices';
import { ListCountTile } from '../../components/pages/DashboardTile';
import { ListPage } from '../../components/pages/ListPage';
import { formatCpf } from '../../utils/formats';
import { APPLICATION_CHIPS } from './application-labels';

const Column = DataTable.Col<Schemas['ApplicationDetail']>;

export function ApplicationQueue(): ReactElement {
  return (
    <ListPage
      title="Pedidos de filiação"
      description="Quem pediu pelo aplicativo para ser sócio, por ordem de chegada."
      actions={
        <LinkButton
          to="/agreement"
          label="Termo de filiação"
          icon={ScrollText}
        />
      }
      filters={
        <SelectInput
          source="status"
          label="Situação"
          emptyText="Pendentes"
          choices={createChoices({
            approved: 'Aprovados',
            rejected: 'Recusados',
          })}
        />
      }
      empty={{
        icon: UserRoundCheck,
        title: 'Nenhum pedido esperando',
        description: 'Os pedidos feitos em "Associe-se" aparecem aqui.',
      }}
    >
      <DataTable rowClick="show">
        <Column
          label="Nome"
          render={({ id, name, cpf }) => (
            <TitleCell
              title={name}
              caption={`CPF ${formatCpf(cpf)}`}
              to={`/applications/${id}/show`}
              leading={<PersonAvatar name={name} />}
            />
          )}
        />
        <Column
          label="Empresa"
          render={({ employer, jobTitle }) => (
            <TitleCell title={employer} caption={jobTitle} />
          )}
        />
        <Column
          label="Enviado em"
          source="acceptedAt"
          field={UnionDateTimeField}
        />
        <Column
          label="Situação"
          render={({ status }) => <StatusChip {...APPLICATION_CHIPS[status]} />}
        />
      </DataTable>
    </ListPage>
  );
}

export function PendingApplicationsTile(): ReactElement {
  return (
    <ListCountTile
      label="Pedidos de filiação pendentes"
      icon={UserRoundPlus}
      tone="success"
      resource="applications"
      filter={{}}
    />
  );
}
