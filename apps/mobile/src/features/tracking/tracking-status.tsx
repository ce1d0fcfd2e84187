import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, Button, ErrorBanner } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { obtainConsent } from './consent';
import { requestLocationPermission } from './position-source';
import { trackHere, useTracking } from './tracking-service';

export function TrackingBadge(): ReactElement | null {
  const { t } = useTranslation();
  const status = useTracking((state) => state.status);
  if (!status) return null;
  const text = t(`tracking.status.${status}`);
  if (status === 'tracking') return <Badge tone="accent" icon="navigate" text={text} />;
  return status === 'locating' || status === 'elsewhere' ? (
    <Badge icon="navigate-outline" text={text} />
  ) : (
    <Badge tone="warning" text={text} />
  );
}

function TrackHereOffer(): ReactElement {
  const { t } = useTranslation();
  const action = useAction();

  async function accept(): Promise<void> {
    if (!(await obtainConsent())) return;
    // A refusal shows on the badge.
    await requestLocationPermission();
    await trackHere();
  }

  return (
    <>
      <Banner
        compact
        testID="tracking-notice"
        text={t('tracking.advice.elsewhere')}
        action={
          <Button
            kind="plain"
            size="small"
            label={t('tracking.trackHere')}
            onPress={() => action.run(accept)}
          />
        }
      />
      <ErrorBanner error={action.error} />
    </>
  );
}

/** Says what to do when a tracked shift is getting no points. */
export function TrackingNotice(): ReactElement | null {
  const { t } = useTranslation();
  const status = useTracking((state) => state.status);
  if (!status || status === 'tracking' || status === 'locating') return null;
  if (status === 'elsewhere') return <TrackHereOffer />;
  return <Banner compact tone="warning" testID="tracking-notice" text={t(`tracking.advice.${status}`)} />;
}
