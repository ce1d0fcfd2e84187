import { isOpenShift, stretchOf, type Shift } from '@earthworks/shared';
import { useRecords } from '@/store/records';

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
