import { floorToMinute, type Shift } from '@earthworks/shared';
import { t } from 'i18next';
import { confirm } from '@/components/ui';
import { useClock } from '@/features/time/clock';
import { requestLocationPermission } from '@/features/tracking/tracking-service';
import { addRecord, editRecord, newId } from '@/store/records';
import { acceptTrackingConsent, currentMember } from '@/store/session';
import { useLastCheckIn } from './open-shift';
import type { Times } from './shift-times';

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

export interface Opening extends Pick<Shift, 'siteId' | 'vehicleId'> {
  /** Null means now. */
  startAt: string | null;
  /** The worker's choice. The company's policy may overrule it either way. */
  wantsTracking: boolean;
}

export async function checkIn({ wantsTracking, ...opening }: Opening): Promise<void> {
  const { user, company } = currentMember();
  const startAt = floorToMinute(opening.startAt ? Date.parse(opening.startAt) : Date.now());
  const isAsked =
    company.trackingPolicy === 'required' || (company.trackingPolicy === 'optional' && wantsTracking);
  const tracking = isAsked && (await obtainTracking());
  const id = newId();
  useLastCheckIn.setState({
    shiftId: id,
    visit: useClock.getState().openedAt,
    wasTrackingDenied: isAsked && !tracking,
  });
  await addRecord('shift', {
    ...opening,
    id,
    startAt,
    userId: user.id,
    endAt: null,
    breakMinutes: 0,
    state: 'open',
    tracking,
    deleted: false,
  });
}

export function saveShift(
  shift: Shift,
  changes: Partial<Times & Pick<Shift, 'siteId' | 'vehicleId'>>,
): Promise<void> {
  return editRecord('shift', shift, { ...changes, ...(changes.endAt && { state: 'closed' }) });
}

/** Closes a shift at the minute that the next one starts. */
export async function handOver(
  shift: Shift,
  times: Omit<Times, 'endAt'>,
  next: Omit<Opening, 'wantsTracking'>,
): Promise<void> {
  await saveShift(shift, { ...times, endAt: next.startAt });
  await checkIn({ ...next, wantsTracking: shift.tracking });
}

/** Resolves to whether the user went through with it. */
export async function deleteShift(shift: Shift): Promise<boolean> {
  const wording = shift.state === 'open' ? 'discard' : 'delete';
  const agreed = await confirm({
    title: t(`shift.${wording}Title`),
    message: t('shift.loadsAreKept'),
    confirmLabel: t(`shift.${wording}`),
    destructive: true,
  });
  if (agreed) await editRecord('shift', shift, { deleted: true });
  return agreed;
}
