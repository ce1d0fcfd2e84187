import { decode, encode } from './format';
import type { KeyReader, KeyValueStore } from './key-value';
import type { OwnerKeys } from './keys';

export interface Progress {
  /** Every change before it is stored. */
  cursor: string | null;
  hasRegisters: boolean;
  lastSyncedAt: string | null;
}

const NO_PROGRESS: Progress = { cursor: null, hasRegisters: false, lastSyncedAt: null };

export async function readProgress(stored: KeyReader, keys: OwnerKeys): Promise<Progress> {
  const [text] = await stored.read([keys.progress]);
  return { ...NO_PROGRESS, ...decode<Partial<Progress>>(text) };
}

export async function updateProgress(
  storage: KeyValueStore,
  keys: OwnerKeys,
  patch: Partial<Progress>,
): Promise<Progress> {
  let progress = NO_PROGRESS;
  await storage.transact(async (stored) => {
    progress = { ...(await readProgress(stored, keys)), ...patch };
    return [[keys.progress, encode(progress)]];
  });
  return progress;
}
