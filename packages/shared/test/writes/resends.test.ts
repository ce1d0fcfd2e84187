import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  closed,
  driver,
  edited,
  loadOn,
  minutesAgo,
  newCompany,
  openShift,
  verdict,
  writeOf,
} from './company';

test('a bad write is refused alone, and each result carries its write’s id as sent', () => {
  const shift = openShift();
  const writes = [
    writeOf('shift', shift, { id: 'ABCDEF00-0000-4000-8000-000000000000' }),
    writeOf('load', loadOn(shift), { id: 'not-a-uuid' }),
    writeOf('invoice', {}),
    writeOf('load', null),
    writeOf('load', loadOn(shift)),
  ];
  const results = newCompany().send(driver, writes);
  expect(results.map(verdict)).toEqual(['applied', '422 invalid', '422 invalid', '422 invalid', 'applied']);
  expect(results.map(({ id }) => id)).toEqual(writes.map(({ id }) => id));
});

test('a resend is answered with the current version and cannot undo a later edit, even from a fast clock', () => {
  const { given, send, log } = newCompany();
  const load = loadOn(given('shift', openShift()), { updatedAt: minutesAgo(-600) });
  const write = writeOf('load', load);
  send(driver, [write, write]);
  given('load', { ...load, quantity: 20, updatedAt: minutesAgo(-1) });
  expect(send(driver, [write])).toMatchObject([{ outcome: 'applied', record: { quantity: 20 } }]);
  expect(log.filter(({ writeId }) => writeId === write.id)).toHaveLength(1);
});

test('a write that lost is logged with what it said, and loses again', () => {
  const { given, send, log } = newCompany();
  const shift = given('shift', openShift());
  const write = writeOf('shift', { ...shift, breakMinutes: 15, updatedAt: minutesAgo(90) });
  expect([...send(driver, [write]), ...send(driver, [write])].map(verdict)).toEqual([
    'superseded',
    'superseded',
  ]);
  expect(log.at(-1)).toMatchObject({
    writeId: write.id,
    outcome: 'superseded',
    payload: { breakMinutes: 15 },
  });
});

test('a write that arrives after the one that replaced it changes nothing', () => {
  const { given, send } = newCompany();
  const load = loadOn(given('shift', openShift()), { updatedAt: minutesAgo(-600) });
  const delayed = writeOf('load', load);
  send(driver, [
    writeOf('load', { ...load, quantity: 20, updatedAt: minutesAgo(-601) }, { replaces: [delayed.id] }),
  ]);
  expect(send(driver, [delayed])).toMatchObject([{ outcome: 'superseded', record: { quantity: 20 } }]);
});

test('a write id used for another record is refused, so that record is not silently dropped', () => {
  const { given, send } = newCompany();
  const shift = given('shift', openShift());
  const first = writeOf('load', loadOn(shift));
  const [, reused] = send(driver, [first, { ...first, payload: loadOn(shift) }]);
  expect(reused.error).toMatchObject({ code: 'invalid', field: 'id' });
});

test('a day’s writes leave the same records in any order, however often they are sent', () => {
  const shift = openShift();
  const [corrected, removed] = [loadOn(shift), loadOn(shift)];
  const writes = [
    writeOf('shift', shift),
    writeOf('shift', edited(closed(shift), { breakMinutes: 30 })),
    writeOf('load', corrected),
    writeOf('load', edited(corrected, { quantity: 19, updatedAt: minutesAgo(20) })),
    writeOf('load', edited(corrected, { quantity: 20 })),
    writeOf('load', edited(removed, { quantity: 5 })),
    writeOf('load', { ...removed, deleted: true }),
  ];
  const order = fc.shuffledSubarray(writes, { minLength: writes.length });
  fc.assert(
    fc.property(order, order, (firstTry, retry) => {
      const { send, records } = newCompany();
      for (const write of firstTry) send(driver, [write]);
      send(driver, retry);
      expect([...records.shift.values()]).toMatchObject([{ state: 'closed', breakMinutes: 30 }]);
      expect([...records.load.values()].filter(({ deleted }) => !deleted)).toMatchObject([
        { id: corrected.id, quantity: 20 },
      ]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
