import { expect, it } from 'vitest';
import { billingLines, WHOLE_RANGE } from '@/features/reports/billing-lines';

const row = (period, userId, hours, minutes) => ({ period, userId, displayName: 'Driver', hours, minutes });

it('heads a single period once, with no sums', () => {
  const rows = [row('2026-W12', 'a', 8, 487), row('2026-W12', 'b', 4, 240)];
  expect(billingLines(rows)).toEqual(['2026-W12', ...rows]);
});

it('adds the rounded hours of each worker over several periods, and keeps namesakes apart', () => {
  const rows = [row('2026-W12', 'a', 8, 487), row('2026-W12', 'b', 4, 240), row('2026-W13', 'a', 8, 487)];
  expect(billingLines(rows)).toEqual([
    WHOLE_RANGE,
    row(WHOLE_RANGE, 'a', 16, 974),
    row(WHOLE_RANGE, 'b', 4, 240),
    '2026-W12',
    rows[0],
    rows[1],
    '2026-W13',
    rows[2],
  ]);
});
