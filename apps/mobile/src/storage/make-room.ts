import { decodeSlot } from './slot';
import { StorageError } from './errors';
import type { KeyValueStore } from './key-value';
import { keysBeside, OWNED_PREFIX, type OwnerKeys } from './keys';

/** Drops what other users of the device can fetch again. Returns whether there was any. */
async function dropOthersCopies(storage: KeyValueStore, own: OwnerKeys): Promise<boolean> {
  const candidates = (await storage.keys(OWNED_PREFIX)).filter(
    (key) => !key.startsWith(own.slots) && key.startsWith(keysBeside(key).slots),
  );
  const texts = await storage.read(candidates);
  const copies = candidates.filter((_, index) => {
    const slot = decodeSlot(texts[index]);
    return slot && !slot.write && !slot.notice;
  });
  // Cursors go first, or the feed would never bring the copies back.
  await storage.remove([...new Set(copies.map((key) => keysBeside(key).progress))]);
  await storage.remove(copies);
  return copies.length > 0;
}

/** On a phone that a crew shares, old users' history must not crowd out the present user's work. */
export function makingRoom(storage: KeyValueStore, own: OwnerKeys): KeyValueStore {
  return {
    ...storage,
    async write(pairs) {
      try {
        await storage.write(pairs);
      } catch (error) {
        if (!(error instanceof StorageError && (await dropOthersCopies(storage, own)))) throw error;
        await storage.write(pairs);
      }
    },
  };
}
