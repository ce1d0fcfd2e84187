import { eq, sql } from 'drizzle-orm';
import { onlyRow, type Database } from './database';
import { companies } from './schema';

type LockedCompany = Pick<
  typeof companies.$inferSelect,
  'id' | 'editWindowDays' | 'trackingPolicy' | 'lastChange'
>;

/**
 * Runs `work` in a transaction that has the company to itself, in this process and any other.
 * The `changes` numbers up to `lastChange` are its to use.
 */
export function withCompanyLock<T>(
  db: Database,
  { companyId, changes = 0 }: { companyId: string; changes?: number },
  work: (tx: Database, company: LockedCompany) => Promise<T>,
): Promise<T> {
  const { id, editWindowDays, trackingPolicy, lastChange } = companies;
  return db.transaction(async (tx) => {
    const locked = await tx
      .update(companies)
      .set({ lastChange: sql`${lastChange} + ${changes}` })
      .where(eq(id, companyId))
      .returning({ id, editWindowDays, trackingPolicy, lastChange });
    return work(tx, onlyRow(locked));
  });
}
