import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addMinutes, countHours, instantsAt, overlaps, stretchesOf } from '../../src';

const at = (when: string) => {
  const [time, day = '2026-03-16'] = when.split(' ').reverse();
  return instantsAt({ day, time }, 'Europe/Helsinki')[0];
};
const shiftsOf = (...spans) =>
  spans.map(([start, end, breakMinutes = 0], index) => ({
    id: String(index).padStart(3, '0'),
    startAt: at(start),
    endAt: end && at(end),
    breakMinutes,
    deleted: false,
  }));
const hoursOf = (shifts) => shifts.map(({ id }) => countHours(shifts).get(id)?.hours);

it.each([
  ['a plain day', [['07:00', '15:40', 30]], [8.25]],
  ['three days', [16, 17, 18].map((day) => [`2026-03-${day} 07:00`, `2026-03-${day} 15:07`]), [8, 8, 8]],
  [
    'four switches',
    [
      ['07:00', '08:37'],
      ['08:37', '10:14'],
      ['10:14', '11:51'],
      ['11:51', '13:28'],
      ['13:28', '15:00'],
    ],
    [1.5, 1.75, 1.5, 1.75, 1.5],
  ],
  [
    'a night',
    [
      ['22:00', '2026-03-17 00:07'],
      ['2026-03-17 00:07', '2026-03-17 06:14', 30],
    ],
    [2, 5.75],
  ],
  [
    'a gap',
    [
      ['07:00', '11:53'],
      ['12:23', '15:40'],
    ],
    [5, 3.25],
  ],
  [
    'two devices',
    [
      ['07:00', '11:30'],
      ['07:05', '11:30'],
    ],
    [4.5, 0],
  ],
  [
    'two that began together',
    [
      ['07:00', '08:00'],
      ['07:00', '09:00'],
    ],
    [1, 1],
  ],
  [
    'a break longer than what counts',
    [
      ['07:00', '11:30'],
      ['07:05', '11:40', 30],
    ],
    [4.5, 0],
  ],
  ['clocks going forward', [['2026-03-28 22:00', '2026-03-29 06:00']], [7]],
  ['clocks going back', [['2026-10-24 22:00', '2026-10-25 06:00']], [9]],
  [
    'an open shift over a closed one',
    [
      ['06:00', null],
      ['07:00', '08:00'],
    ],
    [undefined, 1],
  ],
])('counts %s', (_, spans, hours) => {
  expect(hoursOf(shiftsOf(...spans))).toEqual(hours);
});

it('gives no minutes to a deleted shift, which also ends its stretch', () => {
  const shifts = shiftsOf(['07:00', '08:07'], ['08:07', '09:00'], ['09:00', '10:07']);
  shifts[1].deleted = true;
  expect(hoursOf(shifts)).toEqual([1, undefined, 1]);
});

it('marks shifts that claim the same time, and not those that only touch', () => {
  const [first, touching, inside, open] = shiftsOf(
    ['07:00', '11:30'],
    ['11:30', '12:00'],
    ['07:05', '11:30'],
    ['11:45', null],
  );
  expect([touching, inside, open].map((other) => overlaps(first, other))).toEqual([false, true, false]);
  expect(overlaps(open, touching)).toBe(true);
});

it('pays each stretch the minutes that it covers, rounded once, in whatever order its shifts come', () => {
  const spans = fc.array(fc.tuple(fc.nat(40), fc.integer({ min: 1, max: 12 })), { maxLength: 10 });
  const property = fc.property(spans, (drawn) => {
    const shifts = drawn.map(([start, length], index) => ({
      id: String(index),
      startAt: addMinutes(at('06:00'), start * 13),
      endAt: addMinutes(at('06:00'), (start + length) * 13),
      breakMinutes: 0,
      deleted: false,
    }));
    const counted = countHours(shifts);
    expect(countHours(shifts.toReversed())).toEqual(counted);
    for (const stretch of stretchesOf(shifts)) {
      const steps = stretch.flatMap(({ id }) =>
        Array.from({ length: drawn[id][1] }, (_, step) => drawn[id][0] + step),
      );
      const minutes = new Set(steps).size * 13;
      const sum = (figure) => stretch.reduce((total, { id }) => total + counted.get(id)[figure], 0);
      expect([sum('minutes'), sum('hours')]).toEqual([minutes, Math.round(minutes / 15) / 4]);
    }
  });
  fc.assert(property, { seed: 20260316, numRuns: 300 });
});
