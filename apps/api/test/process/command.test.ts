import { once } from 'node:events';
import { existsSync, readdirSync, statSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import manifest from '../../../../package.json';
import { databaseName, readSettings } from '../../src/settings';
import { clientOf, createCompany, write } from '../support/client';
import { newStorage, runCommand, scratchFolder, spawnServer } from '../support/harness';

const oneLine = (words: string) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^.*${words}.*\n$`)),
});

async function occupiedPort() {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());
  return String((listener.address() as AddressInfo).port);
}

it('prints its version, and help that names every setting', async () => {
  expect(await runCommand(['--version'])).toEqual({ code: 0, stdout: `${manifest.version}\n`, stderr: '' });
  const { stdout } = await runCommand(['--help']);
  const blank = { DATABASE_URL: '', SMTP_URL: '', MAIL_FROM: '', SIGNING_SECRET: '' };
  for (const setting of Object.keys(readSettings(blank))) expect(stdout).toContain(setting);
});

it('listens on loopback only, and trusts nobody, unless told otherwise', () => {
  expect(readSettings({ PORT: ' ' })).toMatchObject({
    PORT: 3000,
    HOST: '127.0.0.1',
    TRUST_PROXY: [],
    CORS_ORIGINS: [],
  });
});

it.each([
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://user:hunter2@localhost/log'],
  ['SMTP_URL', 'mail.example.com:hunter2'],
  ['MAIL_FROM', 'nobody'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['CORS_ORIGINS', '*'],
  ['SIGNING_SECRET', 'hunter2'],
])('refuses %s=%s by name, without repeating it', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must (?!.*hunter2)`));
});

it('names its database without the password', () => {
  const settings = readSettings({
    DATABASE_URL: 'postgres://user:hun@ter2@db.example.com:5432/log?password=hunter2',
  });
  expect(databaseName(settings)).toBe('PostgreSQL at db.example.com:5432/log');
});

describe('stops with one clear line', () => {
  it.each([
    [['--port=80'], {}, 'is not understood'],
    [['start'], {}, 'is not understood'],
    [['backup'], {}, 'Name the file'],
    [['restore', 'missing.gz'], {}, 'There is no file'],
    [['restore', '.'], {}, 'There is no file'],
    [[], { TMPDIR: '/no/such/folder' }, 'Set TMPDIR'],
    [[], { PORT: 'eighty' }, 'PORT must be a number'],
    [[], { SMTP_URL: 'smtp://127.0.0.1' }, 'MAIL_FROM must be set'],
  ])('on %j with %j', async (args, env, words) => {
    expect(await runCommand(args, env)).toEqual(oneLine(words));
  });

  it('on a busy port', async () => {
    const PORT = await occupiedPort();
    expect(await runCommand([], { ...(await newStorage()), PORT })).toEqual(
      oneLine(`Port ${PORT} is in use`),
    );
  });

  it('on a data folder that is a file', async () => {
    const DATA_DIR = join(scratchFolder(), 'file');
    writeFileSync(DATA_DIR, '');
    expect(await runCommand([], { DATA_DIR })).toEqual(oneLine('DATA_DIR cannot be used'));
  });

  it('on a damaged database', async () => {
    const storage = await newStorage();
    writeFileSync(join(storage.DATA_DIR, 'database/global/pg_control'), 'nonsense');
    expect(await runCommand([], storage)).toEqual(oneLine('cannot be opened: .*pg_control'));
  });

  it('on a database that has lost its version file, and leaves it as it is', async () => {
    const storage = await newStorage();
    const versionFile = join(storage.DATA_DIR, 'database/PG_VERSION');
    rmSync(versionFile);
    expect(await runCommand([], storage)).toEqual(oneLine('is damaged'));
    expect(existsSync(versionFile)).toBe(false);
  });

  it('on a backup into a folder that is not there', async () => {
    expect(await runCommand(['backup', 'missing/log.gz'], await newStorage())).toEqual(
      oneLine('Cannot write missing/log.gz'),
    );
  });

  it('on a database server that does not answer', async () => {
    const DATABASE_URL = `postgres://user:hunter2@127.0.0.1:${await occupiedPort()}/log`;
    const result = await runCommand([], { DATABASE_URL });
    expect(result).toEqual(oneLine('DATABASE_URL cannot be used'));
    expect(result.stderr).not.toContain('hunter2');
  });
});

it('finishes the request under way on SIGTERM, and has it after a restart', async () => {
  const storage = await newStorage();
  const server = await spawnServer(storage);
  const { admin, shift } = await createCompany(server);
  const headers = {
    authorization: `Bearer ${admin.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const upload = request(`${server.url}/api/sync`, { method: 'POST', headers, agent: false });
  await once(upload, 'continue');

  const stopped = server.stop();
  await expect.poll(() => admin.get('/health').catch(() => 'closing')).toBe('closing');
  const [response] = await once(
    upload.end(JSON.stringify({ writes: [write('shift', shift(admin))] })),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
  expect(await stopped).toBe(0);
  expect(readdirSync(storage.DATA_DIR).sort()).toEqual(['database', 'signing-secret']);
  expect(statSync(join(storage.DATA_DIR, 'signing-secret')).mode & 0o077).toBe(0);

  expect((await clientOf(await spawnServer(storage), admin.token).get('/shifts')).shifts).toHaveLength(1);
});
