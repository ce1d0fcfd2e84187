import type { NewShift } from '@earthworks/shared';
import { t } from 'i18next';
import { create } from 'zustand';
import { confirm } from '@/components/ui';
import { requestLocationPermission } from '@/features/tracking/tracking-service';
import { acceptTrackingConsent, currentMember } from '@/store/session';

/** The shift for which tracking was asked for or required, but the location was not allowed. */
export const useTrackingDenial = create<{ shiftId: string | null }>(() => ({ shiftId: null }));

async function obtainTracking(): Promise<boolean> {
  if (!currentMember().user.trackingConsent) {
    const agreed = await confirm({
      title: t('tracking.consentTitle'),
      message: t('tracking.consentMessage'),
      confirmLabel: t('tracking.consentAccept'),
      cancelLabel: t('tracking.consentDecline'),
    });
    if (!agreed) return false;
    await acceptTrackingConsent();
  }
  return requestLocationPermission();
}

/** Turns the worker's wish for tracking into what the company's policy and the device allow. */
export async function withTrackingSettled(shift: NewShift): Promise<NewShift> {
  const { trackingPolicy } = currentMember().company;
  const isAsked = trackingPolicy === 'required' || (trackingPolicy === 'optional' && shift.tracking);
  const tracking = isAsked && (await obtainTracking());
  useTrackingDenial.setState({ shiftId: isAsked && !tracking ? shift.id : null });
  return { ...shift, tracking };
}
