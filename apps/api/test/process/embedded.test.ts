import fs from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import manifest from '../../package.json';
import { queryRow } from '../../src/db/database';
import { openEmbedded } from '../../src/db/embedded';
import { UPKEEP_INTERVAL_MS } from '../../src/db/embedded-upkeep';
import { lockFolder, visitHolder } from '../../src/db/folder-lock';
import { times } from '../support/client';
import { newStorage, runCommand, scratchFolder, spawnServer } from '../support/harness';

async function open(dataDir?: string) {
  const errors: unknown[] = [];
  const { db, close } = await openEmbedded(dataDir ?? (await newStorage()).DATA_DIR, {
    onError: (error) => errors.push(error),
  });
  onTestFinished(async () => {
    await close();
    expect(errors).toEqual([]);
  });
  return db;
}
const addRows = (from: number, to: number) =>
  sql`insert into rate_limits select n, '{}' from generate_series(${from}::int, ${to}::int) n`;

function holdSchedule() {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
}

it('syncs to disk at each commit, and not for a read', async () => {
  const db = await open();
  const fsync = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => fsync.mockRestore());
  for (let row = 1; row <= 5; row++) {
    await db.execute(addRows(row, row));
    expect(fsync).toHaveBeenCalled();
    fsync.mockClear();
  }
  await db.execute(sql`select 1`);
  expect(fsync).not.toHaveBeenCalled();
});

it('checkpoints, and vacuums what has changed, on a schedule', async () => {
  holdSchedule();
  const db = await open();
  await db.execute(addRows(1, 100));
  const { written } = await queryRow<{ written: string }>(
    db,
    sql`select pg_current_wal_lsn()::text as written`,
  );
  const state = () =>
    queryRow(
      db,
      sql`select (select redo_lsn >= ${written}::pg_lsn from pg_control_checkpoint()) as checkpointed,
        (select reltuples from pg_class where relname = 'rate_limits') as rows`,
    );
  expect(await state()).toEqual({ checkpointed: false, rows: -1 });
  vi.advanceTimersByTime(UPKEEP_INTERVAL_MS);
  await expect.poll(state, { timeout: 20_000 }).toEqual({ checkpointed: true, rows: 100 });
});

it('makes no checkpoint while a backup copies its files', async () => {
  holdSchedule();
  const { DATA_DIR } = await newStorage();
  const db = await open(DATA_DIR);
  await db.execute(addRows(1, 10));
  const lastCheckpoint = () => queryRow(db, sql`select redo_lsn::text from pg_control_checkpoint()`);
  const before = await lastCheckpoint();
  const afterAnInterval = async () => {
    vi.advanceTimersByTime(UPKEEP_INTERVAL_MS);
    await sleep(300);
    return lastCheckpoint();
  };

  const leave = await visitHolder(DATA_DIR);
  expect(await afterAnInterval()).toEqual(before);
  leave();
  await expect.poll(afterAnInterval, { timeout: 20_000 }).not.toEqual(before);
});

it('also vacuums what grew before the last restart', async () => {
  const { DATA_DIR } = await newStorage();
  const earlier = await openEmbedded(DATA_DIR, { onError: console.error });
  await earlier.db.execute(addRows(1, 2000));
  await earlier.close();

  holdSchedule();
  const db = await open(DATA_DIR);
  vi.advanceTimersByTime(UPKEEP_INTERVAL_MS);
  const countedRows = () => queryRow(db, sql`select reltuples from pg_class where relname = 'rate_limits'`);
  await expect.poll(countedRows, { timeout: 20_000 }).toEqual({ reltuples: 2000 });
});

it('keeps the PostgreSQL major that released data folders were made with', async () => {
  expect(manifest.dependencies['@electric-sql/pglite']).toMatch(/^\d+\.\d+\.\d+$/);
  const { DATA_DIR } = await newStorage();
  expect(fs.readFileSync(join(DATA_DIR, 'database/PG_VERSION'), 'utf8').trim()).toBe('19');
});

it('starts afresh after a first start that was cut short', async () => {
  const dataDir = scratchFolder();
  fs.mkdirSync(join(dataDir, 'database.new'));
  fs.writeFileSync(join(dataDir, 'database.new/PG_VERSION'), '18\n');
  expect(await queryRow(await open(dataDir), sql`select count(*)::int from loads`)).toEqual({ count: 0 });
});

describe('the data folder', () => {
  it.skipIf(process.platform === 'win32')(
    'refuses a second server, even while the first is suspended',
    async () => {
      const storage = await newStorage();
      const first = await spawnServer(storage);
      process.kill(first.pid, 'SIGSTOP');
      expect(await runCommand([], storage)).toMatchObject({
        code: 1,
        stderr: expect.stringMatching(/^The data folder .* is in use.*\n$/),
      });
      process.kill(first.pid, 'SIGCONT');
      expect((await fetch(`${first.url}/api/health`)).status).toBe(200);
    },
  );

  it('goes to at most one of those that ask together, however long its path', async () => {
    const folder = join(scratchFolder(), 'long name '.repeat(20).trim());
    fs.mkdirSync(folder);
    const held = (await Promise.allSettled(times(5, () => lockFolder(folder)))).filter(
      (each) => each.status === 'fulfilled',
    );
    expect(held.length).toBeLessThanOrEqual(1);
    await held[0]?.value.release();

    const lock = await lockFolder(folder);
    await expect(lockFolder(folder)).rejects.toThrow('is in use');
    await lock.release();
  });
});
