import { addNetworkStateListener } from 'expo-network';
import { ApiError, AppTooOld, NetworkError, ServerFault } from '@/backend/errors';
import { activeSession, type ActiveSession } from '@/store/active-session';
import { isForeground, watchForeground } from '@/store/foreground';
import type { RecordsState } from '@/store/records';
import { refreshAccount, useSession } from '@/store/session';
import { useSyncStatus, type SyncFailure } from '@/store/sync-status';
import { createScheduler, type Scheduler } from './scheduler';
import { runSyncPass } from './sync-pass';

let scheduler: Scheduler | null = null;

/** Never fails. Resolves after a pass that began after this call. */
export async function syncNow(): Promise<void> {
  await scheduler?.syncNow();
}

function hasNewWrite({ pending }: RecordsState, before: RecordsState): boolean {
  if (pending === before.pending) return false;
  return [...pending].some(([recordId, { id }]) => before.pending.get(recordId)?.id !== id);
}

function failureOf(error: unknown): SyncFailure | null {
  if (error instanceof AppTooOld) return 'outdated';
  if (error instanceof ServerFault || error instanceof ApiError) return 'server';
  return error instanceof NetworkError ? 'offline' : null;
}

function schedulerFor(session: ActiveSession): Scheduler {
  const { replica, backend } = session;
  const created = createScheduler({
    isForeground,
    onPassEnd: (error) => useSyncStatus.setState({ failure: failureOf(error) }),
    runPass: () =>
      runSyncPass({
        replica,
        backend,
        onClockOffset: (clockOffsetMs) => replica.isOpen() && useSyncStatus.setState({ clockOffsetMs }),
        async refreshRole() {
          if (replica.isOpen()) await refreshAccount();
          return session.stored.user.role;
        },
      }),
  });
  const stopFollowingSaves = replica.records.subscribe((state, before) => {
    // A hidden tab sees the save too, and leaves it to the tab that made it.
    if (isForeground() && hasNewWrite(state, before)) created.syncSoon();
  });
  return {
    ...created,
    stop() {
      stopFollowingSaves();
      created.stop();
    },
  };
}

/** Keeps the signed-in member's records in step with the server until the returned function is called. */
export function startSync(): () => void {
  let followed: ActiveSession | null = null;

  function follow(session: ActiveSession | null): void {
    if (session === followed) return;
    followed = session;
    scheduler?.stop();
    scheduler = session && schedulerFor(session);
    scheduler?.syncSoon();
  }

  const followSession = (): void => follow(useSession.getState().company ? activeSession() : null);
  const stopFollowingSession = useSession.subscribe(followSession);
  const stopWatchingForeground = watchForeground((isInFront) => isInFront && void syncNow());

  // A lost link starts a pass too, which fails and so shows "offline". Android repeats a state many times.
  let lastLink: string | undefined;
  const network = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    const link = [type, isConnected, isInternetReachable].join();
    if (link !== lastLink) void syncNow();
    lastLink = link;
  });

  followSession();
  return () => {
    stopFollowingSession();
    stopWatchingForeground();
    network.remove();
    follow(null);
  };
}
