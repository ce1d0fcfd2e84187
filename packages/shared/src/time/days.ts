import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { DAY_MS, toInstant } from './instants';
import { startOfDay } from './zone';

/** Both ends included, as YYYY-MM-DD. */
export interface DayRange {
  from: string;
  to: string;
}

export const addDays = (day: string, days: number): string =>
  toInstant(Date.parse(day) + days * DAY_MS).slice(0, 10);

export function eachDay({ from, to }: DayRange): string[] {
  const count = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
  return Array.from({ length: count }, (_, index) => addDays(from, index));
}

/** The instants that a range covers: `start` included, `end` not. */
export function rangeBounds({ from, to }: DayRange, zone: string): { start: string; end: string } {
  return { start: startOfDay(from, zone), end: startOfDay(addDays(to, 1), zone) };
}

/** Such as 2026-W12, with the ISO week-year. */
export function isoWeekOf(day: string): string {
  // Noon on the device's own calendar is on the same date in any zone.
  const noon = new Date(`${day}T12:00:00`);
  return `${getISOWeekYear(noon)}-W${String(getISOWeek(noon)).padStart(2, '0')}`;
}

export function weekRangeOf(day: string): DayRange {
  const from = addDays(day, -((new Date(day).getUTCDay() + 6) % 7));
  return { from, to: addDays(from, 6) };
}

export function monthRangeOf(day: string): DayRange {
  const firstOf = (inMonth: string): string => `${inMonth.slice(0, 8)}01`;
  const from = firstOf(day);
  return { from, to: addDays(firstOf(addDays(from, 31)), -1) };
}
