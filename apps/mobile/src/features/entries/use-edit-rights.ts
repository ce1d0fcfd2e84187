import {
  isEntry,
  isInOpenStretch,
  mayEditAt,
  timeOf,
  type Entity,
  type EntryEntity,
  type Payloads,
} from '@earthworks/shared';
import { useClock } from '@/features/time/clock';
import { useRecords } from '@/store/records';
import { useMember } from '@/store/session';

export interface EditRights {
  isLocked: boolean;
  mayMoveTo: (time: string) => boolean;
}

function useMayMove(entity: Entity, id: string): EditRights['mayMoveTo'] {
  const { user, company } = useMember();
  const now = useClock((clock) => clock.now);
  // The server takes a new record however late, and a stretch until it has been checked out of.
  const isExempt = useRecords(
    ({ pending, shifts }) =>
      pending.get(id)?.isNew === true || (entity === 'shift' && isInOpenStretch(shifts, id)),
  );
  return (time) =>
    isExempt || mayEditAt(time, { role: user.role, editWindowDays: company.editWindowDays, now });
}

export function useEditRights<E extends EntryEntity>(entity: E, entry: Payloads[E]): EditRights {
  const mayMoveTo = useMayMove(entity, entry.id);
  return { isLocked: !mayMoveTo(timeOf(entity, entry)), mayMoveTo };
}

/** Whether the edit window lets the user change this record. A register's item has none. */
export function useMayEdit(entity: Entity, record: Payloads[Entity]): boolean {
  const mayMoveTo = useMayMove(entity, record.id);
  return !isEntry(entity) || mayMoveTo(timeOf(entity, record as Payloads[EntryEntity]));
}
