import { create } from 'zustand';
import { ignoreStorageError } from '@/storage/errors';
import { activeSession, type ActiveSession } from '@/store/active-session';
import { isForeground, watchForeground } from '@/store/foreground';
import { useRecords } from '@/store/records';
import { useSession } from '@/store/session';
import { keepScreenAwake } from './keep-awake';
import { watchPosition } from './position-source';
import { trackShift, type TrackerStatus } from './tracker';

type TrackingStatus = TrackerStatus | 'withdrawn';

/** Null when this device has no shift to track. */
export const useTracking = create<{ status: TrackingStatus | null }>(() => ({ status: null }));

function showStatus(status: TrackingStatus | null): void {
  if (status !== useTracking.getState().status) useTracking.setState({ status });
}

function shiftToTrack({ stored: { company }, replica }: ActiveSession): string | undefined {
  if (!company || company.trackingPolicy === 'off') return undefined;
  // Only where the check-in was made: the same user's office computer is not on the site.
  return replica.records
    .getState()
    .shifts.find(
      ({ id, state, tracking }) => state === 'open' && tracking && replica.slots.get(id)?.startedHere,
    )?.id;
}

function track({ replica }: ActiveSession, shiftId: string): () => void {
  const letScreenSleep = keepScreenAwake();
  const stop = trackShift({
    shiftId,
    watchPosition,
    now: replica.now,
    newId: replica.newId,
    // The sync status reports a full device.
    onPoint: (point) => void replica.points.add(point).catch(ignoreStorageError),
    onStatus: showStatus,
  });
  return () => {
    stop();
    letScreenSleep();
    // An app that has gone to the background may be killed without warning.
    replica.points.flush().catch(ignoreStorageError);
  };
}

/** Tracks whenever the session, the policy and the open shift allow it, until the returned function is called. */
export function startTracking(): () => void {
  let isInFront = isForeground();
  let trackedShiftId: string | undefined;
  let stopTracker: (() => void) | undefined;

  function reconsider(): void {
    const session = activeSession();
    const dueShiftId = session && isInFront ? shiftToTrack(session) : undefined;
    const shiftId = session?.stored.user.trackingConsent ? dueShiftId : undefined;
    if (!shiftId) showStatus(dueShiftId ? 'withdrawn' : null);
    if (shiftId === trackedShiftId) return;
    trackedShiftId = shiftId;
    stopTracker?.();
    stopTracker = session && shiftId ? track(session, shiftId) : undefined;
  }

  const subscriptions = [
    useSession.subscribe(reconsider),
    useRecords.subscribe(reconsider),
    watchForeground((isNowInFront) => {
      isInFront = isNowInFront;
      reconsider();
    }),
  ];
  reconsider();
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    stopTracker?.();
  };
}
