import { randomUUID } from 'node:crypto';
import { addMinutes, type LocationPoint, type Shift } from '@earthworks/shared';

const ROUND_TRIP_MINUTES = 48;
const DRIVING_MINUTES = 36;

/** A point a minute on a winding round trip with a wait at the site, and none over lunch. */
export function routeOf(shift: Shift, minutes: number): LocationPoint[] {
  const isLunch = (minute: number): boolean => minute > 250 && minute < 280;
  return Array.from({ length: minutes }, (_, minute) => minute)
    .filter((minute) => !isLunch(minute))
    .map((minute) => {
      const turn = 2 * Math.PI * Math.min(1, (minute % ROUND_TRIP_MINUTES) / DRIVING_MINUTES);
      return {
        id: randomUUID(),
        shiftId: shift.id,
        lat: 61.5 + 0.014 * Math.sin(turn) + 0.004 * Math.sin(3 * turn),
        lon: 23.8 + 0.04 * (1 - Math.cos(turn)) + 0.007 * Math.sin(2 * turn),
        accuracyM: 6 + (minute % 5),
        at: addMinutes(shift.startAt, minute),
      };
    });
}
