import { sql, type SQL } from 'drizzle-orm';
import { isEmbedded, queryRow, queryRows, type Database } from './database';
import { companies, loads, shifts, writeLog } from './schema';
import { letRequestsIn } from './take-turns';

// The embedded database runs one statement at a time, in the server's own thread, so a report over
// years of entries would keep every phone waiting. It is read in short slices of time instead.

export interface EntryRange {
  entity: 'load' | 'shift';
  companyId: string;
  from?: string;
  /** Exclusive. */
  until?: string;
}

type ReadSlice<Part> = (db: Database, within: SQL) => Promise<Part>;

interface TimeSlice {
  from: string;
  /** A condition on the entry's time. */
  within: SQL;
}

type Slice<Part> = TimeSlice & { part: Part };

const SOURCES = {
  load: { table: loads, time: loads.at, field: 'at', rowsPerSlice: 20_000 },
  shift: { table: shifts, time: shifts.startAt, field: 'startAt', rowsPerSlice: 2_000 },
} as const;

/** As many slices as may be read again without a pause. */
const LAST_ROUND_SLICES = 2;
const MAX_ROUNDS = 10;

const entriesOf = ({ entity, companyId }: EntryRange): SQL =>
  sql`${SOURCES[entity].table} where company_id = ${companyId}`;

function between({ entity }: EntryRange, from = '-infinity', until = 'infinity'): TimeSlice {
  const { time } = SOURCES[entity];
  return { from, within: sql`(${time} >= ${from} and ${time} < ${until})` };
}

/** Where the slice that starts at `from` ends, unless it is the last. Entries of one instant stay together. */
async function endOfSlice(db: Database, range: EntryRange, from?: string): Promise<string | undefined> {
  const { time, rowsPerSlice } = SOURCES[range.entity];
  const [next] = await queryRows<{ end: string }>(
    db,
    sql`select at::text as end from (
      select ${time} as at from ${entriesOf(range)} and ${time} > ${from ?? '-infinity'}
        and ${time} < ${range.until ?? 'infinity'} order by 1 offset ${rowsPerSlice} limit 1) next`,
  );
  return next?.end;
}

/** Slices that together cover the range, oldest first, with a pause after each. */
export async function* timeSlices(db: Database, range: EntryRange): AsyncGenerator<TimeSlice> {
  if (!isEmbedded(db)) {
    yield between(range, range.from, range.until);
    return;
  }
  for (let { from } = range; ;) {
    const end = await endOfSlice(db, range, from);
    yield between(range, from, end ?? range.until);
    if (!end) return;
    from = end;
    await letRequestsIn();
  }
}

async function lastChange(db: Database, { companyId }: EntryRange): Promise<number> {
  const query = sql`select last_change::float8 as change from ${companies} where id = ${companyId}`;
  return (await queryRow<{ change: number }>(db, query)).change;
}

/** The slices that an entry has entered, left or been edited in since that change. The log knows where it has been. */
async function staleSlices<Part>(
  tx: Database,
  range: EntryRange,
  slices: Slice<Part>[],
  since: number,
): Promise<Slice<Part>[]> {
  const { time, field } = SOURCES[range.entity];
  const starts = slices.map(({ from }) => from);
  const touched = await queryRows<{ place: number }>(
    tx,
    sql`select distinct width_bucket(moment, ${sql.param(starts)}::timestamptz[]) as place
      from (select id, ${time} as at from ${entriesOf(range)} and change > ${since}) changed,
        unnest(changed.at || array(
          select (earlier -> 'record' ->> ${field}::text)::timestamptz from ${writeLog}
          where record_id = changed.id and earlier is not null
            and company_id = ${range.companyId} and entity = ${range.entity})) moment
      where moment < ${range.until ?? 'infinity'}`,
  );
  return slices.filter((_, index) => touched.some(({ place }) => place === index + 1));
}

/**
 * Calls `read` for each slice of the range, with a condition to add to its query, and gives the
 * parts oldest first. They are of one moment: a slice that changes meanwhile is read again, so an
 * entry that is moved to another day counts once. PostgreSQL gets the range in one piece.
 */
export async function readInSlices<Part>(
  db: Database,
  range: EntryRange,
  read: ReadSlice<Part>,
): Promise<Part[]> {
  if (!isEmbedded(db)) return [await read(db, sql`true`)];
  if (!(await endOfSlice(db, range, range.from)))
    return [await read(db, between(range, range.from, range.until).within)];

  let since = await lastChange(db, range);
  const slices: Slice<Part>[] = [];
  for await (const slice of timeSlices(db, range))
    slices.push({ ...slice, part: await read(db, slice.within) });
  const refresh = async (tx: Database, slice: Slice<Part>): Promise<Part> =>
    (slice.part = await read(tx, slice.within));

  for (let round = 1; ; round++) {
    await letRequestsIn();
    const left = await db.transaction(async (tx) => {
      const stale = await staleSlices(tx, range, slices, since);
      since = await lastChange(tx, range);
      if (stale.length > LAST_ROUND_SLICES && round < MAX_ROUNDS) return stale;
      for (const slice of stale) await refresh(tx, slice);
      return [];
    });
    if (left.length === 0) return slices.map(({ part }) => part);
    for (const slice of left) {
      await letRequestsIn();
      await refresh(db, slice);
    }
  }
}
