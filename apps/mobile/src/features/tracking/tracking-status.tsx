import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Banner } from '@/components/ui';
import { useTracking } from './tracking-service';

export function TrackingBadge(): ReactElement | null {
  const { t } = useTranslation();
  const status = useTracking((state) => state.status);
  if (!status) return null;
  const text = t(`tracking.status.${status}`);
  if (status === 'tracking') return <Badge tone="accent" icon="navigate" text={text} />;
  return status === 'locating' ? (
    <Badge icon="navigate-outline" text={text} />
  ) : (
    <Badge tone="warning" text={text} />
  );
}

/** Says what to do when a tracked shift is getting no points. */
export function TrackingNotice(): ReactElement | null {
  const { t } = useTranslation();
  const status = useTracking((state) => state.status);
  if (!status || status === 'tracking' || status === 'locating') return null;
  return <Banner compact tone="warning" testID="tracking-notice" text={t(`tracking.advice.${status}`)} />;
}
