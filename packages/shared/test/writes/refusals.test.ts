import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  closed,
  DAY,
  driver,
  edited,
  loadOn,
  material,
  minutesAgo,
  newCompany,
  openShift,
  otherDriver,
  site,
  verdict,
  writeOf,
} from './company';

describe('a load', () => {
  test.each([
    [{ quantity: 0 }, 'invalid'],
    [{ quantity: 1000.001 }, 'invalid'],
    [{ quantity: 18.5004 }, 'invalid'],
    [{ quantity: '18.5' }, 'invalid'],
    [{ unit: 'kg' }, 'invalid'],
    [{ note: 'x'.repeat(201) }, 'invalid'],
    [{ note: 'a\0b' }, 'invalid'],
    [{ note: '\ud83d' }, 'invalid'],
    [{ at: '2026-02-30T08:00:00Z' }, 'invalid'],
    [{ at: '2026-03-16T08:00:00' }, 'invalid'],
    [{ at: minutesAgo(-DAY - 1) }, 'invalid'],
    [{ shiftId: randomUUID() }, 'unknown_shift'],
    ...['siteId', 'vehicleId', 'materialId', 'otherSiteId'].map((field) => [
      { [field]: randomUUID() },
      'unknown_reference',
    ]),
  ])('is refused by the name of its bad field (%#)', (flaw, code) => {
    const { given, write, records } = newCompany();
    const result = write(driver, 'load', loadOn(given('shift', openShift()), flaw));
    expect(result).toMatchObject({ status: 422, error: { code, field: Object.keys(flaw)[0] } });
    expect(records.load.size).toBe(0);
  });

  test('is stored in one spelling of its ids, times and text', () => {
    const { given, write } = newCompany();
    const spelt = {
      siteId: site.id.toUpperCase(),
      at: '2026-03-16T10:38:00+02:00',
      note: ' Ma\u0308rka\u0308 🚚 ',
    };
    expect(write(driver, 'load', loadOn(given('shift', openShift()), spelt)).record).toMatchObject({
      siteId: site.id,
      at: '2026-03-16T08:38:00.000Z',
      note: 'Märkä 🚚',
    });
  });

  test.each([
    ['closed', closed(openShift())],
    ['deleted', openShift({ deleted: true })],
  ])('is taken on a %s shift and an archived material, outside the shift’s times', (_, shift) => {
    const { given, write } = newCompany();
    given('shift', shift);
    given('material', edited(material, { status: 'archived' }));
    expect(verdict(write(driver, 'load', loadOn(shift, { at: minutesAgo(-DAY) })))).toBe('applied');
  });

  test('outlives its shift', () => {
    const { given, records } = newCompany();
    const shift = given('shift', openShift());
    const load = given('load', loadOn(shift));
    given('shift', edited(shift, { deleted: true }));
    expect(records.load.get(load.id).deleted).toBe(false);
  });
});

describe('a shift', () => {
  test.each([
    [{ endAt: minutesAgo(480) }, { code: 'invalid', reason: 'end_before_start' }],
    [{ endAt: minutesAgo(-481) }, { code: 'shift_too_long' }],
    [
      { endAt: minutesAgo(450), breakMinutes: 30 },
      { code: 'invalid', reason: 'break_too_long' },
    ],
    [{ breakMinutes: 241 }, { code: 'invalid', field: 'breakMinutes' }],
    [{ endAt: null }, { code: 'invalid', field: 'endAt' }],
    [{ state: 'open' }, { code: 'invalid', field: 'endAt' }],
    [
      { startAt: minutesAgo(-DAY), endAt: minutesAgo(-DAY - 60) },
      { field: 'endAt', reason: 'too_far_ahead' },
    ],
    [
      { state: 'open', startAt: minutesAgo(-DAY - 1), endAt: null },
      { field: 'startAt', reason: 'too_far_ahead' },
    ],
  ])('with %j is refused', (flaw, error) => {
    expect(newCompany().write(driver, 'shift', closed(openShift(), flaw))).toMatchObject({
      status: 422,
      error,
    });
  });

  test('that was refused can be discarded, and its loads still arrive', () => {
    const shift = closed(openShift(), { endAt: minutesAgo(-600) });
    const writes = [
      writeOf('shift', shift),
      writeOf('shift', edited(shift, { deleted: true })),
      writeOf('load', loadOn(shift)),
    ];
    expect(newCompany().send(driver, writes).map(verdict)).toEqual([
      '422 shift_too_long',
      'applied',
      'applied',
    ]);
  });

  test.each([
    ['closed', closed],
    ['deleted', (shift) => ({ ...shift, deleted: true })],
  ])('waits with its loads until the person’s other open shift is %s', (_, end) => {
    const { given, send } = newCompany();
    given('shift', openShift({ userId: otherDriver.id }));
    const first = given('shift', openShift());
    const second = openShift();
    const waiting = [writeOf('shift', second), writeOf('load', loadOn(second))];
    expect(send(driver, waiting).map(verdict)).toEqual(['422 shift_already_open', '422 unknown_shift']);
    expect(send(driver, [writeOf('shift', edited(end(first))), ...waiting]).map(verdict)).toEqual([
      'applied',
      'applied',
      'applied',
    ]);
  });
});
