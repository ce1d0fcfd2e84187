import type { SeededCompany } from '@earthworks/e2e/company';
import { toInstant, type Load, type Material, type Site } from '@earthworks/shared';

export type Haul = Pick<Load, 'materialId' | 'unit' | 'quantity' | 'direction' | 'otherSiteId'>;

/** A site and what is usually hauled there. */
export interface Job {
  site: Site;
  hauls: Haul[];
}

const haul = (quantity: number, material: Material, direction: Load['direction'], other?: Site): Haul => ({
  materialId: material.id,
  unit: material.defaultUnit,
  quantity,
  direction,
  otherSiteId: other?.id ?? null,
});

export async function addJobs(company: SeededCompany): Promise<Job[]> {
  const culvert = { ...company.site, customerName: 'Example Road Authority', address: 'North Road 12' };
  await company.admin.api.write('site', [{ ...culvert, updatedAt: toInstant(Date.now()) }]);
  const school = await company.addSite({
    name: 'School Yard Drainage',
    customerName: 'Example Municipality',
    address: 'School Lane 3',
  });
  const depot = await company.addSite({
    name: 'Harbour Depot Foundations',
    customerName: 'Example Logistics',
    address: 'Quay Street 40',
  });
  const quarry = await company.addSite({ name: 'Ridge Quarry' });
  const tip = await company.addSite({ name: 'East Soil Tip' });
  await company.addSite({ name: 'Mill Bridge Approach', status: 'archived' });

  const rock = company.material;
  const sand = await company.addMaterial({ name: 'Sand 0–8' });
  const clay = await company.addMaterial({ name: 'Clay', defaultUnit: 'm3' });
  const topsoil = await company.addMaterial({ name: 'Topsoil', defaultUnit: 'm3' });
  const pipe = await company.addMaterial({ name: 'Concrete pipe 600', defaultUnit: 'pcs' });

  const rockIn = haul(18.5, rock, 'in', quarry);
  const clayOut = haul(12, clay, 'out', tip);
  return [
    { site: culvert, hauls: [rockIn, clayOut, rockIn, clayOut, rockIn, haul(6, pipe, 'in')] },
    { site: school, hauls: [haul(16, sand, 'in', quarry), haul(10, topsoil, 'out', tip), clayOut] },
    { site: depot, hauls: [haul(24, rock, 'in', quarry), haul(14, clay, 'out', tip), rockIn] },
  ];
}
