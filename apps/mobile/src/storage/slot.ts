import { ENTITIES, type Editor, type Entity, type ErrorDetail, type Payloads } from '@earthworks/shared';
import { decode } from './format';

/** A record as the device holds it. */
export type Local<T> = T & { editedBy?: Editor | null };
export type LocalRecord = Local<Payloads[Entity]>;

interface QueuedWrite {
  id: string;
  payload: Payloads[Entity];
  replaces: string[];
  /** How many times the server has turned this write down. */
  attempts: number;
  refusal: ErrorDetail | null;
}

/** All that the device knows of one record. It is stored under one key, so it changes as a whole. */
export interface Slot {
  entity: Entity;
  /** The server's version, as last heard. */
  confirmed?: LocalRecord;
  write?: QueuedWrite;
  /** How many writes this device has queued for the record. */
  writeCount?: number;
  notice?: { mine: LocalRecord; theirs: LocalRecord };
  /** Set on a shift that was checked in on this device. */
  startedHere?: true;
}

export const currentVersion = (slot: Slot | undefined): LocalRecord | undefined =>
  slot?.write?.payload ?? slot?.confirmed;

/** Only a glance at the shape: a full check of every record would slow each start. */
export function decodeSlot(text: string | null | undefined): Slot | undefined {
  const slot = decode<Slot>(text);
  if (!slot || !ENTITIES.includes(slot.entity)) return undefined;
  const record = currentVersion(slot);
  return typeof record?.id === 'string' && typeof record.updatedAt === 'string' ? slot : undefined;
}
