import { isDeleted, valuesOf, type Save, type Values } from '@earthworks/shared';
import type { Notice } from '@/store/records';

/** The save that puts the user's version back, or null when there is none to put back. */
export function takeBack({ entity, mine, theirs, fields }: Notice, newId: string): Save | null {
  // A deletion is final, so the entry comes back as a new one.
  if (isDeleted(theirs)) return isDeleted(mine) ? null : ({ entity, draft: { ...mine, id: newId } } as Save);
  // Nor does a closed shift open again.
  const isReopening = (field: string): boolean =>
    (mine as Values).state === 'open' && ['state', 'endAt'].includes(field);
  const wanted = fields.filter((field) => !isReopening(field));
  return wanted.length > 0 ? ({ entity, shown: theirs, changes: valuesOf(mine, wanted) } as Save) : null;
}
