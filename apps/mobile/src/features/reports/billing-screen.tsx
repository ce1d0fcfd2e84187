import {
  PERIODS,
  SUMMARY_MODES,
  totalsByUnit,
  type DayRange,
  type Period,
  type Summary,
  type SummaryMode,
} from '@earthworks/shared';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState, FilterPill, Screen, Segmented, Stat } from '@/components/ui';
import { QueryStatus } from '@/features/queries/query-status';
import { useFormat } from '@/i18n/format';
import { backend } from '@/store/session';
import { BillingRow } from './billing-row';
import { sumWorked, withWorkerSums } from './billing-sums';
import { ExportButton } from './export-button';
import { Figures, UnitTotals } from './figures';
import { Filters } from './filters';
import { PeriodList } from './period-list';
import { useReportDates } from './use-report-dates';

function Overview({ summary, range }: { summary: Summary; range: DayRange }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { hours, minutes } = sumWorked(summary.rows);
  const loadTotals = summary.rows.flatMap((row) => ('materials' in row ? row.materials : []));
  return (
    <>
      <Figures>
        <Stat
          testID="billable-hours"
          label={t('billing.billableHours')}
          value={format.hours(hours)}
          unit="h"
        />
        <Stat label={t('billing.exactTime')} value={format.number(minutes)} unit="min" />
        <UnitTotals totals={totalsByUnit(loadTotals)} />
      </Figures>
      {(['openShifts', 'overlappingShifts'] as const)
        .filter((doubt) => summary[doubt] > 0)
        .map((doubt) => (
          <Banner
            key={doubt}
            tone="warning"
            text={t(`billing.${doubt}`, { count: summary[doubt] })}
            onPress={() => router.push({ pathname: '/office/shifts', params: { ...range } })}
          />
        ))}
    </>
  );
}

export function BillingScreen(): ReactElement {
  const { t } = useTranslation();
  const dates = useReportDates('thisMonth');
  const [mode, setMode] = useState<SummaryMode>('hours');
  const [period, setPeriod] = useState<Period>('week');

  const asked = { ...dates.range, mode, period };
  const query = useQuery({
    queryKey: ['summary', asked],
    enabled: !dates.error,
    queryFn: () => backend().getSummary(asked),
  });
  const summary = query.isSuccess ? query.data : null;

  return (
    <Screen
      title={t('office.billing')}
      subtitle={dates.text}
      width="list"
      scroll={false}
      footer={
        <ExportButton
          name={t(`billing.modes.${mode}`)}
          range={dates.range}
          disabled={!summary?.rows.length}
          fetchCsv={(lang) => backend().summaryCsv({ ...asked, lang })}
        />
      }
    >
      <PeriodList
        rows={withWorkerSums(summary?.rows ?? [])}
        periodOf={(row) => row.period}
        keyOf={(row) => `${row.period} ${'siteId' in row ? row.siteId : row.userId}`}
        renderRow={(row) => <BillingRow row={row} />}
        header={
          <>
            <Segmented
              label={t('billing.mode')}
              options={SUMMARY_MODES.map((value) => ({ value, label: t(`billing.modes.${value}`) }))}
              value={mode}
              onChange={setMode}
            />
            <Filters dates={dates}>
              <FilterPill
                label={t('billing.period')}
                options={PERIODS.map((value) => ({ value, label: t(`billing.periods.${value}`) }))}
                value={period}
                onChange={setPeriod}
              />
            </Filters>
            {summary && <Overview summary={summary} range={dates.range} />}
          </>
        }
        footer={
          <>
            {summary?.rows.length === 0 && (
              <EmptyState
                icon="receipt-outline"
                title={t('billing.empty')}
                message={t('billing.emptyMessage')}
              />
            )}
            {!dates.error && <QueryStatus query={query} />}
          </>
        }
      />
    </Screen>
  );
}
