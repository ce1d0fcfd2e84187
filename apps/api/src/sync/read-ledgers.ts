import {
  emptyRecordMaps,
  ENTITIES,
  type Entity,
  type Ledger,
  type LoggedWrite,
  type Lookups,
  type RecordMaps,
  type Synced,
} from '@earthworks/shared';
import { sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { jsonRows, jsonValues, uuidArray } from '../db/json-rows';
import { inCompany, queryPlanned } from '../db/planned-query';
import { IS_OPEN_SHIFT, LONGEST_SHIFT, recordsById, SYNCED_JSON } from '../db/record-tables';
import { shifts, users, writeLog } from '../db/schema';

type Found = { [E in Entity]?: Synced[E][] } & {
  openStretches?: Synced['shift'][];
  memberIds: string[];
  log: (LoggedWrite & { writeId: string; userId: string })[];
};

function addRecords<E extends Entity>(maps: RecordMaps, entity: E, records: Synced[E][] = []): void {
  for (const record of records) maps[entity].set(record.id, record);
}

/** These people's open shifts, and those that began soon enough before one to be in its stretch. */
const openStretches = (companyId: string, userIds: Iterable<string>): SQL =>
  sql`select ${SYNCED_JSON.shift}
    from (select user_id, start_at from ${shifts}
        where user_id = any(${uuidArray(userIds)}) and ${IS_OPEN_SHIFT} and ${inCompany(companyId)}) as open,
      lateral (select * from ${shifts} where user_id = open.user_id
        and start_at between open.start_at - ${LONGEST_SHIFT} and open.start_at offset 0) as ${shifts}
    where company_id = ${companyId}`;

/** All that some writes are decided on, in one statement. Writers share the records, and each has their own log. */
export async function readLedgers(
  tx: Database,
  companyId: string,
  lookups: Lookups,
): Promise<{ records: RecordMaps; ledgerOf: (writerId: string) => Ledger }> {
  const userIds = uuidArray(lookups.userIds);
  const recordColumns = ENTITIES.filter((entity) => lookups.recordIds[entity].size > 0).map(
    (entity) =>
      sql`${jsonValues(recordsById(entity, companyId, lookups.recordIds[entity], SYNCED_JSON))} as ${sql.identifier(entity)},`,
  );
  if (lookups.shiftOwnerIds.size > 0) {
    recordColumns.push(
      sql`${jsonValues(openStretches(companyId, lookups.shiftOwnerIds))} as "openStretches",`,
    );
  }
  const query = sql`select ${sql.join(recordColumns)}
    ${jsonValues(sql`select id from ${users} where id = any(${userIds}) and company_id = ${companyId}`)} as "memberIds",
    ${jsonRows(sql`select write_id as "writeId", user_id as "userId", record_id as "recordId", entity, outcome, payload
      from (select * from ${writeLog} where write_id = any(${uuidArray(lookups.writeIds)}) offset 0) as logged
      where company_id = ${companyId}`)} as log`;
  const found = onlyRow(await queryPlanned<Found>(tx, query));

  const records = emptyRecordMaps();
  for (const entity of ENTITIES) addRecords(records, entity, found[entity]);
  addRecords(records, 'shift', found.openStretches);
  const memberIds = new Set(found.memberIds);
  const logs = new Map<string, Ledger['log']>();
  const ledgerOf = (writerId: string): Ledger => {
    const log = logs.get(writerId) ?? new Map<string, LoggedWrite>();
    logs.set(writerId, log);
    return { records, memberIds, log };
  };
  for (const row of found.log) ledgerOf(row.userId).log.set(row.writeId, row);
  return { records, ledgerOf };
}
