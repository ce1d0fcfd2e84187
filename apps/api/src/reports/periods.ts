import { eachDay, isoWeekOf, startOfDay, type DayRange, type Period } from '@earthworks/shared';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { mapInPieces } from '../db/take-turns';

// A zone's offset is slow to look up for the first time.
const PERIODS_BETWEEN_PAUSES = 100;

/** The days that a period has in the range, under a name such as 2026-03-16, 2026-W12 or 2026-03-01/2026-03-31. */
export type NamedPeriod = DayRange & { period: string };

export interface Periods {
  /** Numbers the period that a time lies in. Later periods get higher numbers. */
  numberOf(time: SQLWrapper): SQL;
  numbered(number: number): NamedPeriod;
}

/** The database is only told where each period starts, so its own zone rules never come into it. */
export async function periodsOf({ from, to }: DayRange, length: Period, zone: string): Promise<Periods> {
  const whole = { period: `${from}/${to}`, from, to };
  if (length === 'range') return { numberOf: () => sql`1`, numbered: () => whole };

  const periods: NamedPeriod[] = [];
  for (const day of eachDay(whole)) {
    const period = length === 'week' ? isoWeekOf(day) : day;
    const last = periods.at(-1);
    if (last?.period === period) last.to = day;
    else periods.push({ period, from: day, to: day });
  }
  const starts = await mapInPieces(periods, PERIODS_BETWEEN_PAUSES, ({ from }) => startOfDay(from, zone));
  return {
    numberOf: (time) => sql`width_bucket(${time}, ${sql.param(starts)}::timestamptz[])`,
    numbered: (number) => periods[number - 1] ?? whole,
  };
}
