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

async function* csvChunks({ headings, pages }: CsvTable, language: Language): AsyncGenerator<string> {
  const dialect = DIALECTS[language];
  yield stringify([headings.map((heading) => WORDS[language][heading])], { ...dialect, bom: true });
  for await (const lines of pages) yield stringify(lines, dialect);
}

/** A failure part-way breaks the connection, so a short file is never taken for a whole one. */
export function csvReply(reply: FastifyReply, table: CsvTable, language: Language): Readable {
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${table.name}.csv"`);
  return Readable.from(csvChunks(table, language), { objectMode: false });
}
