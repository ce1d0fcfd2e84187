import { createReadStream, statSync } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { lastMigration } from '../db/migrations';
import { FORMAT, formatSchema, headerSchema, lineSchema, type Header, type Page } from './format';

class NewerBackup extends Error {}

// Not readline: it reads far ahead of a slow consumer, and here a line holds a thousand rows.
async function* jsonLines(file: string): AsyncGenerator<unknown> {
  const text = pipeline(createReadStream(file), createGunzip({ chunkSize: 256 * 1024 }), () => undefined);
  let rest = '';
  for await (const chunk of text.setEncoding('utf8') as AsyncIterable<string>) {
    const lines = (rest + chunk).split('\n');
    rest = lines.pop() ?? '';
    for (const line of lines) yield JSON.parse(line);
  }
}

function checkedHeader(file: string, value: unknown): Header {
  const header = formatSchema.parse(value).version <= FORMAT.version && headerSchema.parse(value);
  if (!header || header.migration > lastMigration()) {
    throw new NewerBackup(`${file} was made by a newer Earthworks Log. Update this one first.`);
  }
  return header;
}

function keyedByColumn({ table, rows }: Page): Page {
  const columns = Object.keys(rows[0] ?? {}).map(
    (field) => [field, field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`)] as const,
  );
  return {
    table,
    rows: rows.map((row) => Object.fromEntries(columns.map(([field, column]) => [column, row[field]]))),
  };
}

async function* checkedPages(file: string): AsyncGenerator<Page, Header> {
  const lines = jsonLines(file);
  const header = checkedHeader(file, (await lines.next()).value);
  let rowsRead = 0;
  let isWhole = false;
  for await (const value of lines) {
    const line = lineSchema.parse(value);
    isWhole = 'totalRows' in line && line.totalRows === rowsRead;
    if ('totalRows' in line) continue;
    rowsRead += line.rows.length;
    yield header.version === 1 ? keyedByColumn(line) : line;
  }
  if (!isWhole) throw new Error('Rows are missing.');
  return header;
}

/** The file's rows. It fails at the end, if not before, unless the file is whole. */
export async function* readBackup(file: string): AsyncGenerator<Page, Header> {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new Error(`There is no file ${file}.`);
  try {
    return yield* checkedPages(file);
  } catch (cause) {
    const isFileSystemError = cause instanceof Error && 'syscall' in cause;
    if (cause instanceof NewerBackup || isFileSystemError) throw cause;
    throw new Error(`${file} is damaged, or is not an Earthworks Log backup. Nothing was changed.`, {
      cause,
    });
  }
}

/** Reads the whole file, and gives its header. */
export async function checkBackup(file: string): Promise<Header> {
  const pages = readBackup(file);
  for (;;) {
    const step = await pages.next();
    if (step.done) return step.value;
  }
}
