import type { Shift } from '@earthworks/shared';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { backend } from '@/store/session';

export function NoTrackingBanner(): ReactElement {
  const { t } = useTranslation();
  return <Banner tone="warning" icon="location-outline" testID="no-tracking" text={t('tracking.marked')} />;
}

/** The mark is the server's, and goes when points arrive, so it is asked for and not kept on the device. */
export function NoTrackingMark({ shift }: { shift: Shift }): ReactElement | null {
  const { data } = useQuery({
    queryKey: ['trackingMark', shift.id],
    queryFn: () => backend().getShift(shift.id),
  });
  return data?.noTracking ? <NoTrackingBanner /> : null;
}
