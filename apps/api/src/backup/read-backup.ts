import { createReadStream, statSync } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type { PgTable } from 'drizzle-orm/pg-core';
import { HEADER, headerSchema, lineSchema, TABLES } from './format';

interface BackupPage {
  table: PgTable;
  rows: Record<string, unknown>[];
}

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

async function* checkedPages(file: string): AsyncGenerator<BackupPage> {
  const lines = jsonLines(file);
  if (headerSchema.parse((await lines.next()).value).version > HEADER.version) {
    throw new NewerBackup(`${file} was made by a newer Earthworks Log. Update this one first.`);
  }
  let rowsRead = 0;
  let isWhole = false;
  for await (const value of lines) {
    const line = lineSchema.parse(value);
    isWhole = 'totalRows' in line && line.totalRows === rowsRead;
    if ('totalRows' in line) continue;
    const table = TABLES.get(line.table);
    if (!table) throw new Error(`Unknown table ${line.table}.`);
    rowsRead += line.rows.length;
    yield { table, rows: line.rows };
  }
  if (!isWhole) throw new Error('Rows are missing.');
}

/** The file's rows. It fails at the end, if not before, unless the file is whole. */
export async function* readBackup(file: string): AsyncGenerator<BackupPage> {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new Error(`There is no file ${file}.`);
  try {
    yield* checkedPages(file);
  } catch (cause) {
    const isFileSystemError = cause instanceof Error && 'syscall' in cause;
    if (cause instanceof NewerBackup || isFileSystemError) throw cause;
    throw new Error(`${file} is damaged, or is not an Earthworks Log backup. Nothing was changed.`, {
      cause,
    });
  }
}

export async function checkBackup(file: string): Promise<void> {
  const pages = readBackup(file);
  while (!(await pages.next()).done);
}
