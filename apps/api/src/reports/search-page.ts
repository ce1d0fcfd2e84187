import { idSchema, instantSchema, timeOf, type Load, type Shift } from '@earthworks/shared';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { queryRow, type Database } from '../db/database';
import { jsonRows } from '../db/json-rows';
import { RECORD_JSON, RECORD_TABLES } from '../db/record-tables';
import { letRequestsIn } from '../db/take-turns';
import { decodeCursor, encodeCursor } from '../http/cursor';
import { readMatches, TIME_COLUMNS, type Matches } from './entry-filter';

interface Search {
  matches: Matches;
  cursor?: string;
  limit: number;
  /** A query that adds up the matches that it is given, into any number of rows. */
  sums: (where: SQL) => SQL;
  /** Select-list items that are added to each record. */
  extras?: SQL;
}

interface Found<Row, Sum> {
  rows: Row[];
  /** Several may have the same key, and are for the caller to add. */
  sums: Sum[];
  end: { cursor: string | null; hasMore: boolean };
}

/** A page of the matches, newest first, and their sums. */
export async function searchPage<Row extends Shift | Load, Sum extends { count: number }>(
  db: Database,
  { matches, cursor, limit, sums, extras }: Search,
): Promise<Found<Row, Sum>> {
  const { entity } = matches;
  const [table, time] = [RECORD_TABLES[entity], TIME_COLUMNS[entity]];
  const last = cursor && decodeCursor(cursor, z.tuple([z.literal(entity), instantSchema, idSchema]));
  const isOlder = last ? sql`${time} <= ${last[1]} and (${time} < ${last[1]} or id < ${last[2]})` : sql`true`;
  const newestFirst = sql`order by ${time} desc, id desc`;

  const parts = await readMatches(db, matches, async (tx, where) => ({
    where,
    ...(await queryRow<{ sums: Sum[] }>(tx, sql`select ${jsonRows(sums(where))} as sums`)),
  }));

  // One row more than the page holds tells whether there is another.
  const rows: Row[] = [];
  for (const [index, { where }] of parts
    .filter((part) => part.sums.some(({ count }) => count > 0))
    .reverse()
    .entries()) {
    if (rows.length > limit) break;
    if (index > 0) await letRequestsIn();
    const query = sql`select ${RECORD_JSON[entity]} as record ${extras && sql`, ${extras}`} from (
      select * from ${table} where ${where} and ${isOlder} ${newestFirst} limit ${limit + 1 - rows.length}
    ) as ${table} ${newestFirst}`;
    const { found } = await queryRow<{ found: { record: Row }[] }>(
      db,
      sql`select ${jsonRows(query)} as found`,
    );
    rows.push(...found.map(({ record, ...added }) => ({ ...record, ...added })));
  }

  const page = rows.slice(0, limit);
  const final = page.at(-1);
  return {
    rows: page,
    sums: parts.flatMap((part) => part.sums),
    end: {
      cursor: final ? encodeCursor([entity, timeOf(entity, final), final.id]) : null,
      hasMore: rows.length > limit,
    },
  };
}
