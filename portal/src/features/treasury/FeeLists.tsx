import { ReceiptText, ScrollText } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable, SelectInput } from 'react-admin';
import type { Schemas } from '../../api/client';
import { StatusChip } from '../../components/feedback/StatusChip';
import {
  MoneyField,
  UnionDateField,
} from '../../components/fields/formatted-fields';
import { TitleCell } from '../../components/fields/TitleCell';
import { createChoices } from '../../components/inputs/choices';
import { EmployerPicker } from '../../components/inputs/EmployerPicker';
import { MemberPicker } from '../../components/inputs/MemberPicker';
import { EmbeddedList, ListPage } from '../../components/pages/ListPage';
import { formatMonth } from '../../utils/dates';
import { IssueFeeButton } from './IssueFeeButton';
import { IssueMonthButton } from './IssueMonthButton';
import { FEE_CHIPS } from './labels';
import { MonthInput } from './MonthInput';

const FeeColumn = DataTable.Col<Schemas['StaffFee']>;
const EntryColumn = DataTable.Col<Schemas['StatementItem']>;

export function getFeePath(feeId: string): string {
  return `/fees/${feeId}/show`;
}

function FeeTable(): ReactElement {
  return (
    <DataTable rowClick="show">
      <FeeColumn
        label="Sócio"
        render={fee => (
          <TitleCell
            title={fee.memberName}
            caption={fee.employerName}
            to={getFeePath(fee.id)}
          />
        )}
      />
      <FeeColumn
        label="Competência"
        render={fee => formatMonth(fee.referenceMonth)}
      />
      <FeeColumn source="dueDate" label="Vencimento" field={UnionDateField} />
      <FeeColumn
        label="Cobrança"
        render={fee => (fee.paymentMethod === 'payroll' ? 'Folha' : 'Boleto')}
      />
      <FeeColumn
        source="amount"
        label="Valor"
        field={MoneyField}
        align="right"
      />
      <FeeColumn
        label="Situação"
        render={fee => <StatusChip {...FEE_CHIPS[fee.status]} />}
      />
    </DataTable>
  );
}

const noFees = {
  icon: ReceiptText,
  title: 'Nenhuma mensalidade ainda',
  description: 'Use "Emitir o mês" ou importe o histórico do sistema anterior.',
};

export function FeeList(): ReactElement {
  return (
    <ListPage
      title="Mensalidades"
      description="Abra uma mensalidade para receber no balcão, dar desconto ou cancelar."
      actions={
        <>
          <IssueFeeButton />
          <IssueMonthButton />
        </>
      }
      filters={
        <>
          <MemberPicker />
          <EmployerPicker />
          <MonthInput />
          <SelectInput
            source="status"
            label="Situação"
            choices={createChoices(FEE_CHIPS)}
          />
        </>
      }
      empty={noFees}
    >
      <FeeTable />
    </ListPage>
  );
}

export function MemberFees({ memberId }: { memberId: string }): ReactElement {
  return (
    <EmbeddedList resource="fees" filter={{ memberId }} empty={noFees}>
      <FeeTable />
    </EmbeddedList>
  );
}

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
