import { countHours, overlapsOf, stretchesOf, type Shift } from '@earthworks/shared';

/** A shift with what it counts for, as the server's search gives it. Null while it is open. */
export type CountedShift = Shift & { hours: number | null; minutes: number | null; overlapping: boolean };

/** Adds the figures to all of one person's shifts, and keeps their order. */
export function countedShifts(shifts: readonly Shift[], now: number): CountedShift[] {
  const counted = countHours(shifts);
  const open = shifts.filter(({ endAt }) => endAt === null);
  const overlapping = new Set(
    stretchesOf(shifts).flatMap((stretch) =>
      stretch.filter(
        (shift) => overlapsOf(shift.endAt ? [...stretch, ...open] : shifts, shift, now).length > 0,
      ),
    ),
  );
  return shifts.map((shift) => ({
    ...shift,
    ...(counted.get(shift.id) ?? { hours: null, minutes: null }),
    overlapping: overlapping.has(shift),
  }));
}

export const hoursOf = (shifts: readonly CountedShift[]): number =>
  shifts.reduce((sum, { hours }) => sum + (hours ?? 0), 0);
