// What has been entered in New load outlasts leaving the form, and the app being killed.
import { MINUTE_MS } from '@earthworks/shared';
import { useEffect } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { readPreference, writePreference } from '@/storage/preferences';
import { watchForeground } from '@/store/foreground';
import { useMember } from '@/store/session';
import { loadDraftSchema, type LoadDraft } from './load-draft';

const WRITE_AFTER_MS = 500;
const TIME_KEPT_MS = 15 * MINUTE_MS;

const keptSchema = z.object({ shiftId: z.string(), keptAt: z.number(), entered: loadDraftSchema.partial() });
type Kept = z.output<typeof keptSchema>;
type Entered = Partial<LoadDraft>;

/** By storage key. */
const useDrafts = create<Record<string, Kept | null>>(() => ({}));
const unwritten = new Map<string, ReturnType<typeof setTimeout>>();

const NOTHING: Entered = {};
const isFilled = (entered: Entered): boolean => Object.values(entered).some(Boolean);

// Failing storage is reported when the user asks to keep the draft, or saves the load.
const ignoreFailure = (): void => undefined;

function write(key: string): Promise<void> {
  clearTimeout(unwritten.get(key));
  unwritten.delete(key);
  const kept = useDrafts.getState()[key];
  return writePreference(key, kept && isFilled(kept.entered) ? JSON.stringify(kept) : null);
}

function writeIfChanged(key: string): void {
  if (unwritten.has(key)) write(key).catch(ignoreFailure);
}

/** An old time, or another shift's site or vehicle, would pass unnoticed onto a later load. */
function stillValid(kept: Kept, shiftId: string): Kept {
  const { at, siteId, vehicleId, ...rest } = kept.entered;
  const time = Date.now() - kept.keptAt <= TIME_KEPT_MS && { at };
  return { ...kept, entered: { ...rest, ...time, ...(kept.shiftId === shiftId && { siteId, vehicleId }) } };
}

/** Release 0.1.0 kept the draft under the user's id alone. */
async function readStored(key: string, userId: string): Promise<Kept | null> {
  const olderKey = `load-draft.${userId}`;
  const older = await readPreference(olderKey);
  if (older !== null) {
    await writePreference(key, older);
    await writePreference(olderKey, null);
  }
  return keptSchema.nullable().parse(JSON.parse((await readPreference(key)) ?? 'null'));
}

async function read(key: string, userId: string, shiftId: string): Promise<void> {
  const held = useDrafts.getState()[key];
  const kept = held ?? (await readStored(key, userId));
  if (useDrafts.getState()[key] === held) useDrafts.setState({ [key]: kept && stillValid(kept, shiftId) });
}

function useDraftKey(shiftId: string): string {
  const { user, company } = useMember();
  const key = `load-draft.${company.id}.${user.id}`;
  useEffect(() => void read(key, user.id, shiftId).catch(ignoreFailure), [key, user.id, shiftId]);
  return key;
}

export function useHasDraft(shiftId: string): boolean {
  const key = useDraftKey(shiftId);
  return useDrafts((drafts) => isFilled(drafts[key]?.entered ?? NOTHING));
}

export interface KeptDraft {
  entered: Entered;
  isStarted: boolean;
  /** Reaches the disk after a pause in the typing. */
  enter: (changes: Entered) => void;
  /** Resolves once the draft is on disk. */
  keep: () => Promise<void>;
  clear: () => void;
}

export function useKeptDraft(shiftId: string): KeptDraft {
  const key = useDraftKey(shiftId);
  const entered = useDrafts((drafts) => drafts[key]?.entered ?? NOTHING);
  useEffect(() => watchForeground(() => writeIfChanged(key)), [key]);

  function enter(changes: Entered): void {
    useDrafts.setState((drafts) => ({
      [key]: { shiftId, keptAt: Date.now(), entered: { ...drafts[key]?.entered, ...changes } },
    }));
    clearTimeout(unwritten.get(key));
    unwritten.set(
      key,
      setTimeout(() => writeIfChanged(key), WRITE_AFTER_MS),
    );
  }

  function clear(): void {
    useDrafts.setState({ [key]: { shiftId, keptAt: Date.now(), entered: NOTHING } });
    write(key).catch(ignoreFailure);
  }

  return { entered, isStarted: isFilled(entered), enter, keep: () => write(key), clear };
}
