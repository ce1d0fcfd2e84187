import type { Shift } from '../schemas/records';
import { stretchOf } from '../stretches';
import { MINUTE_MS } from '../time/instants';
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
