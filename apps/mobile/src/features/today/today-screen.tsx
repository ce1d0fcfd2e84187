import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '@/components/ui';
import { JoinedBanner } from '@/features/account/joined-banner';
import { useDraftShift } from '@/features/loads/kept-draft';
import { KeypadSheet, type Weighing } from '@/features/loads/keypad-sheet';
import { useToday } from '@/features/time/clock';
import { ClockNotice } from '@/features/time/clock-notice';
import { useOpenShift } from '@/features/shifts/open-shift';
import { SyncBanner } from '@/features/sync/sync-banner';
import { useFormat } from '@/i18n/format';
import { DayContent } from './day-content';
import { LoadControls } from './load-controls';

function OffShiftControls(): ReactElement {
  const { t } = useTranslation();
  const draftShift = useDraftShift();
  return (
    <>
      {draftShift && (
        <Button
          kind="secondary"
          icon="create-outline"
          label={t('load.draftKept')}
          onPress={() => router.push('/load/new')}
        />
      )}
      <Button icon="log-in-outline" label={t('shift.checkIn')} onPress={() => router.push('/check-in')} />
    </>
  );
}

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const shift = useOpenShift();
  // Kept here, so that a half-typed weight outlasts the office closing the shift.
  const [weighing, setWeighing] = useState<Weighing | null>(null);

  return (
    <>
      <Screen
        kind="tab"
        width="list"
        title={t('tabs.today')}
        subtitle={format.day(today)}
        action={
          shift && (
            <Button size="pill" label={t('shift.checkOut')} onPress={() => router.push('/check-out')} />
          )
        }
        footer={shift ? <LoadControls shift={shift} onWeigh={setWeighing} /> : <OffShiftControls />}
      >
        <JoinedBanner />
        <SyncBanner />
        <ClockNotice />
        <DayContent day={today} shift={shift} />
      </Screen>
      {weighing && <KeypadSheet {...weighing} onClose={() => setWeighing(null)} />}
    </>
  );
}
