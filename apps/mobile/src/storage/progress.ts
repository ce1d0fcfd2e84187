import { decode, encode } from './format';
import type { KeyValueStore } from './key-value';
import type { OwnerKeys } from './keys';

export interface Progress {
  /** Every change before it is stored. */
  cursor: string | null;
  hasRegisters: boolean;
  lastSyncedAt: string | null;
}

export async function readProgress(storage: KeyValueStore, keys: OwnerKeys): Promise<Progress> {
  const [text] = await storage.read([keys.progress]);
  return { cursor: null, hasRegisters: false, lastSyncedAt: null, ...decode<Partial<Progress>>(text) };
}

export function updateProgress(
  storage: KeyValueStore,
  keys: OwnerKeys,
  patch: Partial<Progress>,
): Promise<Progress> {
  return storage.exclusive(async () => {
    const progress = { ...(await readProgress(storage, keys)), ...patch };
    await storage.write([[keys.progress, encode(progress)]]);
    return progress;
  });
}
