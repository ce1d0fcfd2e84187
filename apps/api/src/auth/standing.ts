import { TEXT_LIMITS } from '@earthworks/shared';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { companies, users } from '../db/schema';

// A row of `users` is one person's place in one company, and stands in one of five ways:
//
//                     auth_id   active   left_at
//   invited           null      true     any
//   not joining       null      false    any        the invitation was declined, withdrawn or revoked
//   working           set       true     null
//   deactivated       set       false    null
//   left              set       false    set
//
// A person is working or deactivated in at most one company, their present one.

export type Membership = typeof users.$inferSelect;

export const IS_INVITED = sql`(${users.authId} is null and ${users.active})`;
export const IS_WORKING = sql`(${users.authId} is not null and ${users.active})`;
export const IS_PRESENT = sql`(${users.authId} is not null and ${isNull(users.leftAt)})`;

export const isInvited = ({ authId, active }: Membership): boolean => authId === null && active;
export const isPresent = (row: Membership): row is Membership & { authId: string } =>
  row.authId !== null && row.leftAt === null;

export const rowOf = ({ id, companyId }: Pick<Membership, 'id' | 'companyId'>): SQL | undefined =>
  and(eq(users.id, id), eq(users.companyId, companyId));

export const nameFromEmail = (email: string): string =>
  email.slice(0, email.indexOf('@')).slice(0, TEXT_LIMITS.displayName);

/**
 * Runs `work` in a transaction in which nothing else changes this person's places, or writes to the
 * companies named. Locks are always taken in this order, so that two such transactions cannot deadlock.
 */
export function withPersonLock<T>(
  db: Database,
  userId: string,
  companiesOf: (places: Membership[]) => string[],
  work: (tx: Database, places: Membership[]) => Promise<T>,
): Promise<T> {
  return db.transaction(async (tx) => {
    const readPlaces = (): Promise<Membership[]> => tx.select().from(users).where(eq(users.id, userId));
    await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${userId}, 0))`);
    await tx
      .select({ id: companies.id })
      .from(companies)
      .where(inArray(companies.id, companiesOf(await readPlaces())))
      .orderBy(companies.id)
      .for('no key update');
    // Read again: a company that closed meanwhile has revoked its invitations.
    return work(tx, await readPlaces());
  });
}
