import { chunksOf } from '../chunks';
import { guardStorage } from '../errors';
import { readKeyed, type KeyReader, type KeyWrite, type Stored } from '../key-value';

/** The part of AsyncStorage that the app uses. */
export interface AsyncStorageApi {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly KeyWrite[]>;
  multiSet: (pairs: [string, string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export interface NativeStore extends KeyReader {
  /** May stop part way. On iOS it may also fail and still be stored later. */
  put: (writes: readonly KeyWrite[]) => Promise<void>;
}

// multiGet takes time by the square of its keys, and joins calls that are made together.
const KEYS_PER_READ = 200;

const isStored = (write: KeyWrite): write is Stored => write[1] !== null;

export function openNativeStore(api: AsyncStorageApi): NativeStore {
  // Nothing else writes here, so the keys are listed once and not at every save.
  let knownKeys: Set<string> | undefined;

  async function keys(prefix: string): Promise<string[]> {
    knownKeys ??= new Set(await guardStorage(() => api.getAllKeys()));
    return [...knownKeys].filter((key) => key.startsWith(prefix)).sort();
  }

  async function read(wanted: readonly string[]): Promise<(string | null)[]> {
    const texts: (string | null)[] = [];
    for (const chunk of chunksOf(wanted, KEYS_PER_READ)) {
      const found = new Map(await guardStorage(() => api.multiGet(chunk)));
      texts.push(...chunk.map((key) => found.get(key) ?? null));
    }
    return texts;
  }

  async function put(writes: readonly KeyWrite[]): Promise<void> {
    const removed = writes.flatMap(([key, text]) => (text === null ? [key] : []));
    const pairs = writes.filter(isStored).map(([key, text]): [string, string] => [key, text]);
    try {
      // Removals go first, to make room. The rest follows even if they fail, or an undo would stay half done.
      try {
        if (removed.length > 0) await guardStorage(() => api.multiRemove(removed));
      } finally {
        if (pairs.length > 0) await guardStorage(() => api.multiSet(pairs));
      }
    } catch (error) {
      knownKeys = undefined;
      throw error;
    }
    for (const key of removed) knownKeys?.delete(key);
    for (const [key] of pairs) knownKeys?.add(key);
  }

  return {
    keys,
    read,
    readAll: async (prefix) => (await readKeyed({ read }, await keys(prefix))).filter(isStored),
    put,
  };
}
