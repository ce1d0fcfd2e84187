import { shiftTimesProblem } from '../hours';
import { payloadSchemas, type Entity, type Payloads, type Shift } from '../schemas/records';
import { toInstant } from '../time/instants';

type Payload = Payloads[Entity];

export const isDeleted = (record: Payload): boolean => 'deleted' in record && record.deleted;

/** Never at or before the version it replaces, so that a slow clock cannot lose an edit. */
export function nextStamp(now: number, previous: string | undefined): string {
  return toInstant(previous === undefined ? now : Math.max(now, Date.parse(previous) + 1));
}

/** Whether two versions say the same, whatever their stamps. Deleted ones always do. */
export function sameContent<E extends Entity>(entity: E, a: Payloads[E], b: Payloads[E]): boolean {
  if (isDeleted(a) && isDeleted(b)) return true;
  const fields = Object.keys(payloadSchemas[entity].shape) as (keyof Payloads[E])[];
  return fields.every((field) => field === 'updatedAt' || a[field] === b[field]);
}

/** The version to store, or null when the stored one stays. */
export function winningVersion<T extends Payload>(stored: T, incoming: T): T | null {
  if (isDeleted(stored)) return null;
  if (isDeleted(incoming)) return { ...stored, deleted: true };
  return incoming.updatedAt > stored.updatedAt ? incoming : null;
}

/** As `winningVersion`, but a shift only moves from open to closed, and keeps its `tracking`. */
export function winningShift(stored: Shift, incoming: Shift): Shift | null {
  const winner = winningVersion(stored, { ...incoming, tracking: stored.tracking });
  if (stored.deleted || incoming.deleted || stored.state === incoming.state) return winner;
  const { endAt, breakMinutes } = incoming;
  if (endAt === null) return null;
  if (winner) return winner;

  const closed = { ...stored, state: 'closed' as const, endAt, breakMinutes };
  // A check-out is never lost: where it cannot fit the newer start, its own start comes with it.
  return shiftTimesProblem(closed) ? { ...closed, startAt: incoming.startAt } : closed;
}
