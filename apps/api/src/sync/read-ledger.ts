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
import type { Member } from '../auth/caller';
import { queryRow, type Database } from '../db/database';
import { jsonRows, jsonValues, uuidArray } from '../db/json-rows';
import { IS_OPEN_SHIFT, RECORD_JSON, recordsById } from '../db/record-tables';
import { shifts, users, writeLog } from '../db/schema';

type Found = { [E in Entity]?: Records[E][] } & {
  openShifts: Records['shift'][];
  memberIds: string[];
  log: (LoggedWrite & { writeId: string })[];
};

function addRecords<E extends Entity>(maps: RecordMaps, entity: E, records: Records[E][] = []): void {
  for (const record of records) maps[entity].set(record.id, record);
}

/** Everything that a batch of writes is decided on, in one statement. */
export async function readLedger(tx: Database, { user, company }: Member, lookups: Lookups): Promise<Ledger> {
  const userIds = uuidArray(lookups.userIds);
  const recordColumns = ENTITIES.filter((entity) => lookups.recordIds[entity].size > 0).map(
    (entity) =>
      sql`${jsonValues(recordsById(entity, company.id, lookups.recordIds[entity]))} as ${sql.identifier(entity)},`,
  );
  const query = sql`select ${sql.join(recordColumns)}
    ${jsonValues(sql`select ${RECORD_JSON.shift} from ${shifts}
      where user_id = any(${userIds}) and ${IS_OPEN_SHIFT} and company_id = ${company.id}`)} as "openShifts",
    ${jsonValues(sql`select id from ${users} where id = any(${userIds}) and company_id = ${company.id}`)} as "memberIds",
    ${jsonRows(sql`select write_id as "writeId", record_id as "recordId", entity, outcome
      from unnest(${uuidArray(lookups.writeIds)}) as wanted(id),
        lateral (select * from ${writeLog} where write_id = wanted.id offset 0) as logged
      where user_id = ${user.id} and company_id = ${company.id}`)} as log`;
  const found = await queryRow<Found>(tx, query);

  const records = emptyRecordMaps();
  for (const entity of ENTITIES) addRecords(records, entity, found[entity]);
  addRecords(records, 'shift', found.openShifts);
  return {
    records,
    memberIds: new Set(found.memberIds),
    log: new Map(found.log.map((entry) => [entry.writeId, entry])),
  };
}
