import { describe, expect, test } from 'vitest';
import { nextStamp } from '../../src';
import {
  closed,
  DAY,
  driver,
  edited,
  foreman,
  loadOn,
  minutesAgo,
  newCompany,
  NOW,
  openShift,
  site,
  verdict,
} from './company';

function companyWithLoad(fields) {
  const company = newCompany();
  return { ...company, load: company.given('load', loadOn(company.given('shift', openShift()), fields)) };
}

describe('which version wins', () => {
  test('the newer one, whole, so that a cleared field stays cleared', () => {
    const { write, load } = companyWithLoad({ note: 'Wet', otherSiteId: site.id });
    const result = write(foreman, 'load', edited(load, { note: undefined, otherSiteId: undefined }));
    expect(result).toMatchObject({
      outcome: 'applied',
      record: {
        note: '',
        otherSiteId: null,
        updatedAt: minutesAgo(10),
        editedBy: { userId: foreman.id, displayName: 'Foreman 1' },
      },
    });
  });

  test.each([61, 60])('not an edit stamped %d minutes ago over one stamped 60 minutes ago', (age) => {
    const { write, load } = companyWithLoad();
    const result = write(driver, 'load', { ...load, quantity: 20, updatedAt: minutesAgo(age) });
    expect(result).toMatchObject({ outcome: 'superseded', record: { quantity: 18.5, editedBy: null } });
  });

  test('the same version under a new write id is applied, and is no edit', () => {
    const { write, load } = companyWithLoad();
    expect(write(driver, 'load', load)).toMatchObject({
      outcome: 'applied',
      record: { updatedAt: load.updatedAt, editedBy: null },
    });
  });

  test('a delete, whatever its stamp, and no later edit undoes it', () => {
    const { write, load } = companyWithLoad();
    const deletion = write(driver, 'load', { ...load, deleted: true, updatedAt: minutesAgo(DAY) });
    expect(deletion).toMatchObject({ outcome: 'applied', record: { deleted: true } });
    expect(deletion.record.updatedAt > load.updatedAt).toBe(true);
    expect(write(foreman, 'load', edited(load, { quantity: 20 }))).toMatchObject({
      outcome: 'superseded',
      record: { deleted: true, quantity: 18.5 },
    });
  });
});

describe('wrong clocks', () => {
  test('a slow one cannot lose an edit', () => {
    const { write, load } = companyWithLoad();
    const updatedAt = nextStamp(Date.parse(minutesAgo(3 * DAY)), load.updatedAt);
    expect(updatedAt).toBe('2026-03-16T13:00:00.001Z');
    expect(write(driver, 'load', { ...load, quantity: 20, updatedAt })).toMatchObject({
      outcome: 'applied',
      record: { quantity: 20 },
    });
  });

  test('a fast one cannot block later edits', () => {
    const { write, load, records } = companyWithLoad({ updatedAt: minutesAgo(-3 * DAY) });
    const stored = records.load.get(load.id);
    expect(stored.updatedAt).toBe(minutesAgo(0));
    const result = write(foreman, 'load', {
      ...load,
      quantity: 20,
      updatedAt: nextStamp(NOW, stored.updatedAt),
    });
    expect(result).toMatchObject({ outcome: 'applied', record: { quantity: 20 } });
  });
});

describe('a shift only moves from open to closed', () => {
  test('an older check-out closes it and keeps the office’s newer start', () => {
    const { given, write } = newCompany();
    const shift = given('shift', openShift());
    given('shift', edited(shift, { startAt: minutesAgo(500) }));
    expect(
      write(driver, 'shift', closed(shift, { breakMinutes: 30, updatedAt: minutesAgo(30) })),
    ).toMatchObject({
      outcome: 'applied',
      record: { state: 'closed', startAt: minutesAgo(500), endAt: minutesAgo(60), breakMinutes: 30 },
    });
  });

  test.each([20, 20 * 60])(
    'a check-out that cannot fit a start moved to %d minutes ago brings its own',
    (age) => {
      const { given, write } = newCompany();
      const shift = given('shift', openShift());
      given('shift', edited(shift, { startAt: minutesAgo(age) }));
      expect(write(driver, 'shift', closed(shift)).record).toMatchObject({
        state: 'closed',
        startAt: shift.startAt,
        endAt: minutesAgo(60),
      });
    },
  );

  test('a newer open copy does not reopen it', () => {
    const { given, write } = newCompany();
    const shift = openShift();
    given('shift', closed(shift));
    expect(write(driver, 'shift', edited(shift))).toMatchObject({
      outcome: 'superseded',
      record: { state: 'closed' },
    });
  });

  test('a check-out does not bring back a deleted shift', () => {
    const { given, write } = newCompany();
    const shift = given('shift', openShift({ deleted: true }));
    expect(verdict(write(driver, 'shift', edited(closed(shift))))).toBe('superseded');
  });
});

describe('tracking is fixed at check-in', () => {
  test.each([true, false])('an edit leaves it %s', (tracking) => {
    const { given, write } = newCompany({ trackingPolicy: 'optional' });
    const shift = given('shift', openShift({ tracking }));
    expect(write(driver, 'shift', edited(closed(shift), { tracking: !tracking })).record).toMatchObject({
      state: 'closed',
      tracking,
    });
  });

  test.each([
    ['required', false, true],
    ['required', true, false],
    ['optional', false, false],
  ])(
    'under policy %s, tracking %s is marked "no tracking": %s, whatever the policy later',
    (trackingPolicy, tracking, noTracking) => {
      const { company, given, write } = newCompany({ trackingPolicy });
      const shift = given('shift', openShift({ tracking }));
      company.trackingPolicy = trackingPolicy === 'required' ? 'off' : 'required';
      expect(write(driver, 'shift', edited(closed(shift))).record).toMatchObject({
        state: 'closed',
        noTracking,
      });
    },
  );
});
