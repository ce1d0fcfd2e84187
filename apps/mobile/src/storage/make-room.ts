// When the device is full, what the server can give again makes way: first other users' history, then
// this user's, oldest first. Registers, the queue, notices and an open stretch never do.

import { StorageFullError } from './errors';
import { decode } from './format';
import { historyAmong, oldestFirst, syncedTime } from './history';
import type { KeyValueStore, Stored } from './key-value';
import { FORMAT_1_PREFIX, keysBeside, OWNED_PREFIX, type OwnerKeys } from './keys';
import { decodeFormat1Slot } from './migrations/format-1-slot';
import { decodeSlot } from './slot';
import type { SlotTable } from './slot-table';

const LOOSE_DROPPED_AT_ONCE = 100;

function isCopy([key, text]: Stored): boolean {
  const { slots, packs } = keysBeside(key);
  if (key.startsWith(packs)) return decode(text) !== null;
  if (!key.startsWith(slots)) return false;
  const slot = key.startsWith(FORMAT_1_PREFIX) ? decodeFormat1Slot(text) : decodeSlot(text);
  return slot !== undefined && syncedTime(slot) !== undefined;
}

/** Drops the history of everyone but `own`. Returns whether there was any. */
export async function dropOthersHistory(storage: KeyValueStore, own?: OwnerKeys): Promise<boolean> {
  let hasDropped = false;
  await storage.sweep(async (stored) => {
    const owned = [...(await stored.keys(OWNED_PREFIX)), ...(await stored.keys(FORMAT_1_PREFIX))];
    const copies: string[] = [];
    for (const prefix of new Set(owned.map((key) => keysBeside(key).all))) {
      if (prefix !== own?.all)
        copies.push(...(await stored.readAll(prefix)).filter(isCopy).map(([key]) => key));
    }
    hasDropped = copies.length > 0;
    // Cursors go first, or the feed would never bring the copies back. Packs sort before the slots that hide them.
    return [...new Set(copies.map((key) => keysBeside(key).progress)), ...copies];
  });
  return hasDropped;
}

/** Drops the oldest pack and all that is older, or else the oldest loose entries. Returns whether there were any. */
export async function dropOldestHistory(table: SlotTable, keys: OwnerKeys, userId: string): Promise<boolean> {
  const { mirror } = table;
  let hasDropped = false;
  await table.sweep(async (stored) => {
    await table.refresh(stored, mirror.loose.keys());
    const loose = oldestFirst(mirror.loose, historyAmong(mirror.loose.values(), userId));
    const [pack] = [...mirror.packs]
      .flatMap(([key, { slots }]) => (Object.keys(slots).length > 0 ? key : []))
      .sort();
    // A slot must not go while it hides an older copy in a pack that stays.
    const dropped = pack
      ? loose.filter(({ id, time }) => keys.packs + time < pack && (mirror.packKeyOf(id) ?? pack) === pack)
      : loose.slice(0, Math.min(LOOSE_DROPPED_AT_ONCE, Math.ceil(loose.length / 2)));
    hasDropped = pack !== undefined || dropped.length > 0;
    return [...(pack ? [pack] : []), ...dropped.map(({ id }) => keys.slots + id)];
  });
  return hasDropped;
}

/** Tries `write` again for as long as it finds the device full and `makeRoom` finds something to drop. */
export async function withRoom<T>(write: () => Promise<T>, makeRoom: () => Promise<boolean>): Promise<T> {
  for (;;) {
    try {
      return await write();
    } catch (error) {
      if (!(error instanceof StorageFullError && (await makeRoom()))) throw error;
    }
  }
}
