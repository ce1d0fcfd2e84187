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
import { currentVersion, type Entry, type LocalRecord } from '@/storage/entry';

// Every way in which an entry changes. Each is pure, and runs on the entry as storage has it at that moment.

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
function withServerVersion(entry: Entry, record: LocalRecord): Entry {
  const isStale = entry.confirmed !== undefined && record.updatedAt < entry.confirmed.updatedAt;
  return isStale ? entry : { ...entry, confirmed: toLocal(entry.entity, record) };
}

function withNotice(entry: Entry, replaced: LocalRecord): Entry {
  const theirs = entry.confirmed;
  if (!theirs || sameContent(entry.entity, replaced, theirs)) return entry;
  return { ...entry, notice: { mine: replaced, theirs } };
}

export function queued(entry: Entry, payload: Payloads[Entity], writeId: string): Entry {
  const replaces = entry.write ? [...entry.write.replaces, entry.write.id].slice(-MAX_REPLACED_WRITES) : [];
  const write = { id: writeId, payload, replaces, attempts: 0, refusal: null };
  return { ...entry, write, writeCount: (entry.writeCount ?? 0) + 1 };
}

/** A form that was opened before the check-out must not undo it. */
function keepingCheckOut(draft: Draft<Entity>, current: LocalRecord | undefined): object {
  const reopens = current && 'state' in current && current.state === 'closed' && 'state' in draft;
  if (!reopens || draft.state === 'closed') return draft;
  return { ...draft, state: 'closed', endAt: current.endAt, breakMinutes: current.breakMinutes };
}

/** Throws when the draft is not a valid record. */
export function saved(
  stored: Entry | undefined,
  { entity, draft, base }: Edit,
  { writeId, now }: NewWrite,
): Entry {
  const isCheckIn = entity === 'shift' && !base;
  const known = stored ?? { entity, ...(isCheckIn && { startedHere: true }) };
  // With a write waiting, what the caller saw was that write and not the server's version.
  const entry = base && !known.write ? withServerVersion(known, base) : known;
  const current = currentVersion(entry);
  const seenStamp =
    base && current && base.updatedAt > current.updatedAt ? base.updatedAt : current?.updatedAt;
  const payload = { ...keepingCheckOut(draft, current), updatedAt: nextStamp(now, seenStamp) };
  return queued(entry, payloadSchemas[entity].parse(payload), writeId);
}

export function discarded(entry: Entry, { writeId, now }: NewWrite): Entry | undefined {
  if (!entry.write) return entry;
  if (entry.confirmed) return { ...entry, write: undefined };
  const { payload } = entry.write;
  if (!('deleted' in payload) || isDeleted(payload)) return undefined;
  // Sent as deleted, so that a shift's loads still arrive and a copy on its way cannot bring the record back.
  return queued(entry, { ...payload, deleted: true, updatedAt: nextStamp(now, payload.updatedAt) }, writeId);
}

/** The server has decided on `writeId`, and `record` is its version now. */
export function answered(stored: Entry, writeId: string, record: LocalRecord): Entry {
  const entry = withServerVersion(stored, record);
  if (entry.write?.id !== writeId) return entry;
  return withNotice({ ...entry, write: undefined }, entry.write.payload);
}

export function refused(entry: Entry, writeId: string, refusal: ErrorDetail | null): Entry {
  if (entry.write?.id !== writeId) return entry;
  return { ...entry, write: { ...entry.write, attempts: entry.write.attempts + 1, refusal } };
}

/** A version from the change feed. The user is told when somebody else changed a shift or load of theirs. */
export function received(stored: Entry, record: LocalRecord, userId: string): Entry {
  const entry = withServerVersion(stored, record);
  const isByOther = 'userId' in record && (record.editedBy?.userId ?? userId) !== userId;
  if (!isByOther || !stored.confirmed || stored.write || entry === stored) return entry;
  if (sameContent(entry.entity, stored.confirmed, record)) return entry;
  return withNotice({ ...entry, notice: undefined }, stored.notice?.mine ?? stored.confirmed);
}
