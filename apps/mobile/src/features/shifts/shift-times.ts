import {
  addDays,
  addMinutes,
  dayOf,
  DAY_MS,
  floorToMinute,
  isTooFarAhead,
  MAX_SHIFT_HOURS,
  shiftSchema,
  shiftTimesProblem,
  withWallClock,
  type Load,
  type Shift,
  type ShiftTimesProblem,
} from '@earthworks/shared';

/** A shift's times as they stand in a form. */
export interface TimesDraft {
  startAt: string;
  endAt: string | null;
  /** As typed. */
  breakText: string;
}

export type Times = Pick<Shift, 'startAt' | 'endAt' | 'breakMinutes'>;
export type TimesProblem = ShiftTimesProblem | 'break_invalid' | 'too_far_ahead';

export const timesDraftOf = ({ startAt, endAt, breakMinutes }: Times): TimesDraft => ({
  startAt,
  endAt,
  breakText: String(breakMinutes),
});

function parseBreak(typed: string): number | null {
  const digits = /^\s*(\d*)\s*(?:min\.?)?\s*$/i.exec(typed.normalize('NFKC'))?.[1];
  return digits === undefined
    ? null
    : (shiftSchema.shape.breakMinutes.safeParse(Number(digits)).data ?? null);
}

export function checkTimes(
  { startAt, endAt, breakText }: TimesDraft,
  now: number,
): { times: Times; problem: null } | { times: null; problem: TimesProblem } {
  const breakMinutes = parseBreak(breakText);
  if (breakMinutes === null) return { times: null, problem: 'break_invalid' };
  const problem =
    (endAt === null ? null : shiftTimesProblem({ startAt, endAt, breakMinutes })) ??
    (isTooFarAhead(endAt ?? startAt, now) ? 'too_far_ahead' : null);
  return problem ? { times: null, problem } : { times: { startAt, endAt, breakMinutes }, problem };
}

/** Now, or one minute after the start when that is later. */
export function endOffered(startAt: string, now: number): string {
  const earliest = addMinutes(startAt, 1);
  return floorToMinute(now) > earliest ? floorToMinute(now) : earliest;
}

/** For a forgotten check-out: the minute of the last load that the shift could hold. `loads` is newest first. */
export function endSuggested(shift: Shift, loads: readonly Load[]): string | null {
  const latest = addMinutes(shift.startAt, MAX_SHIFT_HOURS * 60);
  const last = loads.find(({ shiftId, at }) => shiftId === shift.id && at >= shift.startAt && at <= latest);
  return last ? endOffered(shift.startAt, Date.parse(last.at)) : null;
}

/** A new clock time for the start. It crosses midnight only where that is nearer and makes the shift hold together. */
export function startAtClockTime({ startAt, endAt }: TimesDraft, time: string, zone: string): string {
  const sameDay = withWallClock(startAt, { time }, zone);
  const moved = Date.parse(sameDay) - Date.parse(startAt);
  if (endAt === null || Math.abs(moved) <= DAY_MS / 2) return sameDay;
  const otherDay = withWallClock(
    startAt,
    { day: addDays(dayOf(startAt, zone), -Math.sign(moved)), time },
    zone,
  );
  const fits = (start: string): boolean =>
    shiftTimesProblem({ startAt: start, endAt, breakMinutes: 0 }) === null;
  return !fits(sameDay) && fits(otherDay) ? otherDay : sameDay;
}

/** Moves the whole shift to another day, at the same clock times. */
export function movedToDay(
  { startAt, endAt }: TimesDraft,
  day: string,
  zone: string,
): Pick<TimesDraft, 'startAt' | 'endAt'> {
  const days = (Date.parse(day) - Date.parse(dayOf(startAt, zone))) / DAY_MS;
  const move = (instant: string): string =>
    withWallClock(instant, { day: addDays(dayOf(instant, zone), days) }, zone);
  return { startAt: move(startAt), endAt: endAt && move(endAt) };
}

export { isOutsideShift } from '@earthworks/shared';
