import { MAX_SHIFT_HOURS } from './limits';
import { HOUR_MS, minutesBetween } from './time/instants';

export interface ShiftTimes {
  startAt: string;
  endAt: string;
  breakMinutes: number;
}

export interface Worked {
  minutes: number;
  /** To the nearest quarter, halves up. Summaries add these, not the minutes. */
  hours: number;
}

export function workedTime({ startAt, endAt, breakMinutes }: ShiftTimes): Worked {
  const minutes = minutesBetween(startAt, endAt) - breakMinutes;
  return { minutes, hours: Math.round(minutes / 15) / 4 };
}

/** Null while the shift is open. */
export function workedOn(shift: Omit<ShiftTimes, 'endAt'> & { endAt: string | null }): Worked | null {
  return shift.endAt === null ? null : workedTime({ ...shift, endAt: shift.endAt });
}

/** Adds the rounded shifts. An open one adds nothing. */
export const totalHours = (shifts: readonly Parameters<typeof workedOn>[0][]): number =>
  shifts.reduce((sum, shift) => sum + (workedOn(shift)?.hours ?? 0), 0);

export type ShiftTimesProblem = 'end_before_start' | 'shift_too_long' | 'break_too_long';

export function shiftTimesProblem({ startAt, endAt, breakMinutes }: ShiftTimes): ShiftTimesProblem | null {
  const elapsedMs = Date.parse(endAt) - Date.parse(startAt);
  if (elapsedMs <= 0) return 'end_before_start';
  if (elapsedMs > MAX_SHIFT_HOURS * HOUR_MS) return 'shift_too_long';
  return breakMinutes > 0 && breakMinutes >= minutesBetween(startAt, endAt) ? 'break_too_long' : null;
}
