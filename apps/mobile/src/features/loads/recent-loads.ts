import { rangeBounds, type Load, type Material, type Site, type Vehicle } from '@earthworks/shared';

// Every list of loads here is newest first.

const MAX_TILES = 4;
// Looking further back would make each tap slower as the history grows.
const RECENT_LOADS = 300;

export type Combination = Pick<
  Load,
  'vehicleId' | 'materialId' | 'quantity' | 'unit' | 'direction' | 'otherSiteId'
>;

export interface Registers {
  sites: ReadonlyMap<string, Site>;
  vehicles: ReadonlyMap<string, Vehicle>;
  materials: ReadonlyMap<string, Material>;
}

export const combinationKey = (load: Combination): string =>
  [load.materialId, load.direction, load.unit, load.quantity, load.otherSiteId, load.vehicleId].join(' ');

function combinationOf({
  vehicleId,
  materialId,
  quantity,
  unit,
  direction,
  otherSiteId,
}: Combination): Combination {
  return { vehicleId, materialId, quantity, unit, direction, otherSiteId };
}

const isPickable = (load: Load, { sites, vehicles, materials }: Registers): boolean =>
  vehicles.get(load.vehicleId)?.status === 'active' &&
  materials.get(load.materialId)?.status === 'active' &&
  (load.otherSiteId === null || sites.get(load.otherSiteId)?.status === 'active');

/** The latest different loads at a site. Their order ignores recency, so that tapping one moves none. */
export function recentCombinations(
  loads: readonly Load[],
  siteId: string,
  registers: Registers,
): Combination[] {
  const found = new Map<string, Combination>();
  let seen = 0;
  for (const load of loads) {
    if (load.siteId !== siteId) continue;
    if (isPickable(load, registers)) found.set(combinationKey(load), combinationOf(load));
    if (found.size === MAX_TILES || ++seen === RECENT_LOADS) break;
  }
  return [...found].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, combination]) => combination);
}

export const recentMaterialIds = (loads: readonly Load[]): string[] => [
  ...new Set(loads.slice(0, RECENT_LOADS).map((load) => load.materialId)),
];

export function loadsOnDay(loads: readonly Load[], day: string, zone: string): Load[] {
  const { start, end } = rangeBounds({ from: day, to: day }, zone);
  const firstEarlier = loads.findIndex((load) => load.at < start);
  return loads.slice(0, firstEarlier < 0 ? undefined : firstEarlier).filter((load) => load.at < end);
}
