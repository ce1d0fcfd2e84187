import { createHash, randomBytes } from 'node:crypto';
import type { IntegrationKey, IssuedKey } from '@earthworks/shared';
import { Inject, Injectable } from '@nestjs/common';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { KeyHolder } from '../auth/caller';
import { DATABASE, onlyRow, type Database } from '../db/database';
import { integrationKeys as keys } from '../db/schema';
import { notFound } from '../http/api-error';

// A key is 256 random bits, so it needs neither a salt nor a slow hash.
const hashOf = (key: string): string => createHash('sha256').update(key).digest('hex');

@Injectable()
export class KeysService {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

  list(companyId: string): Promise<IntegrationKey[]> {
    return this.db
      .select({ id: keys.id, label: keys.label, createdAt: keys.createdAt, revokedAt: keys.revokedAt })
      .from(keys)
      .where(eq(keys.companyId, companyId))
      .orderBy(desc(keys.createdAt));
  }

  async issue(companyId: string, label: string): Promise<IssuedKey> {
    const key = `ewl_${randomBytes(32).toString('hex')}`;
    const stored = await this.db
      .insert(keys)
      .values({ companyId, label, hash: hashOf(key) })
      .returning({ id: keys.id });
    return { id: onlyRow(stored).id, key };
  }

  async revoke(companyId: string, id: string): Promise<void> {
    const revoked = await this.db
      .update(keys)
      .set({ revokedAt: sql`coalesce(${keys.revokedAt}, now())` })
      .where(and(eq(keys.companyId, companyId), eq(keys.id, id)))
      .returning({ id: keys.id });
    if (revoked.length === 0) throw notFound('key');
  }

  async holderOf(key: string): Promise<KeyHolder | undefined> {
    const [holder] = await this.db
      .select({ companyId: keys.companyId })
      .from(keys)
      .where(and(eq(keys.hash, hashOf(key)), isNull(keys.revokedAt)));
    return holder;
  }
}
