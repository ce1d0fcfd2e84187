import type { NewShift } from '@earthworks/shared';
import { create } from 'zustand';
import { obtainTracking } from '@/features/tracking/consent';
import { currentMember } from '@/store/session';

/** The shift for which tracking was asked for or required, but the location was not allowed. */
export const useTrackingDenial = create<{ shiftId: string | null }>(() => ({ shiftId: null }));

/** Turns the worker's wish for tracking into what the company's policy and the device allow. */
export async function withTrackingSettled(shift: NewShift): Promise<NewShift> {
  const { trackingPolicy } = currentMember().company;
  const isAsked = trackingPolicy === 'required' || (trackingPolicy === 'optional' && shift.tracking);
  const tracking = isAsked && (await obtainTracking());
  useTrackingDenial.setState({ shiftId: isAsked && !tracking ? shift.id : null });
  return { ...shift, tracking };
}
