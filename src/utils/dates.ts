import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

// Each Dayjs here is in UTC mode and holds the union's wall-clock time,
// so the device's time zone never affects a result.

const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/** Parses an API month, date or timestamp. API timestamps carry the union's offset. */
export function parseUnionTime(value: string): Dayjs {
  return dayjs.utc(value.slice(0, WALL_CLOCK_LENGTH));
}

export function toUnionTime(epochMs: number, utcOffsetMinutes: number): Dayjs {
  return dayjs.utc(epochMs).add(utcOffsetMinutes, 'minute');
}

/** Returns the union's day as `YYYY-MM-DD`, which compares with API dates as a string. */
export function getUnionDay(
  utcOffsetMinutes: number,
  epochMs: number = Date.now(),
): string {
  return toUnionTime(epochMs, utcOffsetMinutes).format('YYYY-MM-DD');
}

/** Formats an API month, date or timestamp with a dayjs `pattern`, in the app's language. */
export function formatDate(value: string, pattern = 'DD/MM/YYYY'): string {
  return parseUnionTime(value).format(pattern);
}

export function formatTime(timestamp: string): string {
  return formatDate(timestamp, 'HH:mm');
}

/** Counts calendar days; the result is negative when `end` precedes `start`. */
export function countDaysBetween(start: string, end: string): number {
  return parseUnionTime(end)
    .startOf('day')
    .diff(parseUnionTime(start).startOf('day'), 'day');
}

/** Formats a duration as `mm:ss`. */
export function formatCountdown(seconds: number): string {
  const padNumber = (value: number): string => String(value).padStart(2, '0');
  return `${padNumber(Math.floor(seconds / 60))}:${padNumber(seconds % 60)}`;
}
