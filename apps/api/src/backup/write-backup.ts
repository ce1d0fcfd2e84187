import { createWriteStream, existsSync, rmSync } from 'node:fs';
import { mkdtemp, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { getTableName, sql } from 'drizzle-orm';
import { flushToDisk } from '../data-folder';
import { queryRow, queryRows, type Database } from '../db/database';
import { readMigrations } from '../db/migrations';
import { openSnapshot } from '../db/open-database';
import type { Settings } from '../settings';
import { BACKED_UP_TABLES, FORMAT, type Header } from './format';

async function migrationOf(tx: Database): Promise<number> {
  const { applied } = await queryRow<{ applied: number }>(
    tx,
    sql`select count(*)::int as applied from drizzle.__drizzle_migrations`,
  );
  if (applied > readMigrations().length)
    throw new Error('The database belongs to a newer Earthworks Log. Update this one first.');
  return applied - 1;
}

async function writeRows(tx: Database, file: string, takenAt: Date): Promise<number> {
  const header: Header = { ...FORMAT, migration: await migrationOf(tx), madeAt: takenAt.toISOString() };
  let totalRows = 0;
  async function* lines(): AsyncGenerator<string> {
    yield `${JSON.stringify(header)}\n`;
    for (const table of BACKED_UP_TABLES) {
      await tx.execute(
        sql`declare backup no scroll cursor for select row_to_json(${table}.*)::text as row from ${table}`,
      );
      for (;;) {
        const page = await queryRows<{ row: string }>(tx, sql`fetch 1000 from backup`);
        if (page.length === 0) break;
        totalRows += page.length;
        // A json column is kept as it was written, so it may hold line breaks between its values.
        const rows = page.map(({ row }) => row.replaceAll('\n', ' '));
        yield `{"table":"${getTableName(table)}","rows":[${rows.join(',')}]}\n`;
      }
      await tx.execute(sql`close backup`);
    }
    yield `${JSON.stringify({ totalRows })}\n`;
  }
  await pipeline(lines, createGzip(), createWriteStream(file, { mode: 0o600 }));
  return totalRows;
}

/** A private folder beside `file`. It may hold a whole database, so it goes however the process ends. */
async function createScratchDir(file: string): Promise<string> {
  const folder = await mkdtemp(`${file}.partial-`).catch(() =>
    Promise.reject(new Error(`Cannot write ${file}: its folder is missing, full or read-only.`)),
  );
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(1));
  return folder;
}

/** Writes one consistent snapshot, and gives its number of rows. `file` appears only once it is whole. */
export async function writeBackup(settings: Settings, file: string): Promise<number> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  const scratchDir = await createScratchDir(file);
  const draft = join(scratchDir, 'backup');
  const snapshot = await openSnapshot(settings, scratchDir);
  const rows = await snapshot.db
    .transaction((tx) => writeRows(tx, draft, snapshot.takenAt), {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    })
    .finally(() => snapshot.close());
  await flushToDisk(draft);
  await rename(draft, file);
  return rows;
}
