import { createWriteStream, existsSync } from 'node:fs';
import { access, constants, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { flushToDisk } from '../data-folder';
import { queryRows, type Database } from '../db/database';
import { rowJson } from '../db/json-rows';
import { HEADER, TABLES } from './format';

async function writeSnapshot(tx: Database, file: string): Promise<number> {
  let totalRows = 0;
  async function* lines(): AsyncGenerator<string> {
    yield `${JSON.stringify(HEADER)}\n`;
    for (const [name, table] of TABLES) {
      await tx.execute(
        sql`declare backup no scroll cursor for select ${rowJson(table)} as row from ${table}`,
      );
      for (;;) {
        const page = await queryRows<{ row: object }>(tx, sql`fetch 1000 from backup`);
        if (page.length === 0) break;
        totalRows += page.length;
        yield `${JSON.stringify({ table: name, rows: page.map(({ row }) => row) })}\n`;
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
