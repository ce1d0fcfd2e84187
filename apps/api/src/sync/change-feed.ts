// A feed gives a company's records in the order in which their last changes were committed. A reader
// starts with a backlog, the records that existed when it began, and then follows every change.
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

export interface FeedSource {
  entity: Entity;
  where?: SQL;
  /** Keeps the backlog to records that are recent as of `floor`. Without it, all are sent. */
  backlog?: (floor: string) => SQL;
}

export interface Feed {
  companyId: string;
  /** Ties a cursor to one feed and reader. */
  name: string;
  sources: FeedSource[];
  /** How far back the backlog goes for a reader who begins now. */
  floor?: string;
  /** How a row becomes a record. */
  json?: Record<Entity, SQL>;
}

const changeNumber = z.int().nonnegative();

const positionSchema = z.object({
  /** The reader has every change up to this one. */
  after: changeNumber,
  /** The company's last change when the reader began. Up to it lies the backlog. */
  beganAt: changeNumber,
  floor: instantSchema.optional(),
});
type Position = z.output<typeof positionSchema>;

/** The company's last change when a cursor was given, and the run of the server that had made it. */
const markSchema = z.tuple([changeNumber, idSchema.nullable()]);

interface Head {
  lastChange: number;
  runId: string | null;
  /** False when the database has gone back in time since the cursor's mark, by a restore or a copy. */
  hasMark: boolean;
}

function readHead(
  db: Database,
  companyId: string,
  [markedChange, markedRun]: z.output<typeof markSchema> = [0, null],
): Promise<Head> {
  const marks = sql`from ${feedMarks} mark where company_id = ${companyId}`;
  return queryRow(
    db,
    sql`select last_change::float8 as "lastChange",
      (select run_id ${marks} order by mark.last_change desc, run_id limit 1) as "runId",
      ${markedRun}::uuid is null or exists (select ${marks} and run_id = ${markedRun} and mark.last_change >= ${markedChange}) as "hasMark"
    from ${companies} where id = ${companyId}`,
  );
}

/** A source's unread rows: what is left of its backlog, and its later changes. Each has an index of its own. */
function unreadRows(companyId: string, source: FeedSource, { after, beganAt, floor }: Position): SQL[] {
  const { entity, where = sql`true`, backlog } = source;
  const rows = sql`select * from ${RECORD_TABLES[entity]} where company_id = ${companyId} and ${where}`;
  if (!backlog || !floor || after >= beganAt) return [sql`${rows} and change > ${after}`];
  // `offset 0` finds the backlog by time. By change number it would lie behind years of older records.
  const recent = sql`(${rows} and ${backlog(floor)} offset 0)`;
  return [
    sql`select * from ${recent} recent where change > ${after} and change <= ${beganAt}`,
    sql`${rows} and change > ${beganAt}`,
  ];
}

/** The first `count` changes after `position`, and none past `lastChange`. */
async function readChanges(
  db: Database,
  { companyId, sources, json = RECORD_JSON }: Feed,
  position: Position,
  { lastChange, count }: { lastChange: number; count: number },
): Promise<(Change & { change: number })[]> {
  if (position.after === lastChange) return [];
  const parts = sources.flatMap((source) =>
    unreadRows(companyId, source, position).map(
      (rows) => sql`(select change::float8, ${source.entity}::text as entity, ${json[source.entity]} as record
        from (${rows} and change <= ${lastChange} order by change limit ${count}) as ${RECORD_TABLES[source.entity]})`,
    ),
  );
  return queryRows(
    db,
    sql`select * from (${sql.join(parts, sql` union all `)}) merged order by change limit ${count}`,
  );
}

/**
 * The next page. Every number up to the company's last change is committed, and a record that
 * changes again gets a higher one, so no reader misses anything.
 */
export async function readFeed(db: Database, feed: Feed, { cursor, limit }: FeedQuery): Promise<ChangesPage> {
  const { companyId, name } = feed;
  const given = cursor
    ? decodeCursor(cursor, positionSchema.extend({ name: z.literal(name), mark: markSchema }))
    : null;
  const { lastChange, runId, hasMark } = await readHead(db, companyId, given?.mark);
  const restarted = given !== null && (!hasMark || given.after > lastChange);
  const position = given && !restarted ? given : { after: 0, beganAt: lastChange, floor: feed.floor };

  const found = await readChanges(db, feed, position, { lastChange, count: limit + 1 });
  const page = found.slice(0, limit);
  const hasMore = found.length > limit;
  const after = (hasMore ? page.at(-1)?.change : undefined) ?? lastChange;
  return {
    changes: page.map(({ entity, record }) => ({ entity, record }) as Change),
    cursor: encodeCursor({ ...position, name, after, mark: [lastChange, runId] }),
    hasMore,
    restarted,
  };
}
