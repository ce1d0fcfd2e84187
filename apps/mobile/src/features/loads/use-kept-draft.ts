import { HOUR_MS, MINUTE_MS } from '@earthworks/shared';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { readPreference, writePreference } from '@/storage/preferences';
import { useMember } from '@/store/session';
import { loadDraftSchema, type LoadDraft } from './load-draft';

const DRAFT_KEPT_MS = 8 * HOUR_MS;
const TIME_KEPT_MS = 15 * MINUTE_MS;

const keptSchema = z.object({ shiftId: z.string(), keptAt: z.number(), entered: loadDraftSchema.partial() });
type Entered = Partial<LoadDraft>;

export interface KeptDraft {
  entered: Entered;
  isStarted: boolean;
  enter: (changes: Entered) => void;
  clear: () => void;
}

const hasAnything = (entered: Entered): boolean => Object.keys(entered).length > 0;

async function readKept(key: string, shiftId: string): Promise<Entered> {
  const stored = await readPreference(key);
  if (stored === null) return {};
  const kept = keptSchema.parse(JSON.parse(stored));
  const age = Date.now() - kept.keptAt;
  if (age > DRAFT_KEPT_MS) return {};
  // An old time or another shift's vehicle would pass unnoticed onto a later load.
  const { at, vehicleId, ...rest } = kept.entered;
  return {
    ...rest,
    ...(at && age <= TIME_KEPT_MS && { at }),
    ...(vehicleId && kept.shiftId === shiftId && { vehicleId }),
  };
}

// A draft is only a convenience. Failing storage is reported when the load itself is saved.
const ignoreFailure = (): void => undefined;

function writeKept(key: string, shiftId: string, entered: Entered): void {
  const stored = hasAnything(entered) ? JSON.stringify({ shiftId, keptAt: Date.now(), entered }) : null;
  writePreference(key, stored).catch(ignoreFailure);
}

/** What has been entered in the New load form. It outlasts leaving the form, and the app being killed. */
export function useKeptDraft(shiftId: string): KeptDraft {
  const key = `load-draft.${useMember().user.id}`;
  const [entered, setEntered] = useState<Entered>({});

  useEffect(() => {
    readKept(key, shiftId).then(
      (kept) => setEntered((now) => (hasAnything(now) || !hasAnything(kept) ? now : kept)),
      ignoreFailure,
    );
  }, [key, shiftId]);

  function keep(next: Entered): void {
    setEntered(next);
    writeKept(key, shiftId, next);
  }

  return {
    entered,
    isStarted: hasAnything(entered),
    enter: (changes) => keep({ ...entered, ...changes }),
    clear: () => keep({}),
  };
}
