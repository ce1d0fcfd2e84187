import { describe, expect, test } from 'vitest';
import {
  countHours,
  dayOf,
  endAtClockTime,
  floorToMinute,
  instantsAt,
  shiftTimesProblem,
  withWallClock,
} from '../../src';

const ZONE = 'Europe/Helsinki';

function shift(day, start, end, breakMinutes = 0) {
  const [startAt] = instantsAt({ day, time: start }, ZONE);
  return { startAt, endAt: endAtClockTime(startAt, end, ZONE), breakMinutes };
}

const workedTime = (times) => countHours([{ id: 'alone', deleted: false, ...times }]).get('alone');

describe('hours', () => {
  test('07:00–15:40 with a 30 minute break is 8.25 h and 490 min', () => {
    expect(workedTime(shift('2026-03-16', '07:00', '15:40', 30))).toEqual({ hours: 8.25, minutes: 490 });
  });

  test.each([
    ['07:07', 0],
    ['07:08', 0.25],
    ['15:07', 8],
    ['15:08', 8.25],
    ['15:22', 8.25],
    ['15:23', 8.5],
    ['15:53', 9],
  ])('07:00–%s rounds to %d', (end, hours) => {
    expect(workedTime(shift('2026-03-16', '07:00', end)).hours).toBe(hours);
  });

  test('the night when clocks go forward is 7 h, on the day that it starts', () => {
    const night = shift('2026-03-28', '22:00', '06:00');
    expect(workedTime(night).hours).toBe(7);
    expect(dayOf(night.startAt, ZONE)).toBe('2026-03-28');
  });

  test('the night when clocks go back is 9 h', () => {
    expect(workedTime(shift('2026-10-24', '22:00', '06:00')).hours).toBe(9);
  });

  test('a shift that starts in the repeated hour keeps its start when the end is edited', () => {
    const startAt = withWallClock('2026-10-25T00:05:00.000Z', { time: '03:05' }, ZONE);
    const endAt = endAtClockTime(startAt, '06:00', ZONE);
    expect([startAt, endAt]).toEqual(['2026-10-25T00:05:00.000Z', '2026-10-25T04:00:00.000Z']);
    expect(workedTime({ startAt, endAt, breakMinutes: 0 }).hours).toBe(4);
  });

  test('only a closed shift has hours', () => {
    const closed = shift('2026-03-16', '07:00', '15:00');
    expect(workedTime(closed)).toEqual({ hours: 8, minutes: 480 });
    expect(workedTime({ ...closed, endAt: null })).toBeUndefined();
  });

  test('a shift time is a whole minute, never a later one', () => {
    expect(floorToMinute(Date.parse('2026-03-16T05:00:59.999Z'))).toBe('2026-03-16T05:00:00.000Z');
  });
});

describe('the end’s clock time', () => {
  test.each([
    ['07:01', '2026-03-16T05:01:00.000Z'],
    ['07:00', '2026-03-17T05:00:00.000Z'],
    ['00:00', '2026-03-16T22:00:00.000Z'],
  ])('%s after a 07:00 start is %s', (end, endAt) => {
    expect(shift('2026-03-16', '07:00', end).endAt).toBe(endAt);
  });

  test('in the repeated hour, an earlier clock time is the same night', () => {
    expect(workedTime(shift('2026-10-25', '03:45', '03:15')).minutes).toBe(30);
  });
});

describe('limits', () => {
  test.each([
    ['2026-03-16', '07:00', '07:01', 0, null],
    ['2026-03-16', '07:00', '23:00', 0, null],
    ['2026-03-16', '07:00', '23:01', 60, 'shift_too_long'],
    ['2026-10-24', '15:00', '07:00', 0, 'shift_too_long'],
    ['2026-03-28', '15:00', '08:00', 0, null],
    ['2026-03-16', '07:00', '07:30', 29, null],
    ['2026-03-16', '07:00', '07:30', 30, 'break_too_long'],
  ])('%s %s–%s with a break of %d: %s', (day, start, end, breakMinutes, problem) => {
    expect(shiftTimesProblem(shift(day, start, end, breakMinutes))).toBe(problem);
  });

  test.each(['2026-03-16T05:00:00.000Z', '2026-03-16T04:59:00.000Z'])(
    'an end at %s is not after a 05:00Z start',
    (endAt) => {
      expect(shiftTimesProblem({ startAt: '2026-03-16T05:00:00.000Z', endAt, breakMinutes: 0 })).toBe(
        'end_before_start',
      );
    },
  );
});
