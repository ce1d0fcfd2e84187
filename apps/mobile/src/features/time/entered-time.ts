import { addDays, dayOf, HOUR_MS, toInstant, withWallClock } from '@earthworks/shared';

/** A clock time entered for something recent: 23:50, entered at 00:10, is yesterday's. */
export function recentInstantAt(time: string, now: number, zone: string): string {
  const today = withWallClock(toInstant(now), { time }, zone);
  if (Date.parse(today) - now <= 12 * HOUR_MS) return today;
  return withWallClock(toInstant(now), { day: addDays(dayOf(now, zone), -1), time }, zone);
}
