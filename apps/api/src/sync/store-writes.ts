import {
  ENTITIES,
  isEntry,
  toInstant,
  type CountedShift,
  type Entity,
  type EntryEntity,
  type LogRow,
  type RecordMaps,
  type Synced,
} from '@earthworks/shared';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { insertRows } from '../db/json-rows';
import { queryPlanned } from '../db/planned-query';
import { RECORD_TABLES } from '../db/record-tables';
import { points, writeLog } from '../db/schema';
import { storeRecounts } from './stretch-hours';

/** Lets the feed find what foremen have written of other people's entries. */
function correctedAt({ userId, trail }: Synced[EntryEntity]): string | undefined {
  const byOthers = Object.entries(trail?.writers ?? {}).filter(([writerId]) => writerId !== userId);
  return byOthers
    .map(([, at]) => at)
    .sort()
    .at(-1);
}

function toRow(entity: Entity, record: Synced[Entity], change: number): Record<string, unknown> {
  const isCorrectable = record.trail !== null && isEntry(entity);
  const corrected = isCorrectable ? correctedAt(record as Synced[EntryEntity]) : undefined;
  return Object.assign({ change, correctedAt: corrected }, record);
}

function upsert(table: PgTable, rows: Record<string, unknown>[]): SQL {
  const assignments = Object.values(getTableColumns(table)).map(
    ({ name }) => `"${name}" = excluded."${name}"`,
  );
  return sql`${insertRows(table, {}, rows)}
    on conflict (id, company_id) do update set ${sql.raw(assignments.join(', '))}`;
}

/** The shared `keepsPointAt`, for the points that are stored already. */
const DROP_STRAY_POINTS = sql`delete from ${points} using stored_shift shift
  where ${points.shiftId} = shift.id and ${points.companyId} = shift.company_id
    and (shift.deleted or ${points.at} < shift.start_at or ${points.at} >= shift.end_at + interval '1 minute')`;

interface Commit {
  companyId: string;
  now: number;
  /** The numbers from one to the other are free for the changed records. */
  firstChange: number;
  lastChange: number;
  changed: RecordMaps;
  /** Shifts with new figures, changed by these writes or not. */
  recounted: ReadonlyMap<string, CountedShift>;
}

/** Stores the changed records and the log in one statement. */
export async function storeWrites(
  tx: Database,
  calls: { userId: string; logRows: LogRow[] }[],
  { companyId, now, firstChange, lastChange, changed, recounted }: Commit,
): Promise<void> {
  const logRows = calls.flatMap(({ userId, logRows: own }) => own.map((row) => ({ userId, ...row })));
  if (logRows.length === 0) return;

  let change = firstChange;
  const steps: SQL[] = [];
  for (const entity of ENTITIES) {
    const rows = [...changed[entity].values()].map((record) => {
      const counted = entity === 'shift' ? recounted.get(record.id) : undefined;
      return toRow(
        entity,
        counted ? { ...record, hours: counted.hours, minutes: counted.minutes } : record,
        change++,
      );
    });
    if (rows.length === 0) continue;
    const stored = upsert(RECORD_TABLES[entity], rows);
    steps.push(
      entity === 'shift'
        ? sql`stored_shift as (${stored} returning *), stray_points as (${DROP_STRAY_POINTS})`
        : sql`${sql.identifier(`stored_${entity}`)} as (${stored})`,
    );
  }

  const neighbours = [...recounted.values()].filter(({ id }) => !changed.shift.has(id));
  if (neighbours.length > 0) steps.push(storeRecounts(companyId, neighbours, lastChange));

  const logged = insertRows(writeLog, { companyId, receivedAt: toInstant(now) }, logRows);
  await queryPlanned(tx, steps.length > 0 ? sql`with ${sql.join(steps, sql`, `)} ${logged}` : logged);
}
