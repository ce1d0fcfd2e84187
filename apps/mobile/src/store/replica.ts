import type { Entity, Payloads } from '@earthworks/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Owner } from '@/storage/keys';
import { openOwnedStorage, type Device, type OwnedStorage } from '@/storage/owned-storage';
import { currentVersion, lastOwnChange, type Local, type Slot } from '@/storage/slot';
import { createRecordsView, isOthers, NO_RECORDS, type RecordsState } from './records-view';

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
export interface Replica extends OwnedStorage, Omit<Device, 'storage'> {
  userId: string;
  records: StoreApi<RecordsState>;
  status: StoreApi<ReplicaStatus>;
  find: <E extends Entity>(entity: E, id: string) => Local<Payloads[E]> | undefined;
}

export async function openReplica(device: Device, owner: Owner): Promise<Replica> {
  const { userId } = owner;
  const records = createStore(() => NO_RECORDS);
  const status = createStore(() => NO_STATUS);
  const view = createRecordsView(userId);

  function showStatus(patch: Partial<ReplicaStatus>): void {
    const shown = status.getState();
    const names = Object.keys(patch) as (keyof ReplicaStatus)[];
    if (names.some((name) => patch[name] !== shown[name])) status.setState(patch);
  }

  const stored = await openOwnedStorage(device, owner, {
    onSlots: (changed) => records.setState(view(changed)),
    onProgress: ({ lastSyncedAt, hasRegisters }) => showStatus({ lastSyncedAt, hasSyncedOnce: hasRegisters }),
    onPoints: (waitingPoints) => showStatus({ waitingPoints }),
    onWrite: (storageFull) => showStatus({ storageFull }),
  });

  /** Another person's record stays while there is something to send or to tell, or a change that a restore could lose. */
  function ifWanted(slot: Slot | undefined): Slot | undefined {
    const isDone = slot?.confirmed && !slot.write && !slot.notice && isOthers(slot.confirmed, userId);
    return isDone && lastOwnChange(slot, userId) === null ? undefined : slot;
  }

  return {
    ...stored,
    userId,
    now: device.now,
    newId: device.newId,
    records,
    status,
    update: (updates) => stored.update(updates.map(([id, change]) => [id, (slot) => ifWanted(change(slot))])),
    find<E extends Entity>(entity: E, id: string) {
      const slot = stored.slots.get(id);
      return slot?.entity === entity ? (currentVersion(slot) as Local<Payloads[E]>) : undefined;
    },
  };
}
