import { expect, test } from 'vitest';
import { instantSchema, timeZoneSchema } from '../../src';
import {
  closed,
  DAY,
  driver,
  edited,
  loadOn,
  minutesAgo,
  newCompany,
  openShift,
  verdict,
  writeOf,
} from './company';

test('null in an optional field is the same as leaving it out', () => {
  const shift = openShift({ breakMinutes: null, tracking: null, deleted: null, vehicleId: null });
  const results = newCompany().send(driver, [
    writeOf('shift', shift, { replaces: null }),
    writeOf('load', loadOn(shift, { note: null })),
  ]);
  expect(results.map(({ record }) => record)).toMatchObject([
    { breakMinutes: 0, tracking: false, deleted: false, vehicleId: null },
    { note: '' },
  ]);
});

test.each([
  '2026-03-16T08:38Z',
  '2026-03-16T10:38:00+0200',
  '2026-03-16T10:38+02',
  '2026-03-16T03:08:00.000-05:30',
])('%s is read as an instant', (instant) => {
  expect(instantSchema.parse(instant)).toBe('2026-03-16T08:38:00.000Z');
});

test.each(['2026-03-16', '2026-03-16T08:38:00', '2026-03-16T08:38:00+2'])(
  '%s is not an instant',
  (instant) => {
    expect(instantSchema.safeParse(instant).success).toBe(false);
  },
);

test('a zone is a place, never an abbreviation that could mean another', () => {
  const zones = ['europe/helsinki', 'Europe/Kyiv', 'UTC', 'BST', 'IST', 'Mars/Olympus'];
  expect(zones.map((zone) => timeZoneSchema.safeParse(zone).data)).toEqual([
    'Europe/Helsinki',
    'Europe/Kyiv',
    'UTC',
    undefined,
    undefined,
    undefined,
  ]);
});

test('a correction under a used write id is refused, not reported as stored', () => {
  const { given, send } = newCompany();
  const first = writeOf('load', loadOn(given('shift', openShift())));
  send(driver, [first]);
  const [reused] = send(driver, [{ ...first, payload: edited(first.payload, { quantity: 20 }) }]);
  expect(reused.error).toMatchObject({ code: 'invalid', field: 'id' });
});

test('a worker may discard an open shift of any age, but not delete an old closed one', () => {
  const { given, write } = newCompany();
  const old = () => openShift({ startAt: minutesAgo(10 * DAY) });
  const remove = (shift) => verdict(write(driver, 'shift', edited(given('shift', shift), { deleted: true })));
  expect([remove(old()), remove(closed(old()))]).toEqual(['applied', '403 edit_window_closed']);
});

test('a check-out cannot move a start out of the window', () => {
  const { given, write } = newCompany({ editWindowDays: 1 });
  const shift = given('shift', openShift({ startAt: minutesAgo(15 * 60) }));
  expect(verdict(write(driver, 'shift', closed(edited(shift, { startAt: minutesAgo(30 * 60) }))))).toBe(
    '403 edit_window_closed',
  );
});
