import React from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';

import { FieldFrame, useFormField } from '../../components';
import { radius, sizes, spacing, typography, useTheme } from '../../themes';

const DIGIT_COUNT = 6;

export interface NewPasswordValues {
  code: string;
  password: string;
}

interface CodeFieldProps {
  form: UseFormReturn<NewPasswordValues>;
}

function CodeField({ form }: CodeFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const incompleteMessage = t('auth.codeIncomplete');
  const { field, error, frameRef } = useFormField({
    form,
    name: 'code',
    rules: {
      validate: code => code.length === DIGIT_COUNT || incompleteMessage,
    },
  });

  return (
    <FieldFrame ref={frameRef} label={t('auth.code')} error={error}>
      <OtpInput
        numberOfDigits={DIGIT_COUNT}
        type="numeric"
        autoFocus={false}
        focusColor={colors.success}
        onTextChange={field.onChange}
        onFilled={() => form.setFocus('password')}
        textInputProps={{ 'aria-label': t('auth.code') }}
        theme={{
          containerStyle: styles.digits,
          pinCodeContainerStyle: {
            ...styles.digit,
            backgroundColor: colors.input,
            borderColor: error ? colors.danger : colors.input,
          },
          pinCodeTextStyle: { ...typography.heading, color: colors.text },
        }}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  digits: { gap: spacing.sm },
  digit: {
    flex: 1,
    height: sizes.input,
    borderRadius: radius.input,
    borderWidth: 2,
  },
});

export default CodeField;
