import { MINUTE_MS, toInstant } from '@earthworks/shared';
import { Inject, Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { DATABASE, type Database } from '../db/database';
import { rateLimits } from '../db/schema';
import { ApiError } from '../http/api-error';
import { RATE_WINDOW_MINUTES, RATES } from './limits';

/** Kept in the database, so that it holds across restarts and processes. */
@Injectable()
export class RateLimiter {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

  async spend(rate: keyof typeof RATES, subject: string): Promise<void> {
    const now = Date.now();
    const windowStart = sql`${toInstant(now - RATE_WINDOW_MINUTES * MINUTE_MS)}::timestamptz`;
    const thisHit = sql`array[${toInstant(now)}::timestamptz]`;
    const recentHits = sql`array(select hit from unnest(${rateLimits.hits}) hit where hit > ${windowStart})`;

    await this.db.delete(rateLimits).where(sql`${rateLimits.hits}[1] <= ${windowStart}`);
    const counted = await this.db
      .insert(rateLimits)
      .values({ key: `${rate} ${subject}`, hits: thisHit })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: { hits: sql`${thisHit} || ${recentHits}` },
        setWhere: sql`cardinality(${recentHits}) < ${RATES[rate]}`,
      })
      .returning({ key: rateLimits.key });
    if (counted.length > 0) return;
    throw new ApiError(429, {
      code: 'rate_limited',
      message: `Too many requests. Try again in ${RATE_WINDOW_MINUTES} minutes.`,
    });
  }
}
