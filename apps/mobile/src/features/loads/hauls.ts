// Most loads repeat an earlier one in all but the time, or all but the weight. What repeats is a haul,
// and Today offers each haul as a tile. Every list of loads here is newest first.
import type { Load, Material, Shift, Site, Vehicle } from '@earthworks/shared';
import { RECENT_LOADS, recentOf } from './recent-loads';

/** A haul is judged by this many of its latest loads. */
const LATEST_LOADS = 5;
const MAX_USUAL_QUANTITIES = 2;
/** A haul is under way while it has one of this many latest loads. */
const UNDER_WAY_LOADS = 8;
/** How far back to look for this site's loads: five busy weeks. */
const SEARCHED_LOADS = 2100;

export type Haul = Pick<Load, 'siteId' | 'materialId' | 'direction' | 'otherSiteId' | 'unit' | 'vehicleId'>;

export interface Tile extends Haul {
  /** What one tap saves. Null for a weighed haul, which opens the keypad. */
  quantity: number | null;
}

export interface Registers {
  sites: ReadonlyMap<string, Pick<Site, 'status'>>;
  vehicles: ReadonlyMap<string, Pick<Vehicle, 'status'>>;
  materials: ReadonlyMap<string, Pick<Material, 'status'>>;
}

export interface WorkerLog extends Registers {
  loads: readonly Load[];
  shifts: readonly Shift[];
}

const routeKey = (haul: Haul): string =>
  `${haul.siteId} ${haul.materialId} ${haul.direction} ${haul.otherSiteId} ${haul.unit}`;
export const haulKey = (haul: Haul): string => `${routeKey(haul)} ${haul.vehicleId}`;
export const tileKey = (tile: Tile): string => `${haulKey(tile)} ${tile.quantity}`;

export const isOffered = (haul: Haul, { sites, vehicles, materials }: Registers): boolean =>
  [
    sites.get(haul.siteId),
    sites.get(haul.otherSiteId ?? haul.siteId),
    vehicles.get(haul.vehicleId),
    materials.get(haul.materialId),
  ].every((item) => item?.status === 'active');

/** Whether a load was made with another vehicle than its shift's, as when an operator counts trucks. */
export const hasOwnVehicle = (load: Pick<Load, 'vehicleId'>, shift: Shift | undefined): boolean =>
  shift !== undefined && shift.vehicleId !== load.vehicleId;

/** The vehicle that a new load takes: its shift's, or else the last one used. */
export const usualVehicleId = (shift: Shift, loads: readonly Load[]): string | null =>
  shift.vehicleId ?? loads[0]?.vehicleId ?? null;

/** The quantities that one tap may save, given a haul's loads. None when it is weighed. */
export function usualQuantities(loads: readonly Load[]): number[] {
  const quantities = [...new Set(loads.slice(0, LATEST_LOADS).map((load) => load.quantity))];
  return quantities.length > MAX_USUAL_QUANTITIES || loads[0]?.ticket ? [] : quantities;
}

/** The latest loads of this haul. With none, those of any vehicle on it, and then any of its material. */
export function loadsLike(haul: Haul, loads: readonly Load[]): Load[] {
  const ofMaterial = recentOf(loads).filter(
    (load) => load.materialId === haul.materialId && load.unit === haul.unit,
  );
  const onRoute = ofMaterial.filter((load) => routeKey(load) === routeKey(haul));
  const ofHaul = onRoute.filter((load) => load.vehicleId === haul.vehicleId);
  return ([ofHaul, onRoute].find(({ length }) => length > 0) ?? ofMaterial).slice(0, LATEST_LOADS);
}

interface History {
  haul: Haul;
  loads: Load[];
  /** How many loads ago it was last hauled. */
  lastAgo: number;
  /** How many loads ago it was first hauled in this stretch, if at all. */
  firstAgo: number | null;
}

function historiesOf(log: WorkerLog, shift: Shift, stretchIds: ReadonlySet<string>): History[] {
  const shifts = new Map(log.shifts.map((each) => [each.id, each]));
  const presentVehicleId = usualVehicleId(shift, log.loads);
  const siteIds = new Set([shift.siteId]);
  const histories = new Map<string, History>();
  let read = 0;

  for (const [ago, load] of log.loads.slice(0, SEARCHED_LOADS).entries()) {
    const isOfStretch = stretchIds.has(load.shiftId);
    if (isOfStretch) siteIds.add(load.siteId);
    else if (!siteIds.has(load.siteId)) continue;
    if (++read > RECENT_LOADS) break;

    const { siteId, materialId, direction, otherSiteId, unit } = load;
    const vehicleId = (!hasOwnVehicle(load, shifts.get(load.shiftId)) && presentVehicleId) || load.vehicleId;
    const haul = { siteId, materialId, direction, otherSiteId, unit, vehicleId };
    const key = haulKey(haul);
    const history = histories.get(key) ?? { haul, loads: [], lastAgo: ago, firstAgo: null };
    history.loads.push(load);
    if (isOfStretch) history.firstAgo = ago;
    histories.set(key, history);
  }
  return [...histories.values()];
}

/**
 * Every tile, the most wanted first: this stretch's hauls, and then earlier ones at this site. Hauls that
 * are under way keep the order in which they began, so a fifth truck in turn pushes out none of the four.
 */
export function haulTiles(log: WorkerLog, shift: Shift, stretch: readonly Shift[]): Tile[] {
  const histories = historiesOf(log, shift, new Set(stretch.map(({ id }) => id)));
  const isHere = ({ haul, loads }: History): boolean =>
    haul.siteId === shift.siteId || loads[0]?.shiftId === shift.id;
  const ofStretch = histories.filter(({ firstAgo }) => firstAgo !== null);
  const underWay = ofStretch
    .filter((history) => isHere(history) && history.lastAgo < UNDER_WAY_LOADS)
    .sort((a, b) => (b.firstAgo ?? 0) - (a.firstAgo ?? 0));

  return [...new Set([...underWay, ...ofStretch.filter(isHere), ...ofStretch, ...histories.filter(isHere)])]
    .filter(({ haul }) => isOffered(haul, log))
    .flatMap(({ haul, loads }): Tile[] => {
      const quantities = usualQuantities(loads);
      return (quantities.length > 0 ? quantities : [null]).map((quantity) => ({ ...haul, quantity }));
    });
}
