import {
  dayOf,
  nameOrder,
  totalsByUnit,
  type DayRange,
  type Grouping,
  type LoadGroup,
  type LoadsPage,
  type loadsQuerySchema,
  type Records,
  type Total,
} from '@earthworks/shared';
import { eq, max, min, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { Member } from '../auth/caller';
import { onlyRow, type Database } from '../db/database';
import { loads } from '../db/schema';
import { matching } from './entry-filter';
import { groupBy } from './group-by';
import { readNames } from './names';
import { periodsOf } from './periods';
import { searchPage } from './search-page';

export type LoadSearch = z.output<typeof loadsQuerySchema>;

const GROUP_KEYS: Record<Exclude<Grouping, 'day'>, SQL> = {
  site: sql`site_id`,
  person: sql`user_id`,
  vehicle: sql`vehicle_id`,
  material: sql`material_id`,
};

async function readPage<Key>(
  db: Database,
  member: Member,
  query: LoadSearch,
  key: SQL,
): Promise<{ page: Omit<LoadsPage, 'groups'>; groups: [Key, Total[]][] }> {
  const { rows, sums, end } = await searchPage<Records['load'], Total & { key: Key }>(db, {
    ...query,
    matches: await matching(db, 'load', member, query),
    sums: (where) => sql`select ${key} as key, unit, sum(quantity) as quantity, count(*) as count
        from ${loads} where ${where} group by 1, 2`,
  });
  const zero = { unit: member.company.defaultUnit, quantity: 0, count: 0 };
  return {
    page: { loads: rows, totals: sums.length > 0 ? totalsByUnit(sums) : [zero], ...end },
    groups: [...groupBy(sums, (sum) => sum.key)],
  };
}

/** The query's days, with a missing end taken from the company's loads. */
async function daysCovered(db: Database, { company }: Member, { from, to }: LoadSearch): Promise<DayRange> {
  if (from && to) return { from, to };
  const { first, last } = onlyRow(
    await db
      .select({ first: min(loads.at), last: max(loads.at) })
      .from(loads)
      .where(eq(loads.companyId, company.id)),
  );
  const dayAt = (time: string | null): string => dayOf(time ?? Date.now(), company.timeZone);
  return { from: from ?? dayAt(first), to: to ?? dayAt(last) };
}

async function searchByDay(db: Database, member: Member, query: LoadSearch): Promise<LoadsPage> {
  const range = await daysCovered(db, member, query);
  const days = await periodsOf(range, 'day', member.company.timeZone);
  const { page, groups } = await readPage<number>(
    db,
    member,
    { ...query, ...range },
    days.numberOf(loads.at),
  );
  const toGroup = ([number, sums]: [number, Total[]]): LoadGroup => {
    const { period } = days.numbered(number);
    return { key: period, label: period, totals: totalsByUnit(sums) };
  };
  return { ...page, groups: groups.sort(([a], [b]) => b - a).map(toGroup) };
}

export async function searchLoads(db: Database, member: Member, query: LoadSearch): Promise<LoadsPage> {
  const grouping = query.groupBy;
  if (grouping === 'day') return searchByDay(db, member, query);
  if (!grouping) return { ...(await readPage(db, member, query, sql`null::int`)).page, groups: [] };

  const { page, groups } = await readPage<string>(db, member, query, GROUP_KEYS[grouping]);
  const labelOf = (await readNames(db, member.company.id))[grouping];
  const order = nameOrder(query.lang);
  const named = groups.map(([key, sums]) => ({ key, label: labelOf(key), totals: totalsByUnit(sums) }));
  return { ...page, groups: named.sort((a, b) => order(a.label, b.label) || order(a.key, b.key)) };
}
