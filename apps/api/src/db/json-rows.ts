import { getTableColumns, getTableName, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { queryRow, type Database } from './database';

// Many rows cross to and from the database as one JSON value. That keeps the number of statements
// fixed, is faster than a VALUES list, and reads the same from both drivers.

function jsonValue(column: PgColumn): string {
  const name = `"${getTableName(column.table)}"."${column.name}"`;
  return column.getSQLType().startsWith('timestamp')
    ? `to_char(${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : name;
}

/** The current row of `table` as a JSON object, keyed as in the schema. */
export function rowJson(table: PgTable, fields?: readonly string[]): SQL {
  const pairs = Object.entries(getTableColumns(table))
    .filter(([field]) => fields?.includes(field) ?? true)
    .map(([field, column]) => `'${field}', ${jsonValue(column)}`);
  return sql.raw(`json_build_object(${pairs.join(', ')})`);
}

/** Some columns of the current row as a JSON array, which the database builds much faster than an object. */
export const rowTuple = (columns: readonly PgColumn[]): SQL =>
  sql.raw(`json_build_array(${columns.map(jsonValue).join(', ')})`);

/** The rows of a query as one JSON array of objects, in the query's order. */
export const jsonRows = (query: SQL): SQL =>
  sql`(select coalesce(json_agg(found), '[]') from (${query}) found)`;

/** As `jsonRows`, for a query with one column. */
export const jsonValues = (query: SQL): SQL => sql`array_to_json(array(${query}))`;

/** Reads `fields` from `source` as one JSON array each, which the database builds several times faster than one a row. */
export async function readByField<Row>(
  db: Database,
  fields: Record<string, SQLWrapper>,
  source: SQL,
): Promise<Row[]> {
  const arrays = Object.entries(fields).map(
    ([name, value]) => sql`json_agg(${value}) as ${sql.identifier(name)}`,
  );
  const found = await queryRow<Record<string, unknown[] | null>>(
    db,
    sql`select ${sql.join(arrays, sql`, `)} from ${source}`,
  );
  const rows = (Object.values(found)[0] ?? []).map((): Record<string, unknown> => ({}));
  for (const [name, values] of Object.entries(found))
    rows.forEach((row, index) => (row[name] = values?.[index]));
  return rows as Row[];
}

export const uuidArray = (ids: Iterable<string>): SQL => sql`${sql.param([...ids])}::uuid[]`;

/** An insert to which `on conflict` or `returning` may be added. Every row gets the values in `common`. */
export function insertRows<T extends PgTable, Common extends Partial<T['$inferSelect']>>(
  table: T,
  common: Common,
  rows: readonly Omit<T['$inferInsert'], keyof Common>[],
): SQL {
  const columns = Object.entries(getTableColumns<PgTable>(table));
  const names = columns.map(([, column]) => `"${column.name}"`).join(', ');
  const shape = columns
    .filter(([field]) => !(field in common))
    .map(([field, column]) => `"${field}" ${column.getSQLType()}`)
    .join(', ');
  const values = columns.map(([field, column]) =>
    field in common ? sql`${common[field]}::${sql.raw(column.getSQLType())}` : sql.raw(`"${field}"`),
  );
  return sql`insert into ${table} (${sql.raw(names)})
    select ${sql.join(values, sql`, `)} from json_to_recordset(${JSON.stringify(rows)}::json) as given(${sql.raw(shape)})`;
}
