import {
  dayOf,
  isoWeekOf,
  rangeBounds,
  stretchOf,
  totalsByUnit,
  weekRangeOf,
  type Load,
  type Shift,
  type Total,
} from '@earthworks/shared';
import { countedShifts, hoursOf, type CountedShift } from '@/features/shifts/counted-shifts';
import { newestFirst } from '@/store/records-view';

export interface DaySummary {
  day: string;
  hours: number;
  /** Where the day's open shift has one, the start of its stretch. */
  runningSince: string | null;
  /** Leaves out the stretch that is still running. */
  finishedHours: number;
  siteIds: string[];
  loadCount: number;
  totals: Total[];
  hasOverlap: boolean;
  isExpanded: boolean;
}

export type HistoryItem = { key: string } & (
  | { kind: 'week'; day: string; hours: number | null }
  | ({ kind: 'day' } & DaySummary)
  | { kind: 'shift'; shift: CountedShift }
  | { kind: 'load'; load: Load }
);

export interface Entries {
  shifts: readonly Shift[];
  loads: readonly Load[];
}

interface View {
  /** The entries are complete from this day on. */
  firstDay: string;
  expandedDays: readonly string[];
  zone: string;
  now: number;
}

function groupBy<T>(items: readonly T[], keyOf: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Gives a load's day. Loads come in order, so most fall on the last day found and need no zone look-up. */
function dayFinder(zone: string): (load: Load) => string {
  let found = { day: '', start: '', end: '' };
  return ({ at }) => {
    if (at >= found.start && at < found.end) return found.day;
    const day = dayOf(at, zone);
    found = { day, ...rangeBounds({ from: day, to: day }, zone) };
    return day;
  };
}

/** Weeks and their days, newest first, with the shifts and loads of the days that are expanded. */
export function historyItems(
  { shifts, loads }: Entries,
  { firstDay, expandedDays, zone, now }: View,
): HistoryItem[] {
  const shiftsByDay = groupBy(countedShifts(shifts, now).sort(newestFirst('shift')), ({ startAt }) =>
    dayOf(startAt, zone),
  );
  const loadsByDay = groupBy([...loads].sort(newestFirst('load')), dayFinder(zone));
  const days = [...new Set([...shiftsByDay.keys(), ...loadsByDay.keys()])]
    .filter((day) => day >= firstDay)
    .sort()
    .reverse();

  function dayItems(day: string): HistoryItem[] {
    const dayShifts = shiftsByDay.get(day) ?? [];
    const dayLoads = loadsByDay.get(day) ?? [];
    const open = dayShifts.find(({ endAt }) => endAt === null);
    const running = open ? stretchOf(shifts, open.id) : [];
    const summary: HistoryItem = {
      kind: 'day',
      key: day,
      day,
      hours: hoursOf(dayShifts),
      runningSince: running[0]?.startAt ?? null,
      finishedHours: hoursOf(dayShifts.filter(({ id }) => !running.some((shift) => shift.id === id))),
      siteIds: [...new Set([...dayShifts, ...dayLoads].map(({ siteId }) => siteId))],
      loadCount: dayLoads.length,
      totals: totalsByUnit(dayLoads),
      hasOverlap: dayShifts.some(({ overlapping }) => overlapping),
      isExpanded: expandedDays.includes(day),
    };
    if (!summary.isExpanded) return [summary];
    return [
      summary,
      ...dayShifts.map((shift): HistoryItem => ({ kind: 'shift', key: shift.id, shift })),
      ...dayLoads.map((load): HistoryItem => ({ kind: 'load', key: load.id, load })),
    ];
  }

  return [...groupBy(days, (day) => weekRangeOf(day).from)].flatMap(([monday, weekDays]): HistoryItem[] => {
    // Part of a week's hours would pass for all of them.
    const hours = monday < firstDay ? null : hoursOf(weekDays.flatMap((day) => shiftsByDay.get(day) ?? []));
    return [{ kind: 'week', key: isoWeekOf(monday), day: monday, hours }, ...weekDays.flatMap(dayItems)];
  });
}
