import { FileCheck, FileCog, FileText } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable, SelectInput } from 'react-admin';

import type { Schemas } from '../../api/client';
import { LinkButton } from '../../components/actions/LinkButton';
import { StatusChip } from '../../components/feedback/StatusChip';
import { UnionDateTimeField } from '../../components/fields/formatted-fields';
import { TitleCell } from '../../components/fields/TitleCell';
import { createChoices } from '../../components/inputs/choices';
import { SearchFilter } from '../../components/inputs/SearchFilter';
import { ListCountTile } from '../../components/pages/DashboardTile';
import { EmbeddedList, ListPage } from '../../components/pages/ListPage';
import { DECLARATION_CHIPS } from './declaration-labels';

const Column = DataTable.Col<Schemas['StaffDeclaration']>;

function DeclarationTable({
  showMember = false,
}: {
  showMember?: boolean;
}): ReactElement {
  return (
    <DataTable rowClick="show">
      <Column
        label="Pedido"
        render={({ id, type, dependent }) => (
          <TitleCell
            title={type}
            caption={dependent ? `Para ${dependent.name}` : 'Para o titular'}
            to={`/declarations/${id}/show`}
          />
        )}
      />
      {showMember && (
        <Column
          label="Sócio"
          render={({ member }) => (
            <TitleCell
              title={member.name}
              caption={`Matrícula ${member.registrationNumber}`}
            />
          )}
        />
      )}
      <Column label="Pedido em" source="createdAt" field={UnionDateTimeField} />
      <Column
        label="Situação"
        render={({ status }) => <StatusChip {...DECLARATION_CHIPS[status]} />}
      />
      <Column label="Atendente" render={({ clerkName }) => clerkName ?? '—'} />
    </DataTable>
  );
}

export function DeclarationQueue(): ReactElement {
  return (
    <ListPage
      title="Declarações"
      description="Na fila, quem pediu primeiro aparece primeiro."
      actions={
        <LinkButton
          to="/declaration-types"
          label="Tipos de declaração"
          icon={FileCog}
        />
      }
      filters={
        <>
          <SearchFilter placeholder="Nome, CPF ou matrícula" />
          <SelectInput
            source="status"
            label="Situação"
            emptyText="Na fila"
            choices={createChoices({ ...DECLARATION_CHIPS, all: 'Todas' })}
          />
        </>
      }
      empty={{
        icon: FileCheck,
        title: 'Fila em dia',
        description: 'Os pedidos feitos no aplicativo aparecem aqui.',
      }}
    >
      <DeclarationTable showMember />
    </ListPage>
  );
}

export function MemberDeclarations({
  memberId,
}: {
  memberId: string;
}): ReactElement {
  return (
    <EmbeddedList
      resource="declarations"
      filter={{ memberId, status: 'all' }}
      empty={{
        icon: FileText,
        title: 'Nenhum pedido de declaração',
        description: 'O sócio pede pelo aplicativo, em "Declarações".',
      }}
    >
      <DeclarationTable />
    </EmbeddedList>
  );
}

export function WaitingDeclarationsTile(): ReactElement {
  return (
    <ListCountTile
      label="Declarações na fila"
      icon={FileText}
      tone="info"
      resource="declarations"
      filter={{}}
    />
  );
}
