import { createWriteStream, existsSync } from 'node:fs';
import { access, constants, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { getTableName, sql } from 'drizzle-orm';
import { flushToDisk } from '../data-folder';
import { queryRows, type Database } from '../db/database';
import { lastMigration } from '../db/migrations';
import { BACKED_UP_TABLES, FORMAT, type Header } from './format';

async function writeSnapshot(tx: Database, file: string): Promise<number> {
  const header: Header = { ...FORMAT, migration: lastMigration(), madeAt: new Date().toISOString() };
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

/** Writes one consistent snapshot, and gives its number of rows. `file` appears only once it is whole. */
export async function writeBackup(db: Database, file: string): Promise<number> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  await access(dirname(file), constants.W_OK).catch(() =>
    Promise.reject(new Error(`Cannot write ${file}: its folder is missing or read-only.`)),
  );
  const draft = `${file}.${process.pid}.partial`;
  try {
    const rows = await db.transaction((tx) => writeSnapshot(tx, draft), {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    });
    await flushToDisk(draft);
    await rename(draft, file);
    return rows;
  } finally {
    await rm(draft, { force: true });
  }
}
