import {
  ENTITIES,
  toInstant,
  workedOn,
  type AppliedWrites,
  type Entity,
  type Records,
  type WriteContext,
} from '@earthworks/shared';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { insertRows } from '../db/json-rows';
import { RECORD_TABLES } from '../db/record-tables';
import { points, writeLog } from '../db/schema';

function toRow(record: Records[Entity], change: number): Record<string, unknown> {
  const worked = 'state' in record && !record.deleted ? workedOn(record) : null;
  return { ...record, ...worked, change };
}

function upsert(table: PgTable, rows: Record<string, unknown>[]): SQL {
  const assignments = Object.values(getTableColumns(table)).map(
    ({ name }) => `"${name}" = excluded."${name}"`,
  );
  return sql`${insertRows(table, rows)}
    on conflict (id, company_id) do update set ${sql.raw(assignments.join(', '))}`;
}

const DROP_STRAY_POINTS = sql`delete from ${points} using stored_shift shift
  where ${points.shiftId} = shift.id and ${points.companyId} = shift.company_id
    and (shift.deleted or ${points.at} < shift.start_at or ${points.at} > shift.end_at)`;

/** Stores the changed records and the log in one statement, numbering changes upwards from `firstChange`. */
export async function storeWrites(
  tx: Database,
  { changed, logEntries }: AppliedWrites,
  { writer, company, now }: WriteContext,
  firstChange: number,
): Promise<void> {
  if (logEntries.length === 0) return;

  let change = firstChange;
  const steps: SQL[] = [];
  for (const entity of ENTITIES) {
    const rows = [...changed[entity].values()].map((record) => toRow(record, change++));
    if (rows.length === 0) continue;
    const stored = upsert(RECORD_TABLES[entity], rows);
    steps.push(
      entity === 'shift'
        ? sql`stored_shift as (${stored} returning *), stray_points as (${DROP_STRAY_POINTS})`
        : sql`${sql.identifier(`stored_${entity}`)} as (${stored})`,
    );
  }

  const sender = { companyId: company.id, userId: writer.id, receivedAt: toInstant(now) };
  const logged = insertRows(
    writeLog,
    logEntries.map((entry) => ({ ...sender, ...entry })),
  );
  await tx.execute(steps.length > 0 ? sql`with ${sql.join(steps, sql`, `)} ${logged}` : logged);
}
