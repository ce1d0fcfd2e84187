import {
  MAX_SHIFT_HOURS,
  type Records,
  type ShiftRow,
  type ShiftsPage,
  type shiftsQuerySchema,
} from '@earthworks/shared';
import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Member } from '../auth/caller';
import { queryRows, type Database } from '../db/database';
import { RECORD_JSON } from '../db/record-tables';
import { matching } from './entry-filter';
import { cutPage, pageRows } from './search-page';

export type ShiftSearch = z.output<typeof shiftsQuerySchema>;

const LONGEST = sql.raw(`interval '${MAX_SHIFT_HOURS} hours'`);

/** Whether the current row of `shifts` overlaps another of its person's. An open one may last as long as any. */
export const IS_OVERLAPPING = sql`exists (
  select from shifts other
  where other.user_id = shifts.user_id and other.id <> shifts.id and not other.deleted
    and other.start_at > shifts.start_at - ${LONGEST}
    and other.start_at < coalesce(shifts.end_at, shifts.start_at + ${LONGEST})
    and (other.end_at is null or other.end_at > shifts.start_at))`;

export async function searchShifts(db: Database, member: Member, query: ShiftSearch): Promise<ShiftsPage> {
  const rows = await queryRows<{ record: Records['shift'] } & Omit<ShiftRow, keyof Records['shift']>>(
    db,
    sql`select ${RECORD_JSON.shift} as record, hours, minutes, ${IS_OVERLAPPING} as overlapping
      from ${pageRows('shift', matching('shift', member, query), query)}`,
  );
  const found = rows.map(({ record, ...added }) => ({ ...record, ...added }));
  const { page, ...end } = cutPage('shift', found, query);
  return { shifts: page, ...end };
}
