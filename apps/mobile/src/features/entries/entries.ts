import type { Load, Shift } from '@earthworks/shared';
import { findRecord, type Local } from '@/store/records';
import { backend } from '@/store/session';

export interface Entries {
  shift: Local<Shift>;
  load: Local<Load>;
}
export type EntryKind = keyof Entries;

const FETCHERS: { [E in EntryKind]: (id: string) => Promise<Entries[E]> } = {
  shift: (id) => backend().getShift(id),
  load: (id) => backend().getLoad(id),
};

export const fetchEntry = <E extends EntryKind>(entity: E, id: string): Promise<Entries[E]> =>
  FETCHERS[entity](id);

export const heldEntry = <E extends EntryKind>(entity: E, id: string): Entries[E] | undefined =>
  findRecord(entity, id);
