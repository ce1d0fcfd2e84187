import {
  dayOf,
  entryTime,
  isoWeekOf,
  totalHours,
  totalsByUnit,
  weekRangeOf,
  type Load,
  type Shift,
  type Total,
} from '@earthworks/shared';
import { newestFirst } from '@/store/records-view';

export type HistoryItem = { key: string } & (
  | { kind: 'week'; day: string; hours: number | null }
  | { kind: 'day'; day: string; hours: number; loadCount: number; totals: Total[] }
  | { kind: 'shift'; shift: Shift }
  | { kind: 'load'; load: Load }
);

export interface Entries {
  shifts: readonly Shift[];
  loads: readonly Load[];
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

/** Weeks, their days, and each day's shifts and loads, newest first. `entries` is complete from `firstDay` on. */
export function historyItems({ shifts, loads }: Entries, firstDay: string, zone: string): HistoryItem[] {
  const byDay = <T extends Shift | Load>(entries: readonly T[]): Map<string, T[]> =>
    groupBy([...entries].sort(newestFirst), (entry) => dayOf(entryTime(entry), zone));
  const shiftsByDay = byDay(shifts);
  const loadsByDay = byDay(loads);
  const days = [...new Set([...shiftsByDay.keys(), ...loadsByDay.keys()])]
    .filter((day) => day >= firstDay)
    .sort()
    .reverse();

  function dayItems(day: string): HistoryItem[] {
    const dayShifts = shiftsByDay.get(day) ?? [];
    const dayLoads = loadsByDay.get(day) ?? [];
    return [
      {
        kind: 'day',
        key: day,
        day,
        hours: totalHours(dayShifts),
        loadCount: dayLoads.length,
        totals: totalsByUnit(dayLoads),
      },
      ...dayShifts.map((shift): HistoryItem => ({ kind: 'shift', key: shift.id, shift })),
      ...dayLoads.map((load): HistoryItem => ({ kind: 'load', key: load.id, load })),
    ];
  }

  return [...groupBy(days, (day) => weekRangeOf(day).from)].flatMap(([monday, weekDays]): HistoryItem[] => {
    // Part of a week's hours would pass for all of them.
    const hours =
      monday < firstDay ? null : totalHours(weekDays.flatMap((day) => shiftsByDay.get(day) ?? []));
    return [{ kind: 'week', key: isoWeekOf(monday), day: monday, hours }, ...weekDays.flatMap(dayItems)];
  });
}
