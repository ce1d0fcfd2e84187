import { DAY_MS, DEVICE_HISTORY_DAYS, type Load, type Shift } from '@earthworks/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { allPages } from '@/features/queries/all-pages';
import { useClock } from '@/features/time/clock';
import { findRecord, useRecords } from '@/store/records';
import { newestFirst } from '@/store/records-view';
import { backend, useMember } from '@/store/session';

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

/** A shift's loads. Those of someone else's shift, or of an old one, come from the server. */
export function useShiftLoads(shift: Shift): ShiftLoadList {
  const { user } = useMember();
  const isRecent = useClock(
    ({ now }) => now - Date.parse(shift.startAt) < (DEVICE_HISTORY_DAYS - 1) * DAY_MS,
  );
  const isHeld = shift.userId === user.id && isRecent;
  const query = useQuery({
    queryKey: ['shift-loads', shift.id],
    queryFn: () => fetchLoads(shift.id),
    enabled: !isHeld,
  });
  const own = useRecords((state) => state.loads);
  const pending = useRecords((state) => state.pending);

  const fetched = (query.data ?? []).map((load) => {
    const held = findRecord('load', load.id);
    return held && held.updatedAt > load.updatedAt ? held : load;
  });
  const unsent = [...pending.values()].flatMap((write) => (write.entity === 'load' ? [write.payload] : []));
  const isOfShift = (load: Load): boolean => load.shiftId === shift.id && !load.deleted;
  const latest = new Map([...fetched, ...own.filter(isOfShift), ...unsent].map((load) => [load.id, load]));
  return {
    loads: [...latest.values()].filter(isOfShift).sort(newestFirst('load')),
    query: isHeld ? null : query,
  };
}
