import { expect, test } from 'vitest';
import { movedByDays, typedInstant } from '../../src';
import { at, ZONE } from '../day-plan/log-book';

const span = (start, end) => ({ startAt: at(start), endAt: end ? at(end) : null });

test.each([
  ['start', span('03-17 00:30'), '03-17 06:30', '23:30', '03-16 23:30'],
  ['start', undefined, '09:30', '19:00', '03-15 19:00'],
  ['start', span('03-15 19:00'), '09:30', '07:00', '07:00'],
  ['start', undefined, '06:45', '07:00', '07:00'],
  ['start', undefined, '23:30', '00:10', '03-17 00:10'],
  ['start', undefined, '20:00', '07:00', '07:00'],
  ['start', span('07:00'), '03-19 09:00', '06:00', '06:00'],
  ['start', span('03-17 00:10', '03-17 06:00'), '03-20 12:00', '23:50', '23:50'],
  ['start', span('23:50', '03-17 06:00'), '03-20 12:00', '00:10', '03-17 00:10'],
  ['start', span('07:00', '15:40'), '03-20 12:00', '16:00', '16:00'],
  ['load', span('22:00'), '03-17 00:20', '23:55', '23:55'],
  ['load', span('22:00', '03-17 06:00'), '03-20 12:00', '23:55', '23:55'],
  ['load', span('22:00', '03-17 06:00'), '03-20 12:00', '05:00', '03-17 05:00'],
  ['load', span('07:00'), '07:30', '14:20', '03-15 14:20'],
  ['load', span('15:00'), '03-19 09:00', '05:00', '03-17 05:00'],
])('a %s in %j, typed at %s as %s, is %s', (kind, stretch, now, typed, expected) => {
  expect(typedInstant(typed, { kind, stretch }, Date.parse(at(now)), ZONE)).toBe(at(expected));
});

test('an end is the first such time after the start, in a repeated hour too', () => {
  const end = (startAt, typed) => typedInstant(typed, { kind: 'end', startAt }, 0, ZONE);
  expect(end(at('15:00'), '17:00')).toBe(at('17:00'));
  expect(end(at('15:00'), '15:00')).toBe(at('03-17 15:00'));
  expect(end('2026-10-25T00:30:00.000Z', '03:10')).toBe('2026-10-25T01:10:00.000Z');
  expect(end('2026-10-25T00:05:00.000Z', '06:00')).toBe('2026-10-25T04:00:00.000Z');
});

test('another day keeps the clock time, across a clock change too', () => {
  expect(movedByDays(at('03-28 06:00'), 1, ZONE)).toBe('2026-03-29T03:00:00.000Z');
});
