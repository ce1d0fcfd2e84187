import { mkdir, open } from 'node:fs/promises';
import { messageOf } from './log';

export async function createDataFolder(folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
  } catch (cause) {
    throw new Error(`DATA_DIR cannot be used: ${messageOf(cause)}`, { cause });
  }
}

export async function flushToDisk(file: string): Promise<void> {
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
}
