// Switching site or working past midnight cuts a person's time into several shifts, and must not
// change their pay. So hours are rounded once for each stretch: a run of shifts with no gap in it.
import type { Worked } from './hours';
import { MAX_SHIFT_HOURS } from './limits';
import type { Shift } from './schemas/records';
import { addMinutes, minutesBetween } from './time/instants';

export type TimedShift = Pick<Shift, 'id' | 'startAt' | 'endAt' | 'breakMinutes' | 'deleted'>;

/** An open shift may last as long as any. */
const latestEndOf = ({ startAt, endAt }: TimedShift): string =>
  endAt ?? addMinutes(startAt, MAX_SHIFT_HOURS * 60);

const inStartOrder = (a: TimedShift, b: TimedShift): number =>
  (a.startAt === b.startAt ? a.id < b.id : a.startAt < b.startAt) ? -1 : 1;

/** Whether two shifts of one person claim the same time. */
export const overlaps = (a: TimedShift, b: TimedShift): boolean =>
  a.id !== b.id && !a.deleted && !b.deleted && a.startAt < latestEndOf(b) && b.startAt < latestEndOf(a);

/** One person's shifts by stretch, both oldest first. An open shift joins the stretch in which it starts. */
export function stretchesOf<T extends TimedShift>(shifts: Iterable<T>): T[][] {
  const stretches: T[][] = [];
  let reach = '';
  for (const shift of [...shifts].filter(({ deleted }) => !deleted).sort(inStartOrder)) {
    if (shift.startAt > reach) stretches.push([]);
    stretches.at(-1)?.push(shift);
    const end = shift.endAt ?? shift.startAt;
    if (end > reach) reach = end;
  }
  return stretches;
}

/** The stretch that holds this shift, oldest first. Empty for a deleted or unknown one. */
export const stretchOf = <T extends TimedShift>(shifts: Iterable<T>, shiftId: string): T[] =>
  stretchesOf(shifts).find((stretch) => stretch.some(({ id }) => id === shiftId)) ?? [];

const toQuarterHours = (minutes: number): number => Math.round(minutes / 15) / 4;

/**
 * What each of one person's closed shifts counts for, by id. A minute counts once, for the shift that
 * began first. A shift's hours are the stretch's rounded total up to its end, less that before it.
 */
export function countHours(shifts: Iterable<TimedShift>): Map<string, Worked> {
  const counted = new Map<string, Worked>();
  for (const stretch of stretchesOf([...shifts].filter(({ endAt }) => endAt !== null))) {
    const start = stretch[0]?.startAt ?? '';
    let [elapsed, total] = [0, 0];
    for (const shift of stretch) {
      // Measured from the stretch's start, so that seconds are rounded once as well.
      const reached = Math.max(elapsed, minutesBetween(start, latestEndOf(shift)));
      const minutes = Math.max(0, reached - elapsed - shift.breakMinutes);
      counted.set(shift.id, { minutes, hours: toQuarterHours(total + minutes) - toQuarterHours(total) });
      elapsed = reached;
      total += minutes;
    }
  }
  return counted;
}
