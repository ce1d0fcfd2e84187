// AsyncStorage has no transactions, and on iOS a write that failed stays in memory, to be stored by the next
// one that succeeds. So a failed write is undone before anything else is written, and a write of several keys
// keeps a journal, by which the next start undoes it if the app was killed half way.

import { ignoreStorageError } from '../errors';
import { createMutex, readKeyed, removalOf, storeOn, type KeyValueStore, type KeyWrite } from '../key-value';
import { closeJournal, readJournal, removeJournalParts, writeJournal } from './journal';
import { openNativeStore, type AsyncStorageApi } from './native-store';

/** iOS keeps a longer value in a file, and deletes that file before it has stored a short one in its place. */
const IOS_INLINE_LENGTH = 1024;

const isLong = (write: KeyWrite | undefined): boolean => (write?.[1]?.length ?? 0) > IOS_INLINE_LENGTH;

function needsJournal(before: readonly KeyWrite[], writes: readonly KeyWrite[]): boolean {
  return writes.length > 1 || (isLong(before[0]) && !isLong(writes[0]));
}

export function createPhoneStore(api: AsyncStorageApi): KeyValueStore {
  const native = openNativeStore(api);
  const mutex = createMutex();
  /** What is still to be put back. Undefined until the journal has been looked for. */
  let undo: readonly KeyWrite[] | null | undefined;

  async function finishUndo(): Promise<void> {
    if (!undo) return;
    await native.put(undo);
    await closeJournal(native);
    undo = null;
    await removeJournalParts(native);
  }

  /** Leaves out what never changed: a full Android phone may refuse even to write that back. */
  async function startUndo(before: readonly KeyWrite[]): Promise<void> {
    undo = before;
    try {
      const texts = await native.read(before.map(([key]) => key));
      undo = before.filter(([, text], index) => text !== texts[index]);
    } finally {
      await finishUndo();
    }
  }

  const inTurn = <T>(task: () => Promise<T>): Promise<T> =>
    mutex(async () => {
      if (undo === undefined) undo = await readJournal(native);
      await finishUndo().catch(ignoreStorageError);
      return task();
    });

  async function closeOrKeepJournal(before: readonly KeyWrite[]): Promise<void> {
    try {
      await closeJournal(native);
    } catch (error) {
      // iOS would carry out the removal with the first step of the undo, and leave the others unguarded.
      await writeJournal(native, before).catch(ignoreStorageError);
      throw error;
    }
  }

  async function commit(planned: readonly KeyWrite[]): Promise<void> {
    const after = new Map(planned);
    if (after.size === 0) return;
    await finishUndo();
    const writes = [...after];
    const before = await readKeyed(native, [...after.keys()]);
    const isJournalled = needsJournal(before, writes);
    try {
      if (isJournalled) await writeJournal(native, before);
      await native.put(writes);
      if (isJournalled) await closeOrKeepJournal(before);
    } catch (error) {
      await startUndo(before).catch(ignoreStorageError);
      throw error;
    }
    if (isJournalled) await removeJournalParts(native).catch(ignoreStorageError);
  }

  return storeOn({
    keys: (prefix) => inTurn(() => native.keys(prefix)),
    read: (keys) => inTurn(() => native.read(keys)),
    readAll: (prefix) => inTurn(() => native.readAll(prefix)),
    transact: (plan) => inTurn(async () => commit(await plan(native))),
    sweep: (plan) => inTurn(async () => native.put((await plan(native)).map(removalOf))),
    // A phone runs one copy of the app.
    watch: () => () => undefined,
  });
}
