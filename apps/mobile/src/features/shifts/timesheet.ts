import { addDays, DEVICE_HISTORY_DAYS, type Shift, type Timesheet } from '@earthworks/shared';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { readShiftLoads } from '@/features/loads/use-shift-loads';
import { allPages } from '@/features/queries/all-pages';
import { refreshClock, useClock, useToday } from '@/features/time/clock';
import { useTrueOffset } from '@/features/time/clock-error';
import { useRecords, type PendingWrite } from '@/store/records';
import { backend, currentMember, useMember } from '@/store/session';

// A stretch that starts on one day can reach into the next, and so can its neighbours.
const DAYS_AROUND = 2;

const isOnDevice = (userId: string, day: string, today: string): boolean =>
  userId === currentMember().user.id && day > addDays(today, DAYS_AROUND - DEVICE_HISTORY_DAYS);

async function fetchShifts(userId: string, days: readonly string[]): Promise<Shift[]> {
  const ranges = days.map((day) => ({ from: addDays(day, -DAYS_AROUND), to: addDays(day, DAYS_AROUND) }));
  const pages = await Promise.all(
    ranges.map((range) => allPages((page) => backend().searchShifts({ ...page, ...range, userId }))),
  );
  return pages.flat().flatMap(({ shifts }) => shifts);
}

/** Of several versions of a shift the last one counts. */
function personsShifts(userId: string, versions: readonly Shift[], pending: Iterable<PendingWrite>): Shift[] {
  const unsent = [...pending].flatMap((write) => (write.entity === 'shift' ? [write.payload] : []));
  const byId = new Map([...versions, ...unsent].map((shift) => [shift.id, shift]));
  return [...byId.values()].filter((shift) => shift.userId === userId && !shift.deleted);
}

/** The signed-in user's shifts. Loads are left out, since they are only needed on saving. */
export function useOwnTimesheet(): Timesheet {
  const { user, company } = useMember();
  const shifts = useRecords((state) => state.shifts);
  const now = useClock((clock) => clock.now) + useTrueOffset();
  useEffect(refreshClock, []);
  return { userId: user.id, shifts, loads: [], now, zone: company.timeZone };
}

export interface FetchedTimesheet {
  sheet: Timesheet;
  isLoading: boolean;
  /** The person's other shifts are on the server, which did not answer. */
  isPartial: boolean;
}

/** Anyone's shifts around some days: from the device where it holds them, and else from the server. */
export function useTimesheet(userId: string, days: readonly string[], shown?: Shift): FetchedTimesheet {
  const own = useOwnTimesheet();
  const today = useToday();
  const pending = useRecords((state) => state.pending);
  const missing = [...new Set(days)].filter((day) => !isOnDevice(userId, day, today));
  const query = useQuery({
    queryKey: ['timesheet', userId, missing],
    queryFn: () => fetchShifts(userId, missing),
    enabled: missing.length > 0,
  });
  const known = personsShifts(userId, [...(query.data ?? []), ...own.shifts], pending.values());
  const shifts = shown ? [shown, ...known.filter(({ id }) => id !== shown.id)] : known;
  return { sheet: { ...own, userId, shifts }, isLoading: query.isLoading, isPartial: query.isError };
}

/** The timesheet with the loads of these shifts. */
export async function withLoadsOf(sheet: Timesheet, shifts: readonly Shift[]): Promise<Timesheet> {
  return { ...sheet, loads: (await Promise.all(shifts.map(readShiftLoads))).flat() };
}
