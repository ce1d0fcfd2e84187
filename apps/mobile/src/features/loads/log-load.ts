import { toInstant, type Load, type Shift } from '@earthworks/shared';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { signal } from '@/components/ui';
import { useWording } from '@/features/wording/use-wording';
import { addRecord, editRecord, newId } from '@/store/records';
import type { LoadValues } from './load-draft';

const UNDO_OFFERED_MS = 60_000;

interface LastLogged {
  /** The load that was just saved, or just undone. */
  load: Load | null;
  /** The shift whose screens tell of it. A back-dated load may have joined another. */
  shownOn: string | null;
}

export const useLastLogged = create<LastLogged>(() => ({ load: null, shownOn: null }));

let expiry: ReturnType<typeof setTimeout> | undefined;

function show(load: Load, shownOn: string | null): void {
  useLastLogged.setState({ load, shownOn });
  clearTimeout(expiry);
  expiry = setTimeout(() => useLastLogged.setState({ load: null }), UNDO_OFFERED_MS);
}

/** Without a time, the load gets the moment of saving. Without a `shiftId`, it joins the screen's shift. */
type NewLoad = LoadValues & { at?: string | null; shiftId?: string };

/** Returns the way to save a load from one of this shift's screens, with its cue and its Undo. */
export function useLogLoad(shift: Shift): (load: NewLoad) => Promise<Load> {
  const { t } = useTranslation();
  const wording = useWording();
  return async ({ at, shiftId, ...values }) => {
    const load = await addRecord('load', {
      ...values,
      id: newId(),
      shiftId: shiftId ?? shift.id,
      userId: shift.userId,
      at: at ?? toInstant(Date.now()),
      deleted: false,
    });
    show(load, shift.id);
    signal('saved', t('load.saved', { load: wording.load(load) }));
    return load;
  };
}

export async function undoLoad(load: Load): Promise<void> {
  await editRecord('load', load, { deleted: true });
  show(load, useLastLogged.getState().shownOn);
}
