import { addDays, hasRole, startOfDay, type Records } from '@earthworks/shared';
import { sql, type SQL } from 'drizzle-orm';
import type { Member } from '../auth/caller';
import type { Database } from '../db/database';
import { readRecords } from '../db/record-tables';
import { loads, shifts } from '../db/schema';
import { notFound } from '../http/api-error';

export type EntryEntity = 'shift' | 'load';

/** A shift belongs to the day of its start, and a load to the day of its own time. */
export const TIME_COLUMNS = { shift: shifts.startAt, load: loads.at } as const;

const ID_COLUMNS = {
  siteId: 'site_id',
  userId: 'user_id',
  vehicleId: 'vehicle_id',
  materialId: 'material_id',
  shiftId: 'shift_id',
} as const;

type EntryFilters = Partial<Record<'from' | 'to' | keyof typeof ID_COLUMNS, string>>;

const seesEveryone = ({ user }: Member): boolean => hasRole(user.role, 'foreman');

/** The shifts or loads that match, of those that this member may see. */
export function matching(entity: EntryEntity, member: Member, filters: EntryFilters): SQL {
  const { company, user } = member;
  const time = TIME_COLUMNS[entity];
  const conditions = [sql`company_id = ${company.id} and not deleted`];
  if (!seesEveryone(member)) conditions.push(sql`user_id = ${user.id}`);
  if (filters.from) conditions.push(sql`${time} >= ${startOfDay(filters.from, company.timeZone)}`);
  if (filters.to) conditions.push(sql`${time} < ${startOfDay(addDays(filters.to, 1), company.timeZone)}`);
  for (const [filter, column] of Object.entries(ID_COLUMNS)) {
    const id = filters[filter as keyof typeof ID_COLUMNS];
    if (id) conditions.push(sql`${sql.identifier(column)} = ${id}`);
  }
  return sql.join(conditions, sql` and `);
}

export async function readEntry<E extends EntryEntity>(
  db: Database,
  entity: E,
  member: Member,
  id: string,
): Promise<Records[E]> {
  const [entry] = await readRecords(db, entity, member.company.id, [id]);
  if (!entry || entry.deleted || (!seesEveryone(member) && entry.userId !== member.user.id))
    throw notFound(entity);
  return entry;
}
