import { instantSchema, type Entity, type pageQuerySchema } from '@earthworks/shared';
import { eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { onlyRow, queryRows, type Database } from '../db/database';
import { jsonRows } from '../db/json-rows';
import { RECORD_JSON, RECORD_TABLES } from '../db/record-tables';
import { companies } from '../db/schema';
import { decodeCursor, encodeCursor } from '../http/cursor';

export type FeedQuery = z.output<typeof pageQuerySchema>;

export interface FeedSource {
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
  floor: string;
}

export interface FeedPage<T> {
  changes: T[];
  cursor: string;
  hasMore: boolean;
  restarted: boolean;
}

const changeNumber = z.int().nonnegative();
const positionSchema = z.object({
  epoch: z.string(),
  after: changeNumber,
  beganAt: changeNumber,
  floor: instantSchema,
});
type Position = z.output<typeof positionSchema>;

/** One query for each run of changes that an index can serve by itself. */
function nextChanges(
  companyId: string,
  source: FeedSource,
  position: Position,
  head: number,
  count: number,
): SQL[] {
  const { entity, where = sql`true`, backlog } = source;
  const { after, beganAt, floor } = position;
  const table = RECORD_TABLES[entity];
  const mine = sql`company_id = ${companyId} and ${where}`;
  const between = (rows: SQL, from: number, to: number): SQL =>
    sql`(select change, ${entity}::text as entity, ${RECORD_JSON[entity]} as record from (
      select * from ${rows} and change > ${from} and change <= ${to} order by change limit ${count}) as ${table})`;

  const all = sql`${table} where ${mine}`;
  if (!backlog || after >= beganAt) return [between(all, after, head)];
  // `offset 0` finds the backlog by time. By change number it would lie behind years of older records.
  const recent = sql`(select * from ${all} and ${backlog(floor)} offset 0) as recent where true`;
  return [between(recent, after, beganAt), between(all, beganAt, head)];
}

/**
 * The next changes in the order of their commits. Every number up to the company's `lastChange`
 * is committed, and a record that changes again gets a higher one, so no reader misses anything.
 */
export async function readFeed<T>(
  db: Database,
  feed: Feed,
  { cursor, limit }: FeedQuery,
): Promise<FeedPage<T>> {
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

  const queries = feed.sources.flatMap((source) => nextChanges(companyId, source, position, head, limit + 1));
  const merged = sql`select * from (${sql.join(queries, sql` union all `)}) merged order by change limit ${limit + 1}`;
  const { found } =
    position.after === head
      ? { found: [] }
      : onlyRow(
          await queryRows<{ found: { change: number; entity: Entity; record: unknown }[] }>(
            db,
            sql`select ${jsonRows(merged)} as found`,
          ),
        );

  const page = found.slice(0, limit);
  const hasMore = found.length > limit;
  const after = (hasMore ? page.at(-1)?.change : undefined) ?? head;
  return {
    changes: page.map(({ entity, record }) => ({ entity, record }) as T),
    cursor: encodeCursor({ ...position, name, after }),
    hasMore,
    restarted,
  };
}
