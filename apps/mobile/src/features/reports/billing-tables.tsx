import {
  contractLines,
  type ContractLine,
  type ContractRow,
  type HoursRow,
  type Total,
} from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Table, type TableColumn } from '@/components/ui';
import { useWording } from '@/features/wording/use-wording';
import { dotted, useFormat } from '@/i18n/format';
import { lineKey, type BillingLinks } from './billing-links';
import { countOf } from './figures';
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
    ...(periodText ? [{ heading: t('billing.period'), width: 150, text: periodText }] : []),
    { heading: t('reports.person'), width: 240, text: ({ label }) => label },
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

/** A line with neither a vehicle nor a material is its site's total. */
const isTotal = ({ worked, hauled }: ContractLine): boolean => !worked && !hauled;

const totalsOf = ({ row, worked, hauled }: ContractLine): Total[] =>
  hauled ? [hauled] : worked ? [] : row.totals;

/** Each site's total, and under it what to invoice there. */
export function ContractTable({ rows, periodText, links }: Props<ContractRow>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();

  function nameOf({ row, worked, hauled }: ContractLine): string {
    if (hauled) return dotted(hauled.materialName, t(`directions.${hauled.direction}`));
    if (worked) return worked.registration ?? t('reports.noVehicle');
    // A namesake's label has its customer already.
    return dotted(row.label, row.label === row.siteName && row.customerName);
  }

  const columns: TableColumn<ContractLine>[] = [
    ...(periodText
      ? [
          {
            heading: t('billing.period'),
            width: 104,
            text: (line: ContractLine) => (isTotal(line) ? periodText(line.row) : null),
          },
        ]
      : []),
    { heading: t('billing.item'), width: 160, text: nameOf },
    {
      heading: t('columns.loads'),
      width: 56,
      isFigure: true,
      text: (line) => (totalsOf(line).length > 0 ? format.number(countOf(totalsOf(line))) : null),
    },
    {
      heading: t('columns.quantity'),
      width: 84,
      isFigure: true,
      text: (line) => wording.totals(totalsOf(line)),
    },
    ...useWorkedColumns((line: ContractLine) => (isTotal(line) ? line.row : line.worked)),
  ];
  return (
    <Table
      label={t('billing.modes.contract')}
      columns={columns}
      rows={rows.flatMap((row): ContractLine[] => [{ row }, ...contractLines(row)])}
      keyOf={lineKey}
      isTotal={isTotal}
      onPress={links.line}
      rowTestID="billing-row"
    />
  );
}
