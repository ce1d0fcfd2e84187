import {
  totalsByUnit,
  UNITS,
  type ContractRow,
  type HoursRow,
  type MaterialTotal,
  type Summary,
  type summaryQuerySchema,
  type Worked,
} from '@earthworks/shared';
import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Member } from '../auth/caller';
import { queryRow, type Database } from '../db/database';
import { jsonRows } from '../db/json-rows';
import { loads, shifts } from '../db/schema';
import { matching } from './entry-filter';
import { groupBy } from './group-by';
import { compareNames, readNames, type Names } from './names';
import { periodsOf, type Periods } from './periods';
import { IS_OVERLAPPING } from './shift-search';

export type SummaryRequest = z.output<typeof summaryQuerySchema>;

/** A row of the summary: a numbered period, and a person or a site. */
interface Cell {
  period: number;
  id: string;
}

interface Sums extends Omit<Summary, 'rows'> {
  worked: (Cell & Worked)[];
  hauled: (Cell & MaterialTotal)[];
}

/** One statement, so that hours, loads and counts are of the same moment. */
function readSums(db: Database, member: Member, query: SummaryRequest, periods: Periods): Promise<Sums> {
  const isContract = query.mode === 'contract';
  const shiftsInRange = sql`${shifts} where ${matching('shift', member, query)}`;
  const worked = sql`
    select ${periods.numberOf(shifts.startAt)} as period, ${isContract ? shifts.siteId : shifts.userId} as id,
      sum(hours) as hours, sum(minutes) as minutes
    from ${shiftsInRange} and state = 'closed' group by 1, 2`;
  const hauled = sql`
    select ${periods.numberOf(loads.at)} as period, site_id as id, material_id as "materialId", direction, unit,
      sum(quantity) as quantity, count(*) as count
    from ${loads} where ${matching('load', member, query)} group by 1, 2, 3, 4, 5`;
  return queryRow(
    db,
    sql`select ${jsonRows(worked)} as worked, ${isContract ? jsonRows(hauled) : sql`'[]'::json`} as hauled,
      count(*) filter (where state = 'open')::int as "openShifts",
      count(*) filter (where ${IS_OVERLAPPING})::int as "overlappingShifts"
    from ${shiftsInRange}`,
  );
}

const byPeriodAnd =
  (nameOf: (id: string) => string) =>
  (a: Cell, b: Cell): number =>
    a.period - b.period || compareNames(nameOf(a.id), nameOf(b.id)) || a.id.localeCompare(b.id);

function hoursRows({ worked }: Sums, periods: Periods, names: Names): HoursRow[] {
  return worked.sort(byPeriodAnd(names.person)).map(({ period, id, hours, minutes }) => ({
    period: periods.labelOf(period),
    userId: id,
    displayName: names.person(id),
    hours,
    minutes,
  }));
}

function materialLines(hauled: Sums['hauled'], names: Names): ContractRow['materials'] {
  return hauled
    .map(({ materialId, direction, unit, quantity, count }) => {
      return { materialId, materialName: names.material(materialId), direction, unit, quantity, count };
    })
    .sort(
      (a, b) =>
        compareNames(a.materialName, b.materialName) ||
        a.direction.localeCompare(b.direction) ||
        UNITS.indexOf(a.unit) - UNITS.indexOf(b.unit),
    );
}

function contractRows({ worked, hauled }: Sums, periods: Periods, names: Names): ContractRow[] {
  const order = byPeriodAnd(names.site);
  const cells = groupBy([...worked, ...hauled], ({ period, id }) => `${period} ${id}`);
  return [...cells.values()]
    .sort(([a], [b]) => order(a, b))
    .map((sums) => {
      const [{ period, id }] = sums;
      const time = sums.find((sum) => 'hours' in sum);
      const amounts = sums.filter((sum) => 'unit' in sum);
      return {
        period: periods.labelOf(period),
        siteId: id,
        siteName: names.site(id),
        customerName: names.customer(id),
        hours: time?.hours ?? 0,
        minutes: time?.minutes ?? 0,
        totals: totalsByUnit(amounts),
        materials: materialLines(amounts, names),
      };
    });
}

export async function summarise(db: Database, member: Member, query: SummaryRequest): Promise<Summary> {
  const periods = periodsOf(query, query.period, member.company.timeZone);
  const sums = await readSums(db, member, query, periods);
  const names = await readNames(db, member.company.id);
  const rows = (query.mode === 'contract' ? contractRows : hoursRows)(sums, periods, names);
  return { rows, openShifts: sums.openShifts, overlappingShifts: sums.overlappingShifts };
}
