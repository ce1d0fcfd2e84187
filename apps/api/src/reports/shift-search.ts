import { addWorked, type ShiftRow, type ShiftsPage, type shiftsQuerySchema } from '@earthworks/shared';
import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Member } from '../auth/caller';
import type { Database } from '../db/database';
import { shifts } from '../db/schema';
import { IS_OVERLAPPING, matching } from './entry-filter';
import { searchPage } from './search-page';

export type ShiftSearch = z.output<typeof shiftsQuerySchema>;

export async function searchShifts(db: Database, member: Member, query: ShiftSearch): Promise<ShiftsPage> {
  const { rows, sums, end } = await searchPage<ShiftRow, ShiftsPage['totals']>(db, {
    ...query,
    matches: await matching(db, 'shift', member, query),
    extras: sql`${IS_OVERLAPPING} as overlapping`,
    sums: (where) => sql`
        select coalesce(sum(hours), 0) as hours, coalesce(sum(minutes), 0) as minutes, count(*) as count
        from ${shifts} where ${where}`,
  });
  const count = sums.reduce((total, sum) => total + sum.count, 0);
  return { shifts: rows, totals: { ...addWorked(sums), count }, ...end };
}
