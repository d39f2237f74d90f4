import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/pt-br';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);
dayjs.locale('pt-br');

const DATE_ONLY_LENGTH = 'YYYY-MM-DD'.length;

export function setUnionTimeZone(timeZone: string): void {
  dayjs.tz.setDefault(timeZone);
}

/** Reads a timestamp in the union's zone. A date-only `value` keeps its day. */
export function toUnionTime(value: string): Dayjs {
  return value.length <= DATE_ONLY_LENGTH ? dayjs(value) : dayjs(value).tz();
}

/** Returns the union's current day as `YYYY-MM-DD`. */
export function getUnionToday(): string {
  return dayjs().tz().format('YYYY-MM-DD');
}

/** Returns the union's day of `timestamp` as `YYYY-MM-DD`. */
export function getUnionDay(timestamp: string): string {
  return toUnionTime(timestamp).format('YYYY-MM-DD');
}

export function addDays(day: string, dayCount: number): string {
  return dayjs(day).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** Converts a wall-clock `YYYY-MM-DDTHH:mm` of the union to a timestamp with offset. */
export function toTimestamp(localDateTime: string): string {
  return dayjs.tz(localDateTime).format();
}

export function formatDate(value: string): string {
  return toUnionTime(value).format('DD/MM/YYYY');
}

export function formatTime(timestamp: string): string {
  return toUnionTime(timestamp).format('HH:mm');
}

export function formatDateTime(timestamp: string): string {
  return toUnionTime(timestamp).format('DD/MM/YYYY HH:mm');
}

/** Formats `YYYY-MM` as "janeiro de 2027". */
export function formatMonth(month: string): string {
  return toUnionTime(month).format('MMMM [de] YYYY');
}
