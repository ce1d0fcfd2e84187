import { hasRole, toInstant, type Role } from '@earthworks/shared';
import type { CoreBackend } from '@/backend/backend';
import type { Replica } from '@/store/replica';
import { pruneHistory } from './prune';
import { pullChanges } from './pull';
import { pushWrites } from './push';
import { uploadPoints } from './upload-points';

interface SyncLink {
  replica: Replica;
  backend: CoreBackend;
  /** Reads the account afresh, and gives the user's role. */
  refreshRole: () => Promise<Role | null>;
  /** Hears the server's clock less the device's. */
  onClockOffset?: (ms: number) => void;
}

/** One full exchange with the server. It can stop at any point and be run again. */
export async function runSyncPass({ replica, backend, refreshRole, onClockOffset }: SyncLink): Promise<void> {
  // Pruning comes before anything that needs room, and the queue before anything else that needs signal.
  await pruneHistory(replica);
  await pushWrites(replica, backend);
  const isForeman = hasRole(await refreshRole(), 'foreman');
  const onServerTime = (instant: string): void => onClockOffset?.(Date.parse(instant) - replica.now());
  const hasRequeued = await pullChanges({ replica, backend, isForeman, onServerTime });
  if (hasRequeued) await pushWrites(replica, backend);
  await pruneHistory(replica);
  await uploadPoints(replica, backend);
  await replica.updateProgress({ lastSyncedAt: toInstant(replica.now()) });
}
