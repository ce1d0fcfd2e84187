import type { EarlierPolicy, Role, TrackingPolicy, Unit } from '@earthworks/shared';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const companies = pgTable('companies', {
  id: uuid('id').primaryKey().defaultRandom(),
  name: text('name').notNull(),
  timeZone: text('time_zone').notNull(),
  defaultUnit: text('default_unit').$type<Unit>().notNull(),
  trackingPolicy: text('tracking_policy').$type<TrackingPolicy>().notNull().default('off'),
  earlierPolicies: json('earlier_policies').$type<readonly EarlierPolicy[]>().notNull().default([]),
  editWindowDays: integer('edit_window_days').notNull().default(7),
  createdAt: instant('created_at')
    .notNull()
    .default(sql`now()`),
  /** The highest change number handed out. The row stays locked until commit, so numbers commit in order. */
  lastChange: bigint('last_change', { mode: 'number' }).notNull().default(0),
});

/**
 * The last change number that each run of the server handed out. A cursor names one of these, so a
 * database that has gone back in time, by a restore or a copied folder, can tell that it has.
 */
export const feedMarks = pgTable(
  'feed_marks',
  {
    companyId: uuid('company_id')
      .notNull()
      .references(() => companies.id),
    runId: uuid('run_id').notNull(),
    lastChange: bigint('last_change', { mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.runId] })],
);

/** One person's place in one company, past, present or offered. auth/standing.ts reads the states. */
export const users = pgTable(
  'users',
  {
    /** Derived from the address, and so the same in every company. */
    id: uuid('id').notNull(),
    companyId: uuid('company_id')
      .notNull()
      .references(() => companies.id),
    /** Null while an invitation has not been taken up. */
    authId: text('auth_id'),
    email: text('email').notNull(),
    displayName: text('display_name').notNull(),
    role: text('role').$type<Role>().notNull(),
    active: boolean('active').notNull().default(true),
    trackingConsent: boolean('tracking_consent').notNull().default(false),
    leftAt: instant('left_at'),
    mailFailedAt: instant('mail_failed_at'),
    lastSyncAt: instant('last_sync_at'),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.companyId] }),
    index('users_by_company').on(table.companyId),
    uniqueIndex('users_one_company')
      .on(table.id)
      .where(sql`auth_id is not null and left_at is null`),
  ],
);

export const integrationKeys = pgTable('integration_keys', {
  id: uuid('id').primaryKey().defaultRandom(),
  companyId: uuid('company_id')
    .notNull()
    .references(() => companies.id),
  label: text('label').notNull(),
  hash: text('hash').notNull().unique(),
  createdAt: instant('created_at')
    .notNull()
    .default(sql`now()`),
  revokedAt: instant('revoked_at'),
});
