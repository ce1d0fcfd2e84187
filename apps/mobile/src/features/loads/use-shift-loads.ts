import { DAY_MS, DEVICE_HISTORY_DAYS, isInOpenStretch, type Load, type Shift } from '@earthworks/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { allPages } from '@/features/queries/all-pages';
import { useClock } from '@/features/time/clock';
import { findRecord, useRecords, type RecordsState } from '@/store/records';
import { newestFirst } from '@/store/records-view';
import { backend, currentMember, useMember } from '@/store/session';

export interface ShiftLoadList {
  /** Newest first, with this device's unsent changes. */
  loads: Load[];
  /** Null when the device holds every load of the shift. */
  query: UseQueryResult<Load[]> | null;
}

async function fetchLoads(shiftId: string): Promise<Load[]> {
  const pages = await allPages((page) => backend().searchLoads({ shiftId, ...page }));
  return pages.flatMap((page) => page.loads);
}

function withDeviceVersions(
  shiftId: string,
  fromServer: readonly Load[],
  own: readonly Load[],
  pending: RecordsState['pending'],
): Load[] {
  const fetched = fromServer.map((load) => {
    const held = findRecord('load', load.id);
    return held && held.updatedAt > load.updatedAt ? held : load;
  });
  const unsent = [...pending.values()].flatMap((write) => (write.entity === 'load' ? [write.payload] : []));
  const isOfShift = (load: Load): boolean => load.shiftId === shiftId && !load.deleted;
  const latest = new Map([...fetched, ...own.filter(isOfShift), ...unsent].map((load) => [load.id, load]));
  return [...latest.values()].filter(isOfShift).sort(newestFirst('load'));
}

// A check-out must work offline, however long ago the shift was forgotten.
const holdsLoadsOf = (shift: Shift, userId: string, now: number): boolean =>
  shift.userId === userId &&
  (now - Date.parse(shift.startAt) < (DEVICE_HISTORY_DAYS - 1) * DAY_MS ||
    isInOpenStretch(useRecords.getState().shifts, shift.id));

/** As `useShiftLoads`, read once. */
export async function readShiftLoads(shift: Shift): Promise<Load[]> {
  const fetched = holdsLoadsOf(shift, currentMember().user.id, Date.now()) ? [] : await fetchLoads(shift.id);
  const { loads, pending } = useRecords.getState();
  return withDeviceVersions(shift.id, fetched, loads, pending);
}

/** A shift's loads. Those of someone else's shift, or of an old one, come from the server. */
export function useShiftLoads(shift: Shift): ShiftLoadList {
  const { user } = useMember();
  const isHeld = useClock(({ now }) => holdsLoadsOf(shift, user.id, now));
  const query = useQuery({
    queryKey: ['shift-loads', shift.id],
    queryFn: () => fetchLoads(shift.id),
    enabled: !isHeld,
  });
  const own = useRecords((state) => state.loads);
  const pending = useRecords((state) => state.pending);

  return {
    loads: withDeviceVersions(shift.id, query.data ?? [], own, pending),
    query: isHeld ? null : query,
  };
}
