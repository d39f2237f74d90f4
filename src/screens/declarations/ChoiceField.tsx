import React from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldFrame, OptionRow, useFormField } from '../../components';
import type { FormFieldProps } from '../../components/inputs/use-form-field';
import { spacing } from '../../themes';

export interface Choice {
  value: string;
  title: string;
  subtitle?: string;
  leading?: React.ReactNode;
}

interface ChoiceFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FormFieldProps<Values, Name> {
  choices: Choice[];
}

/** A radio group whose choices all stay visible. */
function ChoiceField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  label,
  hint,
  choices,
  ...registration
}: ChoiceFieldProps<Values, Name>): React.JSX.Element {
  const { field, error, frameRef } = useFormField(registration);

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {choices.map(({ value, ...row }) => (
          <OptionRow
            key={value}
            {...row}
            selected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});

export default ChoiceField;
