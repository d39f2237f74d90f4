import { Stack } from '@mui/material';
import { Archive, Check, Link2, Undo2 } from 'lucide-react';
import { useEffect, type ReactElement } from 'react';
import {
  RadioButtonGroupInput,
  required,
  SelectInput,
  useGetList,
} from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { api, type Schemas } from '../../api/client';
import { LIST_META } from '../../api/data-provider';
import { ActionButton } from '../../components/actions/ActionButton';
import { createChoices } from '../../components/inputs/choices';
import { MemberPicker } from '../../components/inputs/MemberPicker';
import { ReasonInput } from '../../components/inputs/ReasonInput';
import { formatMonth } from '../../utils/dates';
import { formatMoney } from '../../utils/formats';
import { DifferenceReasonInput, StatementReasonInput } from './reason-inputs';

type Assignment = Schemas['PaymentAssignment'] & { memberId?: string | null };

const rowButtonProps = { size: 'small', variant: 'text' } as const;

function UnpaidFeeSelect(): ReactElement {
  const { setValue } = useFormContext();
  const memberId = useWatch({ name: 'memberId' });
  const { data = [], isSuccess } = useGetList<Schemas['StaffFee']>(
    'fees',
    { filter: { memberId, status: ['open', 'overdue'] }, meta: LIST_META },
    { enabled: Boolean(memberId) },
  );
  useEffect(() => setValue('feeId', null), [memberId, setValue]);

  return (
    <SelectInput
      source="feeId"
      label="Mensalidade"
      choices={data.map(fee => ({
        id: fee.id,
        name: `${formatMonth(fee.referenceMonth)} · ${formatMoney(fee.outstandingAmount)}`,
      }))}
      helperText={
        isSuccess && data.length === 0
          ? 'Este sócio não tem nada em aberto.'
          : undefined
      }
      validate={required()}
    />
  );
}

interface PaymentActionsProps {
  payment: Schemas['PaymentItem'];
}

function ReviewActions({ payment }: PaymentActionsProps): ReactElement {
  const { feeId, reviewReason } = payment;
  const params = { path: { payment_id: payment.id } };
  const assign = (body: Assignment): Promise<unknown> =>
    api.POST('/staff/payments/{payment_id}/assign', { params, body });

  return (
    <Stack direction="row" flexWrap="wrap" justifyContent="flex-end">
      {feeId && (reviewReason === 'short' || reviewReason === 'excess') && (
        <ActionButton<Assignment, unknown>
          {...rowButtonProps}
          label="Aceitar o valor"
          icon={Check}
          title={`Quitar com ${formatMoney(payment.amount)}?`}
          description="A diferença vira desconto ou acréscimo no extrato."
          onSubmit={values => assign({ ...values, feeId })}
          successMessage="Mensalidade quitada."
        >
          <ReasonInput source="differenceReason" multiline={false} />
        </ActionButton>
      )}
      <ActionButton<Assignment, unknown>
        {...rowButtonProps}
        label="Atribuir"
        icon={Link2}
        title={`Atribuir ${formatMoney(payment.amount)} a uma mensalidade`}
        description={payment.reference}
        defaultValues={{ memberId: payment.memberId }}
        onSubmit={assign}
        successMessage="Mensalidade quitada."
      >
        <MemberPicker isRequired autoFocus={!payment.memberId} />
        <UnpaidFeeSelect />
        <DifferenceReasonInput />
      </ActionButton>
      <ActionButton<Schemas['PaymentResolution'], unknown>
        {...rowButtonProps}
        label="Encerrar"
        icon={Archive}
        title="Encerrar sem quitar nada?"
        description="A devolução do dinheiro é feita fora do sistema."
        defaultValues={{ status: 'refunded' }}
        onSubmit={body =>
          api.POST('/staff/payments/{payment_id}/resolve', { params, body })
        }
        successMessage="Pagamento encerrado."
      >
        <RadioButtonGroupInput
          source="status"
          label="O que aconteceu"
          choices={createChoices({
            refunded: 'Devolvemos o valor',
            dismissed: 'Não é pagamento de mensalidade',
          })}
        />
        <ReasonInput source="note" label="Observação" multiline={false} />
      </ActionButton>
    </Stack>
  );
}

function CloseReversalButton({ payment }: PaymentActionsProps): ReactElement {
  return (
    <ActionButton<Schemas['PaymentResolution'], unknown>
      {...rowButtonProps}
      label="Encerrar"
      icon={Archive}
      title={`Encerrar o estorno de ${formatMoney(payment.amount)}?`}
      description="O banco retirou este valor, mas o boleto não tem pagamento lançado. Confira o extrato do banco. Se o valor quitou alguma mensalidade, estorne o pagamento dela."
      onSubmit={({ note }) =>
        api.POST('/staff/payments/{payment_id}/resolve', {
          params: { path: { payment_id: payment.id } },
          body: { status: 'dismissed', note },
        })
      }
      successMessage="Estorno encerrado."
    >
      <ReasonInput source="note" label="Observação" multiline={false} />
    </ActionButton>
  );
}

export function PaymentActions({
  payment,
}: PaymentActionsProps): ReactElement | null {
  if (payment.status === 'in_review') {
    return payment.reviewReason === 'unmatched_reversal' ? (
      <CloseReversalButton payment={payment} />
    ) : (
      <ReviewActions payment={payment} />
    );
  }
  if (payment.status !== 'applied') {
    return null;
  }
  return (
    <ActionButton<Schemas['ReasonInput'], unknown>
      {...rowButtonProps}
      label="Estornar"
      tone="danger"
      icon={Undo2}
      title="Estornar este pagamento?"
      description="A mensalidade volta a ficar em aberto. Um pagamento importado volta para a conferência."
      onSubmit={body =>
        api.POST('/staff/payments/{payment_id}/reverse', {
          params: { path: { payment_id: payment.id } },
          body,
        })
      }
      successMessage="Pagamento estornado."
    >
      <StatementReasonInput autoFocus />
    </ActionButton>
  );
}
