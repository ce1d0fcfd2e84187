import {
  DAY_MS,
  dayOf,
  isDeleted,
  MAX_SHIFT_HOURS,
  minutesBetween,
  valuesOf,
  type DayChange,
  type Save,
  type Values,
} from '@earthworks/shared';
import type { Notice } from '@/store/records';

function fieldsToTakeBack({ mine, fields }: Notice): string[] {
  // A closed shift does not open again.
  const isReopening = (field: string): boolean =>
    (mine as Values).state === 'open' && ['state', 'endAt'].includes(field);
  const wanted = fields.filter((field) => !isReopening(field));
  // A load that only followed a join has no shift to go back to.
  return wanted.join() === 'shiftId' ? [] : wanted;
}

/** The save that puts the user's version back, or null when there is none to put back. */
export function takeBack(notice: Notice, newId: string): Save | null {
  const { entity, mine, theirs } = notice;
  // A deletion is final, so the entry comes back as a new one.
  if (isDeleted(theirs)) return isDeleted(mine) ? null : ({ entity, draft: { ...mine, id: newId } } as Save);
  const fields = fieldsToTakeBack(notice);
  return fields.length > 0 ? ({ entity, shown: theirs, changes: valuesOf(mine, fields) } as Save) : null;
}

/** The same for a shift, as a change for the planner, since its neighbours and loads must follow. */
export function takeBackShift(
  notice: Notice & { entity: 'shift' },
  newId: string,
  zone: string,
): DayChange | null {
  const { id, mine, theirs } = notice;
  if (theirs.deleted) return mine.deleted ? null : { kind: 'addAgain', deleted: mine, id: newId };
  const fields = fieldsToTakeBack(notice);
  if (fields.length === 0) return null;
  const dateOf = ({ startAt }: typeof mine): number => Date.parse(dayOf(startAt, zone));
  const isOtherDay = Math.abs(minutesBetween(mine.startAt, theirs.startAt)) > MAX_SHIFT_HOURS * 60;
  const movedDays = isOtherDay ? (dateOf(mine) - dateOf(theirs)) / DAY_MS : 0;
  return { kind: 'edit', shiftId: id, edits: valuesOf(mine, fields), movedDays };
}
