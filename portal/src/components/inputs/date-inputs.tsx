import type { ComponentType, ReactElement } from 'react';
import {
  regex,
  TextInput,
  useWrappedSource,
  type TextInputProps,
} from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { toUnionTime } from '../../utils/dates';
import { CalendarAdornment } from './dates/CalendarAdornment';
import {
  DATE_TIME_NOTATION,
  DAY_NOTATION,
  formatDateText,
  insertSeparators,
  isCompleteDate,
  parseDateText,
  type DateNotation,
} from './dates/date-notations';

const DEFAULT_TIME = '08:00';

const validateTime = regex(
  /^([01]\d|2[0-3]):[0-5]\d$/,
  'Digite a hora, como 14:30.',
);

function createDateInput(
  notation: DateNotation,
): ComponentType<TextInputProps> {
  function validateDate(value: unknown): string | undefined {
    return !value || isCompleteDate(value) ? undefined : notation.errorText;
  }

  return function TypedDateInput({
    validate = [],
    ...props
  }: TextInputProps): ReactElement {
    const name = useWrappedSource(props.source);
    const { setValue } = useFormContext();
    const value: unknown = useWatch({ name });
    const date = isCompleteDate(value) ? toUnionTime(value) : undefined;

    function selectDay(day: string): void {
      const time = date?.format('HH:mm') ?? DEFAULT_TIME;
      setValue(name, notation.toValue(`${day}T${time}`), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }

    const calendar = (
      <CalendarAdornment
        day={date?.format('YYYY-MM-DD')}
        onSelect={selectDay}
      />
    );
    return (
      <TextInput
        placeholder={notation.placeholder}
        autoComplete="off"
        format={(storedValue: string | null) =>
          formatDateText(storedValue, notation)
        }
        parse={(text: string) => parseDateText(text, notation) || null}
        validate={[validateDate, validate].flat()}
        slotProps={{
          input: { endAdornment: calendar },
          htmlInput: { inputMode: 'numeric' },
        }}
        {...props}
      />
    );
  };
}

/** Edits a `YYYY-MM-DD` value as dd/mm/aaaa. */
export const DayInput = createDateInput(DAY_NOTATION);

/** Edits a timestamp as the union's wall-clock time, whatever the computer's zone. */
export const TimestampInput = createDateInput(DATE_TIME_NOTATION);

/** Edits an `HH:mm` value on the 24-hour clock. */
export function TimeOfDayInput({
  validate = [],
  ...props
}: TextInputProps): ReactElement {
  return (
    <TextInput
      placeholder="hh:mm"
      autoComplete="off"
      parse={(text: string) => insertSeparators(text, 'HH:mm') || null}
      validate={[validateTime, validate].flat()}
      slotProps={{ htmlInput: { inputMode: 'numeric' } }}
      {...props}
    />
  );
}
