import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { users } from '../db/schema';

/** By user id, deactivated people too. */
export async function readDisplayNames(db: Database, companyId: string): Promise<Map<string, string>> {
  const people = await db
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(eq(users.companyId, companyId));
  return new Map(people.map(({ id, displayName }) => [id, displayName]));
}
