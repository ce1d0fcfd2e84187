import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { inject, onTestFinished, vi } from 'vitest';
import { openDatabase } from '../../src/db/open-database';
import { startHttpServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { createPostgresDatabase } from './databases';
import { startServer } from './server-process';

type Env = Record<string, string>;
export type Storage = { DATA_DIR: string; DATABASE_URL: string };

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** Undone, last first, at the end of each test file. */
export const cleanUps: (() => Promise<unknown>)[] = [];

export const scratchFolder = () => mkdtempSync(join(inject('scratch'), 'test-'));

/** The settings for an empty database, of the kind under test unless another is named. */
export async function newStorage(kind = inject('database')): Promise<Storage> {
  const DATA_DIR = scratchFolder();
  if (kind === 'embedded') {
    cpSync(join(inject('blankDataDir'), 'database'), join(DATA_DIR, 'database'), { recursive: true });
    return { DATA_DIR, DATABASE_URL: '' };
  }
  const database = await createPostgresDatabase(POSTGRES_URL!);
  cleanUps.push(database.drop);
  return { DATA_DIR, DATABASE_URL: database.url };
}

/** A server in this process, so that a test can move its clock and look into its database. */
export async function serveHere(env: Env = {}) {
  const lines: string[] = [];
  const record = (line: unknown) => void lines.push(String(line));
  const log = { info: record, error: record };
  const base = { PORT: '0', WEB_DIR: scratchFolder(), ...(await newStorage()) };
  const { db, close } = await openDatabase(readSettings(base), { onError: record });
  cleanUps.push(close);

  /** Another server on the same database. */
  async function alongside(more: Env) {
    const server = await startHttpServer(readSettings({ ...base, ...more }), db, log);
    cleanUps.push(server.close);
    const codeFor = async (email: string) =>
      lines.findLast((line) => line.startsWith(`Sign-in code for ${email}: `))!.slice(-6);
    return { url: server.url, codeFor };
  }
  return { ...(await alongside(env)), db, lines, alongside };
}

/** The built server in a process of its own, until the test ends. */
export async function spawnServer(env: Env) {
  const server = await startServer({
    command: [process.execPath, inject('bin')],
    dataDir: env.DATA_DIR,
    env,
  });
  onTestFinished(server.kill);
  return server;
}

/** Runs the built command to its end. */
export async function runCommand(args: string[], env: Env = {}) {
  const child = spawn(process.execPath, [inject('bin'), ...args], {
    env: { PORT: '0', ...env },
    cwd: scratchFolder(),
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { code, stdout, stderr };
}

/** Moves this process's clock, and so that of a server from `serveHere`, until the test ends. */
export function travel(ms: number) {
  vi.setSystemTime(Date.now() + ms);
  onTestFinished(() => void vi.useRealTimers());
}
