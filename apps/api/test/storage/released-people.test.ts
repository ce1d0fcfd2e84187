import { createHmac } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { expect, it } from 'vitest';
import { userIdOf } from '../../src/auth/user-id';
import { clientOf, signIn } from '../support/client';
import { runOn } from '../support/databases';
import { newStorage, runCommand, spawnServer, type Storage } from '../support/harness';

const fixture = (name: string) => join(import.meta.dirname, '../fixtures/0.1.0', name);
const { replies } = JSON.parse(readFileSync(fixture('expected.json'), 'utf8'));
const [admin, worker, invited] = replies['/team'].users;

const SIGNING_SECRET = 'the secret that the server had before its upgrade';
const STORED_TOKENS = {
  admin: '6KhkOCDEKSQQPka0BIURVkPcBP1eB7mu',
  worker: '9tej93HRm8lPMxOJOXKgSFZHA4OHq4uE',
};
const KEEP_TOKENS_IN_DATE = `update public.auth_sessions set expires_at = now() + interval '30 days';`;

async function runSql({ DATABASE_URL, DATA_DIR }: Storage, statements: string) {
  if (DATABASE_URL) return runOn(DATABASE_URL, statements);
  const embedded = await PGlite.create(join(DATA_DIR, 'database'));
  await embedded.exec(statements);
  await embedded.close();
}

async function upgraded(storage: Storage) {
  const server = await spawnServer({ ...storage, SIGNING_SECRET });
  const holderOf = (stored: string) =>
    clientOf(server, `${stored}.${createHmac('sha256', SIGNING_SECRET).update(stored).digest('base64')}`);
  return { server, holderOf };
}

it('keeps the people and tokens of a 0.1.0 backup', async () => {
  const storage = await newStorage();
  await runCommand(['restore', fixture('backup.jsonl.gz')], storage);
  await runSql(storage, KEEP_TOKENS_IN_DATE);
  const { server, holderOf } = await upgraded(storage);

  expect(await holderOf(STORED_TOKENS.admin).get('/team')).toEqual(replies['/team']);
  expect((await holderOf(STORED_TOKENS.worker).get('/me')).user).toEqual(worker);
  expect((await signIn(server, invited.email)).user).toMatchObject({ id: invited.id, role: 'foreman' });
});

it('keeps those of 0.1.0’s tables, with someone deactivated and someone who has no company', async () => {
  const storage = await newStorage();
  const id = userIdOf('early@example.com');
  await runSql(
    storage,
    `drop schema if exists public, drizzle cascade; create schema public;
    ${readFileSync(fixture('database.sql'), 'utf8')}
    update public.users set active = false where id = '${worker.id}';
    insert into public.auth_users values ('early', now(), now(), '', 'early@example.com', true, null);
    insert into public.auth_sessions values ('early', now(), now(), 'early', 'earlytoken', now(), '', '');
    insert into public.users values ('${id}', null, 'early', 'early@example.com', 'Early Bird', null, true, false);
    ${KEEP_TOKENS_IN_DATE}`,
  );
  const { holderOf } = await upgraded(storage);
  const [office, lostPhone] = [holderOf(STORED_TOKENS.admin), holderOf(STORED_TOKENS.worker)];

  expect((await office.get('/me')).user).toEqual(admin);
  expect(await holderOf('earlytoken').get('/me')).toMatchObject({
    user: { id, displayName: 'Early Bird' },
    company: null,
  });
  expect(await lostPhone.refusal('GET', '/me')).toBe('403 user_deactivated');
  await office.patch(`/team/${worker.id}`, { active: true });
  expect(await lostPhone.refusal('GET', '/me')).toBe('401 unauthorized');
});
