import IdCard from 'lucide-react-native/icons/id-card';
import React from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';

import { useFieldRules } from '../../hooks/use-field-rules';
import { extractDigits, formatCpf } from '../../utils';
import TextField from './TextField';

const CPF_DIGIT_COUNT = 11;

type CpfFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> = Omit<React.ComponentProps<typeof TextField<Values, Name>>, 'label'>;

/** A masked, required CPF. The form holds it with punctuation: submit `extractDigits(cpf)`. */
function CpfField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: CpfFieldProps<Values, Name>,
): React.JSX.Element {
  const rules = useFieldRules();

  function validateWhenComplete(text: string): void {
    if (extractDigits(text).length === CPF_DIGIT_COUNT) {
      void props.form.trigger(props.name);
    }
  }

  return (
    <TextField
      label="CPF"
      icon={IdCard}
      placeholder="000.000.000-00"
      inputMode="numeric"
      mask={formatCpf}
      rules={rules.cpf}
      onChangeText={validateWhenComplete}
      {...props}
    />
  );
}

export default CpfField;
