import type { Summary } from '@earthworks/shared';
import type { SummaryRequest } from '../summary';
import type { CsvLine, CsvTable } from './csv-file';
import { WORDS, type Words } from './words';

const HEADINGS: Record<SummaryRequest['mode'], CsvTable['headings']> = {
  hours: ['person', 'hours', 'minutes', 'personId'],
  contract: ['site', 'customer', 'hours', 'minutes', 'material', 'direction', 'loads', 'quantity', 'unit'],
};

/** A site's hours get a line of their own, so that adding up a column counts them once. */
function linesOf(row: Summary['rows'][number], words: Words): CsvLine[] {
  if ('userId' in row) return [[row.period, row.displayName, row.hours, row.minutes, row.userId]];
  const site = [row.period, row.siteName, row.customerName];
  const hauled = row.materials.map(({ materialName, direction, count, quantity, unit }) => {
    return [...site, null, null, materialName, words[direction], count, quantity, words[unit]];
  });
  return row.minutes > 0
    ? [[...site, row.hours, row.minutes, null, null, null, null, null], ...hauled]
    : hauled;
}

export function summaryTable({ rows }: Summary, { mode, period, from, to, lang }: SummaryRequest): CsvTable {
  return {
    name: [mode, from, to].join('_'),
    headings: [period === 'week' ? 'week' : 'date', ...HEADINGS[mode]],
    pages: [rows.flatMap((row) => linesOf(row, WORDS[lang]))],
  };
}
