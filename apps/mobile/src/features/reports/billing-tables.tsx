import { contractLines, type ContractLine, type ContractRow, type HoursRow } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Table, type TableColumn } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { lineKey, type BillingLinks } from './billing-links';
import { useWorkedColumns } from './shift-columns';

interface Props<Row> {
  rows: readonly Row[];
  /** Absent when every row is for the whole range. */
  periodText: ((row: Row) => string) | undefined;
  links: BillingLinks;
}

export function HoursTable({ rows, periodText, links }: Props<HoursRow>): ReactElement {
  const { t } = useTranslation();
  const columns: TableColumn<HoursRow>[] = [
    ...(periodText ? [{ heading: t('billing.period'), share: 16, text: periodText }] : []),
    { heading: t('reports.person'), share: 24, text: ({ label }) => label },
    ...useWorkedColumns((row: HoursRow) => row),
  ];
  return (
    <Table
      label={t('billing.modes.hours')}
      columns={columns}
      rows={rows}
      keyOf={({ period, userId }) => `${period} ${userId}`}
      onPress={(row) => links.shifts(row, { userId: row.userId })}
      rowTestID="billing-row"
    />
  );
}

export function ContractTable({ rows, periodText, links }: Props<ContractRow>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const columns: TableColumn<ContractLine>[] = [
    ...(periodText
      ? [{ heading: t('billing.period'), share: 16, text: ({ row }: ContractLine) => periodText(row) }]
      : []),
    { heading: t('entities.site'), share: 14, text: ({ row }) => row.siteName },
    { heading: t('reports.customer'), share: 12, text: ({ row }) => row.customerName },
    { heading: t('entities.material'), share: 13, text: ({ hauled }) => hauled?.materialName },
    {
      heading: t('columns.direction'),
      share: 6.5,
      text: ({ hauled }) => hauled && t(`directions.${hauled.direction}`),
    },
    {
      heading: t('entities.vehicle'),
      share: 8,
      text: ({ worked }) => worked && (worked.registration ?? t('reports.noVehicle')),
    },
    {
      heading: t('columns.loads'),
      share: 6,
      isFigure: true,
      text: ({ hauled }) => hauled && format.number(hauled.count),
    },
    {
      heading: t('columns.quantity'),
      share: 9,
      isFigure: true,
      text: ({ hauled }) => hauled && format.quantity(hauled.quantity, hauled.unit),
    },
    ...useWorkedColumns(({ worked }: ContractLine) => worked),
  ];
  return (
    <Table
      label={t('billing.modes.contract')}
      columns={columns}
      rows={rows.flatMap(contractLines)}
      keyOf={lineKey}
      onPress={links.line}
      rowTestID="billing-row"
    />
  );
}
