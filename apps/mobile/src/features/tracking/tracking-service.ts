import { isOpenShift } from '@earthworks/shared';
import { create } from 'zustand';
import { ignoreStorageError } from '@/storage/errors';
import { activeSession, type ActiveSession } from '@/store/active-session';
import { isForeground, watchForeground } from '@/store/foreground';
import { useRecords } from '@/store/records';
import { useSession } from '@/store/session';
import { keepScreenAwake } from './keep-awake';
import { watchPosition } from './position-source';
import { trackShift, type TrackerStatus } from './tracker';

type TrackingStatus = TrackerStatus | 'withdrawn' | 'elsewhere';

/** Null when this device has no shift to track. */
export const useTracking = create<{ status: TrackingStatus | null }>(() => ({ status: null }));

function showStatus(status: TrackingStatus | null): void {
  if (status !== useTracking.getState().status) useTracking.setState({ status });
}

/** Only the device of the check-in tracks unasked: the same user's office computer is not on the site. */
function shiftToTrack({
  stored: { company },
  replica,
}: ActiveSession): { id: string; isHere: boolean } | undefined {
  if (!company || company.trackingPolicy === 'off') return undefined;
  const open = replica.records.getState().shifts.filter(isOpenShift);
  const own = open.find(({ id }) => replica.slots.get(id)?.startedHere);
  const shift = own ?? open[0];
  return shift?.tracking ? { id: shift.id, isHere: shift === own } : undefined;
}

/** Takes over a shift that was checked in elsewhere, as after a change of phone or joining two shifts. */
export async function trackHere(): Promise<void> {
  const session = activeSession();
  const due = session && shiftToTrack(session);
  if (due) await session.replica.update([[due.id, (slot) => slot && { ...slot, startedHere: true }]]);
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
    const due = session && isInFront ? shiftToTrack(session) : undefined;
    const shiftId = due?.isHere && session?.stored.user.trackingConsent ? due.id : undefined;
    if (!due) showStatus(null);
    else if (!shiftId) showStatus(due.isHere ? 'withdrawn' : 'elsewhere');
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
