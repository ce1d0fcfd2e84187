import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { onlyRow, type Database } from './database';
import { KEEP_PLANS, queryPlanned } from './planned-query';
import { companies, feedMarks } from './schema';
import { watchWrite } from './write-watch';

type LockedCompany = Pick<
  typeof companies.$inferSelect,
  'id' | 'editWindowDays' | 'trackingPolicy' | 'earlierPolicies' | 'lastChange'
>;

const RUN_ID = randomUUID();

/**
 * Runs `work` in a transaction that has the company to itself, in this process and any other.
 * The `changes` numbers up to `lastChange` are its to use.
 */
export function withCompanyLock<T>(
  db: Database,
  { companyId, changes = 0 }: { companyId: string; changes?: number },
  work: (tx: Database, company: LockedCompany) => Promise<T>,
): Promise<T> {
  const lock = sql`with locked as (
      update ${companies} set last_change = last_change + ${changes} where id = ${companyId} returning *
    ), marked as (
      insert into ${feedMarks} (company_id, run_id, last_change) select id, ${RUN_ID}::uuid, last_change from locked
      on conflict (company_id, run_id) do update set last_change = excluded.last_change
    )
    select id, edit_window_days as "editWindowDays", tracking_policy as "trackingPolicy",
      earlier_policies as "earlierPolicies", last_change::float8 as "lastChange", ${KEEP_PLANS} from locked`;
  return watchWrite(
    db.transaction(async (tx) => work(tx, onlyRow(await queryPlanned<LockedCompany>(tx, lock)))),
  );
}
