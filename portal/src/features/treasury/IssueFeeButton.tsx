import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { required, useRedirect } from 'react-admin';
import { api, unwrapData, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { DayInput } from '../../components/inputs/date-inputs';
import { FieldRow } from '../../components/inputs/FieldRow';
import { MoneyInput } from '../../components/inputs/masked-inputs';
import { MemberPicker } from '../../components/inputs/MemberPicker';
import { getCurrentMonth, MonthInput } from './MonthInput';

export function IssueFeeButton({
  memberId,
}: {
  memberId?: string;
}): ReactElement {
  const redirect = useRedirect();
  return (
    <ActionButton<Schemas['FeeCreation'], Schemas['StaffFeeDetail']>
      label="Emitir avulsa"
      confirmLabel="Emitir mensalidade"
      icon={Plus}
      title="Emitir uma mensalidade"
      description="Deixe o valor e o vencimento em branco para usar o padrão."
      defaultValues={{ memberId, referenceMonth: getCurrentMonth() }}
      onSubmit={body => unwrapData(api.POST('/staff/fees', { body }))}
      onSuccess={fee => redirect('show', 'fees', fee.id)}
      successMessage="Mensalidade emitida."
    >
      <MemberPicker isRequired autoFocus={!memberId} />
      <MonthInput validate={required()} />
      <FieldRow>
        <MoneyInput source="amount" label="Valor" />
        <DayInput source="dueDate" label="Vencimento" />
      </FieldRow>
    </ActionButton>
  );
}
