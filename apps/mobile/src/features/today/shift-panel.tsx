import { MINUTE_MS, type Shift } from '@earthworks/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, Button, Column, Fill, Inline, Stat, Text } from '@/components/ui';
import { useClock } from '@/features/time/clock';
import { useWording } from '@/features/wording/use-wording';
import { useLastCheckIn } from '@/features/shifts/open-shift';
import { useTracking } from '@/features/tracking/tracking-service';
import { duration, useFormat } from '@/i18n/format';
import { useMember } from '@/store/session';

/** The only part of Today that follows the clock. */
function RunningTime({ since }: { since: string }): ReactElement {
  const { t } = useTranslation();
  const minutes = useClock(({ now }) => Math.max(0, Math.floor((now - Date.parse(since)) / MINUTE_MS)));

  return <Stat testID="running-time" label={t('today.onShift')} value={duration(minutes)} tone="accent" />;
}

export function ShiftPanel({ shift, loadCount }: { shift: Shift; loadCount: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const { timeZone } = useMember().company;
  const isTracking = useTracking((state) => state.active);
  const wasTrackingDenied = useLastCheckIn((last) => last.shiftId === shift.id && last.wasTrackingDenied);

  return (
    <Column testID="open-shift">
      <Inline wrap top>
        <Fill min="auto">
          <Text variant="heading">{wording.name('site', shift.siteId)}</Text>
          <Inline wrap>
            {shift.vehicleId && <Text tone="secondary">{wording.name('vehicle', shift.vehicleId)}</Text>}
            {isTracking && <Badge tone="accent" icon="navigate" text={t('tracking.badge')} />}
          </Inline>
        </Fill>
        <Button
          kind="secondary"
          size="pill"
          label={t('shift.switchSite')}
          onPress={() => router.push('/switch-site')}
        />
      </Inline>
      <Inline wrap top>
        <Fill min="auto">
          <Stat label={t('today.started')} value={format.time(shift.startAt, timeZone)} />
        </Fill>
        <Fill min="auto">
          <RunningTime since={shift.startAt} />
        </Fill>
        <Fill min="auto">
          <Stat testID="load-count" label={t('today.loads')} value={String(loadCount)} />
        </Fill>
      </Inline>
      {wasTrackingDenied && (
        <Banner
          tone="warning"
          text={t('tracking.denied')}
          action={
            <Button
              kind="plain"
              size="small"
              label={t('common.ok')}
              onPress={() => useLastCheckIn.setState({ wasTrackingDenied: false })}
            />
          }
        />
      )}
    </Column>
  );
}
