import {
  isDeleted,
  MAX_REPLACED_WRITES,
  nextStamp,
  payloadSchemas,
  sameContent,
  type Entity,
  type ErrorDetail,
  type Payloads,
} from '@earthworks/shared';
import { currentVersion, type Slot, type LocalRecord } from '@/storage/slot';

// Every way in which a slot changes. Each is pure, and runs on the slot as storage has it at that moment.

export type Draft<E extends Entity> = Omit<Payloads[E], 'updatedAt'>;

export interface Edit {
  entity: Entity;
  draft: Draft<Entity>;
  base?: LocalRecord;
}

interface NewWrite {
  writeId: string;
  now: number;
}

export function toPayload(entity: Entity, record: LocalRecord): Payloads[Entity] {
  const fields = Object.keys(payloadSchemas[entity].shape) as (keyof LocalRecord)[];
  return Object.fromEntries(fields.map((field) => [field, record[field]])) as Payloads[Entity];
}

export function toLocal(entity: Entity, record: LocalRecord): LocalRecord {
  const { editedBy } = record;
  return { ...toPayload(entity, record), ...(editedBy && { editedBy }) };
}

/** The server's stamps only rise, so a late reply or page cannot roll a record back. */
function withServerVersion(slot: Slot, record: LocalRecord): Slot {
  const isStale = slot.confirmed !== undefined && record.updatedAt < slot.confirmed.updatedAt;
  return isStale ? slot : { ...slot, confirmed: toLocal(slot.entity, record) };
}

function withNotice(slot: Slot, replaced: LocalRecord): Slot {
  const theirs = slot.confirmed;
  if (!theirs || sameContent(slot.entity, replaced, theirs)) return slot;
  return { ...slot, notice: { mine: replaced, theirs } };
}

export function queued(slot: Slot, payload: Payloads[Entity], writeId: string): Slot {
  const replaces = slot.write ? [...slot.write.replaces, slot.write.id].slice(-MAX_REPLACED_WRITES) : [];
  const write = { id: writeId, payload, replaces, attempts: 0, refusal: null };
  return { ...slot, write, writeCount: (slot.writeCount ?? 0) + 1 };
}

/** A form that was opened before the check-out must not undo it. */
function keepingCheckOut(draft: Draft<Entity>, current: LocalRecord | undefined): object {
  const reopens = current && 'state' in current && current.state === 'closed' && 'state' in draft;
  if (!reopens || draft.state === 'closed') return draft;
  return { ...draft, state: 'closed', endAt: current.endAt, breakMinutes: current.breakMinutes };
}

/** Throws when the draft is not a valid record. */
export function saved(
  stored: Slot | undefined,
  { entity, draft, base }: Edit,
  { writeId, now }: NewWrite,
): Slot {
  const isCheckIn = entity === 'shift' && !base;
  const known = stored ?? { entity, ...(isCheckIn && { startedHere: true }) };
  // With a write waiting, what the caller saw was that write and not the server's version.
  const slot = base && !known.write ? withServerVersion(known, base) : known;
  const current = currentVersion(slot);
  const seenStamp =
    base && current && base.updatedAt > current.updatedAt ? base.updatedAt : current?.updatedAt;
  const payload = { ...keepingCheckOut(draft, current), updatedAt: nextStamp(now, seenStamp) };
  return queued(slot, payloadSchemas[entity].parse(payload), writeId);
}

export function discarded(slot: Slot, { writeId, now }: NewWrite): Slot | undefined {
  if (!slot.write) return slot;
  if (slot.confirmed) return { ...slot, write: undefined };
  const { payload } = slot.write;
  if (!('deleted' in payload) || isDeleted(payload)) return undefined;
  // Sent as deleted, so that a shift's loads still arrive and a copy on its way cannot bring the record back.
  return queued(slot, { ...payload, deleted: true, updatedAt: nextStamp(now, payload.updatedAt) }, writeId);
}

/** The server has decided on `writeId`, and `record` is its version now. */
export function answered(stored: Slot, writeId: string, record: LocalRecord): Slot {
  const slot = withServerVersion(stored, record);
  if (slot.write?.id !== writeId) return slot;
  return withNotice({ ...slot, write: undefined }, slot.write.payload);
}

export function refused(slot: Slot, writeId: string, refusal: ErrorDetail | null): Slot {
  if (slot.write?.id !== writeId) return slot;
  return { ...slot, write: { ...slot.write, attempts: slot.write.attempts + 1, refusal } };
}

/** A version from the change feed. The user is told when somebody else changed a shift or load of theirs. */
export function received(stored: Slot, record: LocalRecord, userId: string): Slot {
  const slot = withServerVersion(stored, record);
  const isByOther = 'userId' in record && (record.editedBy?.userId ?? userId) !== userId;
  if (!isByOther || !stored.confirmed || stored.write || slot === stored) return slot;
  if (sameContent(slot.entity, stored.confirmed, record)) return slot;
  return withNotice({ ...slot, notice: undefined }, stored.notice?.mine ?? stored.confirmed);
}
