import { setImmediate } from 'node:timers/promises';
import { guardStorage } from '@/storage/errors';
import { createMutex, removalOf, storeOn, type KeyValueStore, type KeyWrite } from '@/storage/key-value';
import type { AsyncStorageApi } from '@/storage/phone/native-store';
import { createPhoneStore } from '@/storage/phone/phone-store';

export interface DiskHandle extends KeyValueStore {
  /** The app dies once this many more writes have reached the disk. */
  dieAfter(writes: number): void;
  isDead(): boolean;
}

export const DISK_KINDS = ['browser', 'ios', 'android'] as const;

const IOS_INLINE_LENGTH = 1024;
const lengthOf = (key: string, text?: string | null) => (text == null ? 0 : key.length + text.length);

/**
 * A device's storage. Each run of the app opens a handle on it, and so does each tab of a browser.
 * A browser's has transactions. A phone's is AsyncStorage as its source describes it, under the app's own adapter.
 */
export class MemoryDisk {
  texts = new Map<string, string>();
  /** In characters. A write that would pass it fails as full, so the app drops history. */
  capacity = Infinity;
  /** Every write but a removal fails, for some other reason than room. */
  isReadOnly = false;
  /** How many writes have reached the disk. */
  writeCount = 0;
  private failuresLeft = 0;
  private writesBeforeFailure = 0;
  private inTurn = createMutex();
  private watchers = new Map<(key: string | null) => void, object>();

  constructor(readonly kind: (typeof DISK_KINDS)[number] = 'browser') {}

  /** That many writes fail, for some other reason than room, once `after` have succeeded. */
  failNext(writes: number, after = 0) {
    this.failuresLeft = writes;
    this.writesBeforeFailure = after;
  }

  size() {
    let sum = 0;
    for (const [key, text] of this.texts) sum += lengthOf(key, text);
    return sum;
  }

  /** Resolves once every tab has taken in the others' changes. */
  async settled() {
    await setImmediate();
  }

  /** All or none. */
  private store(writes: readonly KeyWrite[]) {
    if (this.writesBeforeFailure-- <= 0 && this.failuresLeft > 0) {
      this.failuresLeft -= 1;
      throw new Error('Input/output error');
    }
    if (this.isReadOnly && writes.some(([, text]) => text !== null)) throw new Error('Read-only file system');
    let growth = 0;
    for (const [key, text] of new Map(writes))
      growth += lengthOf(key, text) - lengthOf(key, this.texts.get(key));
    if (growth > 0 && this.capacity < Infinity && this.size() + growth > this.capacity) {
      throw new Error('No space left on device');
    }
    for (const [key, text] of writes) {
      if (text === null) this.texts.delete(key);
      else this.texts.set(key, text);
    }
    this.writeCount += 1;
  }

  open(): DiskHandle {
    let writesLeft = Infinity;
    const tab = {};
    const assertAlive = () => {
      if (writesLeft <= 0) throw new Error('The app was killed.');
    };
    const store = (writes: readonly KeyWrite[]) => {
      assertAlive();
      this.store(writes);
      writesLeft -= 1;
      for (const [listener, owner] of this.watchers)
        if (owner !== tab) writes.forEach(([key]) => listener(key));
      assertAlive();
    };
    const opened =
      this.kind === 'browser'
        ? this.browserStore(store, assertAlive, tab)
        : createPhoneStore(this.asyncStorage(store, assertAlive));
    return { ...opened, dieAfter: (writes) => void (writesLeft = writes), isDead: () => writesLeft <= 0 };
  }

  private browserStore(store, assertAlive, tab: object): KeyValueStore {
    const keys = async (prefix) => [...this.texts.keys()].filter((key) => key.startsWith(prefix)).sort();
    const read = (wanted) =>
      guardStorage(async () => {
        assertAlive();
        return wanted.map((key) => this.texts.get(key) ?? null);
      });
    const readAll = async (prefix) =>
      [...this.texts].filter(([key]) => key.startsWith(prefix)).sort(([a], [b]) => (a < b ? -1 : 1));
    const reader = { keys, read, readAll };
    const transact = (plan) =>
      this.inTurn(async () => {
        const writes = await plan(reader);
        if (writes.length > 0) await guardStorage(async () => store(writes));
      });
    return storeOn({
      ...reader,
      transact,
      sweep: (plan) => transact(async (stored) => (await plan(stored)).map(removalOf)),
      watch: (listener) => {
        this.watchers.set(listener, tab);
        return () => this.watchers.delete(listener);
      },
    });
  }

  private asyncStorage(store, assertAlive): AsyncStorageApi {
    /** On iOS: what the app reads and the disk does not have yet. The next write that succeeds stores it. */
    const unsaved = new Map<string, string | null>();
    const textOf = (key) => (unsaved.has(key) ? unsaved.get(key) : (this.texts.get(key) ?? null));
    const isLong = (text) => text?.length > IOS_INLINE_LENGTH;

    const write = (writes: KeyWrite[]) => {
      assertAlive();
      if (this.kind === 'android') return store(writes);
      for (const [key, text] of writes) unsaved.set(key, text);
      // A long value has a file of its own, which is replaced or deleted before the manifest is written.
      for (const [key, text] of writes)
        if (isLong(this.texts.get(key))) store([[key, isLong(text) ? text : null]]);
      store([...unsaved]);
      unsaved.clear();
    };
    return {
      getAllKeys: async () =>
        [...new Set([...this.texts.keys(), ...unsaved.keys()])].filter((key) => textOf(key)),
      multiGet: async (keys) => {
        assertAlive();
        return keys.map((key) => [key, textOf(key)]);
      },
      multiSet: async (pairs) => write(pairs),
      multiRemove: async (keys) => write(keys.map(removalOf)),
    };
  }
}
