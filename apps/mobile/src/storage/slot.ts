import {
  ENTITIES,
  hasImpossibleTimes,
  isDeleted,
  SHIFT_TIME_FIELDS,
  valuesOf,
  type Edit,
  type Editor,
  type Entity,
  type ErrorDetail,
  type Payloads,
  type Trail,
  type Values,
} from '@earthworks/shared';
import { decode } from './format';

/** A record as the device holds it. */
export type Local<T> = T & { editedBy?: Editor | null; enteredBy?: Editor | null; trail?: Trail | null };
export type LocalRecord = Local<Payloads[Entity]>;

export interface QueuedWrite {
  id: string;
  /** The whole record, for a server that does not have it. */
  payload: Payloads[Entity];
  /** What the user changed, for a server that does. */
  edits: Edit[];
  replaces: string[];
  /** How many times the server has turned this write down. */
  attempts: number;
  refusal: ErrorDetail | null;
}

/** What the user has yet to be told of a record. */
export interface StoredNotice {
  /** `lost`: their edit gave way. `changed` and `added`: someone else wrote an entry of theirs. */
  kind: 'lost' | 'changed' | 'added';
  /** The values that they had, where the record now has others. */
  mine: Values;
  /** Null when the server went back to a backup. */
  by: Editor | null;
}

/** All that the device knows of one record. It is stored under one key, so it changes as a whole. */
export interface Slot {
  entity: Entity;
  /** The server's version, as last heard. */
  confirmed?: LocalRecord;
  write?: QueuedWrite;
  notice?: StoredNotice;
  /** Set on a shift that was checked in on this device. */
  startedHere?: true;
}

export const editedFields = (write: QueuedWrite | undefined): string[] =>
  write?.edits.flatMap(({ fields }) => fields) ?? [];

function withWrite(entity: Entity, confirmed: LocalRecord, write: QueuedWrite): LocalRecord {
  if (isDeleted(confirmed)) return confirmed;
  const { payload } = write;
  const updatedAt = payload.updatedAt > confirmed.updatedAt ? payload.updatedAt : confirmed.updatedAt;
  const edited = { ...confirmed, ...valuesOf(payload, editedFields(write)), updatedAt };
  return hasImpossibleTimes(entity, edited) ? { ...edited, ...valuesOf(payload, SHIFT_TIME_FIELDS) } : edited;
}

// Screens compare records by identity.
const editedVersions = new WeakMap<Slot, LocalRecord>();

/** What the user sees: the server's version with their unsent edits on top. */
export function currentVersion(slot: Slot | undefined): LocalRecord | undefined {
  if (!slot?.write || !slot.confirmed) return slot?.write?.payload ?? slot?.confirmed;
  if (!editedVersions.has(slot)) editedVersions.set(slot, withWrite(slot.entity, slot.confirmed, slot.write));
  return editedVersions.get(slot);
}

/** When the server last took this user's edit of the record, or their entry of it for someone else. */
export const lastOwnChange = (slot: Slot, userId: string): string | null =>
  slot.confirmed?.trail?.writers[userId] ?? null;

/** Only a glance at the shape: a full check of every record would slow each start. */
export function decodeSlot(text: string | null | undefined): Slot | undefined {
  const slot = decode<Slot>(text);
  if (!slot || !ENTITIES.includes(slot.entity)) return undefined;
  const record = currentVersion(slot);
  return typeof record?.id === 'string' && typeof record.updatedAt === 'string' ? slot : undefined;
}
