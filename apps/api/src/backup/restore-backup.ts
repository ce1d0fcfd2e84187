import { sql } from 'drizzle-orm';
import { queryRow, queryRows, type Database } from '../db/database';
import { readMigrations, replayMigrations } from '../db/migrations';
import { companies, feedMarks, writeLog } from '../db/schema';
import { ALL_TABLES, BACKED_UP_TABLES, type Header, type Page } from './format';
import { readBackup } from './read-backup';

// Rows go back into the tables that they came from: the schema is rebuilt as it was at the backup's
// migration, and the later migrations then run over them, exactly as in an upgrade.

const EVERY_TABLE = sql.join(ALL_TABLES, sql`, `);

async function dropUnlessUsed(tx: Database): Promise<void> {
  // A server that is already running on this database must not write in between.
  await tx.execute(sql`lock table ${EVERY_TABLE}`);
  const anyRow = sql.join(
    BACKED_UP_TABLES.map((table) => sql`exists (select from ${table})`),
    sql` or `,
  );
  if ((await queryRow<{ used: boolean }>(tx, sql`select ${anyRow} as used`)).used) {
    throw new Error('The database already holds data. Restore into a new DATA_DIR or an empty database.');
  }
  await tx.execute(sql`drop table ${EVERY_TABLE}`);
}

/** The tables that this transaction has made, each with the columns that take a value. */
async function readNewTables(tx: Database): Promise<Map<string, string>> {
  const tables = await queryRows<{ name: string; columns: string }>(
    tx,
    sql`select relname as name, string_agg(quote_ident(attname), ', ') as columns
      from pg_class join pg_attribute on attrelid = pg_class.oid
      where relkind = 'r' and pg_class.xmin = pg_current_xact_id()::xid
        and attnum > 0 and not attisdropped and attgenerated = ''
      group by relname`,
  );
  return new Map(tables.map(({ name, columns }) => [name, columns]));
}

/** Foreign keys are checked once at the end, so the tables may come in any order. */
async function loadPages(tx: Database, pages: AsyncIterable<Page>): Promise<number> {
  const tables = await readNewTables(tx);
  const foreignKeys = await queryRows<{ drop: string; add: string }>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
      from pg_constraint where contype = 'f' and xmin = pg_current_xact_id()::xid`,
  );
  for (const { drop } of foreignKeys) await tx.execute(sql.raw(drop));
  let count = 0;
  for await (const { table, rows } of pages) {
    const columns = tables.get(table);
    if (!columns) throw new Error(`The backup holds an unknown table, ${table}. Nothing was changed.`);
    await tx.execute(sql`insert into ${sql.identifier(table)} (${sql.raw(columns)}) select ${sql.raw(columns)}
      from json_populate_recordset(null::${sql.identifier(table)}, ${JSON.stringify(rows)}::json)`);
    count += rows.length;
  }
  for (const table of tables.keys()) await tx.execute(sql`analyze ${sql.identifier(table)}`);
  for (const { add } of foreignKeys) await tx.execute(sql.raw(add));
  return count;
}

/** For a backup that does not say when it was made. */
async function lastWriteIn(db: Database): Promise<string> {
  const [last] = await db
    .select({ at: writeLog.receivedAt })
    .from(writeLog)
    .orderBy(sql`1 desc`)
    .limit(1);
  return last ? `${last.at}, the backup's last write` : 'a time before the first write';
}

/** All or nothing. `header` is the file's own, from `checkBackup`. */
export async function restoreBackup(
  db: Database,
  file: string,
  { migration, madeAt }: Header,
): Promise<{ rows: number; moment: string }> {
  const migrations = readMigrations();
  const rows = await db.transaction(async (tx) => {
    await dropUnlessUsed(tx);
    await replayMigrations(tx, migrations.slice(0, migration + 1));
    const count = await loadPages(tx, readBackup(file));
    await replayMigrations(tx, migrations.slice(migration + 1));
    // A backup holds no marks, so every cursor from before starts its feed again.
    await tx.execute(
      sql`insert into ${feedMarks} (company_id, run_id, last_change) select id, gen_random_uuid(), last_change from ${companies}`,
    );
    return count;
  });
  await db.execute(sql`vacuum analyze ${EVERY_TABLE}`);
  return { rows, moment: madeAt ?? (await lastWriteIn(db)) };
}
