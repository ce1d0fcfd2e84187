import {
  dayOf,
  totalsByUnit,
  type DayRange,
  type Grouping,
  type LoadGroup,
  type LoadsPage,
  type loadsQuerySchema,
  type Records,
  type Total,
} from '@earthworks/shared';
import { max, min, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { Member } from '../auth/caller';
import { onlyRow, queryRow, type Database } from '../db/database';
import { jsonRows, jsonValues } from '../db/json-rows';
import { RECORD_JSON } from '../db/record-tables';
import { loads } from '../db/schema';
import { matching } from './entry-filter';
import { groupBy } from './group-by';
import { compareNames, readNames } from './names';
import { periodsOf } from './periods';
import { cutPage, pageRows } from './search-page';

export type LoadSearch = z.output<typeof loadsQuerySchema>;

type Sum<Key> = Total & { key: Key };

const GROUP_KEYS: Record<Exclude<Grouping, 'day'>, SQL> = {
  site: sql`site_id`,
  person: sql`user_id`,
  vehicle: sql`vehicle_id`,
  material: sql`material_id`,
};

/** One statement, so that the page and its totals are of the same moment. */
async function readPage<Key>(
  db: Database,
  member: Member,
  query: LoadSearch,
  key: SQL,
): Promise<{ page: Omit<LoadsPage, 'groups'>; groups: [Key, Sum<Key>[]][] }> {
  const where = matching('load', member, query);
  const { found, sums } = await queryRow<{ found: Records['load'][]; sums: Sum<Key>[] }>(
    db,
    sql`select
      ${jsonValues(sql`select ${RECORD_JSON.load} from ${pageRows('load', where, query)}`)} as found,
      ${jsonRows(sql`select ${key} as key, unit, sum(quantity) as quantity, count(*) as count
        from ${loads} where ${where} group by 1, 2`)} as sums`,
  );
  const { page, ...end } = cutPage('load', found, query);
  const zero = { unit: member.company.defaultUnit, quantity: 0, count: 0 };
  return {
    page: { loads: page, totals: sums.length > 0 ? totalsByUnit(sums) : [zero], ...end },
    groups: [...groupBy(sums, (sum) => sum.key)],
  };
}

/** The query's days, with a missing end taken from the loads that match. */
async function daysCovered(db: Database, member: Member, query: LoadSearch): Promise<DayRange> {
  const { from, to } = query;
  if (from && to) return { from, to };
  const { first, last } = onlyRow(
    await db
      .select({ first: min(loads.at), last: max(loads.at) })
      .from(loads)
      .where(matching('load', member, query)),
  );
  const dayAt = (time: string | null): string =>
    time ? dayOf(time, member.company.timeZone) : (from ?? to ?? dayOf(Date.now(), member.company.timeZone));
  return { from: dayAt(first), to: dayAt(last) };
}

async function searchByDay(db: Database, member: Member, query: LoadSearch): Promise<LoadsPage> {
  const range = await daysCovered(db, member, query);
  const days = periodsOf(range, 'day', member.company.timeZone);
  const { page, groups } = await readPage<number>(
    db,
    member,
    { ...query, ...range },
    days.numberOf(loads.at),
  );
  const toGroup = ([number, sums]: [number, Total[]]): LoadGroup => {
    const day = days.labelOf(number);
    return { key: day, label: day, totals: totalsByUnit(sums) };
  };
  return { ...page, groups: groups.sort(([a], [b]) => b - a).map(toGroup) };
}

export async function searchLoads(db: Database, member: Member, query: LoadSearch): Promise<LoadsPage> {
  const grouping = query.groupBy;
  if (grouping === 'day') return searchByDay(db, member, query);
  if (!grouping) return { ...(await readPage(db, member, query, sql`null::int`)).page, groups: [] };

  const { page, groups } = await readPage<string>(db, member, query, GROUP_KEYS[grouping]);
  const nameOf = (await readNames(db, member.company.id))[grouping];
  const named = groups.map(([key, sums]) => ({ key, label: nameOf(key), totals: totalsByUnit(sums) }));
  return { ...page, groups: named.sort((a, b) => compareNames(a.label, b.label)) };
}
