import { StorageError } from '@/storage/errors';
import { createMutex, type KeyValueStore } from '@/storage/key-value';

export interface DiskHandle extends KeyValueStore {
  /** The app dies once this many more keys have been written or removed. */
  dieAfter(changes: number): void;
  isDead(): boolean;
}

/** A device's storage. Each run of the app, and each browser tab, opens a handle on it. */
export class MemoryDisk {
  texts = new Map<string, string>();
  /** In characters. A write that would pass it fails, as in a browser. */
  capacity = Infinity;
  isReadOnly = false;
  private exclusive = createMutex();
  private watchers = new Map<(key: string | null) => void, DiskHandle>();

  size() {
    return [...this.texts].reduce((sum, [key, text]) => sum + key.length + text.length, 0);
  }

  /** Resolves once every tab has taken in the others' changes. */
  settled() {
    return this.exclusive(async () => {});
  }

  open(): DiskHandle {
    let changesLeft = Infinity;
    const assertAlive = () => {
      if (changesLeft <= 0) throw new StorageError('The app was killed.');
    };
    const change = (key: string, text: string | null) => {
      assertAlive();
      const old = this.texts.get(key);
      const growth = text === null ? 0 : text.length - (old?.length ?? -key.length);
      if (growth > 0 && this.capacity < Infinity && this.size() + growth > this.capacity) {
        throw new StorageError('The disk is full.');
      }
      if (text === null) this.texts.delete(key);
      else this.texts.set(key, text);
      changesLeft -= 1;
      for (const [listener, owner] of this.watchers) if (owner !== handle) listener(key);
      assertAlive();
    };
    const handle: DiskHandle = {
      keys: async (prefix) => [...this.texts.keys()].filter((key) => key.startsWith(prefix)),
      read: async (keys) => {
        assertAlive();
        return keys.map((key) => this.texts.get(key) ?? null);
      },
      write: async (pairs) => {
        if (this.isReadOnly) throw new StorageError('The disk takes no writes.');
        for (const [key, text] of pairs) change(key, text);
      },
      remove: async (keys) => keys.forEach((key) => change(key, null)),
      exclusive: this.exclusive,
      watch: (listener) => {
        this.watchers.set(listener, handle);
        return () => this.watchers.delete(listener);
      },
      dieAfter: (changes) => void (changesLeft = changes),
      isDead: () => changesLeft <= 0,
    };
    return handle;
  }
}
