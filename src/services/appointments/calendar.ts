import { formatDate, parseUnionTime } from '../../utils';
import type { FreeSlot } from '../api/endpoints.generated';

const DAYS_PER_WEEK = 7;

export function getSlotDay(slot: FreeSlot): string {
  return formatDate(slot.startsAt, 'YYYY-MM-DD');
}

export function getMonth(day: string): string {
  return formatDate(day, 'YYYY-MM');
}

/** Lists the weeks of `month`, Sunday first. A cell outside the month is null. */
export function listWeeks(month: string): (string | null)[][] {
  const firstDay = parseUnionTime(month);
  const cellCount = firstDay.day() + firstDay.daysInMonth();

  function getCell(cellIndex: number): string | null {
    const day = firstDay.add(cellIndex - firstDay.day(), 'day');
    return day.month() === firstDay.month() ? day.format('YYYY-MM-DD') : null;
  }

  return Array.from(
    { length: Math.ceil(cellCount / DAYS_PER_WEEK) },
    (_week, weekIndex) =>
      Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
        getCell(weekIndex * DAYS_PER_WEEK + dayIndex),
      ),
  );
}
