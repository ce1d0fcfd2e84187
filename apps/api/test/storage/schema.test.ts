import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { queryRows } from '../../src/db/database';
import * as schema from '../../src/db/schema';
import { MIGRATIONS_DIR } from '../../src/installation';
import { serveHere } from '../support/harness';

const CATALOGUE = sql`
  select concat_ws(' ', relname, attname, format_type(atttypid, atttypmod), attnotnull, pg_get_expr(adbin, adrelid))
    from pg_class join pg_attribute on attrelid = pg_class.oid
    left join pg_attrdef on (adrelid, adnum) = (attrelid, attnum)
    where relnamespace = 'public'::regnamespace and relkind = 'r' and attnum > 0 and not attisdropped
  union all select indexdef from pg_indexes where schemaname = 'public'
  union all select concat_ws(' ', conrelid::regclass, conname, pg_get_constraintdef(oid))
    from pg_constraint where connamespace = 'public'::regnamespace
  order by 1`;

it('leaves drizzle-kit nothing to generate', async () => {
  const meta = join(MIGRATIONS_DIR, 'meta');
  const last = readdirSync(meta).findLast((name) => name.endsWith('_snapshot.json'))!;
  const snapshot = JSON.parse(readFileSync(join(meta, last), 'utf8'));
  expect(await generateMigration(snapshot, generateDrizzleJson(schema))).toEqual([]);
});

it('migrates to the very columns, indexes and constraints that the schema declares', async () => {
  const { db } = await serveHere();
  const migrated = await queryRows(db, CATALOGUE);

  const declared = await generateMigration(generateDrizzleJson({}), generateDrizzleJson(schema));
  for (const statement of ['drop schema public cascade', 'create schema public', ...declared])
    await db.execute(sql.raw(statement));
  expect(migrated).toEqual(await queryRows(db, CATALOGUE));
});
