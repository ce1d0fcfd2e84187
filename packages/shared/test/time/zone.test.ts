import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  dayOf,
  instantsAt,
  isTimeZone,
  MINUTE_MS,
  startOfDay,
  toInstant,
  wallClock,
  withWallClock,
} from '../../src';

const HELSINKI = 'Europe/Helsinki';

test('the device is in the zone that this run names', () => {
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(process.env.TZ);
});

describe('reading the company’s clock', () => {
  test.each([
    ['2026-03-29T00:30:00Z', '2026-03-29', '02:30'],
    ['2026-03-29T00:59:00Z', '2026-03-29', '02:59'],
    ['2026-03-29T01:00:00Z', '2026-03-29', '04:00'],
    ['2026-10-25T00:30:00Z', '2026-10-25', '03:30'],
    ['2026-10-25T01:30:00Z', '2026-10-25', '03:30'],
    // Clock times that Los Angeles and Auckland skip.
    ['2026-03-08T00:30:00Z', '2026-03-08', '02:30'],
    ['2026-09-26T23:30:00Z', '2026-09-27', '02:30'],
    ['2026-12-31T22:00:00Z', '2027-01-01', '00:00'],
  ])('%s is %s %s in Helsinki', (instant, day, time) => {
    expect(wallClock(instant, HELSINKI)).toEqual({ day, time });
  });

  const zones = [
    HELSINKI,
    'America/Santiago',
    'America/St_Johns',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'UTC',
  ];
  const changeDays = ['03-08', '03-29', '04-05', '09-06', '09-27', '10-04', '10-25', '11-01'];
  const nearClockChange = fc
    .tuple(fc.constantFrom(...changeDays), fc.integer({ min: -96, max: 96 }))
    .map(([day, quarters]) => Date.parse(`2026-${day}`) + quarters * 15 * MINUTE_MS);

  test.each(zones)('%s agrees with Intl around clock changes, and converts back', (timeZone) => {
    const intl = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    fc.assert(
      fc.property(nearClockChange, (ms) => {
        const clock = wallClock(ms, timeZone);
        expect(`${clock.day} ${clock.time}`).toBe(intl.format(ms));
        expect(instantsAt(clock, timeZone)).toContain(toInstant(ms));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('finding the instant of a clock time', () => {
  test('the repeated hour has two, in order', () => {
    expect(instantsAt({ day: '2026-10-25', time: '03:30' }, HELSINKI)).toEqual([
      '2026-10-25T00:30:00.000Z',
      '2026-10-25T01:30:00.000Z',
    ]);
  });

  test('a skipped time moves forward with the clocks', () => {
    expect(instantsAt({ day: '2026-03-29', time: '03:30' }, HELSINKI)).toEqual(['2026-03-29T01:30:00.000Z']);
  });

  test('Santiago’s day without a midnight starts at 01:00 on that day', () => {
    const start = startOfDay('2026-09-06', 'America/Santiago');
    expect(wallClock(start, 'America/Santiago')).toEqual({ day: '2026-09-06', time: '01:00' });
    expect(dayOf(Date.parse(start) - 1, 'America/Santiago')).toBe('2026-09-05');
  });

  test('Havana’s day with two midnights starts at the first', () => {
    expect(startOfDay('2026-11-01', 'America/Havana')).toBe('2026-11-01T04:00:00.000Z');
  });
});

describe('editing a time', () => {
  test('an unchanged field keeps the instant, seconds included', () => {
    expect(withWallClock('2026-10-25T01:05:27.500Z', { time: '03:05' }, HELSINKI)).toBe(
      '2026-10-25T01:05:27.500Z',
    );
  });

  test.each([
    ['2026-10-25T00:05:00.000Z', '2026-10-25T00:10:00.000Z'],
    ['2026-10-25T01:05:00.000Z', '2026-10-25T01:10:00.000Z'],
  ])('in the repeated hour, %s stays on its side of the change', (instant, expected) => {
    expect(withWallClock(instant, { time: '03:10' }, HELSINKI)).toBe(expected);
  });

  test('a new day keeps the clock time across a clock change', () => {
    expect(withWallClock('2026-03-28T05:00:00.000Z', { day: '2026-03-30' }, HELSINKI)).toBe(
      '2026-03-30T04:00:00.000Z',
    );
  });
});

test('a zone is an IANA name, not an offset', () => {
  expect([HELSINKI, 'UTC', 'Helsinki', '+02:00', ''].filter(isTimeZone)).toEqual([HELSINKI, 'UTC']);
});
