import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { describe, expect, it } from 'vitest';
import { signIn } from '../support/client';
import { runOn } from '../support/databases';
import { newStorage, runCommand, spawnServer, type Storage } from '../support/harness';
import { readSampleCompany } from '../support/sample-company';

// The files under fixtures/ are what a release really stored. Never regenerate them: add a folder for a new release.

describe.each(['0.1.0', '0.2.0'])('release %s', (release) => {
  const fixture = (name: string) => join(import.meta.dirname, '../fixtures', release, name);
  const { email, replies, ...access } = JSON.parse(readFileSync(fixture('expected.json'), 'utf8'));

  async function readAsAdmin(storage: Storage) {
    const server = await spawnServer(storage);
    const { token } = await signIn(server, email);
    return readSampleCompany(server, { ...access, token });
  }

  it('restores a backup that it made', async () => {
    const storage = await newStorage();
    expect(await runCommand(['restore', fixture('backup.jsonl.gz')], storage)).toMatchObject({ code: 0 });
    expect(await readAsAdmin(storage)).toMatchObject(replies);
  });

  it('opens the tables that it left', async () => {
    const storage = await newStorage();
    const dump = `drop schema if exists public, drizzle cascade; create schema public; ${readFileSync(fixture('database.sql'), 'utf8')}`;
    if (storage.DATABASE_URL) {
      await runOn(storage.DATABASE_URL, dump);
    } else {
      const embedded = await PGlite.create(join(storage.DATA_DIR, 'database'));
      await embedded.exec(dump);
      await embedded.close();
    }
    expect(await readAsAdmin(storage)).toMatchObject(replies);
  });
});
