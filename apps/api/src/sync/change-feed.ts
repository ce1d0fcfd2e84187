import {
  idSchema,
  instantSchema,
  type Change,
  type ChangesPage,
  type Entity,
  type pageQuerySchema,
} from '@earthworks/shared';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { queryRow, queryRows, type Database } from '../db/database';
import { RECORD_JSON, RECORD_TABLES } from '../db/record-tables';
import { companies, feedMarks } from '../db/schema';
import { decodeCursor, encodeCursor } from '../http/cursor';

export type FeedQuery = z.output<typeof pageQuerySchema>;

interface FeedSource {
  entity: Entity;
  where?: SQL;
  /** Which of the records that existed when the feed began are sent. Without it, all are. */
  backlog?: (floor: string) => SQL;
}

export interface Feed {
  companyId: string;
  /** Ties a cursor to one feed and reader. */
  name: string;
  sources: FeedSource[];
  /** For `backlog`, should the feed begin now. */
  floor?: string;
}

const changeNumber = z.int().nonnegative();
const positionSchema = z.object({
  after: changeNumber,
  beganAt: changeNumber,
  floor: instantSchema.optional(),
});
/** The head of the feed when a cursor was given, and the run of the server that had made it. */
const markSchema = z.tuple([changeNumber, idSchema.nullable()]);
/** Up to `count` changes after a position, and none past `head`. */
type Stretch = z.output<typeof positionSchema> & { head: number; count: number };

/** One query for each run of changes that an index can serve by itself. */
function changesOf(
  companyId: string,
  source: FeedSource,
  { after, beganAt, floor, head, count }: Stretch,
): SQL[] {
  const { entity, where = sql`true`, backlog } = source;
  const table = RECORD_TABLES[entity];
  const between = (rows: SQL, from: number, to: number): SQL =>
    sql`(select change, ${entity}::text as entity, ${RECORD_JSON[entity]} as record from (
      select * from (${rows}) candidates where change > ${from} and change <= ${to} order by change limit ${count}
    ) as ${table})`;

  const all = sql`select * from ${table} where company_id = ${companyId} and ${where}`;
  if (!backlog || !floor || after >= beganAt) return [between(all, after, head)];
  // `offset 0` finds the backlog by time. By change number it would lie behind years of older records.
  return [between(sql`${all} and ${backlog(floor)} offset 0`, after, beganAt), between(all, beganAt, head)];
}

async function readChanges(
  db: Database,
  feed: Feed,
  stretch: Stretch,
): Promise<(Change & { change: number })[]> {
  if (stretch.after === stretch.head) return [];
  const queries = feed.sources.flatMap((source) => changesOf(feed.companyId, source, stretch));
  const rows = await queryRows<Change & { change: string | number }>(
    db,
    sql`select * from (${sql.join(queries, sql` union all `)}) merged order by change limit ${stretch.count}`,
  );
  return rows.map((row) => ({ ...row, change: Number(row.change) }));
}

/** The feed's head, and whether this database has been through the history that `mark` stands for. */
function readHead(
  db: Database,
  companyId: string,
  [markedHead, markedRun]: z.output<typeof markSchema> = [0, null],
): Promise<{ head: number; runId: string | null; isKnown: boolean }> {
  const marks = sql`from ${feedMarks} mark where company_id = ${companyId}`;
  return queryRow(
    db,
    sql`select last_change::float8 as head,
      (select run_id ${marks} order by mark.last_change desc, run_id limit 1) as "runId",
      ${markedRun}::uuid is null or exists (select ${marks} and run_id = ${markedRun} and mark.last_change >= ${markedHead}) as "isKnown"
    from ${companies} where id = ${companyId}`,
  );
}

/**
 * The next changes in the order of their commits. Every number up to the company's `lastChange`
 * is committed, and a record that changes again gets a higher one, so no reader misses anything.
 */
export async function readFeed(db: Database, feed: Feed, { cursor, limit }: FeedQuery): Promise<ChangesPage> {
  const { companyId, name } = feed;
  const given = cursor
    ? decodeCursor(cursor, positionSchema.extend({ name: z.literal(name), mark: markSchema }))
    : null;
  const { head, runId, isKnown } = await readHead(db, companyId, given?.mark);
  const restarted = given !== null && (!isKnown || given.after > head);
  const position = given && !restarted ? given : { after: 0, beganAt: head, floor: feed.floor };

  const found = await readChanges(db, feed, { ...position, head, count: limit + 1 });
  const page = found.slice(0, limit);
  const hasMore = found.length > limit;
  const after = (hasMore ? page.at(-1)?.change : undefined) ?? head;
  return {
    changes: page.map(({ entity, record }) => ({ entity, record }) as Change),
    cursor: encodeCursor({ ...position, name, after, mark: [head, runId] }),
    hasMore,
    restarted,
  };
}
