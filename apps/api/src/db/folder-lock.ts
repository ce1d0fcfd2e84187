import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdir, realpath, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The lock is a listening socket, because the system itself answers for it: it holds while its
// process is busy or suspended, which a heartbeat does not, and ends the moment the process dies.

interface FolderLock {
  /** Whether another process has called `visitHolder` and not yet left. */
  hasVisitors: () => boolean;
  release: () => Promise<void>;
}

const IS_WINDOWS = process.platform === 'win32';

const inUse = (folder: string): Error =>
  new Error(`The data folder ${folder} is in use by a running server. Stop that server first.`);

const newName = (): string => `lock-${randomBytes(6).toString('hex')}`;

const locksIn = async (folder: string): Promise<string[]> =>
  (await readdir(folder)).filter((name) => /^lock-[\da-f]{12}$/.test(name));

const pipeOf = (folder: string): string =>
  `\\\\.\\pipe\\earthworks-log-${createHash('sha256').update(folder.toLowerCase()).digest('hex')}`;

/** A socket's path holds only about 100 bytes, so `work` gets a short way to the folder. */
async function withShortcut<T>(folder: string, work: (shortcut: string) => Promise<T>): Promise<T> {
  const shortcut = join(tmpdir(), newName());
  await symlink(folder, shortcut).catch(() =>
    Promise.reject(
      new Error(
        `Locking the data folder needs a writable temporary folder, and ${tmpdir()} is not one. Set TMPDIR.`,
      ),
    ),
  );
  return work(shortcut).finally(() => rm(shortcut));
}

async function listen(path: string): Promise<FolderLock> {
  const visitors = new Set<Socket>();
  const server = createServer((socket) => {
    visitors.add(socket.unref().resume());
    socket.on('error', () => undefined).on('close', () => visitors.delete(socket));
  }).unref();
  await once(server.listen(path), 'listening');
  return {
    hasVisitors: () => visitors.size > 0,
    release() {
      for (const socket of visitors) socket.destroy();
      return server[Symbol.asyncDispose]();
    },
  };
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
async function lockWithSocket(folder: string, shortcut: string): Promise<FolderLock> {
  const name = newName();
  const listener = await listen(join(shortcut, name));
  const release = async (): Promise<void> => {
    await listener.release();
    await rm(join(folder, name), { force: true });
  };
  for (const other of await locksIn(folder)) {
    if (other === name) continue;
    if (await isHeld(join(shortcut, other))) {
      await release();
      throw inUse(folder);
    }
    await rm(join(folder, other), { force: true });
  }
  return { ...listener, release };
}

export async function lockFolder(path: string): Promise<FolderLock> {
  const folder = await realpath(path);
  return IS_WINDOWS
    ? listen(pipeOf(folder)).catch(() => Promise.reject(inUse(folder)))
    : withShortcut(folder, (shortcut) => lockWithSocket(folder, shortcut));
}

async function visit(paths: string[]): Promise<() => void> {
  const sockets = paths.map((path) => connect(path).on('error', () => undefined));
  await Promise.allSettled(sockets.map((socket) => once(socket, 'connect')));
  return () => sockets.forEach((socket) => socket.destroy());
}

/** Makes this process known to whichever holds the folder, if any does. Gives the way to leave. */
export async function visitHolder(path: string): Promise<() => void> {
  const folder = await realpath(path);
  if (IS_WINDOWS) return visit([pipeOf(folder)]);
  const names = await locksIn(folder);
  return withShortcut(folder, (shortcut) => visit(names.map((name) => join(shortcut, name))));
}
