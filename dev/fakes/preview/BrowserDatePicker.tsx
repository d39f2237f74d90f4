import type { CSSProperties, ReactElement } from 'react';

import type { DatePickerProps } from '../../../src/platform';

/** Inline, as on iOS: it stays until the field unmounts it. */
export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      data-testid="date-picker"
      aria-label={props.accessibilityLabel}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      style={{ ...inputStyle, colorScheme: props.colorScheme }}
      onChange={({ target }) => {
        if (target.value !== '' && target.validity.valid) {
          props.onChange(target.value);
        }
      }}
    />
  );
}

const inputStyle: CSSProperties = {
  border: '1px solid GrayText',
  borderRadius: 12,
  font: '15px NotoSans-Regular, sans-serif',
  marginTop: 8,
  padding: 14,
};
