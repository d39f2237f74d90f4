import { ScrollText } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import type { Schemas } from '../../api/client';
import {
  MoneyField,
  UnionDateField,
} from '../../components/fields/formatted-fields';
import { TitleCell } from '../../components/fields/TitleCell';
import { EmbeddedList } from '../../components/pages/ListPage';
import { getFeePath } from './fee-path';

const EntryColumn = DataTable.Col<Schemas['StatementItem']>;

export function MemberStatement({
  memberId,
}: {
  memberId: string;
}): ReactElement {
  return (
    <EmbeddedList
      resource={`members/${memberId}/statement`}
      empty={{
        icon: ScrollText,
        title: 'Nenhum lançamento ainda',
        description: 'As mensalidades e os pagamentos aparecem aqui.',
      }}
    >
      <DataTable rowClick={false}>
        <EntryColumn source="date" label="Data" field={UnionDateField} />
        <EntryColumn
          label="Lançamento"
          render={entry => (
            <TitleCell
              title={entry.description}
              caption={entry.reason}
              to={getFeePath(entry.feeId)}
            />
          )}
        />
        <EntryColumn
          source="amount"
          label="Valor"
          field={MoneyField}
          align="right"
        />
        <EntryColumn
          source="balance"
          label="Saldo"
          field={MoneyField}
          align="right"
        />
      </DataTable>
    </EmbeddedList>
  );
}
