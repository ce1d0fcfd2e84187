import { readDisplayNames } from '../company/display-names';
import type { Database } from '../db/database';
import { readRegisters } from '../sync/registers';

export type Names = Record<'site' | 'person' | 'vehicle' | 'material', (id: string) => string> & {
  customer(siteId: string): string | null;
};

function lookUp<T extends { id: string }>(records: T[], name: (record: T) => string): (id: string) => string {
  const names = new Map(records.map((record) => [record.id, name(record)]));
  return (id) => names.get(id) ?? '';
}

/** Read after the records that they label, they hold every name, since no register entry is ever removed. */
export async function readNames(db: Database, companyId: string): Promise<Names> {
  const { sites, vehicles, materials } = await readRegisters(db, companyId);
  const people = await readDisplayNames(db, companyId);
  const customer = lookUp(sites, ({ customerName }) => customerName ?? '');
  return {
    site: lookUp(sites, ({ name }) => name),
    customer: (siteId) => customer(siteId) || null,
    vehicle: lookUp(vehicles, ({ registration }) => registration),
    material: lookUp(materials, ({ name }) => name),
    person: (id) => people.get(id) ?? '',
  };
}

const collator = new Intl.Collator('en', { numeric: true });
export const compareNames = (a: string, b: string): number => collator.compare(a, b);
