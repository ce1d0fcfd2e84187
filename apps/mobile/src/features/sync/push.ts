import {
  agreeOn,
  isOpenShift,
  shareField,
  type ErrorDetail,
  type Shift,
  type Write,
  type WriteResult,
} from '@earthworks/shared';
import type { CoreBackend } from '@/backend/backend';
import { ApiError, AppTooOld } from '@/backend/errors';
import { StorageError } from '@/storage/errors';
import { editedFields, type QueuedWrite, type Slot } from '@/storage/slot';
import type { SlotUpdate } from '@/storage/slot-table';
import type { Replica } from '@/store/replica';
import { answered, refused } from '@/store/server-versions';
import { confirmedEdits } from './own-edits';

/** A batch that is too large for the server or a proxy is halved. */
export const WRITES_PER_BATCH = 250;

// A second open shift is not among these: it would check its owner in again once they had checked out.
const PASSING_CAUSES = ['unknown_shift', 'unknown_reference', 'too_far_ahead'];
const UNREADABLE_REQUEST = [400, 413, 422];

/** Whether the cause can go away with no change to the write. Any other refusal waits for the user. */
const mayPass = ({ code, reason }: ErrorDetail): boolean => PASSING_CAUSES.includes(reason ?? code);

const shiftOf = (replica: Replica, { entity, payload }: Write): Slot | undefined =>
  entity === 'load' ? replica.slots.get(payload.shiftId) : undefined;

/**
 * The server must have what a write points at, and the last shift closed before the next opens. Closed
 * shifts go oldest first, so that corrections to an old stretch arrive before the check-out that locks it.
 */
function placeInQueue({ entity, payload }: Write): string {
  if (entity === 'load') return '3';
  if (entity === 'shift') return isOpenShift(payload) ? '2' : `1 ${payload.startAt}`;
  return '0';
}

function toWrite({ entity, confirmed }: Slot, write: QueuedWrite, userId: string): Write {
  const { id, payload, replaces } = write;
  // The answer will replace the confirmed copy, so what a restored server may lack of it goes along.
  const carried = confirmed
    ? confirmedEdits(confirmed, userId).filter(
        ({ fields }) => agreeOn(fields, confirmed, payload) && !shareField(fields, editedFields(write)),
      )
    : [];
  return {
    id,
    entity,
    payload,
    edits: [...carried, ...write.edits],
    ...(replaces.length > 0 && { replaces }),
  } as Write;
}

function dueWrites(replica: Replica, sent: ReadonlySet<string>): Write[] {
  const due: [place: string, write: Write][] = [];
  for (const slot of replica.slots.values()) {
    const { write } = slot;
    if (!write || sent.has(write.id) || (write.refusal && !mayPass(write.refusal))) continue;
    const next = toWrite(slot, write, replica.userId);
    const shift = shiftOf(replica, next);
    if (!shift?.write?.refusal || shift.confirmed) due.push([placeInQueue(next), next]);
  }
  return due.sort(([a], [b]) => (a < b ? -1 : a > b ? 1 : 0)).map(([, write]) => write);
}

/** A batch that is turned down whole is halved until the write at fault stands alone. */
async function send(backend: CoreBackend, writes: readonly Write[]): Promise<WriteResult[]> {
  try {
    return await backend.sync(writes);
  } catch (error) {
    if (!(error instanceof ApiError && UNREADABLE_REQUEST.includes(error.status))) throw error;
    if (writes.length === 1) {
      return writes.map(({ id }) => ({ id, outcome: 'refused', status: 422, error: error.detail }));
    }
    const half = Math.ceil(writes.length / 2);
    return [...(await send(backend, writes.slice(0, half))), ...(await send(backend, writes.slice(half)))];
  }
}

/** Whether the refusal is only that another of this device's writes has yet to get through. */
function waitsForQueue(replica: Replica, write: Write, { code }: ErrorDetail): boolean {
  if (code === 'unknown_shift') return shiftOf(replica, write)?.write !== undefined;
  const isUnsentCheckOut = ({ entity, confirmed, write: waiting }: Slot): boolean =>
    entity === 'shift' &&
    confirmed !== undefined &&
    waiting !== undefined &&
    isOpenShift(confirmed as Shift) &&
    !isOpenShift(waiting.payload as Shift);
  return code === 'shift_already_open' && [...replica.slots.values()].some(isUnsentCheckOut);
}

function updateFor(replica: Replica, write: Write, result: WriteResult): SlotUpdate {
  const { id, entity, payload } = write;
  if (result.outcome !== 'refused') {
    const reader = { userId: replica.userId, now: replica.now(), isFilling: false };
    return [payload.id, (slot) => answered(slot ?? { entity }, id, result.record, reader)];
  }
  const refusal = waitsForQueue(replica, write, result.error) ? null : result.error;
  return [payload.id, (slot) => slot && refused(slot, id, refusal)];
}

/** Sends each write that is due once, and stores the answers. */
export async function pushWrites(replica: Replica, backend: CoreBackend): Promise<void> {
  const sent = new Set<string>();
  // Neither a full device nor an answer that it cannot read keeps the rest of the queue from the server.
  let failure: StorageError | AppTooOld | undefined;
  while (replica.isOpen()) {
    const batch = dueWrites(replica, sent).slice(0, WRITES_PER_BATCH);
    if (batch.length === 0) break;
    for (const { id } of batch) sent.add(id);
    const results = new Map((await send(backend, batch)).map((result) => [result.id, result]));
    if (results.size < batch.length) failure = new AppTooOld();
    const updates = batch.flatMap((write) => {
      const result = results.get(write.id);
      return result ? [updateFor(replica, write, result)] : [];
    });
    await replica.update(updates).catch((error: unknown) => {
      if (!(error instanceof StorageError)) throw error;
      failure = error;
    });
  }
  if (failure) throw failure;
}
