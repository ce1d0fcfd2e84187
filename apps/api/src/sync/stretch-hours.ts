// A shift's hours depend on the others of its stretch. They are stored with it, so that reports only
// add, and a write that moves one shift's times counts its neighbours again in the same commit.
import { agreeOn, recountShifts, SHIFT_TIME_FIELDS, type CountedShift } from '@earthworks/shared';
import { sql, type SQL } from 'drizzle-orm';
import { withCompanyLock } from '../db/company-lock';
import { queryRows, type Database } from '../db/database';
import { rowJson } from '../db/json-rows';
import { inCompany, queryPlanned } from '../db/planned-query';
import { LONGEST_SHIFT } from '../db/record-tables';
import { companies, feedMarks, shifts } from '../db/schema';

const COUNTED_JSON = rowJson(shifts, [
  'id',
  'userId',
  'startAt',
  'endAt',
  'breakMinutes',
  'deleted',
  'hours',
  'minutes',
]);
const IS_UNCOUNTED = sql`minutes is null and end_at is not null and not deleted`;

/** Every closed shift that one of `seeds` reaches through shifts that touch or overlap. */
async function readStretches(
  tx: Database,
  companyId: string,
  seeds: readonly CountedShift[],
): Promise<CountedShift[]> {
  const spans = seeds.flatMap(({ userId, startAt, endAt, deleted }) =>
    endAt && !deleted ? [{ userId, startAt, endAt }] : [],
  );
  if (spans.length === 0) return [];
  const rows = await queryPlanned<{ shift: CountedShift }>(
    tx,
    sql`with recursive reached as (
      select null::uuid as id, "userId" as user_id, "startAt" as start_at, "endAt" as end_at,
        0 as break_minutes, false as deleted, null::float8 as hours, null::int as minutes
      from json_to_recordset(${JSON.stringify(spans)}::json) as given("userId" uuid, "startAt" timestamptz, "endAt" timestamptz)
      union
      select next.id, next.user_id, next.start_at, next.end_at, next.break_minutes, next.deleted, next.hours, next.minutes
      from reached, lateral (select * from ${shifts} where user_id = reached.user_id
        and start_at between reached.start_at - ${LONGEST_SHIFT} and reached.end_at offset 0) as next
      where next.company_id = ${companyId} and not next.deleted and next.end_at >= reached.start_at)
    select ${COUNTED_JSON} as shift from reached as ${shifts} where id is not null`,
  );
  return rows.map(({ shift }) => shift);
}

/** By id, the shifts whose figures change once `written` has taken the place of `before`. */
export async function recountAround(
  tx: Database,
  companyId: string,
  before: ReadonlyMap<string, CountedShift>,
  written: Iterable<CountedShift>,
): Promise<Map<string, CountedShift>> {
  const retimed = [...written].filter((shift) => {
    const old = before.get(shift.id);
    return !old || !agreeOn([...SHIFT_TIME_FIELDS, 'deleted'], old, shift);
  });
  const stored = await readStretches(tx, companyId, [
    ...retimed,
    ...retimed.flatMap(({ id }) => before.get(id) ?? []),
  ]);
  const byId = (list: CountedShift[]): Map<string, CountedShift> =>
    new Map(list.map((shift) => [shift.id, shift]));
  return byId(recountShifts(byId([...stored, ...retimed]).values()));
}

/**
 * Steps for a `with` that store new figures and send the shifts down the feeds again, with no new stamp.
 * They take the change numbers after `lastChange`, which the company's lock has just handed out.
 */
export function storeRecounts(
  companyId: string,
  recounted: readonly CountedShift[],
  lastChange: number,
): SQL {
  const rows = recounted.map(({ id, hours, minutes }, index) => ({
    id,
    hours,
    minutes,
    change: lastChange + index + 1,
  }));
  const raised = lastChange + rows.length;
  return sql`recounted as (
      update ${shifts} set hours = given.hours, minutes = given.minutes, change = given.change
      from json_to_recordset(${JSON.stringify(rows)}::json) as given(id uuid, hours float8, minutes int, change bigint)
      where ${shifts.id} = given.id and ${inCompany(companyId)}
    ), raised as (update ${companies} set last_change = ${raised} where id = ${companyId}
    ), marked as (update ${feedMarks} set last_change = ${raised} where company_id = ${companyId} and last_change = ${lastChange})`;
}

/** Counts the shifts whose figures a migration has cleared. */
export async function countUncountedShifts(db: Database): Promise<void> {
  const due = await queryRows<{ id: string }>(
    db,
    sql`select distinct company_id as id from ${shifts} where ${IS_UNCOUNTED}`,
  );
  for (const { id: companyId } of due) {
    await withCompanyLock(db, { companyId, changes: 1 }, async (tx, { lastChange }) => {
      const uncounted = await queryRows<{ shift: CountedShift }>(
        tx,
        sql`select ${COUNTED_JSON} as shift from ${shifts} where company_id = ${companyId} and ${IS_UNCOUNTED}`,
      );
      const recounted = await recountAround(
        tx,
        companyId,
        new Map(),
        uncounted.map(({ shift }) => shift),
      );
      await tx.execute(sql`with ${storeRecounts(companyId, [...recounted.values()], lastChange)} select`);
    });
  }
}
