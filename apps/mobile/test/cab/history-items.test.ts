import { addMinutes } from '@earthworks/shared';
import { expect, test } from 'vitest';
import { historyItems } from '@/features/history/history-items';

const ZONE = 'Europe/Helsinki';
const shift = (startAt, minutes) => ({
  id: startAt,
  startAt,
  endAt: minutes ? addMinutes(startAt, minutes) : null,
  breakMinutes: 0,
});
const load = (at, quantity, unit = 't') => ({ id: `${at} ${unit}`, at, quantity, unit });
const view = (firstDay, expandedDays = []) => ({
  firstDay,
  expandedDays,
  zone: ZONE,
  now: Date.parse('2026-03-19T09:00Z'),
});
const ofKind = (items, kind) => items.filter((item) => item.kind === kind);

test('a week adds its rounded shifts, and an open one adds nothing', () => {
  const shifts = [
    ...['16', '17', '18'].map((day) => shift(`2026-03-${day}T05:00:00.000Z`, 487)),
    shift('2026-03-19T05:00:00.000Z'),
  ];
  const items = historyItems({ shifts, loads: [] }, view('2026-03-01'));
  expect(ofKind(items, 'week')).toMatchObject([{ key: '2026-W12', hours: 24 }]);
  expect(ofKind(items, 'day').map(({ hours }) => hours)).toEqual([0, 8, 8, 8]);
  expect(ofKind(items, 'day')[0].runningSince).toBe('2026-03-19T05:00:00.000Z');
});

test('a night shift stays on the day of its start, and its loads on their own days', () => {
  const loads = [
    load('2026-03-22T21:59:00.000Z', 0.1),
    load('2026-03-22T22:30:00.000Z', 0.2),
    load('2026-03-22T22:40:00.000Z', 12, 'm3'),
  ];
  const items = historyItems(
    { shifts: [shift('2026-03-22T20:00:00.000Z', 480)], loads },
    view('2026-03-01', ['2026-03-22', '2026-03-23']),
  );
  expect(items.map(({ kind }) => kind)).toEqual([
    'week',
    'day',
    'load',
    'load',
    'week',
    'day',
    'shift',
    'load',
  ]);
  expect(ofKind(items, 'day')).toMatchObject([
    {
      day: '2026-03-23',
      hours: 0,
      totals: [
        { unit: 't', quantity: 0.2 },
        { unit: 'm3', quantity: 12 },
      ],
    },
    { day: '2026-03-22', hours: 8, totals: [{ unit: 't', quantity: 0.1 }] },
  ]);
});

test('a week that the device holds only part of shows no hours', () => {
  const shifts = [shift('2026-03-17T05:00:00.000Z', 60), shift('2026-03-18T05:00:00.000Z', 60)];
  const items = historyItems({ shifts, loads: [] }, view('2026-03-18'));
  expect(items).toMatchObject([{ kind: 'week', hours: null }, { day: '2026-03-18' }]);
});

test('a day is rounded by stretch, and marks its overlaps', () => {
  const switches = [0, 97, 194].map((minutes) => shift(addMinutes('2026-03-16T05:00:00.000Z', minutes), 97));
  const twins = [shift('2026-03-17T05:00:00.000Z', 270), shift('2026-03-17T05:05:00.000Z', 265)];
  const items = historyItems({ shifts: [...switches, ...twins], loads: [] }, view('2026-03-01'));
  expect(ofKind(items, 'day')).toMatchObject([
    { hours: 4.5, hasOverlap: true },
    { hours: 4.75, hasOverlap: false },
  ]);
});
