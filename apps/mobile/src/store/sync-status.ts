import { create } from 'zustand';
import { NO_STATUS, type ReplicaStatus } from './replica';

/** No signal, a failing server, or a server whose replies this app is too old to read. */
export type SyncFailure = 'offline' | 'server' | 'outdated';

interface LinkStatus {
  /** Why the last sync stopped short. It stays set while the next one is tried. */
  failure: SyncFailure | null;
  /** The server's clock less this device's, at the last sync. */
  clockOffsetMs: number | null;
}

export const NOT_YET_TRIED: LinkStatus = { failure: null, clockOffsetMs: null };

export const useSyncStatus = create<ReplicaStatus & LinkStatus>(() => ({ ...NO_STATUS, ...NOT_YET_TRIED }));
