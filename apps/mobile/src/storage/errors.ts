/** The device could not store something, most often because it is full. */
export class StorageError extends Error {
  override name = 'StorageError';
}

export async function guardStorage<T>(operation: () => Promise<T>): Promise<T> {
  try {
    return await operation();
  } catch (cause) {
    throw new StorageError('The device storage failed.', { cause });
  }
}
