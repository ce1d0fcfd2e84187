import type { EntryEntity, Load, Payloads, Shift } from '../schemas/records';
import { ROLES, type Role } from '../schemas/values';
import { stretchOf } from '../stretches';
import { DAY_MS } from '../time/instants';

export const hasRole = (role: Role | null, least: Role): boolean =>
  role !== null && ROLES.indexOf(role) >= ROLES.indexOf(least);

/** Where an entry lies in time: a shift at its start. */
export const timeOf = <E extends EntryEntity>(entity: E, entry: Payloads[E]): string =>
  entity === 'shift' ? (entry as Shift).startAt : (entry as Load).at;

export const isOpenShift = (shift: Shift): boolean => shift.state === 'open' && !shift.deleted;

/** Whether the stretch of this shift, among one person's, has yet to be checked out of. */
export const isInOpenStretch = (shifts: Iterable<Shift>, shiftId: string): boolean =>
  stretchOf(shifts, shiftId).some(isOpenShift);

export interface EditRights {
  role: Role | null;
  editWindowDays: number;
  now: number;
}

/** Whether this person may still change a shift or load of their own that lies at `time`. */
export function mayEditAt(time: string, { role, editWindowDays, now }: EditRights): boolean {
  return hasRole(role, 'foreman') || now - Date.parse(time) < editWindowDays * DAY_MS;
}
