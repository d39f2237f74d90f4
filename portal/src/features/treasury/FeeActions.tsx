import { Ban, Barcode, HandCoins, Percent, RotateCcw } from 'lucide-react';
import type { ReactElement } from 'react';
import {
  FormDataConsumer,
  RadioButtonGroupInput,
  required,
  TextInput,
} from 'react-admin';
import { api, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { createChoices } from '../../components/inputs/choices';
import { DayInput } from '../../components/inputs/date-inputs';
import { FieldRow } from '../../components/inputs/FieldRow';
import { MoneyInput } from '../../components/inputs/masked-inputs';
import { getUnionToday } from '../../utils/dates';
import { formatMoney } from '../../utils/formats';
import { DifferenceReasonInput, StatementReasonInput } from './reason-inputs';
import { ReceiptButton } from './ReceiptButton';

interface FeeActionsProps {
  fee: Schemas['StaffFeeDetail'];
}

function CounterPaymentButton({ fee }: FeeActionsProps): ReactElement {
  return (
    <ActionButton<Schemas['CounterPayment'], unknown>
      label="Receber no balcão"
      confirmLabel="Registrar pagamento"
      variant="contained"
      icon={HandCoins}
      title="Receber no balcão"
      description={`Em aberto: ${formatMoney(fee.outstandingAmount)}. O boleto é baixado na próxima remessa.`}
      defaultValues={{ amount: fee.outstandingAmount, paidAt: getUnionToday() }}
      onSubmit={values =>
        api.POST('/staff/payments', { body: { ...values, feeId: fee.id } })
      }
      successMessage="Pagamento registrado."
    >
      <FieldRow>
        <MoneyInput source="amount" label="Valor pago" validate={required()} />
        <DayInput source="paidAt" label="Pago em" validate={required()} />
      </FieldRow>
      <TextInput
        source="note"
        label="Forma de pagamento"
        placeholder="Dinheiro, cartão, Pix…"
      />
      <FormDataConsumer>
        {({ formData }) =>
          formData.amount !== fee.outstandingAmount && <DifferenceReasonInput />
        }
      </FormDataConsumer>
    </ActionButton>
  );
}

export function FeeActions({ fee }: FeeActionsProps): ReactElement {
  const params = { path: { fee_id: fee.id } };

  if (fee.status === 'paid') {
    return <ReceiptButton fee={fee} />;
  }
  if (fee.status === 'cancelled') {
    return (
      <ActionButton<Schemas['ReasonInput'], unknown>
        label="Reabrir"
        icon={RotateCcw}
        title="Reabrir esta mensalidade?"
        description={`O sócio volta a dever ${formatMoney(fee.amount)}, o valor emitido, sem descontos nem acréscimos.`}
        onSubmit={body =>
          api.POST('/staff/fees/{fee_id}/reopen', { params, body })
        }
        successMessage="Mensalidade reaberta."
      >
        <StatementReasonInput autoFocus />
      </ActionButton>
    );
  }
  return (
    <>
      <CounterPaymentButton fee={fee} />
      <ActionButton<Schemas['FeeAdjustment'], unknown>
        label="Desconto ou acréscimo"
        confirmLabel="Lançar"
        icon={Percent}
        title="Mudar o valor em aberto"
        description="O boleto atual é trocado por outro com o novo valor."
        defaultValues={{ kind: 'discount' }}
        onSubmit={body =>
          api.POST('/staff/fees/{fee_id}/adjustments', { params, body })
        }
        successMessage="Valor atualizado."
      >
        <RadioButtonGroupInput
          source="kind"
          label="Tipo"
          choices={createChoices({
            discount: 'Desconto',
            interest: 'Acréscimo',
          })}
        />
        <MoneyInput source="amount" label="Valor" validate={required()} />
        <StatementReasonInput />
      </ActionButton>
      <ActionButton
        label="Novo boleto"
        icon={Barcode}
        title="Gerar um novo boleto?"
        description="Ele vai ao banco na próxima remessa. O boleto atual, se houver, deixa de valer."
        onSubmit={() => api.POST('/staff/fees/{fee_id}/slip', { params })}
        successMessage="O boleto entra na próxima remessa."
      />
      <ActionButton<Schemas['FeeCancellation'], unknown>
        label="Cancelar ou isentar"
        confirmLabel="Confirmar"
        tone="danger"
        icon={Ban}
        title="Deixar de cobrar esta mensalidade?"
        defaultValues={{ kind: 'cancellation' }}
        onSubmit={body =>
          api.POST('/staff/fees/{fee_id}/cancel', { params, body })
        }
        successMessage="A mensalidade não será mais cobrada."
      >
        <RadioButtonGroupInput
          source="kind"
          label="Tipo"
          choices={createChoices({
            cancellation: 'Cancelar: foi emitida por engano',
            waiver: 'Isentar: o sindicato abre mão',
          })}
        />
        <StatementReasonInput />
      </ActionButton>
    </>
  );
}
