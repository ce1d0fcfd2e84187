// What the server's word does to a slot: an answer to a write, a refusal, or a version from the feed.
import {
  agreeOn,
  isDeleted,
  sameContent,
  toPayload,
  type Entity,
  type ErrorDetail,
} from '@earthworks/shared';
import { editedFields, type LocalRecord, type Slot } from '@/storage/slot';
import { noticeAfter, noticeAfterAnswer, type Reader } from './notices';

export function toLocal(entity: Entity, record: LocalRecord): LocalRecord {
  const { editedBy, enteredBy, trail } = record;
  return {
    ...toPayload(entity, record),
    ...(editedBy && { editedBy }),
    ...(enteredBy && { enteredBy }),
    ...(trail && { trail }),
  };
}

/** Whether the server already holds what a refused write was meant to store. */
function isNeedless({ entity, write }: Slot, record: LocalRecord): boolean {
  if (!write?.refusal) return false;
  const isEdit = write.edits.length > 0 && !isDeleted(record);
  return isEdit
    ? agreeOn(editedFields(write), write.payload, record)
    : sameContent(entity, write.payload, record);
}

/** Takes `record` as the server's version, whatever its stamp. */
export function withServerVersion(slot: Slot, record: LocalRecord, reader: Reader): Slot {
  return {
    ...slot,
    confirmed: toLocal(slot.entity, record),
    write: isNeedless(slot, record) ? undefined : slot.write,
    notice: noticeAfter(slot, record, reader),
  };
}

/** The server's stamps only rise, so a late reply or page cannot roll a record back. */
export function received(slot: Slot, record: LocalRecord, reader: Reader): Slot {
  const isStale = slot.confirmed !== undefined && record.updatedAt < slot.confirmed.updatedAt;
  return isStale ? slot : withServerVersion(slot, record, reader);
}

/** The server has decided on `writeId`, and `record` is its version now. */
export function answered(stored: Slot, writeId: string, record: LocalRecord, reader: Reader): Slot {
  const slot = received(stored, record, reader);
  return slot.write?.id === writeId ? { ...slot, write: undefined, notice: noticeAfterAnswer(slot) } : slot;
}

/** A null `refusal` keeps the write waiting, without a badge. */
export function refused(slot: Slot, writeId: string, refusal: ErrorDetail | null): Slot {
  if (slot.write?.id !== writeId) return slot;
  const next = { ...slot, write: { ...slot.write, attempts: slot.write.attempts + 1, refusal } };
  return slot.confirmed && isNeedless(next, slot.confirmed) ? { ...slot, write: undefined } : next;
}
