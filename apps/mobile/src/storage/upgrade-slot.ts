import {
  differingGroups,
  FIELD_GROUPS,
  isDeleted,
  valuesOf,
  type Edit,
  type Entity,
  type Payloads,
  type Values,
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
  const at = payload.updatedAt;
  // Someone else's correction may have come in after this edit was made. Whoever then loses is told.
  const { userId } = payload as Values;
  const isSeen = confirmed && confirmed.updatedAt < at && (confirmed.editedBy?.userId ?? userId) === userId;
  const seen = isSeen ? confirmed.updatedAt : null;
  if (isDeleted(payload)) return [{ id, fields: ['deleted'], at, seen }];

  const known = FIELD_GROUPS[entity].flat().filter((field) => field !== 'ticket' && field !== 'deleted');
  const hasEarlierWrite = replaces.length > 0;
  if (!confirmed) return hasEarlierWrite ? [{ id, fields: known, at, seen }] : [];
  const changed = differingGroups(entity, confirmed, payload).flat();
  // An earlier write may have arrived and then been taken back.
  const unchanged = hasEarlierWrite ? known.filter((field) => !changed.includes(field)) : [];
  return [
    { id, fields: known.filter((field) => changed.includes(field)), at, seen },
    { id, fields: unchanged, at, seen, unsure: true },
  ].filter(({ fields }) => fields.length > 0);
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
