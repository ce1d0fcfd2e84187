import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdir, realpath, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The lock is a listening socket, because the system itself answers for it: it holds while its
// process is busy or suspended, which a heartbeat does not, and ends the moment the process dies.

type Unlock = () => Promise<void>;

const inUse = (folder: string): Error =>
  new Error(`The data folder ${folder} is in use by a running server. Stop that server first.`);

async function listen(path: string): Promise<Server> {
  const server = createServer((socket) => socket.destroy()).unref();
  await once(server.listen(path), 'listening');
  return server;
}

async function isHeld(path: string): Promise<boolean> {
  const socket = connect(path);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    return !['ECONNREFUSED', 'ENOENT'].includes((error as NodeJS.ErrnoException).code ?? '');
  } finally {
    socket.destroy();
  }
}

/** Each process listens first and looks for others second, so two can never both go on. */
async function lockWithSocket(folder: string): Promise<Unlock> {
  const name = `lock-${randomBytes(6).toString('hex')}`;
  // A socket's path holds only about 100 bytes.
  const shortcut = join(tmpdir(), name);
  await symlink(folder, shortcut).catch(() =>
    Promise.reject(
      new Error(
        `Locking the data folder needs a writable temporary folder, and ${tmpdir()} is not one. Set TMPDIR.`,
      ),
    ),
  );
  try {
    const server = await listen(join(shortcut, name));
    const unlock: Unlock = async () => {
      server.close();
      await rm(join(folder, name), { force: true });
    };
    for (const other of await readdir(folder)) {
      if (other === name || !/^lock-[\da-f]{12}$/.test(other)) continue;
      if (await isHeld(join(shortcut, other))) {
        await unlock();
        throw inUse(folder);
      }
      await rm(join(folder, other), { force: true });
    }
    return unlock;
  } finally {
    await rm(shortcut);
  }
}

async function lockWithPipe(folder: string): Promise<Unlock> {
  const name = createHash('sha256').update(folder.toLowerCase()).digest('hex');
  const server = await listen(`\\\\.\\pipe\\earthworks-log-${name}`).catch(() =>
    Promise.reject(inUse(folder)),
  );
  return () => server[Symbol.asyncDispose]();
}

export async function lockFolder(folder: string): Promise<Unlock> {
  return (process.platform === 'win32' ? lockWithPipe : lockWithSocket)(await realpath(folder));
}
