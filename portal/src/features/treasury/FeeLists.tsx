import { ReceiptText } from 'lucide-react';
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
import { ImportButton } from '../imports/ImportButton';
import { getFeePath } from './fee-path';
import { IssueFeeButton } from './IssueFeeButton';
import { IssueMonthButton } from './IssueMonthButton';
import { FEE_CHIPS } from './treasury-labels';
import { MonthInput } from './MonthInput';

const FeeColumn = DataTable.Col<Schemas['StaffFee']>;

function FeeTable({
  showMember = false,
}: {
  showMember?: boolean;
}): ReactElement {
  return (
    <DataTable rowClick="show">
      {showMember && (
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
      )}
      <FeeColumn
        label="Competência"
        render={({ id, referenceMonth }) =>
          showMember ? (
            formatMonth(referenceMonth)
          ) : (
            <TitleCell
              title={formatMonth(referenceMonth)}
              to={getFeePath(id)}
            />
          )
        }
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

const emptyState = { icon: ReceiptText, title: 'Nenhuma mensalidade ainda' };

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
          <MonthInput emptyText="Todas" />
          <SelectInput
            source="status"
            label="Situação"
            emptyText="Todas"
            choices={createChoices(FEE_CHIPS)}
          />
        </>
      }
      empty={{
        ...emptyState,
        description:
          'Use "Emitir o mês" ou importe o histórico do sistema anterior.',
        action: <ImportButton kind="fee-history" label="Importar histórico" />,
      }}
    >
      <FeeTable showMember />
    </ListPage>
  );
}

export function MemberFees({ memberId }: { memberId: string }): ReactElement {
  return (
    <EmbeddedList
      resource="fees"
      filter={{ memberId }}
      empty={{
        ...emptyState,
        description: 'Quem está ativo entra na próxima emissão do mês.',
        action: <IssueFeeButton memberId={memberId} />,
      }}
    >
      <FeeTable />
    </EmbeddedList>
  );
}
