import type { Load, Shift } from '../schemas/records';
import type { Save } from '../writes/saves';
import type { Sketch } from './sketch';
import { isOutsideShift, movedByDays, shiftCovering } from './spans';

/** The fields of `next` that differ from `shown`. */
export const differences = <T extends object>(shown: T, next: Partial<T>): Partial<T> =>
  Object.fromEntries(
    Object.entries(next).filter(([field, value]) => value !== shown[field as keyof T]),
  ) as Partial<T>;

/** A site or vehicle that the load took from its shift follows the shift. One of its own stays. */
function following(load: Load, from: Shift, to: Shift): Partial<Load> {
  const siteId = load.siteId === from.siteId ? to.siteId : load.siteId;
  return {
    shiftId: to.id,
    siteId,
    vehicleId: load.vehicleId === from.vehicleId ? (to.vehicleId ?? load.vehicleId) : load.vehicleId,
    otherSiteId: siteId !== load.siteId && load.otherSiteId === siteId ? null : load.otherSiteId,
  };
}

function savesFor(sketch: Sketch, changesOf: (load: Load, shift: Shift) => Partial<Load>): Save[] {
  const touchedIds = new Set(sketch.touched.map(({ id }) => id));
  return sketch.sheet.loads.flatMap((load): Save[] => {
    const shift = touchedIds.has(load.shiftId) && sketch.before.get(load.shiftId);
    const changes = shift ? differences(load, changesOf(load, shift)) : {};
    return Object.keys(changes).length > 0 ? [{ entity: 'load', shown: load, changes }] : [];
  });
}

/** The loads that a change leaves on the wrong site, vehicle, day or shift. */
export function loadMoves(sketch: Sketch, subject: Shift, movedDays: number): Save[] {
  const { shifts } = sketch;
  return savesFor(sketch, (load, before) => {
    const after = sketch.current(before);
    if (after.deleted) return {};
    const at = before.id === subject.id ? movedByDays(load.at, movedDays, sketch.sheet.zone) : load.at;
    const isLeftOut = isOutsideShift(at, after) && !isOutsideShift(load.at, before);
    return { at, ...following(load, before, (isLeftOut && shiftCovering(shifts, at)) || after) };
  });
}

/** The loads that a deleted shift left behind belong to the one that takes its place. */
export const inheritedLoads = ({ sheet }: Sketch, deleted: Shift, heir: Shift): Save[] =>
  sheet.loads
    .filter(({ shiftId }) => shiftId === deleted.id)
    .map((shown) => ({ entity: 'load', shown, changes: { shiftId: heir.id } }));

/** After a join, the dropped shift's loads belong to what is left. Nothing else about them changes. */
export function joinedLoads(sketch: Sketch, kept: Shift): Save[] {
  const { shifts } = sketch;
  return savesFor(sketch, (load, before) =>
    sketch.current(before).deleted ? { shiftId: (shiftCovering(shifts, load.at) ?? kept).id } : {},
  );
}
