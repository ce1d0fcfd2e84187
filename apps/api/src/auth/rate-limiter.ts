import { toInstant } from '@earthworks/shared';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { rateLimits } from '../db/schema';
import { ApiError } from '../http/api-error';
import { RATES } from './limits';

// Counts are kept in the database, so that they hold across restarts and processes. A hit is stored as the
// time at which it lapses, newest first. It is counted before the work and given back afterwards if it
// should not count, so that requests which arrive together cannot pass a limit.

type Subjects = Partial<Record<keyof typeof RATES, string>>;
export type Hit = { key: string; lapsesAt: string };

const { hits } = rateLimits;
const timestamp = (instant: string): SQL => sql`${instant}::timestamptz`;

async function count(db: Database, rate: keyof typeof RATES, subject: string): Promise<Hit> {
  const { allowed, windowMs, refusal } = RATES[rate];
  const hit = { key: `${rate} ${subject}`, lapsesAt: toInstant(Date.now() + windowMs) };
  const added = sql`array[${timestamp(hit.lapsesAt)}]`;
  const standing = sql`array(select hit from unnest(${hits}) hit where hit > ${timestamp(toInstant(Date.now()))})`;
  const counted = await db
    .insert(rateLimits)
    .values({ key: hit.key, hits: added })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: { hits: sql`${added} || ${standing}` },
      setWhere: sql`cardinality(${standing}) < ${allowed}`,
    })
    .returning({ key: rateLimits.key });
  if (counted.length === 0) throw new ApiError(429, { code: 'rate_limited', ...refusal });
  return hit;
}

export async function refund(db: Database, spent: readonly Hit[]): Promise<void> {
  for (const { key, lapsesAt } of spent) {
    const at = sql`array_position(${hits}, ${timestamp(lapsesAt)})`;
    await db
      .update(rateLimits)
      .set({
        hits: sql`case when ${at} is null then ${hits} else ${hits}[:${at} - 1] || ${hits}[${at} + 1:] end`,
      })
      .where(eq(rateLimits.key, key));
  }
}

/** Counts one hit against each rate, or against none and refuses with 429. */
export async function spend(db: Database, subjects: Subjects): Promise<Hit[]> {
  const spent: Hit[] = [];
  try {
    for (const [rate, subject] of Object.entries(subjects)) {
      spent.push(await count(db, rate as keyof Subjects, subject));
    }
    return spent;
  } catch (error) {
    if (error instanceof ApiError) await refund(db, spent);
    throw error;
  }
}

export async function forgetLapsedHits(db: Database): Promise<void> {
  // Waiting for a row that an invitation holds could deadlock with it.
  await db.execute(sql`delete from ${rateLimits} where key in (select key from ${rateLimits}
    where coalesce(hits[1] <= ${timestamp(toInstant(Date.now()))}, true) for update skip locked)`);
}
