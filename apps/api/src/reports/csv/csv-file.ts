import { Readable } from 'node:stream';
import type { Language } from '@earthworks/shared';
import { stringify, type Options } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';
import { WORDS, type Words } from './words';

export type CsvLine = (string | number | null)[];

export interface CsvTable {
  /** The file's name, without its extension. */
  name: string;
  headings: (keyof Words)[];
  pages: Iterable<CsvLine[]> | AsyncIterable<CsvLine[]>;
}

const COMMON: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // Some spreadsheets split on all of these at once. A decimal comma is left bare.
  quoted_match: /[\r\n\t;]|,(?!\d+$)/,
};
const DIALECTS: Record<Language, Options> = {
  en: COMMON,
  fi: { ...COMMON, delimiter: ';', cast: { number: (value) => String(value).replace('.', ',') } },
};

const TYPED_BY_USERS: (keyof Words)[] = [
  'site',
  'customer',
  'person',
  'vehicle',
  'material',
  'otherSite',
  'note',
];

// A spreadsheet reads the gravel 8-16 as a date, 0042 as 42 and the plate 12E-3 as 0.012. A short whole number survives.
const LOOKS_LIKE_A_VALUE = /^(?![1-9]\d{0,10}$)\d[\d\s.,:/%-]*(e[+-]?\d+)?$/i;

async function* csvChunks({ headings, pages }: CsvTable, language: Language): AsyncGenerator<string> {
  const dialect = DIALECTS[language];
  yield stringify([headings.map((heading) => WORDS[language][heading])], { ...dialect, bom: true });
  const isTyped = headings.map((heading) => TYPED_BY_USERS.includes(heading));
  const asText = (line: CsvLine): CsvLine =>
    line.map((cell, column) =>
      isTyped[column] && typeof cell === 'string' && LOOKS_LIKE_A_VALUE.test(cell) ? `'${cell}` : cell,
    );
  for await (const lines of pages) yield stringify(lines.map(asText), dialect);
}

/** A failure part-way breaks the connection, so a short file is never taken for a whole one. */
export function csvReply(reply: FastifyReply, table: CsvTable, language: Language): Readable {
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${table.name}.csv"`);
  return Readable.from(csvChunks(table, language), { objectMode: false });
}
