import { decodeEntry, type Entry } from './entry';
import { StorageError } from './errors';
import { encode } from './format';
import type { KeyValueStore } from './key-value';
import type { OwnerKeys } from './keys';
import { createWriteGuard } from './write-guard';

/** Returns the entry to store, the same one to leave it, or undefined to remove it. */
type EntryChange = (entry: Entry | undefined) => Entry | undefined;
export type EntryUpdate = readonly [recordId: string, change: EntryChange];
export type ChangedEntries = ReadonlyMap<string, Entry | undefined>;

export interface EntryTable {
  entries: ReadonlyMap<string, Entry>;
  /** `entries` follows only once storage has the change. */
  update: (updates: readonly EntryUpdate[]) => Promise<void>;
  /** Updates that were asked for earlier still finish. Later ones fail. */
  close: () => void;
}

/** One owner's entries, in storage and mirrored in memory. */
export async function openEntryTable(
  storage: KeyValueStore,
  keys: OwnerKeys,
  newId: () => string,
  onChange: (changed: ChangedEntries) => void,
): Promise<EntryTable> {
  const entries = new Map<string, Entry>();
  const texts = new Map<string, string>();
  const guard = createWriteGuard();
  let isClosed = false;

  const keyOf = (id: string): string => keys.entries + id;
  const idOf = (key: string): string => key.slice(keys.entries.length);

  function mirror(latest: Iterable<readonly [id: string, text: string | null]>): void {
    const changed = new Map<string, Entry | undefined>();
    for (const [id, text] of latest) {
      if (text === (texts.get(id) ?? null)) continue;
      const entry = decodeEntry(text);
      if (text === null) texts.delete(id);
      else texts.set(id, text);
      if (entry) entries.set(id, entry);
      else entries.delete(id);
      changed.set(id, entry);
    }
    if (changed.size > 0) onChange(changed);
  }

  async function readTexts(ids: Iterable<string>): Promise<Map<string, string | null>> {
    const unique = [...new Set(ids)];
    const found = await storage.read(unique.map(keyOf));
    return new Map(unique.map((id, index) => [id, found[index] ?? null]));
  }

  async function reload(key: string | null): Promise<void> {
    const ids = key ? [idOf(key)] : [...texts.keys(), ...(await storage.keys(keys.entries)).map(idOf)];
    await apply(ids.filter(guard.guards).map((id) => [id, (entry) => entry]));
    mirror(await readTexts(ids.filter((id) => !guard.guards(id))));
  }

  // Changes start from storage, not memory, since another tab may have been there first.
  async function apply(updates: readonly EntryUpdate[]): Promise<void> {
    const before = await readTexts(updates.map(([id]) => id));
    const after = new Map(before);
    const unreadable: [string, string][] = [];
    const queuedHere = new Set<string>();
    for (const [id, change] of updates) {
      const text = after.get(id);
      const entry = decodeEntry(text);
      const repaired = guard.repaired(id, entry);
      const next = change(repaired);
      if (next?.write && next.write.id !== repaired?.write?.id) queuedHere.add(id);
      if (next === entry) continue;
      if (text && !entry) unreadable.push([`${keys.setAside}${id}|${newId()}`, text]);
      after.set(id, next ? encode(next) : null);
    }

    const changed = [...after].filter(([id, text]) => text !== before.get(id));
    await storage.write(unreadable);
    await storage.remove(changed.flatMap(([id, text]) => (text === null ? [keyOf(id)] : [])));
    await storage.write(changed.flatMap(([id, text]) => (text === null ? [] : [[keyOf(id), text]])));
    mirror(after);
    for (const id of after.keys()) guard.note(id, entries.get(id), queuedHere.has(id));
  }

  const stopWatching = storage.watch((key) => {
    if (key !== null && !key.startsWith(keys.entries)) return;
    // A failed read is made good by the next update of that record.
    storage.exclusive(() => reload(key)).catch(() => undefined);
  });
  await storage.exclusive(() => reload(null));

  return {
    entries,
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
