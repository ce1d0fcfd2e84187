import { create } from 'zustand';
import { ignoreStorageError } from '@/storage/errors';
import { activeSession, type ActiveSession } from '@/store/active-session';
import { isForeground, watchForeground } from '@/store/foreground';
import { useRecords } from '@/store/records';
import { useSession } from '@/store/session';
import { watchPosition } from './position-source';
import { trackShift } from './tracker';

export { requestLocationPermission } from './position-source';

export const useTracking = create<{ active: boolean }>(() => ({ active: false }));

function shiftToTrack({ stored: { user, company }, replica }: ActiveSession): string | undefined {
  if (!company || company.trackingPolicy === 'off' || !user.trackingConsent) return undefined;
  // Only where the check-in was made: the same user's office computer is not on the site.
  return replica.records
    .getState()
    .shifts.find(
      ({ id, state, tracking }) => state === 'open' && tracking && replica.slots.get(id)?.startedHere,
    )?.id;
}

function track({ replica }: ActiveSession, shiftId: string): () => void {
  const stop = trackShift({
    shiftId,
    watchPosition,
    now: replica.now,
    newId: replica.newId,
    // The sync status reports a full device.
    onPoint: (point) => void replica.points.add(point).catch(ignoreStorageError),
    onActive(active) {
      if (active !== useTracking.getState().active) useTracking.setState({ active });
    },
  });
  return () => {
    stop();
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
    const shiftId = session && isInFront ? shiftToTrack(session) : undefined;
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
