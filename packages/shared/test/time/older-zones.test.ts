import { afterEach, expect, test, vi } from 'vitest';
import { startOfDay, timeZoneSchema, wallClock } from '../../src';

afterEach(() => void vi.restoreAllMocks());

function forget(zone) {
  const Real = Intl.DateTimeFormat;
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (options?.timeZone === zone) throw new RangeError(`Invalid time zone specified: ${zone}`);
    return new Real(locale, options);
  });
}

test.each([
  ['Europe/Kyiv', '15:00', '2026-06-30T21:00:00.000Z'],
  ['America/Nuuk', '11:00', '2026-07-01T01:00:00.000Z'],
  ['America/Ciudad_Juarez', '06:00', '2026-07-01T06:00:00.000Z'],
])('a device that lacks %s uses an older name, and the company keeps its own', (zone, time, midnight) => {
  forget(zone);
  expect(wallClock('2026-07-01T12:00:00.000Z', zone)).toEqual({ day: '2026-07-01', time });
  expect(startOfDay('2026-07-01', zone)).toBe(midnight);
  expect(timeZoneSchema.parse(zone)).toBe(zone);
});
