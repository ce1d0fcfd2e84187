import type { Records } from '../schemas/records';
import type { WriteResult } from '../schemas/sync';
import { countHours, type TimedShift } from '../stretches';

export type CountedShift = TimedShift & Pick<Records['shift'], 'userId' | 'hours' | 'minutes'>;

/** The shifts whose stored figures are out of date, put right. Each stretch must be there whole. */
export function recountShifts<T extends CountedShift>(shifts: Iterable<T>): T[] {
  const byPerson = new Map<string, T[]>();
  for (const shift of shifts) {
    const own = byPerson.get(shift.userId);
    if (own) own.push(shift);
    else byPerson.set(shift.userId, [shift]);
  }
  return [...byPerson.values()].flatMap((own) => {
    const counted = countHours(own);
    return own.flatMap((shift) => {
      const { hours = null, minutes = null } = counted.get(shift.id) ?? {};
      return hours === shift.hours && minutes === shift.minutes ? [] : [{ ...shift, hours, minutes }];
    });
  });
}

/** The results, with each of `counted` in place of the same shift as it was before its stretch was counted. */
export function withCountedHours(
  results: readonly WriteResult[],
  counted: ReadonlyMap<string, CountedShift>,
): WriteResult[] {
  return results.map((result) => {
    const shift = result.outcome === 'refused' ? undefined : counted.get(result.record.id);
    if (!shift || result.outcome === 'refused') return result;
    return { ...result, record: { ...result.record, hours: shift.hours, minutes: shift.minutes } };
  });
}
