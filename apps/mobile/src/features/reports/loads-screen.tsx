import {
  dayOf,
  GROUPINGS,
  type Grouping,
  type Load,
  type LoadGroup,
  type LoadsQuery,
} from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FilterPill, Row, Screen } from '@/components/ui';
import { useWording } from '@/features/wording/use-wording';
import { LoadRow } from '@/features/loads/load-row';
import { dotted, useFormat } from '@/i18n/format';
import { backend, useMember } from '@/store/session';
import { ExportButton } from './export-button';
import { countOf, Figures, stacked, UnitTotals } from './figures';
import { Filters, PersonPill, RegisterPill } from './filters';
import { PeriodList } from './period-list';
import { useReportDates } from './use-report-dates';
import { useSearch } from './use-search';

type Ids = Pick<LoadsQuery, 'siteId' | 'userId' | 'vehicleId' | 'materialId'>;

const FILTER_OF = { site: 'siteId', person: 'userId', vehicle: 'vehicleId', material: 'materialId' } as const;

export function LoadsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const { timeZone } = useMember().company;
  const dates = useReportDates('thisWeek');
  const [ids, setIds] = useState<Ids>({});
  const [groupBy, setGroupBy] = useState<Grouping>();

  const filters = { ...dates.range, ...ids };
  const search = useSearch({
    key: ['loads', filters, groupBy],
    enabled: !dates.error,
    fetchPage: (cursor) => backend().searchLoads({ ...filters, groupBy, cursor }),
  });
  const [first] = search.pages;
  const hasLoads = Boolean(first?.loads.length);
  const rows: (Load | LoadGroup)[] = groupBy
    ? (first?.groups ?? [])
    : search.pages.flatMap(({ loads }) => loads);

  const choiceOf = (filter: keyof Ids): { value: string | undefined; onChange: (id?: string) => void } => ({
    value: ids[filter],
    onChange: (id) => setIds({ ...ids, [filter]: id }),
  });

  function showLoadsOf({ key }: LoadGroup): void {
    if (groupBy === 'day') dates.choose({ from: key, to: key });
    else if (groupBy) choiceOf(FILTER_OF[groupBy]).onChange(key);
    setGroupBy(undefined);
  }

  const groupRow = (group: LoadGroup): ReactElement => (
    <Row
      testID="group-row"
      title={groupBy === 'day' ? format.day(group.key) : group.label}
      detail={t('common.loads', { count: countOf(group.totals) })}
      value={stacked(group.totals, format)}
      onPress={() => showLoadsOf(group)}
    />
  );

  const loadRow = (load: Load): ReactElement => (
    <LoadRow
      load={load}
      detail={dotted(
        search.nameOf(load.userId),
        wording.name('vehicle', load.vehicleId),
        wording.name('site', load.siteId),
      )}
    />
  );

  return (
    <Screen
      title={t('office.loads')}
      subtitle={dates.text}
      width="list"
      scroll={false}
      footer={
        <ExportButton
          name={t('office.loads')}
          range={dates.range}
          disabled={!hasLoads}
          fetchCsv={(lang) => backend().loadsCsv({ ...filters, lang })}
        />
      }
    >
      <PeriodList
        rows={rows}
        periodOf={(row) => ('key' in row ? null : dayOf(row.at, timeZone))}
        keyOf={(row) => ('key' in row ? row.key : row.id)}
        renderRow={(row) => ('key' in row ? groupRow(row) : loadRow(row))}
        onEndReached={groupBy ? undefined : search.loadMore}
        header={
          <>
            <Filters dates={dates}>
              <RegisterPill entity="site" {...choiceOf('siteId')} />
              <PersonPill people={search.people} {...choiceOf('userId')} />
              <RegisterPill entity="vehicle" {...choiceOf('vehicleId')} />
              <RegisterPill entity="material" {...choiceOf('materialId')} />
              <FilterPill
                label={t('reports.groupBy')}
                options={[
                  { value: null, label: t('reports.noGrouping') },
                  ...GROUPINGS.map((value) => ({ value, label: t(`reports.groupings.${value}`) })),
                ]}
                value={groupBy ?? null}
                onChange={(value) => setGroupBy(value ?? undefined)}
              />
            </Filters>
            {first && (
              <Figures>
                <UnitTotals totals={first.totals} />
              </Figures>
            )}
          </>
        }
        footer={
          <>
            {first && !hasLoads && (
              <EmptyState icon="search" title={t('reports.noLoads')} message={t('reports.widen')} />
            )}
            {search.status}
          </>
        }
      />
    </Screen>
  );
}
