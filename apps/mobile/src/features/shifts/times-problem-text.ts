import { MAX_BREAK_MINUTES } from '@earthworks/shared';
import type { TFunction } from 'i18next';
import type { TimesProblem } from './shift-times';

/** The problem in words, under the field that mends it. */
export function timesErrors(t: TFunction, problem: TimesProblem | null): { end?: string; break?: string } {
  if (problem === null) return {};
  if (problem === 'break_invalid') return { break: t('shift.breakInvalid', { max: MAX_BREAK_MINUTES }) };
  return { [problem === 'break_too_long' ? 'break' : 'end']: t(`refusals.${problem}`) };
}
