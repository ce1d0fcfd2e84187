import { Readable } from 'node:stream';
import type { Language } from '@earthworks/shared';
import { stringify, type Options } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';
import { WORDS, type Words } from './words';

type Cell<Value> = Value | null | undefined;

export type CsvColumn<Row> = { heading: keyof Words } & (
  | { /** What a user typed, which may be anything. */ text: (row: Row) => Cell<string> }
  | {
      /** A figure, date, id or word of the server's own, which needs no quoting. */ value: (
        row: Row,
      ) => Cell<string | number>;
    }
);

/** A file: its name without the extension, and its text in pieces. */
export interface CsvFile {
  name: string;
  chunks: AsyncIterable<string>;
}

const DIALECTS: Record<Language, { delimiter: string; figure: (value: number) => string }> = {
  en: { delimiter: ',', figure: String },
  // Unless told otherwise, LibreOffice also splits on a comma that is not quoted.
  fi: {
    delimiter: ';',
    figure: (value) => (Number.isInteger(value) ? String(value) : `"${String(value).replace('.', ',')}"`),
  },
};

const QUOTING: Options = {
  // No stored text holds a NUL.
  record_delimiter: '\0',
  escape_formulas: true,
  // Some spreadsheets split on all of these at once.
  quoted_match: /[\r\n\t;,]/,
};

// A spreadsheet reads the gravel 8-16 as a date, 0042 as 42 and the plate 12E-3 as 0.012. A short whole number survives.
const LOOKS_LIKE_A_VALUE = /^(?![1-9]\d{0,10}$)\d[\d\s.,:/%-]*(e[+-]?\d+)?$/i;

/** Quoting is the slow part of an export, and a column repeats a few names, so each is quoted once. */
function quoted(texts: Cell<string>[]): string[] {
  const distinct = [...new Set(texts)];
  const records = distinct.map((text) => [text && LOOKS_LIKE_A_VALUE.test(text) ? `'${text}` : (text ?? '')]);
  const cells = stringify(records, QUOTING).split('\0');
  const cellOf = new Map(distinct.map((text, index) => [text, cells[index]]));
  return texts.map((text) => cellOf.get(text) ?? '');
}

function csvHeadings(columns: { heading: keyof Words }[], language: Language): string {
  return `\uFEFF${columns.map(({ heading }) => WORDS[language][heading]).join(DIALECTS[language].delimiter)}\r\n`;
}

function csvLines<Row>(columns: CsvColumn<Row>[], rows: Row[], language: Language): string {
  const { delimiter, figure } = DIALECTS[language];
  const bare = (value: Cell<string | number>): string =>
    typeof value === 'number' ? figure(value) : (value ?? '');
  const cells = columns.map((column) =>
    'text' in column ? quoted(rows.map(column.text)) : rows.map((row) => bare(column.value(row))),
  );
  return rows.map((_, index) => `${cells.map((column) => column[index]).join(delimiter)}\r\n`).join('');
}

export function csvFile<Row>(
  nameParts: (string | undefined)[],
  columns: CsvColumn<Row>[],
  pages: Iterable<Row[]> | AsyncIterable<Row[]>,
  language: Language,
): CsvFile {
  async function* chunks(): AsyncGenerator<string> {
    yield csvHeadings(columns, language);
    for await (const rows of pages) yield csvLines(columns, rows, language);
  }
  return { name: nameParts.filter(Boolean).join('_'), chunks: chunks() };
}

/** A failure part-way breaks the connection, so a short file is never taken for a whole one. */
export function csvReply(reply: FastifyReply, { name, chunks }: CsvFile): Readable {
  reply.type('text/csv; charset=utf-8').header('content-disposition', `attachment; filename="${name}.csv"`);
  return Readable.from(chunks, { objectMode: false });
}
