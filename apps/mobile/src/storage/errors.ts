/** The device could not read or store something. */
export class StorageError extends Error {
  override name = 'StorageError';
}

/** The one failure that dropping history can cure. */
export class StorageFullError extends StorageError {}

// As browsers, Android's SQLite and iOS's file system put it.
const OUT_OF_ROOM = /quota|disk is full|SQLITE_FULL|no space|Code=640/i;

// AsyncStorage rejects with a list of errors, one for each key.
const isOutOfRoom = (cause: unknown): boolean => OUT_OF_ROOM.test(String(cause));

export async function guardStorage<T>(operation: () => Promise<T>): Promise<T> {
  try {
    return await operation();
  } catch (cause) {
    if (isOutOfRoom(cause)) throw new StorageFullError('The device storage is full.', { cause });
    throw new StorageError('The device storage failed.', { cause });
  }
}

/** For a `catch` around work that is tried again later anyway. */
export function ignoreStorageError(error: unknown): void {
  if (!(error instanceof StorageError)) throw error;
}
