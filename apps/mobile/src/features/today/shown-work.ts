import { addMinutes, rangeBounds, spanOf, stretchesOf, type Load, type Shift } from '@earthworks/shared';

/** The shifts of every stretch that is open or reaches into the day, newest first. */
export function shiftsShown<T extends Shift>(shifts: readonly T[], day: string, zone: string): T[] {
  const { start, end } = rangeBounds({ from: day, to: day }, zone);
  const isShown = (stretch: T[]): boolean => {
    const span = spanOf(stretch);
    return span !== undefined && (span.endAt === null || (span.endAt > start && span.startAt < end));
  };
  return stretchesOf(shifts).filter(isShown).flat().reverse();
}

/** The day's loads, and those that these shifts have on other days. Both lists are newest first. */
export function loadsShown(
  loads: readonly Load[],
  shifts: readonly Shift[],
  day: string,
  zone: string,
): Load[] {
  const { start, end } = rangeBounds({ from: day, to: day }, zone);
  const shiftIds = new Set(shifts.map(({ id }) => id));
  // A typed time can lie a day before its shift. Looking further back would slow each tap.
  const earliest = addMinutes(shifts.at(-1)?.startAt ?? start, -24 * 60);
  const firstTooOld = loads.findIndex(({ at }) => at < earliest);
  return loads
    .slice(0, firstTooOld < 0 ? undefined : firstTooOld)
    .filter(({ at, shiftId }) => (at >= start && at < end) || shiftIds.has(shiftId));
}
