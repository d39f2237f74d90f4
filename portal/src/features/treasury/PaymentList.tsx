import { CircleCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable, SelectInput } from 'react-admin';
import type { Schemas } from '../../api/client';
import { TitleCell } from '../../components/fields/TitleCell';
import { createChoices } from '../../components/inputs/choices';
import { DayInput } from '../../components/inputs/date-inputs';
import { ListPage } from '../../components/pages/ListPage';
import { formatDate, formatMonth } from '../../utils/dates';
import { formatMoney } from '../../utils/formats';
import { ImportButton } from '../imports/ImportButton';
import { getFeePath } from './fee-path';
import { PAYMENT_CHIPS, PAYMENT_SOURCE_LABELS } from './treasury-labels';
import { PaymentActions } from './PaymentActions';
import { PaymentStatusChip } from './PaymentStatusChip';

type Payment = Schemas['PaymentItem'];

const Column = DataTable.Col<Payment>;

function renderPayer(payment: Payment): ReactElement {
  const { feeId, referenceMonth, feeOutstandingAmount, status } = payment;
  const isDue =
    status === 'in_review' &&
    feeOutstandingAmount !== null &&
    Number(feeOutstandingAmount) > 0;
  const details = [
    referenceMonth ? formatMonth(referenceMonth) : payment.reference,
    isDue && `em aberto: ${formatMoney(feeOutstandingAmount)}`,
  ];
  return (
    <TitleCell
      title={payment.memberName ?? 'Pagador desconhecido'}
      caption={details.filter(Boolean).join(' · ')}
      to={feeId ? getFeePath(feeId) : undefined}
    />
  );
}

export function PaymentList(): ReactElement {
  return (
    <ListPage
      title="Pagamentos"
      description="O que não bate com uma mensalidade espera aqui pela sua conferência."
      actions={
        <>
          <ImportButton kind="payroll-payments" label="Importar folha" />
          <ImportButton kind="pix-payments" label="Importar Pix" />
        </>
      }
      filters={
        <>
          <SelectInput
            source="status"
            label="Situação"
            choices={createChoices(PAYMENT_CHIPS).slice(1)}
            emptyText={PAYMENT_CHIPS.in_review.label}
          />
          <SelectInput
            source="source"
            label="Origem"
            emptyText="Todas"
            choices={createChoices(PAYMENT_SOURCE_LABELS)}
          />
          <DayInput source="paidFrom" label="Pagos de" />
          <DayInput source="paidUntil" label="Até" />
        </>
      }
      empty={{
        icon: CircleCheck,
        title: 'Nada para conferir',
        description: 'Todos os pagamentos recebidos já estão lançados.',
      }}
    >
      <DataTable rowClick={false}>
        <Column label="Sócio" render={renderPayer} />
        <Column
          label="Pagamento"
          render={({ amount, source, paidAt }) => (
            <TitleCell
              title={formatMoney(amount)}
              caption={`${PAYMENT_SOURCE_LABELS[source]} · ${formatDate(paidAt)}`}
            />
          )}
        />
        <Column
          label="Situação"
          render={payment => <PaymentStatusChip payment={payment} />}
        />
        <Column
          label="Ações"
          align="right"
          render={payment => <PaymentActions payment={payment} />}
        />
      </DataTable>
    </ListPage>
  );
}
