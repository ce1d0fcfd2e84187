import { ignoreStorageError, StorageError, StorageFullError } from './errors';
import { historyAmong } from './history';
import { createMutex, type KeyValueStore } from './key-value';
import { format1KeysOf, keysOf, type Owner } from './keys';
import { dropOldestHistory, dropOthersHistory, withRoom } from './make-room';
import { migrate } from './migrations';
import { packHistory, SMALLEST_PACK } from './packing';
import { createPointBuffer, type PointBuffer } from './point-buffer';
import { readProgress, updateProgress, type Progress } from './progress';
import type { Slot } from './slot';
import { openSlotTable, type ChangedSlots, type SlotUpdate } from './slot-table';

export interface Device {
  storage: KeyValueStore;
  now: () => number;
  newId: () => string;
}

/** All that the device keeps for one owner. */
export interface OwnedStorage {
  /** Lacks the older synced loads until `loadHistory` or an update has read them. */
  slots: ReadonlyMap<string, Slot>;
  /** Stores every update or none, and resolves once they are on disk. `slots` follows only then. */
  update: (updates: readonly SlotUpdate[]) => Promise<void>;
  loadHistory: () => Promise<void>;
  /** Carries in what an older release has left, and packs history. What it cannot do now waits for the next call. */
  tidy: () => Promise<void>;
  points: PointBuffer;
  readProgress: () => Promise<Progress>;
  updateProgress: (patch: Partial<Progress>) => Promise<void>;
  isOpen: () => boolean;
  /** Updates that were asked for earlier still finish. Later ones fail. */
  close: () => void;
}

interface Listeners {
  onSlots: (changed: ChangedSlots) => void;
  onProgress: (progress: Progress) => void;
  onPoints: (count: number) => void;
  onWrite: (hasFailed: boolean) => void;
}

export async function openOwnedStorage(
  device: Device,
  owner: Owner,
  listeners: Listeners,
): Promise<OwnedStorage> {
  const { storage, now, newId } = device;
  const { userId } = owner;
  const keys = keysOf(owner);
  const table = await openSlotTable(storage, keys, newId, listeners.onSlots);
  const inOrder = createMutex();
  let isOpen = true;

  const makeRoom = async (): Promise<boolean> =>
    (await dropOthersHistory(storage, keys)) || dropOldestHistory(table, keys, userId);

  async function reporting<T>(write: Promise<T>): Promise<T> {
    try {
      const result = await write;
      listeners.onWrite(false);
      return result;
    } catch (error) {
      if (error instanceof StorageError) listeners.onWrite(true);
      throw error;
    }
  }

  /** With no stored history left to drop, the older half of the history that is arriving is left out, and so on. */
  async function storeWhatFits(updates: readonly SlotUpdate[], droppedUpTo = ''): Promise<void> {
    const arrived: Slot[] = [];
    const historyTime = droppedUpTo ? historyAmong(table.mirror.loose.values(), userId) : undefined;
    const fitting = updates.map(([id, change]): SlotUpdate => [
      id,
      (slot) => {
        const next = change(slot);
        const time = next && historyTime?.(next);
        if (!next || (time !== undefined && time <= droppedUpTo)) return undefined;
        arrived.push(next);
        return next;
      },
    ]);
    try {
      await withRoom(() => table.transact((stored) => table.plan(stored, fitting)), makeRoom);
    } catch (error) {
      if (!(error instanceof StorageFullError)) throw error;
      const timeOf = historyAmong(table.mirror.loose.values(), userId);
      const times = arrived.flatMap((slot) => timeOf(slot) ?? []).filter((time) => time > droppedUpTo);
      const middle = times.sort()[Math.floor((times.length - 1) / 2)];
      if (middle === undefined) throw error;
      await storeWhatFits(updates, middle);
    }
  }

  const points = createPointBuffer(
    { ...storage, transact: (plan) => reporting(withRoom(() => storage.transact(plan), makeRoom)) },
    keys,
    listeners.onPoints,
  );

  const pack = (): Promise<void> =>
    packHistory({ table, keys, userId, now, newId }).catch(ignoreStorageError);

  let isUpgradeDue = false;
  function upgrade(): Promise<void> {
    isUpgradeDue = true;
    return inOrder(async () => {
      isUpgradeDue = false;
      await withRoom(() => migrate({ owner, storage, table }), makeRoom).catch(ignoreStorageError);
      await Promise.all([readProgress(storage, keys).then(listeners.onProgress), points.recount()]);
    });
  }

  // A browser tab of the old release may still be saving.
  const oldKeys = format1KeysOf(owner);
  const stopWatching = storage.watch((key) => {
    if (key?.startsWith(oldKeys.all) && !isUpgradeDue) upgrade().catch(ignoreStorageError);
  });

  function close(): void {
    isOpen = false;
    stopWatching();
    table.close();
    points.flush().catch(ignoreStorageError);
  }

  await upgrade().catch((error: unknown) => {
    close();
    throw error;
  });

  return {
    slots: table.mirror.slots,
    async update(updates) {
      if (!isOpen) throw new StorageError('The records were closed at sign-out.');
      if (updates.length === 0) return;
      await inOrder(() => reporting(storeWhatFits(updates)));
      // A long feed would otherwise lie loose until its end.
      if (updates.length >= SMALLEST_PACK) await pack();
    },
    loadHistory: table.loadHistory,
    tidy: () => upgrade().then(pack),
    points,
    readProgress: () => readProgress(storage, keys),
    async updateProgress(patch) {
      listeners.onProgress(await reporting(withRoom(() => updateProgress(storage, keys, patch), makeRoom)));
    },
    isOpen: () => isOpen,
    close,
  };
}
