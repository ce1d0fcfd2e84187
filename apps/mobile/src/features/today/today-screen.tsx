import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '@/components/ui';
import { JoinedBanner } from '@/features/account/joined-banner';
import { useToday } from '@/features/time/clock';
import { ClockNotice } from '@/features/time/clock-notice';
import { useOpenShift } from '@/features/shifts/open-shift';
import { SyncBanner } from '@/features/sync/sync-banner';
import { useFormat } from '@/i18n/format';
import { DayContent } from './day-content';
import { LoadControls } from './load-controls';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const shift = useOpenShift();

  return (
    <Screen
      kind="tab"
      width="list"
      title={t('tabs.today')}
      subtitle={format.day(today)}
      action={
        shift && <Button size="pill" label={t('shift.checkOut')} onPress={() => router.push('/check-out')} />
      }
      footer={
        shift ? (
          <LoadControls shift={shift} />
        ) : (
          <Button icon="log-in-outline" label={t('shift.checkIn')} onPress={() => router.push('/check-in')} />
        )
      }
    >
      <JoinedBanner />
      <SyncBanner />
      <ClockNotice />
      <DayContent day={today} shift={shift} />
    </Screen>
  );
}
