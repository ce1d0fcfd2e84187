import { dayOf, isOpenShift, stretchOf, type Shift } from '@earthworks/shared';
import { create } from 'zustand';
import { useClock } from '@/features/time/clock';
import { useRecords } from '@/store/records';
import { useMember } from '@/store/session';

interface LastCheckIn {
  shiftId: string | null;
  /** The clock's `openedAt` at the time, which tells one visit to the app from the next. */
  visit: number | null;
  /** Tracking was asked for or required, but the location was not allowed. */
  wasTrackingDenied: boolean;
}

export const useLastCheckIn = create<LastCheckIn>(() => ({
  shiftId: null,
  visit: null,
  wasTrackingDenied: false,
}));

/** With a second one open from another device, this device's own, which is the unsent one, comes first. */
export function useOpenShift(): Shift | undefined {
  return useRecords(({ shifts, pending }) => {
    const open = shifts.filter(isOpenShift);
    return open.find(({ id }) => pending.has(id)) ?? open[0];
  });
}

/** The shifts from the check-in up to the open one, oldest first. Empty while nobody is checked in. */
export function useOpenStretch(): Shift[] {
  const open = useOpenShift();
  const shifts = useRecords((state) => state.shifts);
  return open ? stretchOf(shifts, open.id) : [];
}

/** A shift that was open at midnight. It is only noticed on opening the app, never in the middle of a load. */
export function useForgottenShift(): Shift | undefined {
  const { timeZone } = useMember().company;
  const openedAt = useClock((clock) => clock.openedAt);
  const justOpenedId = useLastCheckIn(({ shiftId, visit }) => (visit === openedAt ? shiftId : null));
  const today = dayOf(openedAt, timeZone);
  return useRecords(({ shifts }) =>
    shifts.find(
      (shift) => isOpenShift(shift) && shift.id !== justOpenedId && dayOf(shift.startAt, timeZone) < today,
    ),
  );
}
