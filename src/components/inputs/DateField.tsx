import React, { useState } from 'react';
import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { usePlatform } from '../../platform';
import { useTheme } from '../../themes';
import { formatDate } from '../../utils';
import IconButton from '../buttons/IconButton';
import type { IconComponent } from '../icons/ThemedIcon';
import FieldFrame from './FieldFrame';
import FilledInput from './FilledInput';
import { formatTypedDate, isIsoDate, parseTypedDate } from './typed-date';
import { useFormField, type TypedFieldProps } from './use-form-field';

interface DateFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends TypedFieldProps<Values, Name> {
  icon?: IconComponent;
  /** Inclusive bounds, as `YYYY-MM-DD`. */
  minimumDate?: string;
  maximumDate?: string;
}

/** The form holds `YYYY-MM-DD`, or the typed text, which fails validation, until it is a date. */
function DateField<Values extends FieldValues, Name extends FieldPath<Values>>({
  label,
  hint,
  icon,
  minimumDate = '1900-01-01',
  maximumDate,
  rules,
  ...registration
}: DateFieldProps<Values, Name>): React.JSX.Element {
  const { t, i18n } = useTranslation();
  const { scheme } = useTheme();
  const { DatePicker } = usePlatform();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function validateDate(date: string): string | true {
    if (!isIsoDate(date)) {
      return !date || t('common.date.invalid');
    }
    if (maximumDate && date > maximumDate) {
      return t('common.date.tooLate', { date: formatDate(maximumDate) });
    }
    return (
      date >= minimumDate ||
      t('common.date.tooEarly', { date: formatDate(minimumDate) })
    );
  }

  const customValidators =
    typeof rules?.validate === 'function'
      ? { custom: rules.validate }
      : rules?.validate;
  const { field, error, frameRef, inputProps } = useFormField({
    ...registration,
    rules: { ...rules, validate: { validateDate, ...customValidators } },
  });
  const value: string = field.value ?? '';

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <FilledInput
        {...inputProps}
        aria-label={label}
        icon={icon}
        inputMode="numeric"
        placeholder={t('common.date.placeholder')}
        value={formatTypedDate(value)}
        onChangeText={text => field.onChange(parseTypedDate(text))}
        onFocus={() => setIsPickerOpen(false)}
        trailing={
          <IconButton
            icon={Calendar}
            label={t(
              isPickerOpen
                ? 'common.date.closeCalendar'
                : 'common.date.openCalendar',
            )}
            color={isPickerOpen ? 'success' : 'textMuted'}
            onPress={togglePicker}
          />
        }
      />
      {isPickerOpen && (
        <DatePicker
          value={
            isIsoDate(value)
              ? value
              : (maximumDate ?? dayjs().format('YYYY-MM-DD'))
          }
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          accessibilityLabel={t('common.date.calendar')}
          languageTag={i18n.language}
          colorScheme={scheme}
          onChange={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export default DateField;
