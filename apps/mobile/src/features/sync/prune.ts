import { DAY_MS, DEVICE_HISTORY_DAYS, HOUR_MS, toInstant } from '@earthworks/shared';
import { ignoreStorageError } from '@/storage/errors';
import { historyAmong, syncedTime } from '@/storage/history';
import { lastOwnChange, type Slot } from '@/storage/slot';
import type { Replica } from '@/store/replica';

function cutoffOf({ slots, now }: Replica): string {
  // The server's stamps never lie ahead, so a clock that is months fast cannot empty the history.
  let latestStamp = toInstant(0);
  for (const { confirmed } of slots.values()) {
    if (confirmed && confirmed.updatedAt > latestStamp) latestStamp = confirmed.updatedAt;
  }
  // By whole hours, so that a pack is not rewritten at every sync.
  const hours = Math.floor(Math.min(now(), Date.parse(latestStamp)) / HOUR_MS);
  return toInstant(hours * HOUR_MS - DEVICE_HISTORY_DAYS * DAY_MS);
}

/** Reads in the whole history, and forgets the shifts and loads that are old, safe on the server and of no more use. */
export async function pruneHistory(replica: Replica): Promise<void> {
  await replica.loadHistory();
  await replica.tidy();

  const cutoff = cutoffOf(replica);
  const isOld = (slot: Slot): boolean =>
    (syncedTime(slot) ?? cutoff) < cutoff && (lastOwnChange(slot, replica.userId) ?? '') < cutoff;
  const old: (readonly [string, Slot])[] = [];
  replica.slots.forEach((slot, id) => isOld(slot) && old.push([id, slot]));
  if (old.length === 0) return;

  const historyTime = historyAmong(replica.slots.values(), replica.userId);
  const isSpent = (slot: Slot): boolean => isOld(slot) && historyTime(slot) !== undefined;
  const spent = old.filter(([, slot]) => isSpent(slot));
  // A device that takes no writes must still get to sending its queue.
  await replica
    .update(spent.map(([id]) => [id, (slot) => (slot && isSpent(slot) ? undefined : slot)]))
    .catch(ignoreStorageError);
}
