import { sql } from 'drizzle-orm';
import { queryRow, type Database } from '../db/database';
import { insertRows } from '../db/json-rows';
import { companies, feedMarks } from '../db/schema';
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
    // A backup holds no marks, so every cursor from before starts its feed again.
    await tx.execute(
      sql`insert into ${feedMarks} (company_id, run_id, last_change) select id, gen_random_uuid(), last_change from ${companies}`,
    );
    return count;
  });
  for (const table of TABLES.values()) await db.execute(sql`vacuum analyze ${table}`);
  return restored;
}
