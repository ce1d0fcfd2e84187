import type { Draft, Entity, Load, Payloads, Save } from '@earthworks/shared';
import { create } from 'zustand';
import { currentVersion, type Local } from '@/storage/slot';
import { StorageError } from '@/storage/errors';
import { NO_RECORDS, type RecordsState } from './records-view';
import { NO_STATUS, type Replica } from './replica';
import { discardWriteOf, dismissNoticeOf, storeSaves } from './saves';
import { NOT_YET_TRIED, useSyncStatus } from './sync-status';

export type { Local } from '@/storage/slot';
export { newId } from './new-id';
export type { Notice, PendingWrite, RecordsState } from './records-view';

export const useRecords = create<RecordsState>(() => NO_RECORDS);

let shown: Replica | null = null;

/** Points the screens at one user's records, or at none. */
export function showReplica(replica: Replica | null): void {
  shown = replica;
  useRecords.setState(replica?.records.getState() ?? NO_RECORDS);
  useSyncStatus.setState({ ...(replica?.status.getState() ?? NO_STATUS), ...NOT_YET_TRIED });
  replica?.records.subscribe((state) => shown === replica && useRecords.setState(state));
  replica?.status.subscribe((state) => shown === replica && useSyncStatus.setState(state));
}

function signedInReplica(): Replica {
  if (!shown) throw new StorageError('Nobody is signed in.');
  return shown;
}

/** Stores and queues every save or none, and resolves once they are on disk. */
export async function saveAll(saves: readonly Save[]): Promise<void> {
  await storeSaves(signedInReplica(), saves);
}

export async function addRecord<E extends Entity>(entity: E, draft: Draft<E>): Promise<Payloads[E]> {
  const [record] = await storeSaves(signedInReplica(), [{ entity, draft } as Save]);
  return record as Payloads[E];
}

/** Saves the `changes` that differ from `shown`, the version that the user was looking at. */
export function editRecord<E extends Entity>(
  entity: E,
  shown: Payloads[E],
  changes: Partial<Draft<E>>,
): Promise<void> {
  return saveAll([{ entity, shown, changes } as Save]);
}

/** The device's current version, which may be a deleted one. */
export function findRecord<E extends Entity>(entity: E, id: string): Local<Payloads[E]> | undefined {
  return shown?.find(entity, id);
}

/** Other people's loads that the user has entered or changed on this device. */
export function othersLoads(): Load[] {
  const { slots, userId } = signedInReplica();
  return [...slots.values()]
    .flatMap((slot) => (slot.entity === 'load' ? [currentVersion(slot) as Load] : []))
    .filter((load) => load.userId !== userId && !load.deleted);
}

/** Brings back the server's version. A shift that has none is sent as deleted. */
export async function discardWrite(recordId: string): Promise<void> {
  await discardWriteOf(signedInReplica(), recordId);
}

export async function dismissNotice(id: string): Promise<void> {
  await dismissNoticeOf(signedInReplica(), id);
}
