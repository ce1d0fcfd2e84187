import {
  addDays,
  maySee,
  nameKey,
  NO_VEHICLE,
  seesEveryone,
  startOfDay,
  type EntryEntity,
  type LoadFilters,
  type Records,
  type ShiftFilters,
} from '@earthworks/shared';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Member } from '../auth/caller';
import type { Database } from '../db/database';
import { LONGEST_SHIFT, readRecords } from '../db/record-tables';
import { loads, shifts, sites } from '../db/schema';
import { readInSlices, type EntryRange } from '../db/slices';
import { notFound } from '../http/api-error';
import { textPattern } from './text-pattern';

type EntryFilters = LoadFilters & ShiftFilters;

/** A shift belongs to the day of its start, and a load to the day of its own time. */
export const TIME_COLUMNS = { shift: shifts.startAt, load: loads.at } as const;

/** The shared `overlaps`, for the current row of `shifts` against the rest of its person's. */
export const IS_OVERLAPPING = sql`exists (
  select from (
    select * from shifts other where other.user_id = shifts.user_id
      and other.start_at > shifts.start_at - ${LONGEST_SHIFT}
      and other.start_at < coalesce(shifts.end_at, shifts.start_at + ${LONGEST_SHIFT}) offset 0) other
  where other.company_id = shifts.company_id and other.id <> shifts.id and not other.deleted
    and (other.end_at is null or other.end_at > shifts.start_at))`;

const CONDITIONS: Record<Exclude<keyof EntryFilters, 'from' | 'to' | 'customer'>, (value: string) => SQL> = {
  siteId: (id) => sql`site_id = ${id}`,
  userId: (id) => sql`user_id = ${id}`,
  vehicleId: (id) => (id === NO_VEHICLE ? sql`vehicle_id is null` : sql`vehicle_id = ${id}`),
  materialId: (id) => sql`material_id = ${id}`,
  otherSiteId: (id) => sql`other_site_id = ${id}`,
  shiftId: (id) => sql`shift_id = ${id}`,
  direction: (direction) => sql`direction = ${direction}`,
  unit: (unit) => sql`unit = ${unit}`,
  mark: (mark) => (mark === 'open' ? sql`state = 'open'` : IS_OVERLAPPING),
  text(text) {
    const pattern = textPattern(text);
    return sql`(ticket ~ ${pattern} or (note <> '' and note ~ ${pattern}))`;
  },
};

/** A customer is typed anew for each site, and a site that spells it another way belongs on the same invoice. */
async function isForCustomer(db: Database, companyId: string, customer: string): Promise<SQL> {
  const all = await db
    .select({ id: sites.id, customerName: sites.customerName })
    .from(sites)
    .where(eq(sites.companyId, companyId));
  const key = nameKey(customer);
  const ids = all.flatMap(({ id, customerName }) =>
    customerName && nameKey(customerName) === key ? id : [],
  );
  return sql`site_id = any(${sql.param(ids)}::uuid[])`;
}

/** The shifts or loads that a report is about. */
export interface Matches extends EntryRange {
  where: SQL;
  /** Few enough for one statement, whatever the dates. */
  isFew: boolean;
}

/** Those that pass the filters, of those that this member may see. */
export async function matching(
  db: Database,
  entity: EntryEntity,
  { company, user }: Member,
  filters: EntryFilters,
): Promise<Matches> {
  const time = TIME_COLUMNS[entity];
  const from = filters.from && startOfDay(filters.from, company.timeZone);
  const until = filters.to && startOfDay(addDays(filters.to, 1), company.timeZone);
  const conditions = [sql`company_id = ${company.id} and not deleted`];
  if (!seesEveryone(user)) conditions.push(sql`user_id = ${user.id}`);
  if (from) conditions.push(sql`${time} >= ${from}`);
  if (until) conditions.push(sql`${time} < ${until}`);
  if (filters.customer) conditions.push(await isForCustomer(db, company.id, filters.customer));
  for (const [filter, condition] of Object.entries(CONDITIONS)) {
    const value = filters[filter as keyof typeof CONDITIONS];
    if (value) conditions.push(condition(value));
  }
  const isFew = filters.shiftId !== undefined || filters.mark === 'open';
  return { entity, companyId: company.id, from, until, where: sql.join(conditions, sql` and `), isFew };
}

/** Runs a query over the matches in short statements, and gives their results oldest first. */
export async function readMatches<Part>(
  db: Database,
  matches: Matches,
  read: (db: Database, where: SQL) => Promise<Part>,
): Promise<Part[]> {
  if (matches.isFew) return [await read(db, matches.where)];
  return readInSlices(db, matches, (tx, within) => read(tx, sql`${matches.where} and ${within}`));
}

export async function readEntry<E extends EntryEntity>(
  db: Database,
  entity: E,
  { company, user }: Member,
  id: string,
): Promise<Records[E]> {
  const [entry] = await readRecords(db, entity, company.id, [id]);
  if (!entry || !maySee(user, entry)) throw notFound(entity);
  return entry;
}
