import { DAY_MS, DEVICE_HISTORY_DAYS, entryTime, isOpenShift, toInstant } from '@earthworks/shared';
import type { Entry } from '@/storage/entry';
import type { Replica } from '@/store/replica';

/** Forgets shifts and loads that are old, safe on the server and of no more use here. */
export function pruneHistory(replica: Replica): Promise<void> {
  // The server's stamps never lie ahead, so a clock that is months fast cannot empty the history.
  let latestStamp = toInstant(0);
  for (const { confirmed } of replica.entries.values()) {
    if (confirmed && confirmed.updatedAt > latestStamp) latestStamp = confirmed.updatedAt;
  }
  const cutoff = toInstant(Math.min(replica.now(), Date.parse(latestStamp)) - DEVICE_HISTORY_DAYS * DAY_MS);

  function isSpent({ confirmed, write, notice }: Entry): boolean {
    if (write || notice || !confirmed || !('userId' in confirmed)) return false;
    if (entryTime(confirmed) >= cutoff) return false;
    const shift = 'shiftId' in confirmed ? replica.find('shift', confirmed.shiftId) : confirmed;
    return !(shift && isOpenShift(shift));
  }

  const spent = [...replica.entries].filter(([, entry]) => isSpent(entry));
  return replica.update(spent.map(([id]) => [id, (entry) => (entry && isSpent(entry) ? undefined : entry)]));
}
