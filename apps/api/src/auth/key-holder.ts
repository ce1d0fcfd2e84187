import { createHash } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../db/database';
import { integrationKeys as keys } from '../db/schema';
import type { KeyHolder } from './caller';

// A key is 256 random bits, so it needs neither a salt nor a slow hash.
export const hashOfKey = (key: string): string => createHash('sha256').update(key).digest('hex');

export async function findKeyHolder(db: Database, key: string): Promise<KeyHolder | undefined> {
  const [holder] = await db
    .select({ companyId: keys.companyId })
    .from(keys)
    .where(and(eq(keys.hash, hashOfKey(key)), isNull(keys.revokedAt)));
  return holder;
}
