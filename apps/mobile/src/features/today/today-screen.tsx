import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useToday } from '@/features/common/clock';
import { loadsOnDay } from '@/features/loads/recent-loads';
import { useOpenShift } from '@/features/shifts/open-shift';
import { SyncBanner } from '@/features/sync/sync-banner';
import { useFormat } from '@/i18n/format';
import { useRecords } from '@/store/records';
import { useMember } from '@/store/session';
import { DayLoads } from './day-loads';
import { LoadControls } from './load-controls';
import { MaterialTotals } from './material-totals';
import { OffShiftPanel } from './off-shift-panel';
import { ShiftPanel } from './shift-panel';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useMember().company;
  const today = useToday();
  const shift = useOpenShift();
  const allLoads = useRecords((state) => state.loads);
  const loads = loadsOnDay(allLoads, today, timeZone);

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
      <SyncBanner />
      {shift ? (
        <ShiftPanel shift={shift} loadCount={loads.length} />
      ) : (
        <OffShiftPanel loadCount={loads.length} />
      )}
      {loads.length === 0 ? (
        <EmptyState
          icon="cube-outline"
          title={t('today.noLoads')}
          message={t(shift ? 'today.noLoadsOnShift' : 'today.noLoadsOffShift')}
        />
      ) : (
        <>
          <MaterialTotals loads={loads} />
          <DayLoads loads={loads} />
        </>
      )}
    </Screen>
  );
}
