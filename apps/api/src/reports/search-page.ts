import { entryTime, idSchema, instantSchema, type Load, type Shift } from '@earthworks/shared';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { RECORD_TABLES } from '../db/record-tables';
import { decodeCursor, encodeCursor } from '../http/cursor';
import { TIME_COLUMNS, type EntryEntity } from './entry-filter';

interface Paging {
  cursor?: string;
  limit: number;
}

/** The page's rows and one more, newest first, under the table's own name. */
export function pageRows(entity: EntryEntity, where: SQL, { cursor, limit }: Paging): SQL {
  const table = RECORD_TABLES[entity];
  const time = TIME_COLUMNS[entity];
  const last = cursor && decodeCursor(cursor, z.tuple([z.literal(entity), instantSchema, idSchema]));
  const isOlder = last ? sql`${time} <= ${last[1]} and (${time} < ${last[1]} or id < ${last[2]})` : sql`true`;
  const newestFirst = sql`order by ${time} desc, id desc`;
  return sql`(select * from ${table} where ${where} and ${isOlder} ${newestFirst} limit ${limit + 1})
    as ${table} ${newestFirst}`;
}

export function cutPage<T extends Shift | Load>(
  entity: EntryEntity,
  found: T[],
  { limit }: Paging,
): { page: T[]; cursor: string | null; hasMore: boolean } {
  const page = found.slice(0, limit);
  const last = page.at(-1);
  return {
    page,
    cursor: last ? encodeCursor([entity, entryTime(last), last.id]) : null,
    hasMore: found.length > limit,
  };
}
