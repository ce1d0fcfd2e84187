import { t } from 'i18next';
import { confirm } from '@/components/ui';
import { currentMember, setTrackingConsent } from '@/store/session';
import { requestLocationPermission } from './position-source';

/** Tells what is recorded and who sees it, unless the user has agreed already. */
export async function obtainConsent(): Promise<boolean> {
  if (currentMember().user.trackingConsent) return true;
  const agreed = await confirm({
    title: t('tracking.consentTitle'),
    message: t('tracking.consentMessage'),
    confirmLabel: t('tracking.consentAccept'),
    cancelLabel: t('tracking.consentDecline'),
  });
  if (agreed) await setTrackingConsent(true);
  return agreed;
}

export const obtainTracking = async (): Promise<boolean> =>
  (await obtainConsent()) && requestLocationPermission();
