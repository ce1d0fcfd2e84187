import { needsPoint, routeEndOf, type PolicyHistory, type RecordMaps } from '@earthworks/shared';
import { sql } from 'drizzle-orm';
import { queryRows, type Database } from '../db/database';
import { points } from '../db/schema';

/** Marks those of the changed shifts that were to be tracked and close with no point, and gives their ids. */
export async function markShiftsWithoutPoints(
  tx: Database,
  company: PolicyHistory & { id: string },
  changed: RecordMaps['shift'],
): Promise<Set<string>> {
  const spans = [...changed.values()]
    .filter((shift) => needsPoint(shift, company))
    .map(({ id, startAt, endAt }) => ({ id, since: startAt, until: routeEndOf(endAt ?? startAt) }));
  if (spans.length === 0) return new Set();

  const bare = await queryRows<{ id: string }>(
    tx,
    sql`select id from json_to_recordset(${JSON.stringify(spans)}::json) as span(id uuid, since timestamptz, until timestamptz)
      where not exists (select from ${points} where shift_id = span.id and company_id = ${company.id}
        and at >= span.since and at < span.until offset 0)`,
  );
  const ids = new Set(bare.map(({ id }) => id));
  for (const shift of changed.values()) {
    if (ids.has(shift.id)) changed.set(shift.id, { ...shift, noTracking: true });
  }
  return ids;
}
