import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  admin,
  closed,
  DAY,
  driver,
  edited,
  foreman,
  loadOn,
  material,
  minutesAgo,
  newCompany,
  openShift,
  otherDriver,
  site,
  vehicle,
  verdict,
} from './company';

describe('ownership', () => {
  test.each(Object.entries({ site, vehicle, material }))(
    'only the office changes a %s',
    (entity, payload) => {
      const { write } = newCompany();
      const archived = edited(payload, { status: 'archived' });
      expect([driver, foreman, admin].map((writer) => verdict(write(writer, entity, archived)))).toEqual([
        '403 forbidden',
        'applied',
        'applied',
      ]);
    },
  );

  test('a worker writes nothing of another’s, and the refusal reveals no record', () => {
    const { given, write, records } = newCompany();
    const own = given('shift', closed(openShift()));
    const theirs = given('shift', closed(openShift({ userId: otherDriver.id })));
    const theirLoad = given('load', loadOn(theirs));
    const before = structuredClone(records);
    const attempts = [
      ['shift', openShift({ userId: otherDriver.id })],
      ['shift', edited(theirs, { userId: driver.id })],
      ['shift', { ...theirs, updatedAt: minutesAgo(DAY) }],
      ['load', loadOn(theirs, { userId: driver.id })],
      ['load', loadOn(own, { id: theirLoad.id, updatedAt: minutesAgo(0) })],
      ['load', loadOn(own, { id: theirLoad.id, deleted: true })],
    ];
    for (const [entity, payload] of attempts) {
      const result = write(driver, entity, payload);
      expect(verdict(result)).toBe('403 forbidden');
      expect(result).not.toHaveProperty('record');
    }
    expect(records).toEqual(before);
  });

  test('a foreman writes anyone’s entries, but cannot hand one to another person', () => {
    const { write } = newCompany();
    const shift = openShift();
    expect(verdict(write(foreman, 'shift', shift))).toBe('applied');
    expect(verdict(write(foreman, 'load', loadOn(shift)))).toBe('applied');
    expect(verdict(write(foreman, 'shift', edited(shift, { userId: otherDriver.id })))).toBe('403 forbidden');
    expect(verdict(write(foreman, 'load', loadOn(shift, { userId: otherDriver.id })))).toBe('403 forbidden');
  });

  test('a person from outside the company is unknown', () => {
    const result = newCompany().write(admin, 'shift', openShift({ userId: randomUUID() }));
    expect(result.error).toMatchObject({ code: 'unknown_reference', field: 'userId' });
  });

  test('a client cannot set what the server adds', () => {
    const { company, write } = newCompany({ trackingPolicy: 'required' });
    const forged = {
      companyId: randomUUID(),
      noTracking: false,
      editedBy: { userId: admin.id, displayName: 'Admin 1' },
    };
    expect(write(driver, 'shift', openShift(forged)).record).toMatchObject({
      companyId: company.id,
      noTracking: true,
      editedBy: null,
    });
  });
});

describe('a 7-day edit window', () => {
  const CLOSED = '403 edit_window_closed';

  test.each([
    ['edits a load just inside it', driver, 7 * DAY - 1, { quantity: 20 }, 'applied'],
    ['edits a load exactly 7 days old', driver, 7 * DAY, { quantity: 20 }, CLOSED],
    ['deletes a load 8 days old', driver, 8 * DAY, { deleted: true }, CLOSED],
    ['moves an old load into it', driver, 8 * DAY, { at: minutesAgo(60) }, CLOSED],
    ['moves a recent load out of it', driver, DAY, { at: minutesAgo(8 * DAY) }, CLOSED],
    [
      'backdates the stamp of a late edit',
      driver,
      8 * DAY,
      { quantity: 20, updatedAt: minutesAgo(7 * DAY + 600) },
      CLOSED,
    ],
    ['as a foreman edits a load 8 days old', foreman, 8 * DAY, { quantity: 20 }, 'applied'],
    ['as a foreman deletes a load 8 days old', foreman, 8 * DAY, { deleted: true }, 'applied'],
  ])('someone %s', (_, writer, age, change, expected) => {
    const { given, write } = newCompany();
    const load = given(
      'load',
      loadOn(given('shift', openShift()), { at: minutesAgo(age), updatedAt: minutesAgo(age) }),
    );
    expect(verdict(write(writer, 'load', edited(load, change)))).toBe(expected);
  });

  test('takes new records and a check-out however late, and no edit after that', () => {
    const { write } = newCompany();
    const shift = openShift({ startAt: minutesAgo(60 * DAY) });
    expect(verdict(write(driver, 'shift', shift))).toBe('applied');
    expect(verdict(write(driver, 'load', loadOn(shift)))).toBe('applied');
    const checkOut = edited(closed(shift), { startAt: minutesAgo(60 * DAY + 30) });
    expect(verdict(write(driver, 'shift', checkOut))).toBe('applied');
    expect(verdict(write(driver, 'shift', { ...checkOut, breakMinutes: 30, updatedAt: minutesAgo(0) }))).toBe(
      CLOSED,
    );
  });

  test('does not let a check-out move the shift to other days', () => {
    const { given, write } = newCompany();
    const shift = given('shift', openShift());
    expect(verdict(write(driver, 'shift', edited(closed({ ...shift, startAt: minutesAgo(20 * DAY) }))))).toBe(
      CLOSED,
    );
  });

  test('follows the company’s setting', () => {
    const { given, write } = newCompany({ editWindowDays: 30 });
    const shift = given('shift', closed(openShift({ startAt: minutesAgo(29 * DAY) })));
    expect(verdict(write(driver, 'shift', edited(shift, { breakMinutes: 30 })))).toBe('applied');
  });
});
