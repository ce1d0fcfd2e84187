import { describe, expect, test } from 'vitest';
import { dayOf, eachDay, isoWeekOf, monthRangeOf, rangeBounds, rangeProblem, weekRangeOf } from '../../src';
import { publicData } from '../support';

const ZONE = 'Europe/Helsinki';

describe('ISO weeks', () => {
  test.each([
    ['2026-03-15', '2026-W11'],
    ['2026-03-16', '2026-W12'],
    ['2026-03-22', '2026-W12'],
    ['2024-12-30', '2025-W01'],
    ['2025-01-03', '2025-W01'],
    ['2026-12-31', '2026-W53'],
    ['2027-01-02', '2026-W53'],
  ])('%s is in %s', (day, week) => {
    expect(isoWeekOf(day)).toBe(week);
  });

  const newYears = publicData('iso-weeks.csv');
  test.skipIf(!newYears)('122 dates around new years', () => {
    expect(newYears).toHaveLength(122);
    expect(newYears.map(({ date }) => ({ date, week: isoWeekOf(date) }))).toEqual(newYears);
  });

  test.each(['2026-12-28', '2026-12-31', '2027-01-03'])(
    'the week of %s runs from Monday to Sunday',
    (day) => {
      expect(weekRangeOf(day)).toEqual({ from: '2026-12-28', to: '2027-01-03' });
    },
  );
});

describe('ranges', () => {
  test.each([
    ['2026-03-15T21:59:59.999Z', '2026-03-15', false],
    ['2026-03-15T22:00:00.000Z', '2026-03-16', true],
    ['2026-03-22T21:59:00.000Z', '2026-03-22', true],
    ['2026-03-22T22:00:00.000Z', '2026-03-23', false],
    ['2026-03-22T22:30:00.000Z', '2026-03-23', false],
  ])('a load at %s is on %s; in 16–22 March: %s', (at, day, isInside) => {
    const { start, end } = rangeBounds({ from: '2026-03-16', to: '2026-03-22' }, ZONE);
    expect(dayOf(at, ZONE)).toBe(day);
    expect(start <= at && at < end).toBe(isInside);
  });

  test.each([
    ['2026-03-29', '2026-03-28T22:00:00.000Z', '2026-03-29T21:00:00.000Z'],
    ['2026-10-25', '2026-10-24T21:00:00.000Z', '2026-10-25T22:00:00.000Z'],
  ])('%s is not 24 hours long', (day, start, end) => {
    expect(rangeBounds({ from: day, to: day }, ZONE)).toEqual({ start, end });
  });

  test('a range lists each day once across a clock change', () => {
    expect(eachDay({ from: '2026-10-24', to: '2026-10-26' })).toEqual([
      '2026-10-24',
      '2026-10-25',
      '2026-10-26',
    ]);
  });

  test.each([
    ['2026-01-31', '2026-01-01', '2026-01-31'],
    ['2026-02-01', '2026-02-01', '2026-02-28'],
    ['2028-02-10', '2028-02-01', '2028-02-29'],
    ['2026-12-31', '2026-12-01', '2026-12-31'],
  ])('the month of %s is %s to %s', (day, from, to) => {
    expect(monthRangeOf(day)).toEqual({ from, to });
  });

  test.each([
    ['2026-03-16', null],
    ['2026-03-15', 'range_reversed'],
    ['2036-03-16', null],
    ['2036-03-17', 'range_too_long'],
  ])('2026-03-16 to %s: %s', (to, problem) => {
    expect(rangeProblem('2026-03-16', to)).toBe(problem);
  });
});
