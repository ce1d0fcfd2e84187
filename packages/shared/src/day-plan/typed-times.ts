import { MAX_SHIFT_HOURS } from '../limits';
import { addDays } from '../time/days';
import { HOUR_MS, toInstant } from '../time/instants';
import { dayOf, instantsAt } from '../time/zone';

/** The time that a shift or a stretch covers. It has no end while it is open. */
export interface Span {
  startAt: string;
  endAt: string | null;
}

/** What a clock time was typed for. `stretch` is the one that it belongs to, if any. */
export type TimePurpose = { kind: 'end'; startAt: string } | { kind: 'load' | 'start'; stretch?: Span };

function instantsAround(instant: string, time: string, zone: string): string[] {
  const day = dayOf(instant, zone);
  return [-1, 0, 1].flatMap((days) => instantsAt({ day: addDays(day, days), time }, zone));
}

function nearestTo(startAt: string, endAt: string, time: string, zone: string): string {
  const distance = (instant: string): number =>
    Math.max(0, Date.parse(startAt) - Date.parse(instant), Date.parse(instant) - Date.parse(endAt));
  return instantsAround(startAt, time, zone).reduce((best, next) =>
    distance(next) < distance(best) ? next : best,
  );
}

/** The first time after the start that the clock shows `time`, so an earlier clock time means the next day. */
export function endAtClockTime(startAt: string, time: string, zone: string): string {
  const later = instantsAround(startAt, time, zone).filter((at) => at > startAt);
  return later.reduce((first, next) => (next < first ? next : first));
}

/** The one rule for which day a typed `HH:mm` means. */
export function typedInstant(time: string, purpose: TimePurpose, now: number, zone: string): string {
  if (purpose.kind === 'end') return endAtClockTime(purpose.startAt, time, zone);
  const { kind, stretch } = purpose;
  if (stretch?.endAt) return nearestTo(stretch.startAt, stretch.endAt, time, zone);
  if (stretch) {
    // Left open for longer than any shift lasts, its times no longer lie near now.
    const latestEnd = Date.parse(stretch.startAt) + MAX_SHIFT_HOURS * HOUR_MS;
    const reach = kind === 'load' ? toInstant(latestEnd) : stretch.startAt;
    if (latestEnd < now) return nearestTo(stretch.startAt, reach, time, zone);
  }
  const limit = toInstant(now + HOUR_MS);
  const past = instantsAround(limit, time, zone).filter((at) => at <= limit);
  return past.reduce((latest, next) => (next > latest ? next : latest));
}
