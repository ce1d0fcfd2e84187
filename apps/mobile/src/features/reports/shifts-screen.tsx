import { dayOf, type DayRange, type ShiftRow as FoundShift } from '@earthworks/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, EmptyState, Screen } from '@/components/ui';
import { ShiftRow } from '@/features/shifts/shift-row';
import { backend, useMember } from '@/store/session';
import { Filters, PersonPill, RegisterPill } from './filters';
import { PeriodList } from './period-list';
import { useReportDates } from './use-report-dates';
import { useSearch } from './use-search';

export function ShiftsScreen({ initialRange }: { initialRange?: DayRange }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMember().company;
  const dates = useReportDates(initialRange ?? 'thisWeek');
  const [siteId, setSiteId] = useState<string>();
  const [userId, setUserId] = useState<string>();

  const filters = { ...dates.range, siteId, userId };
  const search = useSearch({
    key: ['shifts', filters],
    enabled: !dates.error,
    fetchPage: (cursor) => backend().searchShifts({ ...filters, cursor }),
  });

  const shiftRow = (shift: FoundShift): ReactElement => (
    <ShiftRow
      shift={shift}
      detail={search.nameOf(shift.userId)}
      marks={
        (shift.overlapping || shift.noTracking) && (
          <>
            {shift.overlapping && <Badge tone="warning" text={t('reports.overlapping')} />}
            {shift.noTracking && (
              <Badge tone="warning" icon="location-outline" text={t('reports.noTracking')} />
            )}
          </>
        )
      }
    />
  );

  return (
    <Screen title={t('office.shifts')} subtitle={dates.text} width="list" scroll={false}>
      <PeriodList
        rows={search.pages.flatMap(({ shifts }) => shifts)}
        periodOf={({ startAt }) => dayOf(startAt, timeZone)}
        keyOf={({ id }) => id}
        renderRow={shiftRow}
        onEndReached={search.loadMore}
        header={
          <>
            {' '}
            <Filters dates={dates}>
              <RegisterPill entity="site" value={siteId} onChange={setSiteId} />
              <PersonPill people={search.people} value={userId} onChange={setUserId} />
            </Filters>
            <Button
              kind="secondary"
              size="small"
              icon="add"
              label={t('shift.addMissed')}
              onPress={() => router.push('/missed-shift?team=1')}
            />
          </>
        }
        footer={
          <>
            {search.pages[0]?.shifts.length === 0 && (
              <EmptyState icon="time-outline" title={t('reports.noShifts')} message={t('reports.widen')} />
            )}
            {search.status}
          </>
        }
      />
    </Screen>
  );
}
