import { toInstant, type Load, type Shift } from '@earthworks/shared';
import { create } from 'zustand';
import { addRecord, editRecord, newId } from '@/store/records';
import type { LoadValues } from './load-draft';

const UNDO_OFFERED_MS = 60_000;

/** The load that was just saved, or just undone. */
export const useLastLogged = create<{ load: Load | null }>(() => ({ load: null }));

let expiry: ReturnType<typeof setTimeout> | undefined;

function show(load: Load): void {
  useLastLogged.setState({ load });
  clearTimeout(expiry);
  expiry = setTimeout(() => useLastLogged.setState({ load: null }), UNDO_OFFERED_MS);
}

export async function logLoad(shift: Shift, values: LoadValues & { at: string | null }): Promise<void> {
  const { id: shiftId, userId, siteId } = shift;
  const at = values.at ?? toInstant(Date.now());
  show(
    await addRecord('load', {
      ticket: null,
      ...values,
      id: newId(),
      shiftId,
      userId,
      siteId,
      at,
      deleted: false,
    }),
  );
}

export async function undoLoad(load: Load): Promise<void> {
  await editRecord('load', load, { deleted: true });
  show(load);
}
