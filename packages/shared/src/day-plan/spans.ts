import type { Worked } from '../hours';
import { MAX_SHIFT_HOURS } from '../limits';
import type { Shift } from '../schemas/records';
import { stretchOf } from '../stretches';
import { addMinutes, floorToMinute, MINUTE_MS } from '../time/instants';
import { addDays } from '../time/days';
import { dayOf, withWallClock } from '../time/zone';
import type { Span } from './typed-times';

/** From a stretch's check-in to its check-out. Undefined for no shifts. */
export function spanOf(stretch: readonly Span[]): Span | undefined {
  const [first] = stretch;
  if (!first) return undefined;
  const endAt = stretch.reduce<string | null>(
    (latest, { endAt: end }) => (latest === null || end === null ? null : end > latest ? end : latest),
    first.endAt,
  );
  return { startAt: first.startAt, endAt };
}

/** The span of the stretch that holds `shift`, among one person's shifts. */
export const stretchSpanOf = (shifts: readonly Shift[], shift: Shift): Span =>
  spanOf(stretchOf([shift, ...shifts.filter(({ id }) => id !== shift.id)], shift.id)) ?? shift;

/** A shift's end is a whole minute, and a load within that minute still belongs to it. */
export function isOutsideShift(at: string, { startAt, endAt }: Span): boolean {
  return at < startAt || (endAt !== null && Date.parse(at) >= Date.parse(endAt) + MINUTE_MS);
}

/** The one of a person's shifts that a load at this time belongs to. At a switch it is the later one. */
export function shiftCovering<T extends Shift>(shifts: readonly T[], at: string): T | undefined {
  return shifts
    .filter((shift) => !shift.deleted && !isOutsideShift(at, shift))
    .reduce<T | undefined>((last, next) => (last && last.startAt >= next.startAt ? last : next), undefined);
}

/** Where a span ends, or how far an open one has come: at least a minute, at most as far as a shift can. */
export function reachOf({ startAt, endAt }: Span, now: number): string {
  if (endAt !== null) return endAt;
  const [least, most] = [addMinutes(startAt, 1), addMinutes(startAt, MAX_SHIFT_HOURS * 60)];
  const minute = floorToMinute(now);
  return minute < least ? least : minute > most ? most : minute;
}

/** The person's other shifts that share time with this one so far, oldest first. Two open ones always do. */
export function overlapsOf<T extends Shift>(shifts: readonly T[], shift: Shift, now: number): T[] {
  const reach = reachOf(shift, now);
  const sharesTime = (other: Shift): boolean =>
    (shift.endAt === null && other.endAt === null) ||
    (other.startAt < reach && shift.startAt < reachOf(other, now));
  return shifts
    .filter((other) => other.id !== shift.id && !other.deleted && sharesTime(other))
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
}

export const breakOf = (shifts: readonly Shift[]): number =>
  shifts.reduce((sum, { breakMinutes }) => sum + breakMinutes, 0);

/** Adds up what `countHours` gave these shifts. An open one adds nothing. */
export function sumWorked(shifts: readonly { id: string }[], counted: ReadonlyMap<string, Worked>): Worked {
  const sum = (figure: keyof Worked): number =>
    shifts.reduce((total, { id }) => total + (counted.get(id)?.[figure] ?? 0), 0);
  return { minutes: sum('minutes'), hours: sum('hours') };
}

/** The same clock time, some days later or earlier. */
export const movedByDays = (instant: string, days: number, zone: string): string =>
  withWallClock(instant, { day: addDays(dayOf(instant, zone), days) }, zone);
