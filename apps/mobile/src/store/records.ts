import type { Entity, Payloads } from '@earthworks/shared';
import { create } from 'zustand';
import type { Local } from '@/storage/entry';
import { StorageError } from '@/storage/errors';
import type { Draft } from './entry-changes';
import { NO_RECORDS, type RecordsState } from './records-view';
import { NO_STATUS, type Replica } from './replica';
import { useSyncStatus } from './sync-status';

export type { Local } from '@/storage/entry';
export type { Draft } from './entry-changes';
export { newId } from './new-id';
export type { Notice, PendingWrite, RecordsState } from './records-view';

export const useRecords = create<RecordsState>(() => NO_RECORDS);

let shown: Replica | null = null;

/** Points the screens at one user's records, or at none. */
export function showReplica(replica: Replica | null): void {
  shown = replica;
  useRecords.setState(replica?.records.getState() ?? NO_RECORDS);
  useSyncStatus.setState({ ...(replica?.status.getState() ?? NO_STATUS), isOffline: false });
  replica?.records.subscribe((state) => shown === replica && useRecords.setState(state));
  replica?.status.subscribe((state) => shown === replica && useSyncStatus.setState(state));
}

function signedInReplica(): Replica {
  if (!shown) throw new StorageError('Nobody is signed in.');
  return shown;
}

/**
 * Stores the record and queues it, and resolves once both are safe on the device.
 * `base` is the server's version of a record that the device does not hold.
 */
export async function saveRecord<E extends Entity>(
  entity: E,
  draft: Draft<E>,
  base?: Local<Payloads[E]>,
): Promise<Payloads[E]> {
  return signedInReplica().save(entity, draft, base);
}

/** The device's current version, which may be a deleted one. */
export function findRecord<E extends Entity>(entity: E, id: string): Local<Payloads[E]> | undefined {
  return shown?.find(entity, id);
}

/** Brings back the server's version. A shift or load that has none is sent as deleted. */
export async function discardWrite(recordId: string): Promise<void> {
  await signedInReplica().discard(recordId);
}

export async function dismissNotice(id: string): Promise<void> {
  await signedInReplica().dismissNotice(id);
}
