import { ScrollText } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import {
  AutocompleteInput,
  DataTable,
  Link,
  ReferenceInput,
  SelectInput,
} from 'react-admin';
import type { Schemas } from '../../api/client';
import {
  StatusChip,
  type StatusChipProps,
} from '../../components/feedback/StatusChip';
import { UnionDateTimeField } from '../../components/fields/formatted-fields';
import { createChoices } from '../../components/inputs/choices';
import { DayInput } from '../../components/inputs/date-inputs';
import { MemberPicker } from '../../components/inputs/MemberPicker';
import { SearchFilter } from '../../components/inputs/SearchFilter';
import { ListPage } from '../../components/pages/ListPage';

type AuditEntry = Schemas['StaffAuditEntry'];

const Column = DataTable.Col<AuditEntry>;

const AUDIT_ACTIONS: Record<Schemas['AuditAction'], StatusChipProps> = {
  write: { label: 'Alteração', tone: 'success' },
  view: { label: 'Acesso', tone: 'neutral' },
  export: { label: 'Exportação', tone: 'info' },
  disclosure: { label: 'CPF confirmado', tone: 'warning' },
};

const filters = (
  <>
    <SearchFilter placeholder="O que foi feito" />
    <ReferenceInput source="staffId" reference="accounts">
      <AutocompleteInput
        label="Quem fez"
        optionText="name"
        TextFieldProps={{ placeholder: 'Toda a equipe' }}
      />
    </ReferenceInput>
    <MemberPicker />
    <SelectInput
      source="action"
      label="Tipo"
      emptyText="Todos"
      choices={createChoices(AUDIT_ACTIONS)}
    />
    <DayInput source="startDate" label="De" />
    <DayInput source="endDate" label="Até" />
  </>
);

function renderMember({ memberId, memberName }: AuditEntry): ReactNode {
  return memberId ? (
    <Link to={`/members/${memberId}/show`}>{memberName}</Link>
  ) : (
    '—'
  );
}

export function AuditList(): ReactElement {
  return (
    <ListPage
      title="Auditoria"
      description="Alterações, exportações e fichas abertas pela equipe."
      filters={filters}
      empty={{
        icon: ScrollText,
        title: 'Nenhum registro ainda',
        description: 'O que a equipe fizer no painel aparece aqui.',
      }}
    >
      <DataTable rowClick={false}>
        <Column source="createdAt" label="Quando" field={UnionDateTimeField} />
        <Column
          label="Quem"
          render={entry => entry.staffName ?? 'Fora do painel'}
        />
        <Column source="description" label="O que fez" />
        <Column label="Sócio" render={renderMember} />
        <Column
          label="Tipo"
          render={entry => <StatusChip {...AUDIT_ACTIONS[entry.action]} />}
        />
      </DataTable>
    </ListPage>
  );
}
