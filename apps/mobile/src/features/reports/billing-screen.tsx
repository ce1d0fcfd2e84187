import {
  addDays,
  addWorked,
  PERIODS,
  reportFiltersSchema,
  SHIFT_MARKS,
  SUMMARY_MODES,
  totalsByUnit,
  type ContractRow,
  type HoursRow,
} from '@earthworks/shared';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner, EmptyState, FilterPill, Segmented } from '@/components/ui';
import { QueryStatus } from '@/features/queries/query-status';
import { dotted, useFormat } from '@/i18n/format';
import { backend } from '@/store/session';
import { billingLinks } from './billing-links';
import { SiteRow, WorkerRow } from './billing-rows';
import { ContractTable, HoursTable } from './billing-tables';
import { HourTotals, UnitTotals } from './figures';
import { CommonPills } from './filters';
import { PeriodList } from './period-list';
import { ReportScreen } from './report-screen';
import { useAddress } from './use-address';
import { rangeText, useReportDates } from './use-report-dates';

const PARAMS = {
  ...reportFiltersSchema.omit({ from: true, to: true }).shape,
  mode: z.enum(SUMMARY_MODES),
  period: z.enum(PERIODS),
};

type SummaryRow = HoursRow | ContractRow;

export function BillingScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dates = useReportDates('thisMonth', { offersAll: false });
  const address = useAddress(PARAMS);
  const { mode = 'hours', period = 'range', ...filters } = address.values;
  const links = billingLinks(filters);

  const query = { ...dates.range, ...filters, mode, period, lang: format.language };
  const answer = useQuery({
    queryKey: ['summary', query],
    enabled: !dates.error,
    queryFn: () => backend().getSummary(query),
  });
  const summary = answer.isSuccess ? answer.data : null;
  const rows = summary?.rows ?? [];
  const workers = mode === 'hours' ? (rows as HoursRow[]) : [];
  const sites = mode === 'contract' ? (rows as ContractRow[]) : [];

  function weekText(row: SummaryRow): string {
    const [year, week] = row.period.split('-W');
    const isWhole = row.to === addDays(row.from, 6);
    return dotted(t('common.week', { week: Number(week) }), isWhole ? year : rangeText(row, format));
  }
  const periodText = { day: (row: SummaryRow) => format.day(row.from), week: weekText, range: undefined }[
    period
  ];

  return (
    <ReportScreen
      title={t('office.billing')}
      dates={dates}
      mode={
        <Segmented
          label={t('billing.mode')}
          options={SUMMARY_MODES.map((value) => ({ value, label: t(`billing.modes.${value}`) }))}
          value={mode}
          onChange={(value) => address.set({ mode: value })}
        />
      }
      pills={
        <>
          <FilterPill
            label={t('billing.period')}
            options={PERIODS.map((value) => ({ value, label: t(`billing.periods.${value}`) }))}
            value={period}
            onChange={(value) => address.set({ period: value })}
          />
          <CommonPills address={address} />
        </>
      }
      figures={
        summary && (
          <>
            <HourTotals worked={addWorked(rows)} />
            <UnitTotals totals={totalsByUnit(sites.flatMap(({ totals }) => totals))} />
          </>
        )
      }
      warnings={SHIFT_MARKS.map((mark) => {
        const count = summary?.[`${mark}Shifts`] ?? 0;
        const text = t(`billing.${mark}Shifts`, { count });
        return (
          count > 0 && (
            <Banner
              key={mark}
              tone="warning"
              text={text}
              onPress={() => links.shifts(dates.range, { mark })}
            />
          )
        );
      })}
      file={{
        name: t(`billing.modes.${mode}`),
        query,
        shown: rows.length > 0 && summary,
        refresh: async () => (await answer.refetch({ throwOnError: true })).data,
        fetchCsv: () => backend().summaryCsv(query),
      }}
      status={
        <>
          {summary?.rows.length === 0 && (
            <EmptyState
              icon="receipt-outline"
              title={t('billing.empty')}
              message={t('billing.emptyMessage')}
            />
          )}
          {!dates.error && <QueryStatus query={answer} />}
        </>
      }
      table={
        rows.length > 0 &&
        (mode === 'hours' ? (
          <HoursTable rows={workers} periodText={periodText} links={links} />
        ) : (
          <ContractTable rows={sites} periodText={periodText} links={links} />
        ))
      }
      list={(ends) => (
        <PeriodList
          {...ends}
          rows={rows}
          headingOf={(row) => periodText?.(row) ?? null}
          keyOf={(row) =>
            `${row.period} ${mode === 'hours' ? (row as HoursRow).userId : (row as ContractRow).siteId}`
          }
          renderRow={(row) =>
            mode === 'hours' ? (
              <WorkerRow row={row as HoursRow} links={links} />
            ) : (
              <SiteRow row={row as ContractRow} links={links} />
            )
          }
        />
      )}
    />
  );
}
