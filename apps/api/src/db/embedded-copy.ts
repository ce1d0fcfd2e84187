import { constants, copyFile, mkdir, readdir, readFile, rm, stat, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { visitHolder } from './folder-lock';

// PostgreSQL's own way to copy a running database: the tables first, however they change meanwhile,
// and then the log, whose replay from the last checkpoint makes them whole. A new checkpoint would
// discard that log, so the server makes none while it is visited, and the control file proves it.

const LOG_FOLDER = 'pg_wal';
const CONTROL_FILE = 'global/pg_control';
const ATTEMPTS = 3;
const MB = 2 ** 20;

/** Temporary files come and go. */
function unlessGone(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function sizeOf(folder: string): Promise<number> {
  let bytes = 0;
  for (const path of await readdir(folder, { recursive: true })) {
    bytes += (await stat(join(folder, path)).catch(unlessGone))?.size ?? 0;
  }
  return bytes;
}

/** The server may be on the same disk, and must not find it full. */
async function refuseUnlessRoom(folder: string, copy: string): Promise<void> {
  const needed = (await sizeOf(folder)) * 1.25 + 64 * MB;
  const { bavail, bsize } = await statfs(dirname(copy));
  if (bavail * bsize < needed) {
    throw new Error(
      `A backup needs ${Math.ceil(needed / MB)} MB free beside its file, for a working copy of the database.`,
    );
  }
}

async function copyFolder(from: string, to: string, except?: string): Promise<void> {
  await mkdir(to);
  for (const entry of await readdir(from, { withFileTypes: true })) {
    if (entry.name === except) continue;
    const paths = [join(from, entry.name), join(to, entry.name)] as const;
    await (entry.isDirectory() ? copyFolder(...paths) : copyFile(...paths, constants.COPYFILE_FICLONE)).catch(
      unlessGone,
    );
  }
}

/** Gives a moment by which every commit is in the copy. */
export async function copyCluster(folder: string, copy: string): Promise<Date> {
  await refuseUnlessRoom(folder, copy);
  const readControl = (): Promise<Buffer> => readFile(join(folder, CONTROL_FILE));
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const leave = await visitHolder(dirname(folder));
    try {
      const before = await readControl();
      await copyFolder(folder, copy, LOG_FOLDER);
      const moment = new Date();
      await copyFolder(join(folder, LOG_FOLDER), join(copy, LOG_FOLDER));
      if (before.equals(await readControl())) return moment;
    } finally {
      leave();
    }
    await rm(copy, { recursive: true });
  }
  throw new Error(`The database in ${folder} kept restarting while it was copied. Try again.`);
}
