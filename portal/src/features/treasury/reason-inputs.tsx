import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';
import { ReasonInput } from '../../components/inputs/ReasonInput';

export function StatementReasonInput({
  autoFocus = false,
}: {
  autoFocus?: boolean;
}): ReactElement {
  return (
    <ReasonInput
      multiline={false}
      autoFocus={autoFocus}
      helperText="O sócio lê o motivo no extrato."
    />
  );
}

export function DifferenceReasonInput(): ReactElement {
  return (
    <TextInput
      source="differenceReason"
      label="Motivo da diferença"
      helperText="Só se o valor pago for diferente. A diferença vira desconto ou acréscimo no extrato."
    />
  );
}
