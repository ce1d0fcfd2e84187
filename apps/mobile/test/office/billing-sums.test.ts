import { expect, it } from 'vitest';
import { WHOLE_RANGE, withWorkerSums } from '@/features/reports/billing-sums';

const row = (period, userId, hours, minutes) => ({ period, userId, displayName: 'Driver', hours, minutes });

it('adds no sums to a single period', () => {
  const rows = [row('2026-W12', 'a', 8, 487), row('2026-W12', 'b', 4, 240)];
  expect(withWorkerSums(rows)).toEqual(rows);
});

it('adds the rounded hours of each worker over several periods, and keeps namesakes apart', () => {
  const rows = [row('2026-W12', 'a', 8, 487), row('2026-W12', 'b', 4, 240), row('2026-W13', 'a', 8, 487)];
  expect(withWorkerSums(rows)).toEqual([
    row(WHOLE_RANGE, 'a', 16, 974),
    row(WHOLE_RANGE, 'b', 4, 240),
    ...rows,
  ]);
});
