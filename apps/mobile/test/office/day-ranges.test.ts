import { expect, it } from 'vitest';
import { rangeOf } from '@/features/reports/day-ranges';

it.each([
  ['today', '2026-03-18', '2026-03-18', '2026-03-18'],
  ['thisWeek', '2026-03-22', '2026-03-16', '2026-03-22'],
  ['lastWeek', '2027-01-04', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2026-03-31', '2026-02-01', '2026-02-28'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
])('%s on %s is %s to %s', (choice, today, from, to) => {
  expect(rangeOf(choice, today)).toEqual({ from, to });
});
