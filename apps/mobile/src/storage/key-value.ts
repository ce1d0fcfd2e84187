/** Each key is written atomically, but a call with several keys may stop part way. Fails with StorageError. */
export interface KeyValueStore {
  keys: (prefix: string) => Promise<string[]>;
  read: (keys: readonly string[]) => Promise<(string | null)[]>;
  write: (pairs: readonly [key: string, text: string][]) => Promise<void>;
  remove: (keys: readonly string[]) => Promise<void>;
  /** Runs tasks one at a time, across browser tabs too. A task must not start another. */
  exclusive: <T>(task: () => Promise<T>) => Promise<T>;
  /** Reports a key that another browser tab changed, or null when any may have changed. */
  watch: (listener: (key: string | null) => void) => () => void;
}

export function createMutex(): KeyValueStore['exclusive'] {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
