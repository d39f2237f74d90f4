import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../date-picker';

type PickerOptions = Parameters<typeof DateTimePickerAndroid.open>[0];

/** `new Date('1990-05-10')` is midnight in UTC, which is 9 May in Brazil. */
function parseLocalNoon(date: string): Date {
  return dayjs(date).hour(12).toDate();
}

function buildPickerOptions({
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): Pick<
  PickerOptions,
  'value' | 'minimumDate' | 'maximumDate' | 'onValueChange'
> {
  return {
    value: parseLocalNoon(value),
    minimumDate: minimumDate ? parseLocalNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? parseLocalNoon(maximumDate) : undefined,
    onValueChange: (_event, date) => onChange(dayjs(date).format('YYYY-MM-DD')),
  };
}

/** The library's component would reopen the dialog on every render. */
function DateDialog(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildPickerOptions({
        ...props,
        onChange(date) {
          props.onChange(date);
          props.onClose();
        },
      }),
      display: 'spinner',
      onDismiss: props.onClose,
      onError: props.onClose,
    }),
  );

  useEffect(() => openDialog(), []);
  return null;
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  if (Platform.OS === 'android') {
    return <DateDialog {...props} />;
  }
  return (
    <DateTimePicker
      {...buildPickerOptions(props)}
      accessibilityLabel={props.accessibilityLabel}
      display="spinner"
      locale={props.languageTag}
      themeVariant={props.colorScheme}
    />
  );
}
