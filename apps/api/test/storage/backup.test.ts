import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { getTableName, sql } from 'drizzle-orm';
import { expect, inject, it } from 'vitest';
import { BACKED_UP_TABLES } from '../../src/backup/format';
import { queryRows } from '../../src/db/database';
import { ago, clientOf, createCompany, idsOf, times, write } from '../support/client';
import {
  newStorage,
  POSTGRES_URL,
  runCommand,
  scratchFolder,
  serveHere,
  spawnServer,
} from '../support/harness';
import { createSampleCompany, readSampleCompany } from '../support/sample-company';

const SIGNING_SECRET = 'the same secret before and after the restore';
const isEmbedded = inject('database') === 'embedded';
const newFile = () => join(scratchFolder(), 'backup.jsonl.gz');
const FIXTURE = join(import.meta.dirname, '../fixtures/0.1.0/backup.jsonl.gz');

it('covers every table that the migrations make, but those that a restore starts afresh', async () => {
  const { db } = await serveHere();
  const made = await queryRows<{ name: string }>(
    db,
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const covered: string[] = BACKED_UP_TABLES.map(getTableName);
  expect(made.map(({ name }) => name).filter((name) => !covered.includes(name))).toEqual([
    'auth_verifications',
    'feed_marks',
    'rate_limits',
  ]);
  // A restore would have to move a sequence past its rows.
  expect(await queryRows(db, sql`select from pg_sequences where schemaname = 'public'`)).toEqual([]);
});

it.for(['embedded', 'postgres'] as const)(
  'restores into %s with the same records and totals',
  async (kind, { skip }) => {
    skip(kind === 'postgres' && !POSTGRES_URL);
    const source = { ...(await newStorage()), SIGNING_SECRET };
    const before = await spawnServer(source);
    const sample = await createSampleCompany(before);
    const access = { token: sample.admin.token, key: sample.key, trackedShiftId: sample.trackedShiftId };
    const expected = await readSampleCompany(before, access);
    await before.stop();

    const file = newFile();
    const target = { ...(await newStorage(kind)), SIGNING_SECRET };
    expect(await runCommand(['backup', file], source)).toMatchObject({ code: 0, stderr: '' });
    expect(statSync(file).mode & 0o077).toBe(0);
    expect(await runCommand(['restore', file], target)).toMatchObject({ code: 0, stderr: '' });

    const after = await spawnServer(target);
    expect(await readSampleCompany(after, access)).toEqual(expected);
    // Only the restored write log can know that these once applied.
    await clientOf(after, sample.worker.token).save(sample.writes);
  },
);

it('lets phones and integrations with a newer cursor miss nothing', async () => {
  const source = { ...(await newStorage()), SIGNING_SECRET };
  let server = await spawnServer(source);
  const { admin, issueKey, shift, load } = await createCompany(server);
  const { key } = await issueKey();
  const open = shift(admin);
  const addLoads = async (count: number) => {
    const loads = times(count, () => load(open));
    await clientOf(server, admin.token).save(loads.map((each) => write('load', each)));
    return idsOf(loads);
  };
  await admin.save([write('shift', open)]);
  const backedUp = await addLoads(1100);
  await server.stop();
  const file = newFile();
  await runCommand(['backup', file], source);

  server = await spawnServer(source);
  await addLoads(5);
  const phoneCursor = (await clientOf(server, admin.token).readAll('/changes?limit=1000')).cursor;
  const keyCursor = (await clientOf(server, key).readAll('/integration/loads?limit=1000')).cursor;

  const target = { ...(await newStorage()), SIGNING_SECRET };
  await runCommand(['restore', file], target);
  server = await spawnServer(target);
  const all = [...backedUp, ...(await addLoads(10))];

  const phone = await clientOf(server, admin.token).readAll('/changes?limit=1000', phoneCursor);
  const reader = await clientOf(server, key).readAll('/integration/loads?limit=1000', keyCursor);
  expect(phone.items.filter(({ entity }) => entity === 'load').map(({ record }) => record.id)).toEqual(all);
  expect(idsOf(reader.items)).toEqual(all);
  expect([phone.restarted, reader.restarted]).toEqual([true, true]);
  expect((await clientOf(server, key).readAll('/integration/loads', reader.cursor)).restarted).toBe(false);
});

it('is one consistent snapshot while the server takes writes', async () => {
  const storage = await newStorage();
  const { admin, shift, load } = await createCompany(await spawnServer(storage));
  const file = newFile();
  const savedAt: string[] = [];
  let isDone = false;
  const backup = runCommand(['backup', file], storage).finally(() => (isDone = true));
  while (!isDone) {
    const day = shift(admin, { endAt: ago(0) });
    await admin.save([write('shift', day), ...times(9, () => write('load', load(day)))]);
    savedAt.push(ago(0));
  }
  expect((await backup).code).toBe(0);

  const pages = gunzipSync(readFileSync(file))
    .toString()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const rowsOf = (name: string) => pages.filter(({ table }) => table === name).flatMap(({ rows }) => rows);
  const shifts = rowsOf('shifts').length;
  expect(shifts).toBeGreaterThan(0);
  expect([rowsOf('loads').length, rowsOf('write_log').length, rowsOf('companies')[0].last_change]).toEqual([
    9 * shifts,
    10 * shifts + 3,
    10 * shifts + 3,
  ]);
  expect(readdirSync(dirname(file))).toEqual([basename(file)]);

  const { madeAt } = pages[0];
  expect(shifts).toBeGreaterThanOrEqual(savedAt.filter((at) => at < madeAt).length);
  expect((await runCommand(['restore', file], await newStorage())).stdout).toContain(
    `as they were at ${madeAt}.`,
  );
});

it('says how far the records of a backup from 0.1.0 reach', async () => {
  expect((await runCommand(['restore', FIXTURE], await newStorage())).stdout).toMatch(
    /as they were at 2027-01-06T07:39:\S+Z, the backup's last write/,
  );
});

it('refuses to restore over data, and undoes a restore that fails part-way', async () => {
  const storage = await newStorage();
  const badRow = newFile();
  writeFileSync(
    badRow,
    gzipSync(gunzipSync(readFileSync(FIXTURE)).toString().replace('"quantity":20', '"quantity":"much"')),
  );
  expect((await runCommand(['restore', badRow], storage)).code).toBe(1);
  expect((await runCommand(['restore', FIXTURE], storage)).code).toBe(0);
  expect(await runCommand(['restore', FIXTURE], storage)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already holds data'),
  });
});

it('replaces no file, and backs up no database that it would have to create', async () => {
  const storage = await newStorage();
  const file = newFile();
  const nowhere = isEmbedded ? { DATA_DIR: scratchFolder() } : storage;
  expect(await runCommand(['backup', file], nowhere)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/no database|no Earthworks Log tables/),
  });

  await runCommand(['restore', FIXTURE], storage);
  writeFileSync(file, 'an earlier backup');
  expect((await runCommand(['backup', file], storage)).stderr).toContain('already exists');
  expect(readFileSync(file, 'utf8')).toBe('an earlier backup');
});

const changeText = (change: (text: string) => string) => (bytes: Buffer) =>
  gzipSync(change(gunzipSync(bytes).toString()));

if (isEmbedded) {
  it.each([
    ['cut short', (bytes: Buffer) => bytes.subarray(0, -5), 'is damaged'],
    [
      'flipped in one bit',
      (bytes: Buffer) => bytes.map((byte, index) => (index === 900 ? byte ^ 1 : byte)),
      'is damaged',
    ],
    ['empty', () => '', 'is damaged'],
    ['something else', () => 'Date,Site\n', 'is damaged'],
    ['short of a page', changeText((text) => text.replace(/^.*"table":"loads".*\n/m, '')), 'is damaged'],
    ['short of its end', changeText((text) => text.replace(/.*\n$/, '')), 'is damaged'],
    ['from a later release', changeText((text) => text.replace('"version":1', '"version":99')), 'newer'],
    [
      'from a later schema',
      changeText((text) => text.replace('"version":1', '"version":2,"migration":999')),
      'newer',
    ],
  ])('refuses a file that is %s, and changes nothing', async (_, damage, message) => {
    const [file, DATA_DIR] = [newFile(), scratchFolder()];
    writeFileSync(file, damage(readFileSync(FIXTURE)));
    expect(await runCommand(['restore', file], { DATA_DIR })).toMatchObject({
      code: 1,
      stderr: expect.stringContaining(message),
    });
    expect(readdirSync(DATA_DIR)).toEqual([]);
  });
}
