import { isOpenShift, type ErrorDetail, type Write, type WriteResult } from '@earthworks/shared';
import type { CoreBackend } from '@/backend/backend';
import { ApiError } from '@/backend/errors';
import type { Slot } from '@/storage/slot';
import type { SlotUpdate } from '@/storage/slot-table';
import { StorageError } from '@/storage/errors';
import { answered, refused } from '@/store/slot-changes';
import type { Replica } from '@/store/replica';

/** This many of the largest possible writes fit the server's body limit. */
export const WRITES_PER_BATCH = 250;

const PASSING_CAUSES = ['shift_already_open', 'unknown_shift', 'unknown_reference', 'too_far_ahead'];
const UNREADABLE_REQUEST = [400, 413, 422];

/** Whether the cause can go away with no change to the write. Any other refusal waits for the user. */
const mayPass = ({ code, reason }: ErrorDetail): boolean => PASSING_CAUSES.includes(reason ?? code);

function shiftOf(replica: Replica, payload: Write['payload']): Slot | undefined {
  return 'shiftId' in payload ? replica.slots.get(payload.shiftId) : undefined;
}

/** The server must have what a write points at, and the last shift closed before the next opens. */
function rank({ entity, payload }: Write): number {
  if (entity === 'load') return 3;
  if (entity === 'shift') return isOpenShift(payload) ? 2 : 1;
  return 0;
}

function dueWrites(replica: Replica, sent: ReadonlySet<string>): Write[] {
  const due: Write[] = [];
  for (const { entity, write } of replica.slots.values()) {
    if (!write || sent.has(write.id) || (write.refusal && !mayPass(write.refusal))) continue;
    const shift = shiftOf(replica, write.payload);
    if (shift?.write?.refusal && !shift.confirmed) continue;
    const { id, payload, replaces } = write;
    due.push({ id, entity, payload, ...(replaces.length > 0 && { replaces }) } as Write);
  }
  return due.sort((a, b) => rank(a) - rank(b));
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

function updateFor(replica: Replica, write: Write, result: WriteResult): SlotUpdate {
  const { id, entity, payload } = write;
  if (result.outcome !== 'refused') {
    return [payload.id, (slot) => answered(slot ?? { entity }, id, result.record)];
  }
  const waitsForShift = result.error.code === 'unknown_shift' && shiftOf(replica, payload)?.write;
  return [payload.id, (slot) => slot && refused(slot, id, waitsForShift ? null : result.error)];
}

/** Sends each write that is due once, and stores the answers. */
export async function pushWrites(replica: Replica, backend: CoreBackend): Promise<void> {
  const sent = new Set<string>();
  let storageFailure: StorageError | undefined;
  while (replica.isOpen()) {
    const batch = dueWrites(replica, sent).slice(0, WRITES_PER_BATCH);
    if (batch.length === 0) break;
    for (const { id } of batch) sent.add(id);
    const results = new Map((await send(backend, batch)).map((result) => [result.id, result]));
    const updates = batch.flatMap((write) => {
      const result = results.get(write.id);
      return result ? [updateFor(replica, write, result)] : [];
    });
    // A full device must still get the rest of its queue to the server.
    await replica.update(updates).catch((error: unknown) => {
      if (!(error instanceof StorageError)) throw error;
      storageFailure = error;
    });
  }
  if (storageFailure) throw storageFailure;
}
