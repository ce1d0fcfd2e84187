import { create } from 'zustand';
import { NO_STATUS, type ReplicaStatus } from './replica';

interface SyncStatus extends ReplicaStatus {
  /** The last sync got no answer. It stays set while the next one is tried. */
  isOffline: boolean;
}

export const useSyncStatus = create<SyncStatus>(() => ({ ...NO_STATUS, isOffline: false }));
