import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countHours, overlapsOf, shiftTimesProblem, stretchOf } from '../../src';
import { hoursByTheMinute, minutesIn, playDays, randomDays } from './random-days';

const CREW = { userId: 'driver', siteIds: ['road', 'quarry', 'tip'], vehicleId: 'abc' };
const RUNS = { seed: 20260316, numRuns: 150 };
const closed = (shifts) => shifts.filter(({ endAt }) => endAt !== null);
const sum = (worked, figure) => worked.reduce((total, each) => total + each[figure], 0);

const byStretch = (shifts) => [...countHours(shifts).values()];
const eachShiftAlone = (shifts) => closed(shifts).flatMap((shift) => byStretch([shift]));

const paysTheTimeWorked = (count) =>
  fc.property(randomDays, (days) => {
    for (const { book, plan } of playDays(days, CREW)) {
      const stored = count(book.shifts);
      expect(sum(stored, 'minutes')).toBeLessThanOrEqual(minutesIn(book.shifts).size);
      expect(sum(stored, 'hours')).toBe(hoursByTheMinute(book.shifts));
      if (!plan?.worked) continue;
      expect(plan.worked.hours).toBe(sum(count(stretchOf(book.shifts, plan.stretch[0].id)), 'hours'));
    }
  });

test('the hours shown are those stored: each minute once, and rounded once a stretch', () => {
  fc.assert(paysTheTimeWorked(byStretch), RUNS);
}, 60_000);

test('rounding each shift alone, as release 0.1.0 did, fails that test', () => {
  const { failed, errorInstance } = fc.check(paysTheTimeWorked(eachShiftAlone), {
    ...RUNS,
    endOnFailure: true,
  });
  expect([failed, errorInstance.name]).toEqual([true, 'AssertionError']);
});

test('no plan makes an overlap, an invalid shift or a second open one, and a join loses no minute or load', () => {
  const played = new Set();
  const property = fc.property(randomDays, (days) => {
    for (const { book, change, before, plan } of playDays(days, CREW)) {
      if (!plan) continue;
      played.add(change.kind);
      const { shifts, loads, now } = book;
      expect(closed(shifts).map(shiftTimesProblem).filter(Boolean)).toEqual([]);
      expect(shifts.length - closed(shifts).length).toBeLessThanOrEqual(1);

      if (before.every((shift) => overlapsOf(before, shift, now).length === 0)) {
        expect(shifts.flatMap((shift) => overlapsOf(shifts, shift, now))).toEqual([]);
      }
      if (change.kind !== 'join') continue;
      const [dropped] = before.filter(({ id }) => book.records.shift.get(id).deleted);
      expect(loads.filter(({ shiftId }) => shiftId === dropped.id)).toEqual([]);
      const covered = minutesIn(shifts);
      if (!book.open) expect([...minutesIn(before)].filter((minute) => !covered.has(minute))).toEqual([]);
    }
  });
  fc.assert(property, RUNS);
  expect([...played].sort()).toEqual([
    'addMissed',
    'checkIn',
    'checkOut',
    'delete',
    'edit',
    'join',
    'switch',
  ]);
}, 60_000);
