import React, { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { FieldFrame, useFormField } from '../../components';
import { radius, sizes, spacing, typography, useTheme } from '../../themes';
import { extractDigits } from '../../utils';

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
  const inputRef = useRef<OtpInputRef>(null);

  useEffect(() => {
    if (field.value === '') {
      inputRef.current?.clear();
    }
  }, [field.value]);

  return (
    <FieldFrame ref={frameRef} label={t('auth.code')} error={error}>
      <OtpInput
        ref={inputRef}
        numberOfDigits={DIGIT_COUNT}
        type="numeric"
        autoFocus={false}
        focusColor={colors.success}
        onTextChange={field.onChange}
        onFilled={() => form.setFocus('password')}
        textInputProps={{
          'aria-label': t('auth.code'),
          // The library would drop a pasted code that contains a space.
          maxLength: undefined,
          onChangeText: text => inputRef.current?.setValue(extractDigits(text)),
        }}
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
