import { sql } from 'drizzle-orm';
import { queryRow, type Database } from '../db/database';
import { insertRows } from '../db/json-rows';
import { companies } from '../db/schema';
import { TABLES } from './format';
import { readBackup } from './read-backup';

async function refuseUnlessEmpty(tx: Database): Promise<void> {
  const tables = [...TABLES.values()];
  // A server that is already running on this database must not write in between.
  await tx.execute(sql`lock table ${sql.join(tables, sql`, `)} in exclusive mode`);
  const anyRow = sql.join(
    tables.map((table) => sql`exists (select from ${table})`),
    sql` or `,
  );
  if ((await queryRow<{ used: boolean }>(tx, sql`select ${anyRow} as used`)).used) {
    throw new Error('The database already holds data. Restore into a new DATA_DIR or an empty database.');
  }
}

/** All or nothing. Gives the number of rows. */
export async function restoreBackup(db: Database, file: string): Promise<number> {
  const restored = await db.transaction(async (tx) => {
    await refuseUnlessEmpty(tx);
    let count = 0;
    for await (const { table, rows } of readBackup(file)) {
      await tx.execute(insertRows(table, rows));
      count += rows.length;
    }
    // Cursors from before may point past the backup, at numbers that will be handed out again.
    await tx.update(companies).set({ feedEpoch: sql`gen_random_uuid()` });
    return count;
  });
  for (const table of TABLES.values()) await db.execute(sql`vacuum analyze ${table}`);
  return restored;
}
