import { openDB, type DBSchema, type IDBPDatabase, type IDBPObjectStore } from 'idb';
import { guardStorage } from '../errors';
import type { KeyReader, KeyWrite, Plan } from '../key-value';

interface Schema extends DBSchema {
  texts: { key: string; value: string };
}
type Texts<Mode extends IDBTransactionMode> = IDBPObjectStore<Schema, ['texts'], 'texts', Mode>;

export interface IndexedDb {
  look: <T>(task: (stored: KeyReader) => Promise<T>) => Promise<T>;
  /** Gives the keys that it wrote. The browser runs one at a time across tabs, with no need for Web Locks. */
  transact: (plan: Plan<KeyWrite>) => Promise<string[]>;
}

const startingWith = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

function readerOf(texts: Texts<'readonly' | 'readwrite'>): KeyReader {
  const keys = (prefix: string): Promise<string[]> =>
    guardStorage(() => texts.getAllKeys(startingWith(prefix)));
  return {
    keys,
    read: (wanted) =>
      guardStorage(() => Promise.all(wanted.map(async (key) => (await texts.get(key)) ?? null))),
    async readAll(prefix) {
      const [found, values] = await Promise.all([
        keys(prefix),
        guardStorage(() => texts.getAll(startingWith(prefix))),
      ]);
      return found.map((key, index) => [key, values[index] ?? '']);
    },
  };
}

// The transaction's own failure is the one that is reported.
const ignore = (): void => undefined;

export function openIndexedDb(): IndexedDb {
  let connection: Promise<IDBPDatabase<Schema>> | undefined;

  // No version is asked for, so a database that a later release has extended still opens.
  function connect(): Promise<IDBPDatabase<Schema>> {
    const opened = openDB<Schema>('earthworks-log', undefined, {
      upgrade: (db) => void db.createObjectStore('texts'),
      blocking: () => void opened.then((db) => db.close()),
    });
    return opened;
  }

  function begin<Mode extends IDBTransactionMode>(mode: Mode): Promise<Texts<Mode>> {
    async function attempt(): Promise<Texts<Mode>> {
      const db = await (connection ??= connect());
      // Without "strict", a commit is reported before it has reached the disk.
      const transaction = db.transaction(['texts'] as ['texts'], mode, { durability: 'strict' });
      transaction.done.catch(ignore);
      return transaction.objectStore('texts');
    }
    // Safari closes the connection of a page that was in the background.
    return guardStorage(() =>
      attempt().catch(() => {
        connection = undefined;
        return attempt();
      }),
    );
  }

  async function commit(texts: Texts<'readwrite'>, writes: readonly KeyWrite[]): Promise<void> {
    const { transaction } = texts;
    try {
      for (const [key, text] of writes)
        (text === null ? texts.delete(key) : texts.put(text, key)).catch(ignore);
    } catch (error) {
      transaction.abort();
      throw error;
    }
    // Otherwise the browser first reports each write to the page, and waits for its next request.
    if (writes.length > 0) transaction.commit();
    await transaction.done;
  }

  return {
    look: async (task) => task(readerOf(await begin('readonly'))),
    async transact(plan) {
      const texts = await begin('readwrite');
      const writes = await plan(readerOf(texts));
      await guardStorage(() => commit(texts, writes));
      return writes.map(([key]) => key);
    },
  };
}
