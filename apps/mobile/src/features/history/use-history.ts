import {
  addDays,
  DEVICE_HISTORY_DAYS,
  weekRangeOf,
  type DayRange,
  type Load,
  type Shift,
} from '@earthworks/shared';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { allPages } from '@/features/queries/all-pages';
import { useClock, useToday } from '@/features/time/clock';
import { useRecords, type PendingWrite } from '@/store/records';
import { backend, useMember } from '@/store/session';
import { historyItems, type Entries, type HistoryItem } from './history-items';

const DAYS_FETCHED_AT_ONCE = 28;

async function fetchEntries(userId: string, range: DayRange): Promise<Entries & DayRange> {
  const [shiftPages, loadPages] = await Promise.all([
    allPages((page) => backend().searchShifts({ ...page, ...range, userId })),
    allPages((page) => backend().searchLoads({ ...page, ...range, userId })),
  ]);
  return {
    ...range,
    shifts: shiftPages.flatMap(({ shifts }) => shifts),
    loads: loadPages.flatMap(({ loads }) => loads),
  };
}

/** The device's version counts wherever it has one, an unsent deletion too. */
function merged<T extends Shift | Load>(
  held: readonly T[],
  fetched: readonly T[],
  pending: ReadonlyMap<string, PendingWrite>,
): readonly T[] {
  if (fetched.length === 0) return held;
  const heldIds = new Set(held.map(({ id }) => id));
  return [...held, ...fetched.filter(({ id }) => !heldIds.has(id) && !pending.has(id))];
}

export interface History {
  items: HistoryItem[];
  firstDay: string;
  toggleDay: (day: string) => void;
  showEarlier: () => void;
  isFetching: boolean;
  error: Error | null;
}

export function useHistory(): History {
  const { user, company } = useMember();
  const today = useToday();
  const { shifts, loads, pending } = useRecords((state) => state);
  const now = useClock((clock) => clock.now);
  const [expandedDays, setExpandedDays] = useState<readonly string[]>([]);
  const firstDayHeld = addDays(today, 1 - DEVICE_HISTORY_DAYS);
  const to = addDays(firstDayHeld, -1);

  const query = useInfiniteQuery({
    queryKey: ['history', to],
    initialPageParam: to,
    queryFn: ({ pageParam }) =>
      fetchEntries(user.id, {
        from: weekRangeOf(addDays(pageParam, -DAYS_FETCHED_AT_ONCE)).from,
        to: pageParam,
      }),
    getNextPageParam: (last) => addDays(last.from, -1),
    // Nothing is fetched until asked for, and from then on it is kept current.
    enabled: ({ state }) => state.data !== undefined,
  });

  const pages = query.data?.pages ?? [];
  const firstDay = pages.at(-1)?.from ?? firstDayHeld;
  const entries = {
    shifts: merged(
      shifts,
      pages.flatMap((page) => page.shifts),
      pending,
    ),
    loads: merged(
      loads,
      pages.flatMap((page) => page.loads),
      pending,
    ),
  };
  return {
    items: historyItems(entries, { firstDay, expandedDays, zone: company.timeZone, now }),
    toggleDay: (day) =>
      setExpandedDays((days) =>
        days.includes(day) ? days.filter((other) => other !== day) : [...days, day],
      ),
    firstDay,
    showEarlier: () => void query.fetchNextPage(),
    isFetching: query.isFetching,
    error: query.error,
  };
}
