import { ENTITIES, recordSchemas, type Entity, type Records } from '@earthworks/shared';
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

/** The current row of an entity's table, as the record that the API returns. */
export const RECORD_JSON = Object.fromEntries(
  ENTITIES.map((entity) => [
    entity,
    rowJson(RECORD_TABLES[entity], Object.keys(recordSchemas[entity].shape)),
  ]),
) as Record<Entity, SQL>;

/** Written out rather than passed as parameters, so that it matches the partial index. */
export const IS_OPEN_SHIFT = sql`(${shifts.state} = 'open' and not ${shifts.deleted})`;

/**
 * A query for a company's records by id. `offset 0` keeps the company out of the index choice:
 * with stale statistics the planner would otherwise scan the whole company for every id.
 */
export function recordsById(entity: Entity, companyId: string, ids: Iterable<string>): SQL {
  const table = RECORD_TABLES[entity];
  return sql`select ${RECORD_JSON[entity]} as record
    from unnest(${uuidArray(ids)}) as wanted(id),
      lateral (select * from ${table} where id = wanted.id offset 0) as ${table}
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
