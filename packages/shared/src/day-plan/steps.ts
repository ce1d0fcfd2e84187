// What each change does to a person's shifts. Every step returns the shift that the change is about.
import { shiftTimesProblem } from '../hours';
import type { Shift } from '../schemas/records';
import { stretchOf } from '../stretches';
import { isOpenShift } from '../writes/rights';
import type { DayChange, NewShift } from './changes';
import { join } from './join';
import type { Sketch } from './sketch';
import { breakOf } from './spans';

type Change<Kind> = Extract<DayChange, { kind: Kind }>;
type Times = Pick<Shift, 'startAt' | 'endAt' | 'breakMinutes'>;

function refuseOwnTimes(sketch: Sketch, { startAt, endAt, breakMinutes }: Shift): void {
  const code = endAt && shiftTimesProblem({ startAt, endAt, breakMinutes });
  if (code) sketch.refuse({ code });
}

function add(sketch: Sketch, shift: NewShift, { startAt, endAt, breakMinutes }: Times): Shift {
  if (endAt === null && sketch.shifts.some(isOpenShift)) sketch.refuse({ code: 'already_open' });
  const added = sketch.add(shift, { startAt, endAt, breakMinutes });
  refuseOwnTimes(sketch, added);
  sketch.makeRoomFor(added);
  return added;
}

function endStretch(sketch: Sketch, open: Shift, endAt: string, change: Change<'switch' | 'checkOut'>): void {
  const stretch = stretchOf(sketch.shifts, open.id);
  const [first = open] = stretch;
  const { startAt = first.startAt, breakMinutes = breakOf(stretch) } = change;
  if (endAt <= startAt) sketch.refuse({ code: 'end_before_start' });
  sketch.giveWay(open, first === open ? { startAt, endAt } : { endAt });
  if (first !== open && startAt !== first.startAt) {
    sketch.giveWay(first, { startAt });
    sketch.makeRoomFor(first);
  }
  sketch.makeRoomFor(open);
  sketch.spreadBreak(stretch, breakMinutes);
}

function switchShift(sketch: Sketch, open: Shift, change: Change<'switch'>): Shift {
  const { at, next } = change;
  // No time has been worked at the first site, so it was a slip and not a shift.
  if (at === open.startAt) return sketch.set(open, { siteId: next.siteId, vehicleId: next.vehicleId });
  endStretch(sketch, open, at, change);
  const opened = sketch.add(next, { startAt: at, endAt: null, breakMinutes: 0 });
  sketch.makeRoomFor(opened);
  return opened;
}

function edit(sketch: Sketch, shift: Shift, { edits, movedDays }: Change<'edit'>): Shift {
  const others = movedDays ? [] : sketch.shifts.filter(({ id }) => id !== shift.id);
  const edited = sketch.set(shift, edits);
  const { startAt, endAt } = edited;
  refuseOwnTimes(sketch, edited);
  if (startAt === shift.startAt && endAt === shift.endAt) return edited;

  const previous = others.find((other) => other.endAt === shift.startAt);
  const next = others.find((other) => other.startAt === shift.endAt);
  if (previous && startAt !== shift.startAt) sketch.giveWay(previous, { endAt: startAt });
  if (next && endAt && endAt !== shift.endAt) sketch.giveWay(next, { startAt: endAt });
  sketch.makeRoomFor(edited);
  return edited;
}

/** Undefined when the shift has been deleted, or closed, since the form was opened. */
export function applyChange(sketch: Sketch, change: DayChange): Shift | undefined {
  if (change.kind === 'checkIn')
    return add(sketch, change.shift, { startAt: change.startAt, endAt: null, breakMinutes: 0 });
  if (change.kind === 'addMissed') return add(sketch, change.shift, change);
  if (change.kind === 'addAgain') {
    const { siteId, vehicleId, tracking } = change.deleted;
    return add(sketch, { id: change.id, siteId, vehicleId, tracking }, change.deleted);
  }
  const shift = sketch.before.get(change.shiftId);
  if (!shift) return undefined;
  switch (change.kind) {
    case 'edit':
      return edit(sketch, shift, change);
    case 'delete':
      return sketch.set(shift, { deleted: true });
    case 'join': {
      const other = sketch.before.get(change.otherId);
      return other && join(sketch, shift, other);
    }
    case 'switch':
      return shift.endAt === null ? switchShift(sketch, shift, change) : undefined;
    case 'checkOut':
      if (shift.endAt !== null) return undefined;
      endStretch(sketch, shift, change.endAt, change);
      return shift;
  }
}
