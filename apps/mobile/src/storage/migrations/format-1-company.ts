// Format 1 kept a user's records without naming their company, and the user may since have moved to another.

import type { Account } from '@earthworks/shared';
import { decode } from '../format';
import { format1KeysOf, SESSION_KEY, type Owner } from '../keys';
import type { MigrationTarget } from './migration';

/** Holds the id of the company that a user's format-1 records were made for, once that is known. */
export const madeForKey = ({ serverUrl, userId }: Owner): string => `ew|made-for|${serverUrl}|${userId}`;

const ANY_ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
// Where there are more than this, the registers are among them, and their keys tell.
const TEXTS_SEARCHED = 200;

async function companyOfSession({ owner, storage }: MigrationTarget): Promise<string | undefined> {
  const [text] = await storage.read([SESSION_KEY]);
  const session = decode<Partial<Account> & { serverUrl: string }>(text, 1);
  const isOwners = session?.serverUrl === owner.serverUrl && session.user?.id === owner.userId;
  return isOwners ? session.company?.id : undefined;
}

/** Ids are random, so one that the company's server has also sent can come from no other company. */
async function sharesRecord({ owner, storage, table }: MigrationTarget): Promise<boolean> {
  const keys = await storage.keys(format1KeysOf(owner).all);
  const texts = await storage.read(keys.slice(-TEXTS_SEARCHED));
  const ids = [...keys, ...texts].flatMap((text) => text?.match(ANY_ID) ?? []);
  return ids.some((id) => table.mirror.slots.get(id)?.confirmed);
}

/** Undefined while it cannot be told: for a user who was signed out, until their company's registers arrive. */
export async function findCompany(target: MigrationTarget): Promise<string | undefined> {
  const named = await companyOfSession(target);
  if (named !== undefined) return named;
  return (await sharesRecord(target)) ? (target.owner.companyId ?? undefined) : undefined;
}
