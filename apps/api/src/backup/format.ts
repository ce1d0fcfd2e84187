import { getTableName, is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import * as schema from '../db/schema';

// A backup is gzipped JSON, one value a line: the header, the rows in pages, and a closing count.
// Rows are as the tables held them at the header's migration, keyed by column.

export const FORMAT = { format: 'earthworks-log-backup', version: 2 } as const;

export const formatSchema = z.object({ format: z.literal(FORMAT.format), version: z.int() });

/** Version 1 has neither field: it was made at the first migration, and keys its rows in camel case. */
export const headerSchema = formatSchema.extend({
  migration: z.int().min(0).default(0),
  madeAt: z.iso.datetime().optional(),
});
export type Header = z.output<typeof headerSchema>;

const pageSchema = z.object({ table: z.string(), rows: z.array(z.custom<Record<string, unknown>>()) });
export type Page = z.output<typeof pageSchema>;
export const lineSchema = z.union([pageSchema, z.object({ totalRows: z.int() })]);

export const ALL_TABLES: PgTable[] = Object.values<unknown>(schema).filter((each) => is(each, PgTable));

const STARTED_AFRESH = ['auth_verifications', 'rate_limits', 'feed_marks'];

export const BACKED_UP_TABLES = ALL_TABLES.filter((table) => !STARTED_AFRESH.includes(getTableName(table)));
