import { sameContent, winningShift, winningVersion, type Change, type Entity } from '@earthworks/shared';
import type { Entry, LocalRecord } from '@/storage/entry';
import { queued, toLocal, toPayload } from '@/store/entry-changes';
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

  function reconciled(entry: Entry): Entry {
    const { entity, confirmed: held } = entry;
    if (!held || isOthers(held, replica.userId)) return entry;
    const record = restored.get(held.id);
    const onServer = record && toLocal(entity, record);
    if (onServer && !isAhead(entity, held, onServer)) {
      return onServer.updatedAt < held.updatedAt ? { ...entry, confirmed: onServer } : entry;
    }
    if ('status' in held && !keepsRegisters) {
      // Only a foreman's device can send it back. Until then it still names old entries.
      return { ...entry, confirmed: onServer ?? { ...held, status: 'archived' } };
    }
    const rolledBack = { ...entry, confirmed: onServer };
    return entry.write ? rolledBack : queued(rolledBack, toPayload(entity, held), replica.newId());
  }

  return replica.update([...replica.entries.keys()].map((id) => [id, (entry) => entry && reconciled(entry)]));
}
