import { endAtClockTime, instantsAt, typedInstant, workedOn } from '@earthworks/shared';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  checkTimes,
  endOffered,
  endSuggested,
  isOutsideShift,
  movedToDay,
  startAtClockTime,
} from '@/features/shifts/shift-times';

const ZONE = 'Europe/Helsinki';
const at = (reading) => instantsAt({ day: reading.slice(0, 10), time: reading.slice(11) }, ZONE)[0];
const recentInstantAt = (time, now, zone) => typedInstant(time, { kind: 'start' }, now, zone);
const LATER = Date.parse('2027-01-01');
const day = { startAt: at('2026-03-16 07:00'), endAt: at('2026-03-16 15:40'), breakText: '0' };

describe.each(['UTC', 'Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'on a device in %s',
  (deviceZone) => {
    beforeAll(() => void vi.stubEnv('TZ', deviceZone));
    afterAll(() => void vi.unstubAllEnvs());

    test.each([
      ['30', 30],
      [' 30 ', 30],
      ['30 min', 30],
      ['３０', 30],
      ['', 0],
      ['240', 240],
    ])('a break typed as %j is %d minutes', (breakText, minutes) => {
      expect(checkTimes({ ...day, breakText }, LATER).times.breakMinutes).toBe(minutes);
    });

    test.each(['241', '-5', '0,5', '1:30', '1 h', 'half'])('a break typed as %j is refused', (breakText) => {
      expect(checkTimes({ ...day, breakText }, LATER).problem).toBe('break_invalid');
    });

    test('an end may be later than now, but not by more than a day', () => {
      expect(checkTimes(day, Date.parse(day.startAt)).problem).toBeNull();
      expect(checkTimes(day, Date.parse(at('2026-03-15 15:39'))).problem).toBe('too_far_ahead');
    });

    test('editing only the end leaves a start in the repeated hour alone', () => {
      const startAt = '2026-10-25T00:05:00.000Z';
      const { times } = checkTimes(
        { startAt, endAt: endAtClockTime(startAt, '06:00', ZONE), breakText: '0' },
        LATER,
      );
      expect(times).toMatchObject({ startAt, endAt: '2026-10-25T04:00:00.000Z' });
      expect(workedOn(times).hours).toBe(4);
    });

    test('the end offered is now, and one minute later in the minute of checking in', () => {
      expect(endOffered(day.startAt, Date.parse(day.endAt) + 59_000)).toBe(day.endAt);
      expect(endOffered(day.startAt, Date.parse(day.startAt) + 20_000)).toBe(at('2026-03-16 07:01'));
    });

    test('a forgotten shift is offered its last load within 16 hours, or nothing', () => {
      const shift = { id: 'shift', startAt: day.startAt };
      const loads = [
        { shiftId: 'shift', at: at('2026-03-17 09:00') },
        { shiftId: 'other', at: at('2026-03-16 18:00') },
        { shiftId: 'shift', at: '2026-03-16T13:10:45.000Z' },
      ];
      expect(endSuggested(shift, loads)).toBe(at('2026-03-16 15:10'));
      expect(endSuggested(shift, loads.slice(0, 2))).toBeNull();
    });

    test('a corrected start crosses midnight only where the shift needs it to', () => {
      const night = (start) => ({ startAt: at(start), endAt: at('2026-03-17 06:00'), breakText: '0' });
      expect(startAtClockTime(night('2026-03-17 00:10'), '23:50', ZONE)).toBe(at('2026-03-16 23:50'));
      expect(startAtClockTime(night('2026-03-16 23:50'), '00:10', ZONE)).toBe(at('2026-03-17 00:10'));
      expect(startAtClockTime(day, '16:00', ZONE)).toBe(at('2026-03-16 16:00'));
    });

    test('another day keeps the clock times, across a clock change too', () => {
      const night = { startAt: at('2026-03-27 22:00'), endAt: at('2026-03-28 06:00'), breakText: '0' };
      expect(movedToDay(night, '2026-03-28', ZONE)).toEqual({
        startAt: '2026-03-28T20:00:00.000Z',
        endAt: '2026-03-29T03:00:00.000Z',
      });
    });

    test('a time entered just after midnight may be yesterday’s', () => {
      expect(recentInstantAt('23:50', Date.parse(at('2026-03-17 00:10')), ZONE)).toBe(at('2026-03-16 23:50'));
      expect(recentInstantAt('07:00', Date.parse(at('2026-03-17 20:00')), ZONE)).toBe(at('2026-03-17 07:00'));
      expect(recentInstantAt('07:00', Date.parse(at('2026-03-17 06:45')), ZONE)).toBe(at('2026-03-17 07:00'));
    });

    test('a load in the minute of checking out is inside its shift', () => {
      expect(isOutsideShift('2026-03-16T13:40:30.000Z', day)).toBe(false);
      expect(isOutsideShift('2026-03-16T13:41:00.000Z', day)).toBe(true);
      expect(isOutsideShift(at('2026-03-16 06:59'), day)).toBe(true);
    });
  },
);
