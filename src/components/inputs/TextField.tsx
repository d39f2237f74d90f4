import React, { useState } from 'react';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import IconButton from '../buttons/IconButton';
import FieldFrame from './FieldFrame';
import FilledInput, { type FilledInputProps } from './FilledInput';
import { useFormField, type TypedFieldProps } from './use-form-field';

interface TextFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>
  extends
    TypedFieldProps<Values, Name>,
    Omit<FilledInputProps, 'value' | 'onBlur' | 'ref' | 'invalid'> {
  /** Formats typed or pasted text. The form stores the formatted text. */
  mask?: (text: string) => string;
  /** Hides the text and adds a button that reveals it. */
  secure?: boolean;
}

function TextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  form,
  name,
  label,
  rules,
  hint,
  mask,
  secure = false,
  nextField,
  onChangeText,
  ...textInputProps
}: TextFieldProps<Values, Name>): React.JSX.Element {
  const { t } = useTranslation();
  const { field, error, frameRef, inputProps } = useFormField({
    form,
    name,
    rules,
    nextField,
  });
  const [isRevealed, setIsRevealed] = useState(false);

  function handleChangeText(text: string): void {
    const value = mask ? mask(text) : text;
    field.onChange(value);
    onChangeText?.(value);
  }

  const secureProps: FilledInputProps = {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={isRevealed ? EyeOff : Eye}
        label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
        color="textMuted"
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <FilledInput
        aria-label={label}
        {...inputProps}
        {...(secure && secureProps)}
        {...textInputProps}
        value={field.value ?? ''}

        onChangeText={handleChangeText}
      />
    </FieldFrame>
  );
}

export default TextField;
