import { shiftTimesProblem, type ShiftTimesProblem } from '../hours';
import { MAX_HOURS_AHEAD, MAX_SHIFT_HOURS } from '../limits';
import type { ErrorDetail } from '../schemas/errors';
import type { Shift } from '../schemas/records';
import { HOUR_MS } from '../time/instants';

export interface Refusal {
  status: 403 | 422;
  error: ErrorDetail;
}

export const forbidden = (message: string): Refusal => ({
  status: 403,
  error: { code: 'forbidden', message },
});

export const unprocessable = (code: string, field: string, message: string, reason?: string): Refusal => ({
  status: 422,
  error: { code, field, message: `${field}: ${message}`, ...(reason && { reason }) },
});

export const editWindowClosed = (days: number): Refusal => ({
  status: 403,
  error: {
    code: 'edit_window_closed',
    message: `Only a foreman can change entries older than ${days} days.`,
  },
});

export const isTooFarAhead = (time: string, now: number): boolean =>
  Date.parse(time) - now > MAX_HOURS_AHEAD * HOUR_MS;

export function refuseFuture(field: string, time: string | null, now: number): Refusal | null {
  if (time === null || !isTooFarAhead(time, now)) return null;
  return unprocessable('invalid', field, `is more than ${MAX_HOURS_AHEAD} hours ahead`, 'too_far_ahead');
}

const TIMES_REFUSALS: Record<ShiftTimesProblem, Refusal> = {
  end_before_start: unprocessable('invalid', 'endAt', 'must be after startAt', 'end_before_start'),
  break_too_long: unprocessable(
    'invalid',
    'breakMinutes',
    'must be shorter than the shift',
    'break_too_long',
  ),
  shift_too_long: unprocessable('shift_too_long', 'endAt', `a shift lasts at most ${MAX_SHIFT_HOURS} hours`),
};

export function refuseShiftTimes(
  { state, startAt, endAt, breakMinutes }: Shift,
  now: number,
): Refusal | null {
  if ((state === 'closed') !== (endAt !== null)) {
    return unprocessable('invalid', 'endAt', 'must be set on a closed shift, and only there');
  }
  const problem = endAt === null ? null : shiftTimesProblem({ startAt, endAt, breakMinutes });
  if (problem) return TIMES_REFUSALS[problem];
  return refuseFuture('startAt', startAt, now) ?? refuseFuture('endAt', endAt, now);
}
