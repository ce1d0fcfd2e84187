import { expect, test } from 'vitest';
import {
  endOffered,
  endSuggested,
  isOutsideShift,
  mayBeMistake,
  shiftCovering,
  startOffered,
  stillWorkingOdds,
} from '../../src';
import { at } from './log-book';

const ms = (reading) => Date.parse(at(reading));
const open = { id: 'open', startAt: at('07:00'), endAt: null };

test('the end offered is now, and one minute later in the minute of checking in', () => {
  expect(endOffered(open.startAt, ms('15:40') + 59_000)).toBe(at('15:40'));
  expect(endOffered(open.startAt, ms('07:00') + 20_000)).toBe(at('07:01'));
});

test('the start offered steps over a shift that took this very minute', () => {
  expect(startOffered([{ ...open, endAt: at('07:01') }], ms('07:00') + 40_000)).toBe(at('07:01'));
  expect(startOffered([{ ...open, endAt: at('16:00') }], ms('15:00'))).toBe(at('15:00'));
});

test('a forgotten shift is offered its own last load within 16 hours, or nothing', () => {
  const loads = [
    { shiftId: 'open', at: at('03-17 09:00') },
    { shiftId: 'other', at: at('18:00') },
    { shiftId: 'open', at: '2026-03-16T13:10:45.000Z' },
  ];
  expect(endSuggested(open, open.startAt, loads)).toBe(at('15:10'));
  expect(endSuggested(open, open.startAt, loads.slice(0, 2))).toBeNull();
});

test.each([
  ['06:50', null, '03-17 06:45', 'impossible'],
  ['15:00', null, '03-17 06:45', 'possible'],
  ['15:00', '17:00', '03-17 00:30', 'possible'],
  ['22:00', null, '03-17 00:07', 'likely'],
  ['12:00', '23:50', '03-17 00:07', 'likely'],
])('from %s with a last load at %s, still working at %s is %s', (start, load, now, odds) => {
  expect(stillWorkingOdds(at(start), load && at(load), ms(now))).toBe(odds);
});

test('only a short shift with no loads may be a mistake', () => {
  expect(mayBeMistake(open, at('07:30'), [{ shiftId: 'other' }])).toBe(true);
  expect(mayBeMistake(open, at('07:31'), [])).toBe(false);
  expect(mayBeMistake(open, at('07:01'), [{ shiftId: 'open' }])).toBe(false);
});

test('a load in the minute of checking out is inside its shift, and at a switch in the later one', () => {
  const day = { ...open, endAt: at('15:40') };
  expect(isOutsideShift('2026-03-16T13:40:30.000Z', day)).toBe(false);
  expect(isOutsideShift(at('15:41'), day)).toBe(true);
  const shifts = [day, { id: 'next', startAt: at('15:40'), endAt: null }];
  expect(['06:59', '15:39', '15:40'].map((time) => shiftCovering(shifts, at(time))?.id)).toEqual([
    undefined,
    'open',
    'next',
  ]);
});
