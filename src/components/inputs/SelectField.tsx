import React, { useState } from 'react';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../themes';
import Touchable from '../buttons/Touchable';
import ThemedIcon, { type IconComponent } from '../icons/ThemedIcon';
import OptionSheet from '../modals/OptionSheet';
import type { Option, OptionValue } from '../selectors/option';
import ThemedText from '../texts/ThemedText';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';
import { useFormField, type FormFieldProps } from './use-form-field';

interface SelectFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FormFieldProps<Values, Name> {
  options: readonly Option<OptionValue>[];
  icon?: IconComponent;
  placeholder?: string;
  disabled?: boolean;
}

function SelectField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  label,
  hint,
  options,
  icon,
  placeholder,
  disabled,
  ...registration
}: SelectFieldProps<Values, Name>): React.JSX.Element {
  const { t } = useTranslation();
  const { field, error, frameRef } = useFormField(registration);
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === field.value);
  const text = selected?.label ?? placeholder ?? t('common.select');

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        aria-expanded={isOpen}
        disabled={disabled}
        onPress={openSheet}
      >
        <InputBox
          icon={icon}
          focused={isOpen}
          invalid={Boolean(error)}
          style={styles.box}
        >
          <ThemedText
            color={selected ? 'text' : 'textMuted'}
            style={styles.text}
          >
            {text}
          </ThemedText>
          <ThemedIcon icon={ChevronDown} color="textMuted" />
        </InputBox>
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        value={selected?.value}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 15, paddingVertical: spacing.sm },
  text: { flex: 1, fontSize: 16 },
});

export default SelectField;
