import { MAX_SHIFT_HOURS } from './limits';
import { HOUR_MS, minutesBetween } from './time/instants';

export interface ShiftTimes {
  startAt: string;
  endAt: string;
  breakMinutes: number;
}

export interface Worked {
  minutes: number;
  /** Its share of the stretch's hours, in quarters. Summaries add these, not the minutes. */
  hours: number;
}

export type ShiftTimesProblem = 'end_before_start' | 'shift_too_long' | 'break_too_long';

export function shiftTimesProblem({ startAt, endAt, breakMinutes }: ShiftTimes): ShiftTimesProblem | null {
  const elapsedMs = Date.parse(endAt) - Date.parse(startAt);
  if (elapsedMs <= 0) return 'end_before_start';
  if (elapsedMs > MAX_SHIFT_HOURS * HOUR_MS) return 'shift_too_long';
  return breakMinutes > 0 && breakMinutes >= minutesBetween(startAt, endAt) ? 'break_too_long' : null;
}
