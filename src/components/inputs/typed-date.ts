import { applyMask, formatDate } from '../../utils';

export function isIsoDate(value: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(value);
}

/** Returns `YYYY-MM-DD` when `text` is a whole calendar date, and the masked text otherwise. */
export function parseTypedDate(text: string): string {
  const maskedText = applyMask(text, '00/00/0000');
  const isoDate = maskedText.split('/').reverse().join('-');
  // dayjs rolls 31/02 over to March, so only a real date survives the round trip.
  return isIsoDate(isoDate) && formatDate(isoDate) === maskedText
    ? isoDate
    : maskedText;
}

export function formatTypedDate(value: string): string {
  return isIsoDate(value) ? formatDate(value) : value;
}
