// What the user does to a record: save it, discard a refused write, dismiss a notice. Each is a pure
// change of the record's slot, which runs on the slot as storage has it at that moment.
import {
  agreeOn,
  differingGroups,
  isDeleted,
  LATER_FIELDS,
  MAX_REPLACED_WRITES,
  nextStamp,
  payloadSchemas,
  sameContent,
  shareField,
  valuesOf,
  type Edit,
  type Entity,
  type Payloads,
  type Save,
  type Values,
} from '@earthworks/shared';
import { currentVersion, type LocalRecord, type Slot } from '@/storage/slot';
import { noticeAfterEdit } from './notices';
import type { Replica } from './replica';
import { toLocal } from './server-versions';

type Correction = Extract<Save, { shown: unknown }>;

interface NewWrite {
  writeId: string;
  now: number;
  userId: string;
}

/** Puts a write in place of the one that is waiting. Earlier edits of other fields travel on with it. */
export function queued(slot: Slot, writeId: string, payload: Payloads[Entity], added: readonly Edit[]): Slot {
  const { write } = slot;
  const overwritten = added.flatMap(({ fields }) => fields);
  const kept = write?.edits
    .map((edit) => ({ ...edit, fields: edit.fields.filter((field) => !overwritten.includes(field)) }))
    .filter(({ fields }) => fields.length > 0);
  const replaces = write ? [...write.replaces, write.id].slice(-MAX_REPLACED_WRITES) : [];
  const edits = [...(kept ?? []), ...added];
  return { ...slot, write: { id: writeId, payload, edits, replaces, attempts: 0, refusal: null } };
}

/** The server's version in which the user saw these fields. None, if they have changed behind the form. */
function versionSeen(
  slot: Slot,
  shown: LocalRecord & Values,
  fields: readonly string[],
): Pick<Edit, 'seen' | 'heard'> {
  // Only a record that came straight from the server names its company.
  if (shown.companyId !== undefined) return { seen: shown.updatedAt };
  const { entity, confirmed, write } = slot;
  const current = currentVersion(slot) ?? shown;
  const isDeletion = fields.includes('deleted');
  if (!(isDeletion ? sameContent(entity, shown, current) : agreeOn(fields, shown, current)))
    return { seen: null };
  // A waiting edit hides whatever has arrived for its fields since. The oldest comes first.
  const covering = write?.edits.find((edit) => isDeletion || shareField(edit.fields, fields));
  // One made on a search's newer version saw more of the other fields than the device shows now.
  const isAheadOfShown = isDeletion && (covering?.seen ?? '') > (confirmed?.updatedAt ?? '');
  if (covering && !isAheadOfShown) return { seen: covering.seen, heard: covering.heard };
  // A copy that release 0.1.0 stored has no trail, and left out the fields that it did not know.
  const wasLeftOut = !confirmed?.trail && shareField(fields, LATER_FIELDS[entity] ?? []);
  if (!confirmed || wasLeftOut || !agreeOn(fields, shown, confirmed)) return { seen: null };
  return {
    seen: confirmed.updatedAt,
    heard: Object.values(confirmed.trail?.writers ?? {})
      .sort()
      .at(-1),
  };
}

/** Whether an edit of these fields undoes a change that a notice tells of, or that came behind the form. */
function overrules({ notice, write }: Slot, { shown, opened }: Correction, fields: string[]): boolean {
  return (
    shareField(fields, Object.keys(notice?.mine ?? {})) ||
    !agreeOn(fields, opened ?? shown, shown) ||
    Boolean(write?.edits.some((edit) => edit.overrules && shareField(edit.fields, fields)))
  );
}

/** A restore may bring back a value that this user's edit beat unseen, and its author must then be told again. */
export function hasBeatenOthers({ confirmed }: Slot, userId: string, fields: string[]): boolean {
  return (confirmed?.trail?.losses ?? []).some(
    (loss) =>
      loss.to?.userId === userId &&
      loss.userId !== userId &&
      (fields.includes('deleted') || shareField(fields, Object.keys(loss.values))),
  );
}

function corrected(
  stored: Slot | undefined,
  save: Correction,
  { writeId, now, userId }: NewWrite,
): Slot | undefined {
  const { entity, shown, changes, isSuggested } = save;
  const slot = stored ?? { entity, confirmed: toLocal(entity, shown) };
  const wanted = { ...shown, ...changes };
  const groups = differingGroups(entity, shown, wanted);
  // Saving a refused write as it is tries it again.
  if (groups.length === 0 && !slot.write?.refusal) return stored;

  const current = currentVersion(slot) ?? shown;
  const at = nextStamp(now, shown.updatedAt > current.updatedAt ? shown.updatedAt : current.updatedAt);
  const edits = groups.map((fields) => ({
    id: writeId,
    fields,
    at,
    ...versionSeen(slot, shown, fields),
    ...(isSuggested && { suggested: true }),
    ...((overrules(slot, save, fields) || hasBeatenOthers(slot, userId, fields)) && { overrules: true }),
  }));
  // An edit of a record that has just been deleted is still sent, so that its author is told.
  const base = isDeleted(current) && !isDeleted(wanted) ? shown : current;
  const payload = { ...base, ...valuesOf(wanted, groups.flat()), updatedAt: at };
  const seenFields = edits.flatMap(({ fields }) => (agreeOn(fields, shown, current) ? fields : []));
  const notice = noticeAfterEdit(slot.notice, seenFields);
  return queued({ ...slot, notice }, writeId, payloadSchemas[entity].parse(payload), edits);
}

/** Throws when the result is not a valid record. */
function saved(stored: Slot | undefined, save: Save, write: NewWrite): Slot | undefined {
  if (!('draft' in save)) return corrected(stored, save, write);
  const { entity, draft } = save;
  const shown = currentVersion(stored);
  // A form that is saved twice corrects the record that it added the first time.
  if (shown) return corrected(stored, { entity, shown, changes: draft } as Correction, write);
  const payload = payloadSchemas[entity].parse({ ...draft, updatedAt: nextStamp(write.now, undefined) });
  return queued({ entity, ...(entity === 'shift' && { startedHere: true }) }, write.writeId, payload, []);
}

/** Stores and queues every save or none. Gives each record as it now stands. */
export async function storeSaves(replica: Replica, saves: readonly Save[]): Promise<LocalRecord[]> {
  const now = replica.now();
  const records = new Array<LocalRecord>(saves.length);
  await replica.update(
    saves.map((save, index) => {
      const writeId = replica.newId();
      const given = 'draft' in save ? save.draft : save.shown;
      function change(stored: Slot | undefined): Slot | undefined {
        const slot = saved(stored, save, { writeId, now, userId: replica.userId });
        records[index] = currentVersion(slot) ?? (given as LocalRecord);
        return slot;
      }
      return [given.id, change];
    }),
  );
  return records;
}

function discarded(slot: Slot, { writeId, now }: NewWrite): Slot | undefined {
  const { entity, confirmed, write } = slot;
  if (!write) return slot;
  if (confirmed) return { ...slot, write: undefined };
  if (entity !== 'shift' || isDeleted(write.payload)) return undefined;
  // Its loads need a shift to point at. With no edits, the write changes nothing if the server has one after all.
  const payload = { ...write.payload, deleted: true, updatedAt: nextStamp(now, write.payload.updatedAt) };
  return queued({ ...slot, write: { ...write, edits: [] } }, writeId, payload, []);
}

/** Brings back the server's version. A shift that has none is sent as deleted. */
export function discardWriteOf(replica: Replica, recordId: string): Promise<void> {
  const write = { writeId: replica.newId(), now: replica.now(), userId: replica.userId };
  return replica.update([[recordId, (slot) => slot && discarded(slot, write)]]);
}

export function dismissNoticeOf(replica: Replica, recordId: string): Promise<void> {
  return replica.update([[recordId, (slot) => slot && { ...slot, notice: undefined }]]);
}
