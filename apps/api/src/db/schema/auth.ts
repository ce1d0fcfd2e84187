import { boolean, index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { instant } from './columns';

// better-auth decides the fields of the four auth_ tables.

const ZONED = { withTimezone: true } as const;
const common = {
  id: text('id').primaryKey(),
  createdAt: timestamp('created_at', ZONED).notNull(),
  updatedAt: timestamp('updated_at', ZONED).notNull(),
};

/** A person, whichever company they work for. `name` is empty until they choose one. */
export const authUsers = pgTable('auth_users', {
  ...common,
  name: text('name').notNull(),
  email: text('email').notNull().unique(),
  emailVerified: boolean('email_verified').notNull(),
  image: text('image'),
});

const owned = {
  ...common,
  userId: text('user_id')
    .notNull()
    .references(() => authUsers.id, { onDelete: 'cascade' }),
};

export const authSessions = pgTable('auth_sessions', {
  ...owned,
  token: text('token').notNull().unique(),
  expiresAt: timestamp('expires_at', ZONED).notNull(),
  ipAddress: text('ip_address'),
  userAgent: text('user_agent'),
  /** Our own addition. The row of an ended token stays, so that its holder can be told why. */
  endedAt: instant('ended_at'),
});

export const authAccounts = pgTable('auth_accounts', {
  ...owned,
  accountId: text('account_id').notNull(),
  providerId: text('provider_id').notNull(),
  accessToken: text('access_token'),
  refreshToken: text('refresh_token'),
  idToken: text('id_token'),
  accessTokenExpiresAt: timestamp('access_token_expires_at', ZONED),
  refreshTokenExpiresAt: timestamp('refresh_token_expires_at', ZONED),
  scope: text('scope'),
  password: text('password'),
});

export const authVerifications = pgTable(
  'auth_verifications',
  {
    ...common,
    identifier: text('identifier').notNull(),
    value: text('value').notNull(),
    expiresAt: timestamp('expires_at', ZONED).notNull(),
  },
  (table) => [index('auth_verifications_by_identifier').on(table.identifier)],
);

export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  /** When each counted request stops counting. */
  hits: instant('hits').array().notNull(),
});
