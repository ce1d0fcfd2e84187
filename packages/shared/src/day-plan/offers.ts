// What the shift forms propose before the user has typed anything.
import { MAX_SHIFT_HOURS } from '../limits';
import type { Load, Shift } from '../schemas/records';
import { addMinutes, floorToMinute, HOUR_MS, minutesBetween } from '../time/instants';

const SHORT_SHIFT_MINUTES = 30;
const HOURS_BETWEEN_LOADS = 3;
const HOURS_IN_LONG_DAY = 10;

/** Now, or the next minute after a shift that was both opened and closed in this one. */
export function startOffered(shifts: readonly Shift[], now: number): string {
  let start = floorToMinute(now);
  const takesMinute = ({ startAt, endAt }: Shift): boolean =>
    startAt === start && endAt === addMinutes(start, 1);
  while (shifts.some(takesMinute)) start = addMinutes(start, 1);
  return start;
}

/** Now, or one minute after the start when that is later. */
export function endOffered(startAt: string, now: number): string {
  const earliest = addMinutes(startAt, 1);
  return floorToMinute(now) > earliest ? floorToMinute(now) : earliest;
}

/** For a forgotten check-out: the minute of the open shift's last load that its stretch could hold. */
export function endSuggested(open: Shift, stretchStart: string, loads: readonly Load[]): string | null {
  const latest = addMinutes(stretchStart, MAX_SHIFT_HOURS * 60);
  const times = loads
    .filter(({ shiftId, at }) => shiftId === open.id && at >= open.startAt && at <= latest)
    .map(({ at }) => Date.parse(at));
  return times.length > 0 ? endOffered(open.startAt, Math.max(...times)) : null;
}

/** Whether "Still working" can be an answer, and if so whether it is likelier than "Finished at". */
export function stillWorkingOdds(
  stretchStart: string,
  lastLoadAt: string | null,
  now: number,
): 'impossible' | 'possible' | 'likely' {
  const hoursSince = (instant: string): number => (now - Date.parse(instant)) / HOUR_MS;
  if (hoursSince(stretchStart) >= MAX_SHIFT_HOURS) return 'impossible';
  const isLikely = lastLoadAt
    ? hoursSince(lastLoadAt) <= HOURS_BETWEEN_LOADS
    : hoursSince(stretchStart) <= HOURS_IN_LONG_DAY;
  return isLikely ? 'likely' : 'possible';
}

/** Only a short shift with no loads can have been a slip of the finger. */
export const mayBeMistake = (open: Shift, endAt: string, loads: readonly Load[]): boolean =>
  minutesBetween(open.startAt, endAt) <= SHORT_SHIFT_MINUTES &&
  !loads.some(({ shiftId }) => shiftId === open.id);
