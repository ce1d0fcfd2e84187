import {
  ENTITIES,
  toInstant,
  workedOn,
  type AppliedWrites,
  type Entity,
  type Records,
} from '@earthworks/shared';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { insertRows } from '../db/json-rows';
import { RECORD_TABLES } from '../db/record-tables';
import { points, writeLog } from '../db/schema';

function toRow(record: Records[Entity], change: number): Record<string, unknown> {
  const worked = 'state' in record && !record.deleted ? workedOn(record) : null;
  return { change, ...record, ...worked };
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
  calls: (AppliedWrites & { userId: string })[],
  { companyId, now, firstChange }: { companyId: string; now: number; firstChange: number },
): Promise<void> {
  const receivedAt = toInstant(now);
  const logRows = calls.flatMap(({ userId, logEntries }) =>
    logEntries.map((entry) => ({ companyId, userId, receivedAt, ...entry })),
  );
  if (logRows.length === 0) return;

  let change = firstChange;
  const steps: SQL[] = [];
  for (const entity of ENTITIES) {
    const latest = new Map(calls.flatMap(({ changed }): [string, Records[Entity]][] => [...changed[entity]]));
    const rows = [...latest.values()].map((record) => toRow(record, change++));
    if (rows.length === 0) continue;
    const stored = upsert(RECORD_TABLES[entity], rows);
    steps.push(
      entity === 'shift'
        ? sql`stored_shift as (${stored} returning *), stray_points as (${DROP_STRAY_POINTS})`
        : sql`${sql.identifier(`stored_${entity}`)} as (${stored})`,
    );
  }

  const logged = insertRows(writeLog, logRows);
  await tx.execute(steps.length > 0 ? sql`with ${sql.join(steps, sql`, `)} ${logged}` : logged);
}
