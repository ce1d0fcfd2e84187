import { ignoreStorageError } from '../errors';
import { removalOf, storeOn, type KeyValueStore, type KeyWrite, type Plan } from '../key-value';
import { openIndexedDb } from './indexed-db';
import { copyOldTexts, hasOldTexts, isOurKey } from './local-storage';

/** IndexedDB, with every tab told of the others' changes. */
export function createBrowserStore(): KeyValueStore {
  const db = openIndexedDb();
  const otherTabs = new BroadcastChannel('earthworks-storage');
  const listeners = new Set<(key: string | null) => void>();
  let isCopyDue = false;

  function report(keys: readonly (string | null)[]): void {
    for (const key of keys) for (const listener of listeners) listener(key);
  }

  async function commit(plan: Plan<KeyWrite>): Promise<string[]> {
    const keys = await db.transact(plan);
    if (keys.length > 0) otherTabs.postMessage(keys);
    return keys;
  }

  // What cannot be copied now stays in localStorage for the next try.
  async function copyFromOldTabs(): Promise<void> {
    isCopyDue = false;
    if (hasOldTexts()) await commit(copyOldTexts).then(report, ignoreStorageError);
  }

  const firstCopy = copyFromOldTabs();
  let lastCopy = firstCopy;
  function copySoon(): void {
    if (!isCopyDue) lastCopy = lastCopy.then(copyFromOldTabs);
    isCopyDue = true;
  }

  otherTabs.onmessage = ({ data }: MessageEvent<string[]>) => report(data);
  addEventListener('storage', ({ key }) => {
    if (key !== null && isOurKey(key)) copySoon();
  });
  // A page that comes back from the back-forward cache has missed its events.
  addEventListener('pageshow', ({ persisted }) => {
    if (!persisted) return;
    copySoon();
    report([null]);
  });

  const look: typeof db.look = (task) => firstCopy.then(() => db.look(task));
  async function transact(plan: Plan<KeyWrite>): Promise<void> {
    await firstCopy;
    await commit(plan);
  }

  return storeOn({
    keys: (prefix) => look((stored) => stored.keys(prefix)),
    read: (keys) => look((stored) => stored.read(keys)),
    readAll: (prefix) => look((stored) => stored.readAll(prefix)),
    transact,
    sweep: (plan) => transact(async (stored) => (await plan(stored)).map(removalOf)),
    watch(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  });
}
