import type { MaterialTotal, Summary, summaryQuerySchema, Worked } from '@earthworks/shared';
import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Member } from '../auth/caller';
import { queryRow, type Database } from '../db/database';
import { jsonRows, readByField } from '../db/json-rows';
import { loads, shifts } from '../db/schema';
import { inPieces } from '../db/take-turns';
import { IS_OVERLAPPING, matching, readMatches } from './entry-filter';
import type { Periods } from './periods';

const SUMS_BETWEEN_PAUSES = 10_000;

const HAULED_FIELDS = {
  period: sql`period`,
  id: sql`site_id`,
  materialId: sql`material_id`,
  direction: sql`direction`,
  unit: sql`unit`,
  quantity: sql`quantity`,
  count: sql`count`,
};

export type SummaryRequest = z.output<typeof summaryQuerySchema>;

/** What a row of the summary is made from: a numbered period, and a person or a site. */
export interface Cell {
  period: number;
  id: string;
  worked: (Worked & { vehicleId: string | null })[];
  hauled: MaterialTotal[];
}

type Warnings = Omit<Summary, 'rows'>;
type Sums<Kind extends 'worked' | 'hauled'> = (Pick<Cell, 'period' | 'id'> & Cell[Kind][number])[];

export async function readSums(
  db: Database,
  member: Member,
  query: SummaryRequest,
  periods: Periods,
): Promise<Warnings & { cells: Cell[] }> {
  const isContract = query.mode === 'contract';
  const cells = new Map<string, Cell>();
  function cellOf({ period, id }: Pick<Cell, 'period' | 'id'>): Cell {
    const key = `${period} ${id}`;
    const cell = cells.get(key) ?? { period, id, worked: [], hauled: [] };
    cells.set(key, cell);
    return cell;
  }

  const shiftParts = await readMatches(db, await matching(db, 'shift', member, query), (tx, where) => {
    const worked = sql`
      select ${periods.numberOf(shifts.startAt)} as period, ${isContract ? shifts.siteId : shifts.userId} as id,
        ${isContract ? shifts.vehicleId : sql`null::uuid`} as "vehicleId", sum(hours) as hours, sum(minutes) as minutes
      from ${shifts} where ${where} and state = 'closed' group by 1, 2, 3`;
    return queryRow<Warnings & { worked: Sums<'worked'> }>(
      tx,
      sql`select ${jsonRows(worked)} as worked,
        count(*) filter (where state = 'open')::int as "openShifts",
        count(*) filter (where ${IS_OVERLAPPING})::int as "overlappingShifts"
      from ${shifts} where ${where}`,
    );
  });
  for (const { worked } of shiftParts) for (const sum of worked) cellOf(sum).worked.push(sum);

  if (isContract) {
    const loadParts = await readMatches(db, await matching(db, 'load', member, query), (tx, where) =>
      readByField<Sums<'hauled'>[number]>(
        tx,
        HAULED_FIELDS,
        sql`(select ${periods.numberOf(loads.at)} as period, site_id, material_id, direction, unit,
            sum(quantity) as quantity, count(*) as count
          from ${loads} where ${where} group by 1, 2, 3, 4, 5) hauled`,
      ),
    );
    for await (const sums of inPieces(loadParts.flat(), SUMS_BETWEEN_PAUSES))
      for (const sum of sums) cellOf(sum).hauled.push(sum);
  }

  const count = (warning: keyof Warnings): number => shiftParts.reduce((sum, part) => sum + part[warning], 0);
  return {
    cells: [...cells.values()],
    openShifts: count('openShifts'),
    overlappingShifts: count('overlappingShifts'),
  };
}
