// What has been entered in New load outlasts leaving the form, the app being killed, and its shift.
import { toInstant, type Shift } from '@earthworks/shared';
import { useEffect } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { readPreference, writePreference } from '@/storage/preferences';
import { watchForeground } from '@/store/foreground';
import { findRecord, useRecords } from '@/store/records';
import { useMember } from '@/store/session';
import { loadDraftSchema, type LoadDraft } from './load-draft';

const WRITE_AFTER_MS = 500;

/** `shiftId` and `keptAt` are from when the draft was begun. */
const keptSchema = z.object({ shiftId: z.string(), keptAt: z.number(), entered: loadDraftSchema.partial() });
type Kept = z.output<typeof keptSchema>;
type Entered = Partial<LoadDraft>;

/** By storage key. */
const useDrafts = create<Record<string, Kept | null>>(() => ({}));
const unwritten = new Map<string, ReturnType<typeof setTimeout>>();

const NOTHING: Entered = {};
const ifFilled = (kept: Kept | null | undefined): Kept | undefined =>
  kept && Object.values(kept.entered).some(Boolean) ? kept : undefined;

// Failing storage is reported when the user asks to keep the draft, or saves the load.
const ignoreFailure = (): void => undefined;

function write(key: string): Promise<void> {
  clearTimeout(unwritten.get(key));
  unwritten.delete(key);
  const kept = ifFilled(useDrafts.getState()[key]);
  return writePreference(key, kept ? JSON.stringify(kept) : null);
}

function writeIfChanged(key: string): void {
  if (unwritten.has(key)) write(key).catch(ignoreFailure);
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

async function read(key: string, userId: string): Promise<void> {
  const held = useDrafts.getState()[key];
  const kept = held ?? (await readStored(key, userId));
  if (useDrafts.getState()[key] === held) useDrafts.setState({ [key]: kept });
}

function useDraftKey(): string {
  const { user, company } = useMember();
  const key = `load-draft.${company.id}.${user.id}`;
  useEffect(() => void read(key, user.id).catch(ignoreFailure), [key, user.id]);
  return key;
}

export function useHasDraft(): boolean {
  const key = useDraftKey();
  return useDrafts((drafts) => ifFilled(drafts[key]) !== undefined);
}

/** The shift on which the draft was begun, if there is a draft. It may be closed or deleted by now. */
export function useDraftShift(): Shift | undefined {
  const key = useDraftKey();
  const shiftId = useDrafts((drafts) => ifFilled(drafts[key])?.shiftId);
  return useRecords(() => (shiftId === undefined ? undefined : findRecord('shift', shiftId)));
}

export interface KeptDraft {
  entered: Entered;
  /** When and on which shift the first thing was entered. Null while the form is empty. */
  begun: { at: string; shiftId: string } | null;
  /** Reaches the disk after a pause in the typing. */
  enter: (changes: Entered) => void;
  /** Resolves once the draft is on disk. */
  keep: () => Promise<void>;
  clear: () => void;
}

export function useKeptDraft(shiftId: string): KeptDraft {
  const key = useDraftKey();
  const kept = useDrafts((drafts) => drafts[key]);
  const filled = ifFilled(kept);
  useEffect(() => watchForeground(() => writeIfChanged(key)), [key]);

  function enter(changes: Entered): void {
    useDrafts.setState((drafts) => ({
      [key]: {
        shiftId,
        keptAt: Date.now(),
        ...ifFilled(drafts[key]),
        entered: { ...drafts[key]?.entered, ...changes },
      },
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

  const begun = filled ? { at: toInstant(filled.keptAt), shiftId: filled.shiftId } : null;
  return { entered: kept?.entered ?? NOTHING, begun, enter, keep: () => write(key), clear };
}
