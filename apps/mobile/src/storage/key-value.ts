export type Stored = readonly [key: string, text: string];
/** Null removes the key. */
export type KeyWrite = readonly [key: string, text: string | null];

export interface KeyReader {
  /** In order. */
  keys: (prefix: string) => Promise<string[]>;
  read: (keys: readonly string[]) => Promise<(string | null)[]>;
  /** In the order of the keys. */
  readAll: (prefix: string) => Promise<Stored[]>;
}

/** A plan may await nothing but `stored`: a browser ends a transaction that waits for anything else. */
export type Plan<T> = (stored: KeyReader) => Promise<readonly T[]> | readonly T[];

/** What each platform provides. Every call fails with StorageError, or with what its plan threw. */
export interface StorageDriver extends KeyReader {
  /**
   * Makes the planned writes, all or none, with nothing between the plan's reads and them.
   * Once it resolves they are on disk, and once it fails they never will be.
   */
  transact: (plan: Plan<KeyWrite>) => Promise<void>;
  /** Removes the planned keys in their order. It needs no room, but on a phone it may stop part way. */
  sweep: (plan: Plan<string>) => Promise<void>;
  /** Reports a key that another browser tab changed, or null when any may have changed. */
  watch: (listener: (key: string | null) => void) => () => void;
}

export interface KeyValueStore extends StorageDriver {
  write: (writes: readonly KeyWrite[]) => Promise<void>;
  remove: (keys: readonly string[]) => Promise<void>;
}

export const storeOn = (driver: StorageDriver): KeyValueStore => ({
  ...driver,
  write: (writes) => driver.transact(() => writes),
  remove: (keys) => driver.sweep(() => keys),
});

export const removalOf = (key: string): KeyWrite => [key, null];

/** Each key with its text, or with null where it has none. */
export async function readKeyed(
  stored: Pick<KeyReader, 'read'>,
  keys: readonly string[],
): Promise<KeyWrite[]> {
  const texts = await stored.read(keys);
  return keys.map((key, index) => [key, texts[index] ?? null]);
}

/** Runs tasks one at a time. A task must not wait for another. */
export type Mutex = <T>(task: () => Promise<T>) => Promise<T>;

export function createMutex(): Mutex {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
