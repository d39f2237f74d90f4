import React from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import CheckboxRow from '../list-items/CheckboxRow';
import FieldFrame from './FieldFrame';
import { useFormField, type FormFieldProps } from './use-form-field';

function CheckboxField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  label,
  hint,
  ...registration
}: FormFieldProps<Values, Name>): React.JSX.Element {
  const { field, error, frameRef } = useFormField(registration);

  return (
    <FieldFrame ref={frameRef} hint={hint} error={error}>
      <CheckboxRow
        label={label}
        checked={Boolean(field.value)}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

export default CheckboxField;
