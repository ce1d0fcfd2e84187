import { ignoreStorageError } from './errors';
import { encode } from './format';
import {
  createMutex,
  readKeyed,
  removalOf,
  type KeyReader,
  type KeyValueStore,
  type KeyWrite,
} from './key-value';
import type { OwnerKeys } from './keys';
import type { Slot } from './slot';
import { createSlotMirror, type ChangedSlots, type Pack, type SlotMirror } from './slot-mirror';

export type { ChangedSlots } from './slot-mirror';

/** Returns the slot to store, the same one to leave it, or undefined to remove it. It may be run again. */
type SlotChange = (slot: Slot | undefined) => Slot | undefined;
export type SlotUpdate = readonly [recordId: string, change: SlotChange];

/** One owner's slots, in storage and mirrored in memory. The mirror follows only once storage has a change. */
export interface SlotTable {
  mirror: SlotMirror;
  /** As the store's own, for plans that use the functions below. */
  transact: (plan: (stored: KeyReader) => Promise<readonly KeyWrite[]>) => Promise<void>;
  sweep: (plan: (stored: KeyReader) => Promise<readonly string[]>) => Promise<void>;
  /** Brings these slots and the packs up to date in the mirror, since another tab may have been there first. */
  refresh: (stored: KeyReader, ids: Iterable<string>) => Promise<void>;
  /** The writes that make the updates. */
  plan: (stored: KeyReader, updates: readonly SlotUpdate[]) => Promise<KeyWrite[]>;
  /** The writes that replace the packs which hold any of these ids with packs that do not. */
  unpack: (ids: ReadonlySet<string>) => KeyWrite[];
  /** Reads the packs, which opening leaves for later. */
  loadHistory: () => Promise<void>;
  close: () => void;
}

// Between two reads, the screen can be drawn and a save can go through.
const PACKS_PER_READ = 3;
const PAUSE_MS = 30;

export async function openSlotTable(
  storage: KeyValueStore,
  keys: OwnerKeys,
  newId: () => string,
  onChange: (changed: ChangedSlots) => void,
): Promise<SlotTable> {
  const mirror = createSlotMirror(keys, onChange);
  const inTurn = createMutex();
  let hasHistory = false;

  const keyOf = (id: string): string => keys.slots + id;

  /** Reads the newest `limit` of the packs that the mirror lacks. Returns whether the mirror was behind. */
  async function catchUpWithPacks(stored: KeyReader, limit = Infinity): Promise<boolean> {
    const listed = new Set(await stored.keys(keys.packs));
    const unread = [...listed].filter((key) => !mirror.packs.has(key));
    const gone = [...mirror.packs.keys()].filter((key) => !listed.has(key));
    if (unread.length > 0) mirror.take(await readKeyed(stored, unread.slice(-limit)));
    mirror.take(gone.map(removalOf));
    hasHistory ||= unread.length <= limit;
    return unread.length + gone.length > 0;
  }

  async function refresh(stored: KeyReader, ids: Iterable<string>): Promise<void> {
    // Packs go first, so that a slot which has moved into one is never missing.
    await catchUpWithPacks(stored);
    mirror.take(await readKeyed(stored, [...new Set(ids)].map(keyOf)));
  }

  async function readLoose(): Promise<void> {
    const found = await storage.readAll(keys.slots);
    const before = [...mirror.looseTexts.keys()].map((id) => removalOf(keyOf(id)));
    mirror.take([...new Map([...before, ...found])]);
  }

  function unpack(ids: ReadonlySet<string>): KeyWrite[] {
    const packKeys = new Set([...ids].flatMap((id) => mirror.packKeyOf(id) ?? []));
    return [...packKeys].flatMap((key) => {
      const rest = Object.entries(mirror.packs.get(key)?.slots ?? {}).filter(([id]) => !ids.has(id));
      if (rest.length === 0) return [removalOf(key)];
      const pack: Pack = { slots: Object.fromEntries(rest) };
      return [removalOf(key), [key.replace(/[^|]*$/, newId()), encode(pack)]];
    });
  }

  function updated(updates: readonly SlotUpdate[]): ChangedSlots {
    const after = new Map<string, Slot | undefined>();
    for (const [id, change] of updates) after.set(id, change((after.has(id) ? after : mirror.slots).get(id)));
    return after;
  }

  /** A new record is in no pack, and a loose slot that stays hides whatever one holds. */
  function needsNoPack([id, next]: [string, Slot | undefined]): boolean {
    return next !== undefined && (mirror.loose.has(id) || !next.confirmed);
  }

  async function plan(stored: KeyReader, updates: readonly SlotUpdate[]): Promise<KeyWrite[]> {
    mirror.take(await readKeyed(stored, [...new Set(updates.map(([id]) => keyOf(id)))]));
    let after = updated(updates);
    // A usual save does not wait for the history to be read.
    if (![...after].every(needsNoPack) && (await catchUpWithPacks(stored))) after = updated(updates);

    const writes: KeyWrite[] = [];
    const removed = new Set<string>();
    for (const [id, next] of after) {
      const slot = mirror.slots.get(id);
      if (next === slot) continue;
      const [text, oldText] = [next ? encode(next) : null, mirror.looseTexts.get(id)];
      if (slot && text === encode(slot)) continue;
      if (oldText && !mirror.loose.has(id)) writes.push([`${keys.setAside}${id}|${newId()}`, oldText]);
      if (next || oldText) writes.push([keyOf(id), text]);
      if (!next) removed.add(id);
    }
    return [...writes, ...unpack(removed)];
  }

  const transact: SlotTable['transact'] = (makePlan) =>
    inTurn(async () => {
      let writes: readonly KeyWrite[] = [];
      await storage.transact(async (stored) => (writes = await makePlan(stored)));
      mirror.take(writes);
    });

  // Another tab reports its keys one by one. Those that come together are read together.
  const changedElsewhere = new Set<string | null>();
  async function catchUp(): Promise<void> {
    const changed = [...changedElsewhere];
    changedElsewhere.clear();
    if (changed.includes(null)) await readLoose();
    const ids = changed.flatMap((key) => (key?.startsWith(keys.slots) ? key.slice(keys.slots.length) : []));
    await refresh(storage, ids);
  }
  const stopWatching = storage.watch((key) => {
    if (key !== null && !key.startsWith(keys.slots) && !key.startsWith(keys.packs)) return;
    // A failed read is made good by the next update of that record.
    if (changedElsewhere.size === 0) inTurn(catchUp).catch(ignoreStorageError);
    changedElsewhere.add(key);
  });
  await inTurn(readLoose).catch((error: unknown) => {
    stopWatching();
    throw error;
  });

  return {
    mirror,
    transact,
    sweep: (makePlan) =>
      inTurn(async () => {
        let removed: readonly string[] = [];
        try {
          await storage.sweep(async (stored) => (removed = await makePlan(stored)));
        } finally {
          mirror.take(await readKeyed(storage, removed));
        }
      }),
    refresh,
    plan,
    unpack,
    async loadHistory() {
      while (!hasHistory) {
        await inTurn(() => catchUpWithPacks(storage, PACKS_PER_READ));
        if (!hasHistory) await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
      }
    },
    close: stopWatching,
  };
}
