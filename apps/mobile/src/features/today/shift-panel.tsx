import type { Shift } from '@earthworks/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, Fill, Inline, Stat, Text } from '@/components/ui';
import { useMinutesSince } from '@/features/time/clock';
import { useWording } from '@/features/wording/use-wording';
import { useTrackingDenial } from '@/features/shifts/new-shift';
import { useOpenStretch } from '@/features/shifts/open-shift';
import { TrackingBadge, TrackingNotice } from '@/features/tracking/tracking-status';
import { duration, useFormat } from '@/i18n/format';
import { useMember } from '@/store/session';

/** The only part of Today that follows the clock. */
function RunningTime({ since }: { since: string }): ReactElement {
  const { t } = useTranslation();
  const minutes = useMinutesSince(since);
  return <Stat testID="running-time" label={t('today.onShift')} value={duration(minutes)} tone="accent" />;
}

export function ShiftPanel({ shift, loadCount }: { shift: Shift; loadCount: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const { timeZone } = useMember().company;
  const wasTrackingDenied = useTrackingDenial(({ shiftId }) => shiftId === shift.id);
  const { startAt } = useOpenStretch()[0] ?? shift;

  return (
    <Column testID="open-shift">
      <Inline top>
        <Fill>
          <Text variant="heading">{wording.name('site', shift.siteId)}</Text>
          <Inline wrap>
            {shift.vehicleId && <Text tone="secondary">{wording.name('vehicle', shift.vehicleId)}</Text>}
            <TrackingBadge />
          </Inline>
        </Fill>
        <Button
          kind="secondary"
          size="pill"
          label={t('shift.switch')}
          onPress={() => router.push('/switch-site')}
        />
      </Inline>
      <Inline wrap top>
        <Fill min="auto">
          <Stat testID="started" label={t('today.started')} value={format.time(startAt, timeZone)} />
        </Fill>
        <Fill min="auto">
          <RunningTime since={startAt} />
        </Fill>
        <Fill min="auto">
          <Stat testID="load-count" label={t('today.loads')} value={String(loadCount)} />
        </Fill>
      </Inline>
      <TrackingNotice />
      {wasTrackingDenied && (
        <Banner
          tone="warning"
          text={t('tracking.denied')}
          action={
            <Button
              kind="plain"
              size="small"
              label={t('common.ok')}
              onPress={() => useTrackingDenial.setState({ shiftId: null })}
            />
          }
        />
      )}
    </Column>
  );
}
