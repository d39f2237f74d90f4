import type { ReactElement } from 'react';
import { maxValue, minValue, NumberInput, required } from 'react-admin';

export function PositionInput(): ReactElement {
  return (
    <NumberInput
      source="position"
      label="Ordem"
      helperText="O menor aparece primeiro."
      defaultValue={10}
      min={1}
      max={999}
      validate={[required(), minValue(1), maxValue(999)]}
    />
  );
}
