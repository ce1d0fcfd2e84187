import { create } from 'zustand';
import { NO_STATUS, type ReplicaStatus } from './replica';

export type SyncPhase = 'idle' | 'syncing' | 'offline';

interface SyncStatus extends ReplicaStatus {
  phase: SyncPhase;
}

export const useSyncStatus = create<SyncStatus>(() => ({ ...NO_STATUS, phase: 'idle' }));
