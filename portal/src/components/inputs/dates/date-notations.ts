import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { toTimestamp, toUnionTime } from '../../../utils/dates';

dayjs.extend(customParseFormat);

/** How a kind of date is typed. Native inputs would follow the browser's language instead. */
export interface DateNotation {
  /** The Day.js format of the typed text. */
  format: string;
  placeholder: string;
  errorText: string;
  /** Converts a wall-clock `YYYY-MM-DDTHH:mm` of the union to the API's value. */
  toValue: (localDateTime: string) => string;
}

export const DAY_NOTATION: DateNotation = {
  format: 'DD/MM/YYYY',
  placeholder: 'dd/mm/aaaa',
  errorText: 'Digite uma data válida, como 25/03/2027.',
  toValue: localDateTime => localDateTime.slice(0, 'YYYY-MM-DD'.length),
};

export const DATE_TIME_NOTATION: DateNotation = {
  format: 'DD/MM/YYYY HH:mm',
  placeholder: 'dd/mm/aaaa hh:mm',
  errorText: 'Digite a data e a hora, como 25/03/2027 14:30.',
  toValue: toTimestamp,
};

type CompleteDate = `${number}-${string}`;

/** Whether a date input's `value` is an API value. Otherwise it is empty or incomplete text. */
export function isCompleteDate(value: unknown): value is CompleteDate {
  return typeof value === 'string' && /^\d{4}-/.test(value);
}

/**
 * Adds the separators of `format` at the end of `text`, and the zero of "1/".
 * Earlier parts stay as typed, so that correcting the day does not shift the other digits.
 */
export function insertSeparators(text: string, format: string): string {
  const widths = format.split(/\W/).map(token => token.length);
  const separators = format.match(/\W/g)!;
  const parts = text.trimStart().split(/\D/).slice(0, widths.length);
  let lastPart = parts.pop()!;
  if (lastPart === '' && parts.at(-1)?.length === 1) {
    parts.push(`0${parts.pop()}`);
  }
  for (const width of widths.slice(parts.length)) {
    parts.push(lastPart.slice(0, width));
    lastPart = lastPart.slice(width);
    if (lastPart === '') {
      break;
    }
  }
  return parts
    .map((part, index) => (separators[index - 1] ?? '') + part)
    .join('');
}

/** Returns the API's value of complete `text`, and otherwise the text itself. */
export function parseDateText(text: string, notation: DateNotation): string {
  const maskedText = insertSeparators(text, notation.format);
  // UTC has no daylight saving gap that would make a wall-clock time invalid.
  const date = dayjs.utc(maskedText, notation.format, true);
  return date.isValid() && date.year() >= 1900
    ? notation.toValue(date.format('YYYY-MM-DDTHH:mm'))
    : maskedText;
}

export function formatDateText(
  value: string | null | undefined,
  notation: DateNotation,
): string {
  return isCompleteDate(value)
    ? toUnionTime(value).format(notation.format)
    : (value ?? '');
}
