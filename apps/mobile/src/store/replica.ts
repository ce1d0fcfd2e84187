import type { Entity, Payloads } from '@earthworks/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { currentVersion, type Slot, type Local } from '@/storage/slot';
import { openSlotTable, type SlotTable, type SlotUpdate } from '@/storage/slot-table';
import type { KeyValueStore } from '@/storage/key-value';
import { keysOf, type Owner } from '@/storage/keys';
import { makingRoom } from '@/storage/make-room';
import { openPointBuffer, type PointBuffer } from '@/storage/point-buffer';
import { readProgress, updateProgress, type Progress } from '@/storage/progress';
import { createRecordsView, isOthers, NO_RECORDS, type RecordsState } from './records-view';

export interface Device {
  storage: KeyValueStore;
  now: () => number;
  newId: () => string;
}

export interface ReplicaStatus {
  lastSyncedAt: string | null;
  /** The registers have been fetched on this device. */
  hasSyncedOnce: boolean;
  /** The last write to storage failed. */
  storageFull: boolean;
  waitingPoints: number;
}

export const NO_STATUS: ReplicaStatus = {
  lastSyncedAt: null,
  hasSyncedOnce: false,
  storageFull: false,
  waitingPoints: 0,
};

/** One user's records, queue and points on one device. */
export interface Replica extends SlotTable, Omit<Device, 'storage'> {
  userId: string;
  records: StoreApi<RecordsState>;
  status: StoreApi<ReplicaStatus>;
  points: PointBuffer;
  isOpen: () => boolean;
  find: <E extends Entity>(entity: E, id: string) => Local<Payloads[E]> | undefined;
  readProgress: () => Promise<Progress>;
  updateProgress: (patch: Partial<Progress>) => Promise<void>;
}

function reportingFailures(storage: KeyValueStore, status: StoreApi<ReplicaStatus>): KeyValueStore {
  return {
    ...storage,
    async write(pairs) {
      if (pairs.length === 0) return;
      let storageFull = true;
      try {
        await storage.write(pairs);
        storageFull = false;
      } finally {
        if (storageFull !== status.getState().storageFull) status.setState({ storageFull });
      }
    },
  };
}

export async function openReplica(device: Device, owner: Owner): Promise<Replica> {
  const { now, newId } = device;
  const { userId } = owner;
  const keys = keysOf(owner);
  const records = createStore(() => NO_RECORDS);
  const status = createStore(() => NO_STATUS);
  const storage = reportingFailures(makingRoom(device.storage, keys), status);
  const view = createRecordsView(userId);
  let isOpen = true;

  const showProgress = ({ lastSyncedAt, hasRegisters }: Progress): void =>
    status.setState({ lastSyncedAt, hasSyncedOnce: hasRegisters });

  const [table, points] = await Promise.all([
    openSlotTable(storage, keys, newId, (changed) => records.setState(view(changed))),
    openPointBuffer(storage, keys, (waitingPoints) => status.setState({ waitingPoints })),
    readProgress(storage, keys).then(showProgress),
  ]);

  /** Another person's record stays only while there is something to send or to tell. */
  function ifWanted(slot: Slot | undefined): Slot | undefined {
    const isDone = slot?.confirmed && !slot.write && !slot.notice && isOthers(slot.confirmed, userId);
    return isDone ? undefined : slot;
  }

  const update = (updates: readonly SlotUpdate[]): Promise<void> =>
    table.update(updates.map(([id, change]) => [id, (slot) => ifWanted(change(slot))]));

  return {
    userId,
    now,
    newId,
    records,
    status,
    points,
    slots: table.slots,
    update,
    isOpen: () => isOpen,
    close() {
      isOpen = false;
      table.close();
    },
    find<E extends Entity>(entity: E, id: string) {
      const slot = table.slots.get(id);
      return slot?.entity === entity ? (currentVersion(slot) as Local<Payloads[E]>) : undefined;
    },
    readProgress: () => readProgress(storage, keys),
    updateProgress: async (patch) => showProgress(await updateProgress(storage, keys, patch)),
  };
}
