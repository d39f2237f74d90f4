import { Users } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable, SelectInput } from 'react-admin';
import type { Schemas } from '../../api/client';
import { useHasRole } from '../../auth/session';
import { NewRecordButton } from '../../components/actions/NewRecordButton';
import { StatusChip } from '../../components/feedback/StatusChip';
import { CpfField } from '../../components/fields/formatted-fields';
import { PersonAvatar } from '../../components/fields/PersonAvatar';
import { TitleCell } from '../../components/fields/TitleCell';
import { createChoices } from '../../components/inputs/choices';
import { EmployerPicker } from '../../components/inputs/EmployerPicker';
import { SearchFilter } from '../../components/inputs/SearchFilter';
import { ListPage } from '../../components/pages/ListPage';
import { useContributions } from '../feature';
import { ImportButton } from '../imports/ImportButton';
import { CardExpiry } from './CardExpiry';
import { CARD_STATE_LABELS, MEMBER_CHIPS } from './member-labels';
import {
  RenewFilteredCardsButton,
  RenewSelectedCardsButton,
} from './RenewalButtons';

type MemberSummary = Schemas['MemberSummary'];

const Column = DataTable.Col<MemberSummary>;

const filters = (
  <>
    <SearchFilter placeholder="Nome, CPF ou matrícula" />
    <SelectInput
      source="status"
      label="Situação"
      emptyText="Todas"
      choices={createChoices(MEMBER_CHIPS)}
    />
    <SelectInput
      source="cardState"
      label="Carteirinha"
      emptyText="Todas"
      choices={createChoices(CARD_STATE_LABELS)}
    />
    <EmployerPicker />
  </>
);

function renderName(member: MemberSummary): ReactElement {
  return (
    <TitleCell
      title={member.name}
      caption={`Matrícula ${member.registrationNumber}`}
      to={`/members/${member.id}/show`}
      leading={<PersonAvatar name={member.name} photoUrl={member.photoUrl} />}
    />
  );
}

function MemberListActions(): ReactElement {
  const featureActions = useContributions('memberListActions');
  const canEdit = useHasRole('front_desk');
  return (
    <>
      {featureActions.map(({ name, component: Action }) => (
        <Action key={name} />
      ))}
      {canEdit && <RenewFilteredCardsButton />}
      {canEdit && <NewRecordButton label="Novo sócio" />}
    </>
  );
}

export function MemberList(): ReactElement {
  const canEdit = useHasRole('front_desk');
  return (
    <ListPage
      title="Sócios"
      actions={<MemberListActions />}
      filters={filters}
      empty={{
        icon: Users,
        title: 'Nenhum sócio ainda',
        description:
          'Importe a planilha do sindicato ou cadastre o primeiro em "Novo sócio".',
        action: canEdit && (
          <ImportButton kind="members" label="Importar planilha" />
        ),
      }}
    >
      <DataTable
        rowClick="show"
        bulkActionButtons={canEdit && <RenewSelectedCardsButton />}
      >
        <Column label="Sócio" render={renderName} />
        <Column source="cpf" label="CPF" field={CpfField} />
        <Column source="employerName" label="Empresa" />
        <Column
          label="Validade"
          render={member => <CardExpiry cardExpiry={member.cardExpiry} />}
        />
        <Column
          label="Situação"
          render={member => <StatusChip {...MEMBER_CHIPS[member.status]} />}
        />
      </DataTable>
    </ListPage>
  );
}
