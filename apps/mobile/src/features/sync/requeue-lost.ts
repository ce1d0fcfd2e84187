import { sameContent, winningShift, winningVersion, type Change, type Entity } from '@earthworks/shared';
import type { Slot, LocalRecord } from '@/storage/slot';
import { queued, toLocal, toPayload } from '@/store/slot-changes';
import { isOthers } from '@/store/records-view';
import type { Replica } from '@/store/replica';

function isAhead(entity: Entity, held: LocalRecord, onServer: LocalRecord): boolean {
  if (sameContent(entity, held, onServer)) return false;
  const winner =
    'state' in held && 'state' in onServer ? winningShift(onServer, held) : winningVersion(onServer, held);
  return winner !== null;
}

/** After a restore from a backup, the device may hold the only copy of a record that the server once confirmed. */
export function requeueLostRecords(
  replica: Replica,
  everything: readonly Change[],
  keepsRegisters: boolean,
): Promise<void> {
  const restored = new Map(everything.map(({ record }) => [record.id, record]));

  function reconciled(slot: Slot): Slot {
    const { entity, confirmed: held } = slot;
    if (!held || isOthers(held, replica.userId)) return slot;
    const record = restored.get(held.id);
    const onServer = record && toLocal(entity, record);
    if (onServer && !isAhead(entity, held, onServer)) {
      return onServer.updatedAt < held.updatedAt ? { ...slot, confirmed: onServer } : slot;
    }
    if ('status' in held && !keepsRegisters) {
      // Only a foreman's device can send it back. Until then it still names old slots.
      return { ...slot, confirmed: onServer ?? { ...held, status: 'archived' } };
    }
    const rolledBack = { ...slot, confirmed: onServer };
    return slot.write ? rolledBack : queued(rolledBack, toPayload(entity, held), replica.newId());
  }

  return replica.update([...replica.slots.keys()].map((id) => [id, (slot) => slot && reconciled(slot)]));
}
