import type { Entity } from '../schemas/records';
import type { Write } from '../schemas/sync';

export interface Reference {
  field: string;
  entity: Entity;
  id: string;
}

/** The other records that a write points at. */
export function referencesOf(write: Write): Reference[] {
  if (write.entity !== 'shift' && write.entity !== 'load') return [];
  const references: Reference[] = [];
  const add = (field: string, entity: Entity, id: string | null): void => {
    if (id !== null) references.push({ field, entity, id });
  };
  add('siteId', 'site', write.payload.siteId);
  add('vehicleId', 'vehicle', write.payload.vehicleId);
  if (write.entity === 'load') {
    add('materialId', 'material', write.payload.materialId);
    add('otherSiteId', 'site', write.payload.otherSiteId);
    add('shiftId', 'shift', write.payload.shiftId);
  }
  return references;
}

/** The device's earlier writes that this one takes the place of. */
export const earlierWriteIds = ({ replaces = [], edits = [] }: Write): string[] => [
  ...replaces,
  ...edits.map(({ id }) => id),
];

export interface Lookups {
  recordIds: Record<Entity, Set<string>>;
  /** The people written for. The ledger needs those who are members. */
  userIds: Set<string>;
  /** Those among them whose shifts are written. The ledger needs their open stretches. */
  shiftOwnerIds: Set<string>;
  writeIds: Set<string>;
}

export function lookupsFor(writes: Iterable<Write>): Lookups {
  const lookups: Lookups = {
    recordIds: {
      site: new Set(),
      vehicle: new Set(),
      material: new Set(),
      shift: new Set(),
      load: new Set(),
    },
    userIds: new Set(),
    shiftOwnerIds: new Set(),
    writeIds: new Set(),
  };
  for (const write of writes) {
    for (const id of [write.id, ...earlierWriteIds(write)]) lookups.writeIds.add(id);
    lookups.recordIds[write.entity].add(write.payload.id);
    for (const { entity, id } of referencesOf(write)) lookups.recordIds[entity].add(id);
    if (write.entity === 'shift' || write.entity === 'load') lookups.userIds.add(write.payload.userId);
    if (write.entity === 'shift') lookups.shiftOwnerIds.add(write.payload.userId);
  }
  return lookups;
}
