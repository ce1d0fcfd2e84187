import { sql, type SQL } from 'drizzle-orm';
import { isEmbedded, queryRow, queryRows, type Database } from './database';
import { companies, loads, shifts } from './schema';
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

interface Slice<Part> {
  within: SQL;
  part: Part;
  /** Hashes of the ids that it held when it was read. A chance match only costs another reading. */
  held: string;
}

const SOURCES = {
  load: { table: loads, time: loads.at, rowsPerSlice: 10_000 },
  shift: { table: shifts, time: shifts.startAt, rowsPerSlice: 2_000 },
} as const;

/** As many slices as may be read again without a pause. */
const LAST_ROUND_SLICES = 2;
const MAX_ROUNDS = 10;

const entriesOf = ({ entity, companyId }: EntryRange): SQL =>
  sql`${SOURCES[entity].table} where company_id = ${companyId}`;

function between({ entity }: EntryRange, from: string | undefined, until: string | undefined): SQL {
  const { time } = SOURCES[entity];
  return sql`(${time} >= ${from ?? '-infinity'} and ${time} < ${until ?? 'infinity'})`;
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

/** Conditions on the entry's time that together cover the range, oldest first, with a pause after each. */
export async function* timeSlices(db: Database, range: EntryRange): AsyncGenerator<SQL> {
  if (!isEmbedded(db)) {
    yield sql`true`;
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

async function readSlice<Part>(
  tx: Database,
  range: EntryRange,
  within: SQL,
  read: ReadSlice<Part>,
): Promise<Slice<Part>> {
  const { held } = await queryRow<{ held: string }>(
    tx,
    sql`select coalesce(string_agg(uuid_hash(id)::text, ' '), '') as held from ${entriesOf(range)} and ${within}`,
  );
  return { within, held, part: await read(tx, within) };
}

async function lastChange(db: Database, { companyId }: EntryRange): Promise<number> {
  const query = sql`select last_change::float8 as change from ${companies} where id = ${companyId}`;
  return (await queryRow<{ change: number }>(db, query)).change;
}

/** The slices that an entry has entered, left or been edited in since that change. */
async function staleSlices<Part>(
  tx: Database,
  range: EntryRange,
  slices: Slice<Part>[],
  since: number,
): Promise<Slice<Part>[]> {
  const places = slices.map(({ within }, index) => sql`when ${within} then ${index}::int`);
  const changed = await queryRows<{ hash: string | null; place: number | null }>(
    tx,
    sql`select distinct case when edited_by is not null then uuid_hash(id)::text end as hash,
        case ${sql.join(places, sql` `)} end as place
      from ${entriesOf(range)} and change > ${since}`,
  );
  return slices.filter(({ held }, index) =>
    changed.some(({ hash, place }) => place === index || (hash !== null && held.includes(hash))),
  );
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
    return [await read(db, between(range, range.from, range.until))];

  let since = await lastChange(db, range);
  const slices: Slice<Part>[] = [];
  for await (const within of timeSlices(db, range)) {
    slices.push(await db.transaction((tx) => readSlice(tx, range, within, read)));
  }
  const refresh = async (tx: Database, slice: Slice<Part>): Promise<unknown> =>
    Object.assign(slice, await readSlice(tx, range, slice.within, read));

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
      await db.transaction((tx) => refresh(tx, slice));
    }
  }
}
