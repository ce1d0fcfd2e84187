import { dayOf, SHIFT_MARKS, shiftFiltersSchema, type ShiftRow as FoundShift } from '@earthworks/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, EmptyState, Stat, Table } from '@/components/ui';
import { ShiftRow } from '@/features/shifts/shift-row';
import { useWording } from '@/features/wording/use-wording';
import { dotted, useFormat } from '@/i18n/format';
import { backend, useMember } from '@/store/session';
import { HourTotals } from './figures';
import { choiceOf, ClearablePill, CommonPills, RegisterPill } from './filters';
import { PeriodList } from './period-list';
import { ReportScreen } from './report-screen';
import { useShiftColumns } from './shift-columns';
import { useAddress } from './use-address';
import { useLabels } from './use-labels';
import { useReportDates } from './use-report-dates';
import { useSearch } from './use-search';

const PARAMS = shiftFiltersSchema.omit({ from: true, to: true }).shape;

export function ShiftsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const labels = useLabels();
  const columns = useShiftColumns();
  const { timeZone } = useMember().company;
  const address = useAddress(PARAMS);
  // A forgotten check-out may be weeks old.
  const dates = useReportDates(address.values.mark === 'open' ? 'all' : 'thisWeek', { offersAll: true });

  const query = { ...dates.bounds, ...address.values };
  const { first, entries, loadMore, refresh, status } = useSearch({
    key: ['shifts', query],
    enabled: !dates.error,
    fetchPage: (cursor) => backend().searchShifts({ ...query, cursor }),
    entriesOf: ({ shifts }) => shifts,
  });
  const hasShifts = entries.length > 0;

  const shiftRow = (shift: FoundShift): ReactElement => (
    <ShiftRow
      shift={shift}
      siteLabel={labels.site(shift.siteId)}
      detail={dotted(
        labels.person(shift.userId),
        shift.vehicleId && wording.name('vehicle', shift.vehicleId),
      )}
      marks={
        (shift.overlapping || shift.noTracking) && (
          <>
            {shift.overlapping && <Badge tone="warning" text={t('reports.marks.overlapping')} />}
            {shift.noTracking && (
              <Badge tone="warning" icon="location-outline" text={t('reports.noTracking')} />
            )}
          </>
        )
      }
    />
  );

  return (
    <ReportScreen
      title={t('office.shifts')}
      dates={dates}
      pills={
        <>
          <CommonPills address={address} />
          <RegisterPill entity="vehicle" offersNoVehicle {...choiceOf(address, 'vehicleId')} />
          <ClearablePill
            label={t('reports.mark')}
            options={SHIFT_MARKS.map((value) => ({ value, label: t(`reports.marks.${value}`) }))}
            value={address.values.mark}
            onChange={(mark) => {
              if (mark === 'open') dates.choose(undefined);
              address.set({ mark });
            }}
          />
        </>
      }
      tool={
        <Button
          kind="secondary"
          size="small"
          icon="add"
          label={t('shift.addMissed')}
          onPress={() => router.push('/missed-shift?team=1')}
        />
      }
      figures={
        first && (
          <>
            <HourTotals worked={first.totals} />
            <Stat testID="shift-count" label={t('office.shifts')} value={format.number(first.totals.count)} />
          </>
        )
      }
      file={{
        name: t('office.shifts'),
        query,
        shown: hasShifts && first,
        refresh,
        fetchCsv: () => backend().shiftsCsv({ ...query, lang: format.language }),
      }}
      status={
        <>
          {first && !hasShifts && (
            <EmptyState icon="time-outline" title={t('reports.noShifts')} message={t('reports.widen')} />
          )}
          {status}
        </>
      }
      table={
        hasShifts && (
          <Table
            label={t('office.shifts')}
            columns={columns}
            rows={entries}
            keyOf={({ id }) => id}
            onPress={({ id }) => router.push(`/shift/${id}`)}
            onEndReached={loadMore}
            rowTestID="shift-row"
          />
        )
      }
      list={(ends) => (
        <PeriodList
          {...ends}
          rows={entries}
          headingOf={({ startAt }) => format.day(dayOf(startAt, timeZone))}
          keyOf={({ id }) => id}
          renderRow={shiftRow}
          onEndReached={loadMore}
        />
      )}
    />
  );
}
