import type { ReactElement } from 'react';
import { required, TextInput, type TextInputProps } from 'react-admin';

/** The required `reason` of an action. */
export function ReasonInput(props: Partial<TextInputProps>): ReactElement {
  return (
    <TextInput
      source="reason"
      label="Motivo"
      multiline
      minRows={2}
      autoFocus
      validate={required()}
      {...props}
    />
  );
}
