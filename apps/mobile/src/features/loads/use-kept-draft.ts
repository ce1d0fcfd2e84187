import { useEffect, useState } from 'react';
import { z } from 'zod';
import { readPreference, writePreference } from '@/storage/preferences';
import { findRecord, newId } from '@/store/records';
import { useMember } from '@/store/session';
import { loadDraftSchema, type LoadDraft } from './load-draft';

const keptSchema = z.object({ loadId: z.string(), shiftId: z.string(), entered: loadDraftSchema.partial() });
type Kept = z.output<typeof keptSchema>;

export interface KeptDraft extends Omit<Kept, 'shiftId'> {
  enter: (changes: Partial<LoadDraft>) => void;
  clear: () => void;
}

const isUntouched = ({ entered }: Kept): boolean => Object.keys(entered).length === 0;

async function readKept(key: string, shiftId: string): Promise<Kept | null> {
  const stored = await readPreference(key);
  const kept = stored === null ? null : keptSchema.parse(JSON.parse(stored));
  // The app may have been killed between saving the load and clearing the form.
  return kept?.shiftId === shiftId && !findRecord('load', kept.loadId) ? kept : null;
}

// A draft is only a convenience. Failing storage is reported when the load itself is saved.
const ignoreFailure = (): void => undefined;

/** What has been entered in the New load form. It outlasts leaving the form, and the app being killed. */
export function useKeptDraft(shiftId: string): KeptDraft {
  const key = `load-draft.${useMember().user.id}`;
  const blank = (): Kept => ({ loadId: newId(), shiftId, entered: {} });
  const [kept, setKept] = useState(blank);

  useEffect(() => {
    readKept(key, shiftId).then(
      (stored) => stored && setKept((now) => (isUntouched(now) ? stored : now)),
      ignoreFailure,
    );
  }, [key, shiftId]);

  function keep(next: Kept): void {
    setKept(next);
    writePreference(key, isUntouched(next) ? null : JSON.stringify(next)).catch(ignoreFailure);
  }

  return {
    loadId: kept.loadId,
    entered: kept.entered,
    enter: (changes) => keep({ ...kept, shiftId, entered: { ...kept.entered, ...changes } }),
    clear: () => keep(blank()),
  };
}
