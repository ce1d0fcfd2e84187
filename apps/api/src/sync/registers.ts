import type { RegisterEntity, Registers } from '@earthworks/shared';
import { sql, type SQL } from 'drizzle-orm';
import { queryRow, type Database } from '../db/database';
import { jsonValues } from '../db/json-rows';
import { RECORD_TABLES, SYNCED_JSON } from '../db/record-tables';

export function readRegisters(db: Database, companyId: string): Promise<Registers> {
  const all = (entity: RegisterEntity): SQL =>
    jsonValues(
      sql`select ${SYNCED_JSON[entity]} from ${RECORD_TABLES[entity]} where company_id = ${companyId} order by change`,
    );
  const query = sql`select ${all('site')} as sites, ${all('vehicle')} as vehicles, ${all('material')} as materials`;
  return queryRow<Registers>(db, query);
}
