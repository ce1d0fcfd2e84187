import { eachDay, isoWeekOf, startOfDay, type DayRange, type Period } from '@earthworks/shared';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

export interface Periods {
  /** Numbers the period that a time lies in. Later periods get higher numbers. */
  numberOf(time: SQLWrapper): SQL;
  /** Such as 2026-03-16 or 2026-W12. */
  labelOf(number: number): string;
}

/** The database is only told where each period starts, so its own zone rules never come into it. */
export function periodsOf(range: DayRange, period: Period, zone: string): Periods {
  const labels: string[] = [];
  const starts: string[] = [];
  for (const day of eachDay(range)) {
    const label = period === 'week' ? isoWeekOf(day) : day;
    if (label === labels.at(-1)) continue;
    labels.push(label);
    starts.push(startOfDay(day, zone));
  }
  return {
    numberOf: (time) => sql`width_bucket(${time}, ${sql.param(starts)}::timestamptz[])`,
    labelOf: (number) => labels[number - 1] ?? '',
  };
}
