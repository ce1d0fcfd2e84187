import type { Load, Shift } from '../schemas/records';
import { ROLES, type Role } from '../schemas/values';
import { DAY_MS } from '../time/instants';

export const hasRole = (role: Role | null, least: Role): boolean =>
  role !== null && ROLES.indexOf(role) >= ROLES.indexOf(least);

export const entryTime = (entry: Shift | Load): string => ('at' in entry ? entry.at : entry.startAt);

export interface EditRights {
  role: Role | null;
  editWindowDays: number;
  now: number;
}

/** Whether this person may still change a shift or load of their own that lies at `time`. */
export function mayEditAt(time: string, { role, editWindowDays, now }: EditRights): boolean {
  return hasRole(role, 'foreman') || now - Date.parse(time) < editWindowDays * DAY_MS;
}
