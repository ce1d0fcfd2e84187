import { personLabels, siteLabels } from '@earthworks/shared';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { users } from '../db/schema';
import { readRegisters } from '../sync/registers';

type LookUp = (id: string) => string;

/** `site` and `person` tell namesakes apart. `siteName` and `displayName` are the bare names. */
export type Names = Record<
  'site' | 'siteName' | 'person' | 'displayName' | 'vehicle' | 'material',
  LookUp
> & {
  customer(siteId: string): string | null;
};

const lookUpIn =
  (names: Map<string, string>): LookUp =>
  (id) =>
    names.get(id) ?? '';

const lookUp = <T extends { id: string }>(records: T[], name: (record: T) => string): LookUp =>
  lookUpIn(new Map(records.map((record) => [record.id, name(record)])));

/** Read after the entries that they label, they hold every name, since no item or past member is ever removed. */
export async function readNames(db: Database, companyId: string): Promise<Names> {
  const { sites, vehicles, materials } = await readRegisters(db, companyId);
  const people = await db
    .select({ id: users.id, displayName: users.displayName, email: users.email })
    .from(users)
    .where(eq(users.companyId, companyId));
  const customer = lookUp(sites, ({ customerName }) => customerName ?? '');
  return {
    site: lookUpIn(siteLabels(sites)),
    siteName: lookUp(sites, ({ name }) => name),
    customer: (siteId) => customer(siteId) || null,
    person: lookUpIn(personLabels(people)),
    displayName: lookUp(people, ({ displayName }) => displayName),
    vehicle: lookUp(vehicles, ({ registration }) => registration),
    material: lookUp(materials, ({ name }) => name),
  };
}
