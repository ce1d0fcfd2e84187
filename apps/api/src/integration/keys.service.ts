import { randomBytes } from 'node:crypto';
import type { IntegrationKey, IssuedKey } from '@earthworks/shared';
import { Inject, Injectable } from '@nestjs/common';
import { and, desc, eq, sql } from 'drizzle-orm';
import { hashOfKey } from '../auth/key-holder';
import { DATABASE, onlyRow, type Database } from '../db/database';
import { integrationKeys as keys } from '../db/schema';
import { notFound } from '../http/api-error';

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
      .values({ companyId, label, hash: hashOfKey(key) })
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
}
