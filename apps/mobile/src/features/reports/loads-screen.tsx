import {
  dayOf,
  DIRECTIONS,
  GROUPINGS,
  loadFiltersSchema,
  UNITS,
  type Load,
  type LoadGroup,
} from '@earthworks/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EmptyState, Table } from '@/components/ui';
import { LoadRow } from '@/features/loads/load-row';
import { useWording } from '@/features/wording/use-wording';
import { dotted, useFormat } from '@/i18n/format';
import { backend, useMember } from '@/store/session';
import { UnitTotals } from './figures';
import { choiceOf, ClearablePill, CommonPills, RegisterPill, TextFilter } from './filters';
import { useLoadColumns } from './load-columns';
import { GroupRow, GroupTable } from './load-groups';
import { PeriodList } from './period-list';
import { ReportScreen } from './report-screen';
import { useAddress } from './use-address';
import { useLabels } from './use-labels';
import { useReportDates } from './use-report-dates';
import { useSearch } from './use-search';

const PARAMS = {
  ...loadFiltersSchema.omit({ from: true, to: true, shiftId: true }).shape,
  groupBy: z.enum(GROUPINGS).optional(),
};

const FILTER_OF = { site: 'siteId', person: 'userId', vehicle: 'vehicleId', material: 'materialId' } as const;

function LoadPills(): ReactElement {
  const { t } = useTranslation();
  const address = useAddress(PARAMS);
  return (
    <>
      <CommonPills address={address} />
      <RegisterPill entity="vehicle" {...choiceOf(address, 'vehicleId')} />
      <RegisterPill entity="material" {...choiceOf(address, 'materialId')} />
      <RegisterPill entity="site" label={t('reports.otherEnd')} {...choiceOf(address, 'otherSiteId')} />
      {/* These two come only with a line of Billing. */}
      {address.values.direction && (
        <ClearablePill
          {...choiceOf(address, 'direction')}
          label={t('columns.direction')}
          options={DIRECTIONS.map((value) => ({ value, label: t(`directions.${value}`) }))}
        />
      )}
      {address.values.unit && (
        <ClearablePill
          {...choiceOf(address, 'unit')}
          label={t('columns.unit')}
          options={UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
        />
      )}
      <ClearablePill
        {...choiceOf(address, 'groupBy')}
        label={t('reports.groupBy')}
        noneLabel={t('reports.noGrouping')}
        options={GROUPINGS.map((value) => ({ value, label: t(`reports.groupings.${value}`) }))}
      />
    </>
  );
}

export function LoadsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const labels = useLabels();
  const columns = useLoadColumns();
  const { timeZone } = useMember().company;
  const dates = useReportDates('thisWeek', { offersAll: true });
  const address = useAddress(PARAMS);
  const { groupBy, ...filters } = address.values;
  const [isTyping, setTyping] = useState(false);

  const query = { ...dates.bounds, ...address.values, lang: format.language };
  const { first, entries, loadMore, refresh, status } = useSearch({
    key: ['loads', query],
    enabled: !dates.error,
    fetchPage: (cursor) => backend().searchLoads({ ...query, cursor }),
    entriesOf: ({ loads }) => loads,
  });
  const hasLoads = entries.length > 0;
  const groups = first?.groups ?? [];

  function showLoadsOf({ key }: LoadGroup): void {
    const days = dates.choice === 'custom' ? dates.range : { dates: dates.choice };
    const group = groupBy === 'day' ? { from: key, to: key } : groupBy && { [FILTER_OF[groupBy]]: key };
    router.push({ pathname: '/office/loads', params: { ...days, ...filters, ...group } });
  }

  const loadRow = (load: Load): ReactElement => (
    <LoadRow
      load={load}
      detail={dotted(
        labels.person(load.userId),
        wording.name('vehicle', load.vehicleId),
        labels.site(load.siteId),
      )}
    />
  );

  return (
    <ReportScreen
      title={t('office.loads')}
      dates={dates}
      pills={<LoadPills />}
      tool={
        <TextFilter label={t('reports.ticketOrNote')} {...choiceOf(address, 'text')} onTyping={setTyping} />
      }
      figures={first && <UnitTotals totals={first.totals} />}
      file={{
        name: [t('office.loads'), groupBy && t(`reports.groupings.${groupBy}`)].join(' ').trim(),
        query,
        shown: hasLoads && !isTyping && first,
        refresh,
        fetchCsv: () => backend().loadsCsv({ ...query, totals: groupBy && '1' }),
      }}
      status={
        <>
          {first && !hasLoads && (
            <EmptyState icon="search" title={t('reports.noLoads')} message={t('reports.widen')} />
          )}
          {status}
        </>
      }
      table={
        hasLoads &&
        (groupBy ? (
          <GroupTable grouping={groupBy} groups={groups} onOpen={showLoadsOf} />
        ) : (
          <Table
            label={t('office.loads')}
            columns={columns}
            rows={entries}
            keyOf={({ id }) => id}
            onPress={({ id }) => router.push(`/load/${id}`)}
            onEndReached={loadMore}
            rowTestID="load-row"
          />
        ))
      }
      list={(ends) =>
        groupBy ? (
          <PeriodList
            {...ends}
            rows={groups}
            headingOf={() => null}
            keyOf={({ key }) => key}
            renderRow={(group) => <GroupRow grouping={groupBy} group={group} onOpen={showLoadsOf} />}
          />
        ) : (
          <PeriodList
            {...ends}
            rows={entries}
            headingOf={({ at }) => format.day(dayOf(at, timeZone))}
            keyOf={({ id }) => id}
            renderRow={loadRow}
            onEndReached={loadMore}
          />
        )
      }
    />
  );
}
