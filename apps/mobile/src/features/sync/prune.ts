import { DAY_MS, DEVICE_HISTORY_DAYS, entryTime, isOpenShift, toInstant } from '@earthworks/shared';
import type { Slot } from '@/storage/slot';
import type { Replica } from '@/store/replica';

/** Forgets shifts and loads that are old, safe on the server and of no more use here. */
export function pruneHistory(replica: Replica): Promise<void> {
  // The server's stamps never lie ahead, so a clock that is months fast cannot empty the history.
  let latestStamp = toInstant(0);
  for (const { confirmed } of replica.slots.values()) {
    if (confirmed && confirmed.updatedAt > latestStamp) latestStamp = confirmed.updatedAt;
  }
  const cutoff = toInstant(Math.min(replica.now(), Date.parse(latestStamp)) - DEVICE_HISTORY_DAYS * DAY_MS);

  function isSpent({ confirmed, write, notice }: Slot): boolean {
    if (write || notice || !confirmed || !('userId' in confirmed)) return false;
    if (entryTime(confirmed) >= cutoff) return false;
    const shift = 'shiftId' in confirmed ? replica.find('shift', confirmed.shiftId) : confirmed;
    return !(shift && isOpenShift(shift));
  }

  const spent = [...replica.slots].filter(([, slot]) => isSpent(slot));
  return replica.update(spent.map(([id]) => [id, (slot) => (slot && isSpent(slot) ? undefined : slot)]));
}
