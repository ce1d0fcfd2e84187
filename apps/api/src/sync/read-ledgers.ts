import {
  emptyRecordMaps,
  ENTITIES,
  type Entity,
  type Ledger,
  type LoggedWrite,
  type Lookups,
  type RecordMaps,
  type Records,
} from '@earthworks/shared';
import { sql } from 'drizzle-orm';
import { queryRow, type Database } from '../db/database';
import { jsonRows, jsonValues, uuidArray } from '../db/json-rows';
import { IS_OPEN_SHIFT, RECORD_JSON, recordsById } from '../db/record-tables';
import { shifts, users, writeLog } from '../db/schema';

type Found = { [E in Entity]?: Records[E][] } & {
  openShifts: Records['shift'][];
  memberIds: string[];
  log: (LoggedWrite & { writeId: string; userId: string })[];
};

function addRecords<E extends Entity>(maps: RecordMaps, entity: E, records: Records[E][] = []): void {
  for (const record of records) maps[entity].set(record.id, record);
}

/** All that some writes are decided on, in one statement. Writers share the records, and each has their own log. */
export async function readLedgers(
  tx: Database,
  companyId: string,
  lookups: Lookups,
): Promise<(writerId: string) => Ledger> {
  const userIds = uuidArray(lookups.userIds);
  const recordColumns = ENTITIES.filter((entity) => lookups.recordIds[entity].size > 0).map(
    (entity) =>
      sql`${jsonValues(recordsById(entity, companyId, lookups.recordIds[entity]))} as ${sql.identifier(entity)},`,
  );
  const query = sql`select ${sql.join(recordColumns)}
    ${jsonValues(sql`select ${RECORD_JSON.shift} from ${shifts}
      where user_id = any(${userIds}) and ${IS_OPEN_SHIFT} and company_id = ${companyId}`)} as "openShifts",
    ${jsonValues(sql`select id from ${users} where id = any(${userIds}) and company_id = ${companyId}`)} as "memberIds",
    ${jsonRows(sql`select write_id as "writeId", user_id as "userId", record_id as "recordId", entity, outcome, payload
      from unnest(${uuidArray(lookups.writeIds)}) as wanted(id),
        lateral (select * from ${writeLog} where write_id = wanted.id offset 0) as logged
      where company_id = ${companyId}`)} as log`;
  const found = await queryRow<Found>(tx, query);

  const records = emptyRecordMaps();
  for (const entity of ENTITIES) addRecords(records, entity, found[entity]);
  addRecords(records, 'shift', found.openShifts);
  const memberIds = new Set(found.memberIds);
  const logs = new Map<string, Ledger['log']>();
  const ledgerOf = (writerId: string): Ledger => {
    const log = logs.get(writerId) ?? new Map<string, LoggedWrite>();
    logs.set(writerId, log);
    return { records, memberIds, log };
  };
  for (const entry of found.log) ledgerOf(entry.userId).log.set(entry.writeId, entry);
  return ledgerOf;
}
