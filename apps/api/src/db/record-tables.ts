import {
  ENTITIES,
  MAX_SHIFT_HOURS,
  recordSchemas,
  syncedSchemas,
  type Entity,
  type Records,
} from '@earthworks/shared';
import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Database } from './database';
import { rowJson, uuidArray } from './json-rows';
import { loads, materials, shifts, sites, vehicles } from './schema';

export const RECORD_TABLES = {
  site: sites,
  vehicle: vehicles,
  material: materials,
  shift: shifts,
  load: loads,
} as const;

const jsonOf = (schemas: Record<Entity, { shape: object }>): Record<Entity, SQL> =>
  Object.fromEntries(
    ENTITIES.map((entity) => [entity, rowJson(RECORD_TABLES[entity], Object.keys(schemas[entity].shape))]),
  ) as Record<Entity, SQL>;

/** The current row of an entity's table, as the record that the API returns. */
export const RECORD_JSON = jsonOf(recordSchemas);
/** The same with its trail, as devices sync it. */
export const SYNCED_JSON = jsonOf(syncedSchemas);

export const LONGEST_SHIFT = sql.raw(`interval '${MAX_SHIFT_HOURS} hours'`);

/** Written out rather than passed as parameters, so that it matches the partial index. */
export const IS_OPEN_SHIFT = sql`(${shifts.state} = 'open' and not ${shifts.deleted})`;

/**
 * A query for a company's records by id. `offset 0` keeps the company out of the index choice:
 * with stale statistics the planner would otherwise scan the whole company for every id.
 */
export function recordsById(
  entity: Entity,
  companyId: string,
  ids: Iterable<string>,
  json = RECORD_JSON,
): SQL {
  const table = RECORD_TABLES[entity];
  return sql`select ${json[entity]} as record
    from (select * from ${table} where id = any(${uuidArray(ids)}) offset 0) as ${table}
    where ${table.companyId} = ${companyId}`;
}

export async function readRecords<E extends Entity>(
  db: Database,
  entity: E,
  companyId: string,
  ids: Iterable<string>,
): Promise<Records[E][]> {
  const rows = await queryRows<{ record: Records[E] }>(db, recordsById(entity, companyId, ids));
  return rows.map(({ record }) => record);
}
