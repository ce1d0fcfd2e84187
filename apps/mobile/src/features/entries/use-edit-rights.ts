import { entryTime, mayEditAt, type Load, type Shift } from '@earthworks/shared';
import { useRecords } from '@/store/records';
import { useMember } from '@/store/session';
import { useClock } from '@/features/time/clock';

export interface EditRights {
  isLocked: boolean;
  mayMoveTo: (time: string) => boolean;
}

export function useEditRights(entry: Shift | Load): EditRights {
  const { user, company } = useMember();
  const now = useClock((clock) => clock.now);
  // The server takes a new record however late, so one that was refused can always be fixed.
  const isUnsent = useRecords(({ pending }) => pending.get(entry.id)?.isNew === true);
  const mayMoveTo = (time: string): boolean =>
    isUnsent || mayEditAt(time, { role: user.role, editWindowDays: company.editWindowDays, now });
  return { isLocked: !mayMoveTo(entryTime(entry)), mayMoveTo };
}
