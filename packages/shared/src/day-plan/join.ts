import type { Shift } from '../schemas/records';
import type { Sketch } from './sketch';
import { breakOf, isOutsideShift, overlapsOf } from './spans';

/** Loads logged on an open shift after the other device checked out show that the work went on. */
const wentOnAfter = (sketch: Sketch, open: Shift, closed: Shift): boolean =>
  sketch.sheet.loads.some(
    ({ shiftId, at }) => shiftId === open.id && at > closed.startAt && isOutsideShift(at, closed),
  );

/** How much speaks for keeping a shift: first its place in a run of switches, then a check-out that holds. */
function weightOf(sketch: Sketch, shift: Shift, twin: Shift): number {
  const isInRun = sketch.shifts.some(
    ({ startAt, endAt }) => endAt === shift.startAt || startAt === shift.endAt,
  );
  const isStale = shift.endAt === null && twin.endAt !== null && !wentOnAfter(sketch, shift, twin);
  const isOutlived = shift.endAt !== null && twin.endAt === null && wentOnAfter(sketch, twin, shift);
  return (isInRun ? 2 : 0) + (isStale || isOutlived ? 0 : 1);
}

/** Deletes one of two shifts that record the same work, and grows what it overlapped to cover its time. */
export function join(sketch: Sketch, preferred: Shift, other: Shift): Shift | undefined {
  const keepsOther = weightOf(sketch, other, preferred) > weightOf(sketch, preferred, other);
  const [kept, dropped] = keepsOther ? [other, preferred] : [preferred, other];
  const heirs = overlapsOf(sketch.shifts, dropped, sketch.sheet.now);
  const [first] = heirs;
  if (!first || !heirs.includes(kept)) return undefined;

  sketch.set(dropped, { deleted: true });
  if (dropped.startAt < first.startAt) sketch.set(first, { startAt: dropped.startAt });
  const droppedEnd = dropped.endAt;
  let reach = '';
  for (const [index, heir] of droppedEnd ? heirs.entries() : []) {
    const endAt = heirs[index + 1]?.startAt ?? droppedEnd ?? '';
    if (heir.endAt && heir.endAt > reach) reach = heir.endAt;
    const grows = heir.endAt === null ? !wentOnAfter(sketch, heir, dropped) : endAt > reach;
    if (grows && endAt > heir.startAt) sketch.set(heir, { endAt });
  }
  if (dropped.breakMinutes > breakOf(heirs)) sketch.spreadBreak(heirs, dropped.breakMinutes);
  return kept;
}
