import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ErrorBanner, Toggle } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { syncNow } from '@/features/sync/sync-service';
import { setTrackingConsent, useMember } from '@/store/session';
import { obtainConsent } from './consent';

export function ConsentToggle(): ReactElement | null {
  const { t } = useTranslation();
  const action = useAction();
  const { user, company } = useMember();
  if (company.trackingPolicy === 'off' && !user.trackingConsent) return null;

  async function change(isGiven: boolean): Promise<void> {
    await (isGiven ? obtainConsent() : setTrackingConsent(false));
    void syncNow();
  }

  return (
    <Column gap="xs">
      <Toggle
        label={t('tracking.consent')}
        detail={t(
          company.trackingPolicy === 'required' ? 'tracking.consentRequired' : 'tracking.consentDetail',
        )}
        value={user.trackingConsent}
        onChange={(isGiven) => action.run(() => change(isGiven))}
      />
      <ErrorBanner error={action.error} />
    </Column>
  );
}
