import { addDays } from '../time/days';
import { dayOf, instantsAt } from '../time/zone';

/** The first time after the start that the clock shows `time`, so an earlier clock time means the next day. */
export function endAtClockTime(startAt: string, time: string, zone: string): string {
  const day = dayOf(startAt, zone);
  const sameDay = instantsAt({ day, time }, zone).find((instant) => instant > startAt);
  return sameDay ?? instantsAt({ day: addDays(day, 1), time }, zone)[0];
}
