import {
  differingGroups,
  FIELD_GROUPS,
  isDeleted,
  valuesOf,
  type Edit,
  type Entity,
  type Payloads,
} from '@earthworks/shared';
import type { LocalRecord, QueuedWrite, Slot } from './slot';

/** A slot as release 0.1.0 stored it: its writes and notices hold whole records. */
export interface SlotOfFormat1 extends Omit<Slot, 'write' | 'notice'> {
  write?: Omit<QueuedWrite, 'edits'>;
  notice?: { mine: LocalRecord; theirs: LocalRecord };
}

const withTicket = <T extends Payloads[Entity]>(entity: Entity, record: T): T =>
  entity === 'load' ? { ticket: null, ...record } : record;

function editsOf({ entity, confirmed, write }: SlotOfFormat1): Edit[] {
  if (!write) return [];
  const { id, payload, replaces } = write;
  const changed = confirmed ? differingGroups(entity, confirmed, payload) : [];
  // An earlier write may have arrived, and then this one differs from it in ways that were not kept.
  const groups = changed.length === 0 && replaces.length > 0 ? FIELD_GROUPS[entity] : changed;
  const owner = valuesOf(payload, ['userId']).userId;
  // Someone's correction may have come in after this edit was made. Whoever then loses is told.
  const seen = confirmed && (confirmed.editedBy?.userId ?? owner) === owner ? confirmed.updatedAt : null;
  const fields = isDeleted(payload) ? ['deleted'] : groups.flat().filter((field) => field !== 'ticket');
  return fields.length > 0 ? [{ id, fields, at: payload.updatedAt, seen }] : [];
}

/** The write keeps its id and payload, so one that the server already has is known as a resend. */
export function upgradeSlot(old: SlotOfFormat1): Slot {
  const { entity, confirmed, write, notice, startedHere } = old;
  return {
    entity,
    startedHere,
    confirmed: confirmed && withTicket(entity, confirmed),
    write: write && { ...write, payload: withTicket(entity, write.payload), edits: editsOf(old) },
    notice: notice && {
      kind: 'changed',
      mine: valuesOf(notice.mine, differingGroups(entity, notice.mine, notice.theirs).flat()),
      by: notice.theirs.editedBy ?? null,
    },
  };
}
