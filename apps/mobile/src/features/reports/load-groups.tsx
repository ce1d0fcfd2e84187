import { UNITS, type Grouping, type LoadGroup } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Table, type TableColumn } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { countOf, stacked } from './figures';

interface Props {
  grouping: Grouping;
  groups: readonly LoadGroup[];
  onOpen: (group: LoadGroup) => void;
}

const HEADINGS = {
  site: 'entities.site',
  person: 'reports.person',
  vehicle: 'entities.vehicle',
  material: 'entities.material',
  day: 'columns.date',
} as const;

function useTitle(grouping: Grouping): (group: LoadGroup) => string {
  const format = useFormat();
  return ({ key, label }) => (grouping === 'day' ? format.day(key) : label);
}

export function GroupTable({ grouping, groups, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const units = UNITS.filter((unit) =>
    groups.some(({ totals }) => totals.some((total) => total.unit === unit)),
  );
  const columns: TableColumn<LoadGroup>[] = [
    { heading: t(HEADINGS[grouping]), width: 200, text: useTitle(grouping) },
    {
      heading: t('columns.loads'),
      width: 60,
      isFigure: true,
      text: ({ totals }) => format.number(countOf(totals)),
    },
    ...units.map((unit) => ({
      heading: `${t('columns.quantity')}, ${t(`units.${unit}`)}`,
      width: 90,
      isFigure: true,
      text: ({ totals }: LoadGroup) =>
        stacked(
          totals.filter((total) => total.unit === unit),
          format,
        ),
    })),
  ];
  return (
    <Table
      label={t(`reports.groupings.${grouping}`)}
      columns={columns}
      rows={groups}
      keyOf={({ key }) => key}
      onPress={onOpen}
      rowTestID="group-row"
    />
  );
}

export function GroupRow({
  grouping,
  group,
  onOpen,
}: Omit<Props, 'groups'> & { group: LoadGroup }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const titleOf = useTitle(grouping);
  return (
    <Row
      testID="group-row"
      title={titleOf(group)}
      detail={t('common.loads', { count: countOf(group.totals) })}
      value={stacked(group.totals, format)}
      onPress={() => onOpen(group)}
    />
  );
}
