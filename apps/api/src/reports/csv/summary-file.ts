import {
  contractLines,
  type ContractLine,
  type ContractRow,
  type HoursRow,
  type Period,
  type Summary,
} from '@earthworks/shared';
import { inPieces } from '../../db/take-turns';
import type { SummaryRequest } from '../summary-sums';
import { csvFile, type CsvColumn, type CsvFile } from './csv-file';
import { WORDS, type Words } from './words';

const PAGE_SIZE = 500;
const PERIOD_HEADINGS = { day: 'date', week: 'week', range: 'period' } as const;

const HOURS_COLUMNS: CsvColumn<{ row: HoursRow }>[] = [
  { heading: 'person', text: ({ row }) => row.label },
  { heading: 'hours', value: ({ row }) => row.hours },
  { heading: 'minutes', value: ({ row }) => row.minutes },
  { heading: 'personId', value: ({ row }) => row.userId },
];

const contractColumns = (words: Words): CsvColumn<ContractLine>[] => [
  { heading: 'site', text: ({ row }) => row.siteName },
  { heading: 'customer', text: ({ row }) => row.customerName },
  { heading: 'hours', value: ({ worked }) => worked?.hours },
  { heading: 'minutes', value: ({ worked }) => worked?.minutes },
  { heading: 'material', text: ({ hauled }) => hauled?.materialName },
  { heading: 'direction', value: ({ hauled }) => hauled && words[hauled.direction] },
  { heading: 'loads', value: ({ hauled }) => hauled?.count },
  { heading: 'quantity', value: ({ hauled }) => hauled?.quantity },
  { heading: 'unit', value: ({ hauled }) => hauled && words[hauled.unit] },
  { heading: 'vehicle', text: ({ worked }) => worked?.registration },
];

/** Puts the period first, and last its days, since the range may cut a week short. */
function withPeriod<Line extends { row: HoursRow | ContractRow }>(
  period: Period,
  columns: CsvColumn<Line>[],
): CsvColumn<Line>[] {
  const days: CsvColumn<Line>[] = [
    { heading: 'from', value: ({ row }) => row.from },
    { heading: 'to', value: ({ row }) => row.to },
  ];
  return [
    { heading: PERIOD_HEADINGS[period], value: ({ row }) => row.period },
    ...columns,
    ...(period === 'day' ? [] : days),
  ];
}

async function* inPages<Row, Line>(rows: Row[], linesOf: (row: Row) => Line[]): AsyncGenerator<Line[]> {
  for await (const page of inPieces(rows, PAGE_SIZE)) yield page.flatMap(linesOf);
}

export function summaryFile({ rows }: Summary, { mode, period, from, to, lang }: SummaryRequest): CsvFile {
  const name = [mode, from, to];
  return mode === 'hours'
    ? csvFile(
        name,
        withPeriod(period, HOURS_COLUMNS),
        inPages(rows as HoursRow[], (row) => [{ row }]),
        lang,
      )
    : csvFile(
        name,
        withPeriod(period, contractColumns(WORDS[lang])),
        inPages(rows as ContractRow[], contractLines),
        lang,
      );
}
