import type { Load, Shift } from '@earthworks/shared';
import { NetworkError } from '@/backend/errors';
import { findRecord, saveRecord, type Local } from '@/store/records';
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

/** Changes the device's version of an entry, or `fetched` where it has none. */
export async function changeEntry<E extends EntryKind>(
  entity: E,
  fetched: Entries[E],
  changes: Partial<Entries[E]>,
): Promise<void> {
  const held = heldEntry(entity, fetched.id);
  await saveRecord<EntryKind>(entity, { ...(held ?? fetched), ...changes }, held ? undefined : fetched);
}

/**
 * Saves what a form changed, on top of the latest version. A write replaces the whole record,
 * so saving the form's own copy would undo an edit that someone made while it was open.
 */
export async function saveEdit<E extends EntryKind>(
  entity: E,
  shown: Entries[E],
  values: Partial<Entries[E]>,
): Promise<void> {
  const latest =
    heldEntry(entity, shown.id) ??
    (await fetchEntry(entity, shown.id).catch((error: unknown) => {
      if (error instanceof NetworkError) return shown;
      throw error;
    }));
  const changed = Object.entries(values).filter(
    ([field, value]) => value !== shown[field as keyof Entries[E]],
  );
  await changeEntry(entity, latest, Object.fromEntries(changed) as Partial<Entries[E]>);
}
