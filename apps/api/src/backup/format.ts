import { getTableName } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import * as schema from '../db/schema';

// A backup is gzipped JSON, one value a line: the header, the rows in pages, and a closing count.

export const HEADER = { format: 'earthworks-log-backup', version: 1 } as const;
export const headerSchema = z.object({ format: z.literal(HEADER.format), version: z.int() });

const pageSchema = z.object({ table: z.string(), rows: z.array(z.custom<Record<string, unknown>>()) });
export const lineSchema = z.union([pageSchema, z.object({ totalRows: z.int() })]);

/** In an order that satisfies their foreign keys. Sign-in codes, rate limits and feed marks are left out. */
export const TABLES = new Map<string, PgTable>(
  [
    schema.authUsers,
    schema.authAccounts,
    schema.authSessions,
    schema.companies,
    schema.users,
    schema.integrationKeys,
    schema.sites,
    schema.vehicles,
    schema.materials,
    schema.shifts,
    schema.loads,
    schema.points,
    schema.writeLog,
  ].map((table) => [getTableName(table), table]),
);
