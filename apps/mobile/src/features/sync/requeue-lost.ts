// A server that is restored from a backup has forgotten what it confirmed since. Devices hold the
// only copies, so each sends again what its own user wrote, and takes the server's word on the rest.
import {
  agreeOn,
  differingGroups,
  isEntry,
  shareField,
  toPayload,
  type Change,
  type Edit,
} from '@earthworks/shared';
import { currentVersion, editedFields, type LocalRecord, type Slot } from '@/storage/slot';
import type { Reader } from '@/store/notices';
import { isOthers } from '@/store/records-view';
import type { Replica } from '@/store/replica';
import { hasBeatenOthers, queued } from '@/store/saves';
import { withServerVersion } from '@/store/server-versions';
import { confirmedEdits } from './own-edits';

interface Recovery {
  reader: Reader;
  isForeman: boolean;
  writeId: string;
}

/** The user's edits that `held` shows and the server's version does not. */
function missingEdits(
  slot: Slot,
  held: LocalRecord,
  onServer: LocalRecord | undefined,
  { reader, writeId }: Recovery,
): Edit[] {
  const edits = confirmedEdits(held, reader.userId);
  // A copy stored by release 0.1.0 has no trail, and says only who changed it last.
  if (
    !held.trail &&
    onServer &&
    held.editedBy?.userId === reader.userId &&
    held.updatedAt > onServer.updatedAt
  ) {
    const groups = differingGroups(slot.entity, held, onServer);
    edits.push(...groups.map((fields) => ({ id: writeId, fields, at: held.updatedAt, seen: null })));
  }
  const isMissing = ({ fields }: Edit): boolean => !onServer || !agreeOn(fields, held, onServer);
  return edits
    .filter((edit) => isMissing(edit) && !shareField(edit.fields, editedFields(slot.write)))
    .map((edit) => (hasBeatenOthers(slot, reader.userId, edit.fields) ? { ...edit, overrules: true } : edit));
}

function recovered(slot: Slot, onServer: LocalRecord | undefined, recovery: Recovery): Slot {
  const { entity, confirmed: held } = slot;
  const { reader, isForeman, writeId } = recovery;
  if (!held) return onServer ? withServerVersion(slot, onServer, reader) : slot;

  const mayWrite = isForeman || (isEntry(entity) && !isOthers(held, reader.userId));
  const edits = mayWrite ? missingEdits(slot, held, onServer, recovery) : [];
  const resending = (): Slot => queued(slot, writeId, toPayload(entity, currentVersion(slot) ?? held), edits);
  if (onServer) return withServerVersion(edits.length > 0 ? resending() : slot, onServer, reader);
  // The feed also leaves out old records that the server does have. Sending one of those changes nothing.
  if (mayWrite) return { ...resending(), confirmed: undefined };
  // Until a foreman's device has sent the item back, it names old entries but cannot be picked.
  return isEntry(entity) ? slot : { ...slot, confirmed: { ...held, status: 'archived' } };
}

/** `everything` is all that the restored server has for this device. */
export function requeueLostRecords(
  replica: Replica,
  everything: readonly Change[],
  reader: Reader,
  isForeman: boolean,
): Promise<void> {
  const onServer = new Map(everything.map(({ record }) => [record.id, record]));
  return replica.update(
    [...replica.slots.keys()].map((id) => {
      const recovery = { reader, isForeman, writeId: replica.newId() };
      return [id, (slot) => slot && recovered(slot, onServer.get(id), recovery)];
    }),
  );
}
