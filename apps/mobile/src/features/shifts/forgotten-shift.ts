// When "Forgot to check out?" is asked: on a new visit to the app, and never in the middle of a load or a form.
import {
  addDays,
  dayOf,
  HOUR_MS,
  isOpenShift,
  startOfDay,
  type Shift,
  type Timesheet,
} from '@earthworks/shared';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { useIsFormOpen } from '@/components/ui/open-forms';
import { beginVisit, useClock } from '@/features/time/clock';
import { useRecords } from '@/store/records';
import { useMember } from '@/store/session';
import { useOpenShift } from './open-shift';

const IDLE_MS = 3 * HOUR_MS;

/** A shift that was given yesterday's start on this visit has not been forgotten. */
const useSpared = create<{ shiftId: string | null; visit: number }>(() => ({ shiftId: null, visit: 0 }));

/** Call it with a stretch that is about to be saved. */
export function spareFromQuestion(stretch: readonly Shift[], { shifts, zone }: Timesheet): void {
  const open = stretch.find(isOpenShift);
  const visit = useClock.getState().openedAt;
  const before = shifts.find(({ id }) => id === open?.id);
  if (open && (!before || dayOf(before.startAt, zone) >= dayOf(visit, zone))) {
    useSpared.setState({ shiftId: open.id, visit });
  }
}

/** A shift that was open at midnight, before this visit began. */
export function useForgottenShift(): Shift | undefined {
  const { timeZone } = useMember().company;
  const openedAt = useClock((clock) => clock.openedAt);
  const sparedId = useSpared(({ shiftId, visit }) => (visit === openedAt ? shiftId : null));
  const today = dayOf(openedAt, timeZone);
  return useRecords(({ shifts }) =>
    shifts.find(
      (shift) => isOpenShift(shift) && shift.id !== sparedId && dayOf(shift.startAt, timeZone) < today,
    ),
  );
}

/** An app that was left on the screen overnight starts a new visit by itself. */
function useVisitAfterIdleNight(): void {
  const { timeZone } = useMember().company;
  const startAt = useOpenShift()?.startAt;
  const midnight = startAt
    ? Date.parse(startOfDay(addDays(dayOf(startAt, timeZone), 1), timeZone))
    : Infinity;
  const isIdle = useClock(({ now, touchedAt }) => now - Math.max(touchedAt, midnight) >= IDLE_MS);
  useEffect(() => {
    if (isIdle) beginVisit();
  }, [isIdle]);
}

/** Whether the question takes the place of the app. */
export function useMustCheckOut(): boolean {
  useVisitAfterIdleNight();
  const isForgotten = useForgottenShift() !== undefined;
  const isFormOpen = useIsFormOpen();
  // Once asked it stays, although it opens sheets of its own.
  const [wasAsked, setAsked] = useState(false);
  const isAsked = isForgotten && (wasAsked || !isFormOpen);
  if (isAsked !== wasAsked) setAsked(isAsked);
  return isAsked;
}
