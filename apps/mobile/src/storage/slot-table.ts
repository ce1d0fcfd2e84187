import { decodeSlot, type Slot } from './slot';
import { StorageError } from './errors';
import { encode } from './format';
import type { KeyValueStore } from './key-value';
import type { OwnerKeys } from './keys';
import { createWriteGuard } from './write-guard';

/** Returns the slot to store, the same one to leave it, or undefined to remove it. */
type SlotChange = (slot: Slot | undefined) => Slot | undefined;
export type SlotUpdate = readonly [recordId: string, change: SlotChange];
export type ChangedSlots = ReadonlyMap<string, Slot | undefined>;

export interface SlotTable {
  slots: ReadonlyMap<string, Slot>;
  /** `slots` follows only once storage has the change. */
  update: (updates: readonly SlotUpdate[]) => Promise<void>;
  /** Updates that were asked for earlier still finish. Later ones fail. */
  close: () => void;
}

/** One owner's slots, in storage and mirrored in memory. */
export async function openSlotTable(
  storage: KeyValueStore,
  keys: OwnerKeys,
  newId: () => string,
  onChange: (changed: ChangedSlots) => void,
): Promise<SlotTable> {
  const slots = new Map<string, Slot>();
  const texts = new Map<string, string>();
  const guard = createWriteGuard();
  let isClosed = false;

  const keyOf = (id: string): string => keys.slots + id;
  const idOf = (key: string): string => key.slice(keys.slots.length);

  function mirror(latest: Iterable<readonly [id: string, text: string | null]>): void {
    const changed = new Map<string, Slot | undefined>();
    for (const [id, text] of latest) {
      if (text === (texts.get(id) ?? null)) continue;
      const slot = decodeSlot(text);
      if (text === null) texts.delete(id);
      else texts.set(id, text);
      if (slot) slots.set(id, slot);
      else slots.delete(id);
      changed.set(id, slot);
    }
    if (changed.size > 0) onChange(changed);
  }

  async function readTexts(ids: Iterable<string>): Promise<Map<string, string | null>> {
    const unique = [...new Set(ids)];
    const found = await storage.read(unique.map(keyOf));
    return new Map(unique.map((id, index) => [id, found[index] ?? null]));
  }

  async function reload(key: string | null): Promise<void> {
    const ids = key ? [idOf(key)] : [...texts.keys(), ...(await storage.keys(keys.slots)).map(idOf)];
    await apply(ids.filter(guard.guards).map((id) => [id, (slot) => slot]));
    mirror(await readTexts(ids.filter((id) => !guard.guards(id))));
  }

  // Changes start from storage, not memory, since another tab may have been there first.
  async function apply(updates: readonly SlotUpdate[]): Promise<void> {
    const before = await readTexts(updates.map(([id]) => id));
    const after = new Map(before);
    const unreadable: [string, string][] = [];
    const queuedHere = new Set<string>();
    for (const [id, change] of updates) {
      const text = after.get(id);
      const slot = decodeSlot(text);
      const repaired = guard.repaired(id, slot);
      const next = change(repaired);
      if (next?.write && next.write.id !== repaired?.write?.id) queuedHere.add(id);
      if (next === slot) continue;
      if (text && !slot) unreadable.push([`${keys.setAside}${id}|${newId()}`, text]);
      after.set(id, next ? encode(next) : null);
    }

    const changed = [...after].filter(([id, text]) => text !== before.get(id));
    await storage.write(unreadable);
    await storage.remove(changed.flatMap(([id, text]) => (text === null ? [keyOf(id)] : [])));
    await storage.write(changed.flatMap(([id, text]) => (text === null ? [] : [[keyOf(id), text]])));
    mirror(after);
    for (const id of after.keys()) guard.note(id, slots.get(id), queuedHere.has(id));
  }

  const stopWatching = storage.watch((key) => {
    if (key !== null && !key.startsWith(keys.slots)) return;
    // A failed read is made good by the next update of that record.
    storage.exclusive(() => reload(key)).catch(() => undefined);
  });
  await storage.exclusive(() => reload(null));

  return {
    slots,
    async update(updates) {
      if (isClosed) throw new StorageError('The records were closed at sign-out.');
      if (updates.length > 0) await storage.exclusive(() => apply(updates));
    },
    close() {
      isClosed = true;
      stopWatching();
    },
  };
}
