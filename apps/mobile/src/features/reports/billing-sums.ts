import type { ContractRow, HoursRow, Worked } from '@earthworks/shared';

export type SummaryRow = HoursRow | ContractRow;

/** The period of a worker's sum over every day or week. */
export const WHOLE_RANGE = 'all';

export const sumWorked = (rows: readonly Worked[]): Worked => ({
  hours: rows.reduce((sum, { hours }) => sum + hours, 0),
  minutes: rows.reduce((sum, { minutes }) => sum + minutes, 0),
});

function workerSums(rows: readonly SummaryRow[]): HoursRow[] {
  const sums = new Map<string, HoursRow>();
  for (const row of rows) {
    if (!('userId' in row)) continue;
    const earlier = sums.get(row.userId);
    sums.set(row.userId, { ...row, ...(earlier && sumWorked([earlier, row])), period: WHOLE_RANGE });
  }
  return [...sums.values()].sort((a, b) => a.displayName.localeCompare(b.displayName));
}

/** Over several periods, each worker's sum comes before the rows. */
export function withWorkerSums(rows: readonly SummaryRow[]): readonly SummaryRow[] {
  const isOnePeriod = rows[0]?.period === rows.at(-1)?.period;
  return isOnePeriod ? rows : [...workerSums(rows), ...rows];
}
