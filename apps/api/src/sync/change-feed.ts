import {
  instantSchema,
  type Change,
  type ChangesPage,
  type Entity,
  type pageQuerySchema,
} from '@earthworks/shared';
import { eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { onlyRow, queryRows, type Database } from '../db/database';
import { RECORD_JSON, RECORD_TABLES } from '../db/record-tables';
import { companies } from '../db/schema';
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
  epoch: z.string(),
  after: changeNumber,
  beganAt: changeNumber,
  floor: instantSchema.optional(),
});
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

/**
 * The next changes in the order of their commits. Every number up to the company's `lastChange`
 * is committed, and a record that changes again gets a higher one, so no reader misses anything.
 */
export async function readFeed(db: Database, feed: Feed, { cursor, limit }: FeedQuery): Promise<ChangesPage> {
  const { companyId, name } = feed;
  const given = cursor ? decodeCursor(cursor, positionSchema.extend({ name: z.literal(name) })) : null;
  const { epoch, head } = onlyRow(
    await db
      .select({ epoch: companies.feedEpoch, head: companies.lastChange })
      .from(companies)
      .where(eq(companies.id, companyId)),
  );
  const restarted = given !== null && (given.epoch !== epoch || given.after > head);
  const position = given && !restarted ? given : { epoch, after: 0, beganAt: head, floor: feed.floor };

  const found = await readChanges(db, feed, { ...position, head, count: limit + 1 });
  const page = found.slice(0, limit);
  const hasMore = found.length > limit;
  const after = (hasMore ? page.at(-1)?.change : undefined) ?? head;
  return {
    changes: page.map(({ entity, record }) => ({ entity, record }) as Change),
    cursor: encodeCursor({ ...position, name, after }),
    hasMore,
    restarted,
  };
}
