import { createHash } from 'node:crypto';
import { DAY_MS, emailSchema, MINUTE_MS } from '@earthworks/shared';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { authSessions, authVerifications } from '../../src/db/schema';
import { clientOf, signIn, times, uniqueEmail } from '../support/client';
import { serveHere, travel } from '../support/harness';

const server = await serveHere();
const proxied = await server.alongside({ TRUST_PROXY: '127.0.0.1' });
const anyone = clientOf(server);

async function askForCode() {
  const email = uniqueEmail('driver');
  await anyone.post('/auth/code', { email });
  const code = await server.codeFor(email);
  return { email, code, wrong: code === '000000' ? '111111' : '000000' };
}
const verify = async (email: string, code: string) =>
  (await anyone.request('POST', '/auth/verify', { email, code })).status;

describe('a code', () => {
  it('is in no response, and signs a new person in without a company', async () => {
    const asked = await anyone.request('POST', '/auth/code', { email: '  New.Driver@Example.com ' });
    expect(asked).toMatchObject({ status: 204, body: '' });

    const code = await server.codeFor('new.driver@example.com');
    const typed = { email: 'NEW.driver@example.com', code: ` ${code.slice(0, 3)} ${code.slice(3)} ` };
    const { token, user, company } = await anyone.post('/auth/verify', typed);
    expect(company).toBeNull();
    expect(user).toMatchObject({ email: 'new.driver@example.com', displayName: 'new.driver', role: null });
    expect(await clientOf(server, token).get('/me')).toEqual({ user, company: null, invitations: [] });
  });

  it('works once, even when sent twice at the same time', async () => {
    const { email, code } = await askForCode();
    expect((await Promise.all([verify(email, code), verify(email, code)])).sort()).toEqual([200, 401]);
    expect(await anyone.refusal('POST', '/auth/verify', { email, code })).toBe('401 invalid_code');
  });

  it('works only for its own address', async () => {
    const { code } = await askForCode();
    expect(await verify(uniqueEmail('other'), code)).toBe(401);
  });

  it.each([
    [4, 200],
    [5, 429],
  ])('after %i wrong tries answers %i', async (tries, status) => {
    const { email, code, wrong } = await askForCode();
    for (let count = 0; count < tries; count++) expect(await verify(email, wrong)).toBe(401);
    expect(await verify(email, code)).toBe(status);
  });

  it.each([
    [9, 200],
    [11, 401],
  ])('after %i minutes answers %i', async (minutes, status) => {
    const { email, code } = await askForCode();
    travel(minutes * MINUTE_MS);
    expect(await verify(email, code)).toBe(status);
  });

  it('still works after a resend', async () => {
    const { email, code } = await askForCode();
    await anyone.post('/auth/code', { email });
    expect([await verify(email, code), await verify(email, await server.codeFor(email))]).toEqual([200, 200]);
  });

  it.each(['kuski@mäkelä.example', 'a&b@example.com'])('signs %s in', async (typed) => {
    const email = emailSchema.parse(typed);
    await anyone.post('/auth/code', { email: typed });
    expect((await anyone.post('/auth/verify', { email, code: await server.codeFor(email) })).user.email).toBe(
      email,
    );
  });

  it('is stored under a keyed hash', async () => {
    const { email, code } = await askForCode();
    const stored = (await server.db.select().from(authVerifications)).find(({ identifier }) =>
      identifier.includes(email),
    );
    expect(stored?.value).toMatch(/^[\da-f]{64}$/);
    expect(stored?.value).not.toContain(createHash('sha256').update(code).digest('hex'));

    const otherSecret = clientOf(
      await server.alongside({ SIGNING_SECRET: 'another secret, long enough to be taken' }),
    );
    expect(await otherSecret.refusal('POST', '/auth/verify', { email, code })).toBe('401 invalid_code');
    expect(await verify(email, code)).toBe(200);
  });
});

describe('a token', () => {
  it('ends at sign-out in every process, leaving the person’s other devices signed in', async () => {
    const phone = await signIn(server);
    const tablet = await signIn(server, phone.email);
    await phone.get('/me');
    await clientOf(await server.alongside({}), phone.token).post('/auth/sign-out');
    expect(await phone.refusal('GET', '/me')).toBe('401 unauthorized');
    expect((await tablet.get('/me')).user.id).toBe(phone.id);
  });

  it('lasts 90 days from its last use', async () => {
    const person = await signIn(server);
    const statusAfter = async (days: number) => {
      travel(days * DAY_MS);
      return (await person.request('GET', '/me')).status;
    };
    expect([await statusAfter(89), await statusAfter(89), await statusAfter(91)]).toEqual([200, 200, 401]);
  });

  it('cannot be read out of the database', async () => {
    const person = await signIn(server);
    const [stored] = await server.db
      .select()
      .from(authSessions)
      .where(eq(authSessions.userId, person.user.authId!));
    expect(await clientOf(server, stored!.token).refusal('GET', '/me')).toBe('401 unauthorized');
  });

  it.each(['', 'x', 'a.b', '%.%', 'a.b.c;d="e"', 'ä.ö'])('%j is refused', async (token) => {
    expect(await clientOf(server, token).refusal('GET', '/me')).toBe('401 unauthorized');
  });
});

describe('rate limits', () => {
  const ask = async (client: typeof anyone, email: string) =>
    (await client.request('POST', '/auth/code', { email })).status;

  it('give an address 5 codes in any 15 minutes, however they race', async () => {
    const email = uniqueEmail('driver');
    await ask(anyone, email);
    travel(10 * MINUTE_MS);
    const statuses = await Promise.all(times(8, () => ask(anyone, email)));
    expect(statuses.sort()).toEqual([204, 204, 204, 204, 429, 429, 429, 429]);
    expect(await anyone.refusal('POST', '/auth/code', { email })).toBe('429 rate_limited');

    travel(6 * MINUTE_MS);
    expect([await ask(anyone, email), await ask(anyone, email)]).toEqual([204, 429]);
  });

  const from = (address: string, via = proxied) => clientOf(via, undefined, { 'x-forwarded-for': address });

  it('block an address for everyone only after 25 mails in all', async () => {
    const email = uniqueEmail('driver');
    for (let client = 1; client <= 5; client++) {
      const statuses = await Promise.all(times(7, () => ask(from(`198.51.100.${client}`), email)));
      expect(statuses.sort()).toEqual([204, 204, 204, 204, 204, 429, 429]);
    }
    expect(await ask(from('198.51.100.6'), email)).toBe(429);
  });

  it.each([
    [4, 200],
    [5, 429],
  ])('after wrong tries from %i other clients, answer the right code with %i', async (clients, status) => {
    const { email, code, wrong } = await askForCode();
    for (let client = 1; client <= clients; client++) {
      const guess = () =>
        from(`198.51.100.${client}`).request('POST', '/auth/verify', { email, code: wrong });
      const replies = await Promise.all(times(7, guess));
      expect(replies.map((reply) => reply.status).sort()).toEqual([401, 401, 401, 401, 401, 429, 429]);
    }
    expect(await verify(email, code)).toBe(status);
  });

  it('do not count a right code as a wrong try, nor start again with a new code', async () => {
    const { email, code, wrong } = await askForCode();
    for (let count = 0; count < 4; count++) await verify(email, wrong);
    expect(await verify(email, code)).toBe(200);
    await ask(anyone, email);
    expect([await verify(email, wrong), await verify(email, wrong)]).toEqual([401, 429]);
  });

  it('let 100 people behind one address sign in together', async () => {
    const people = await Promise.all(times(100, () => signIn(server)));
    expect(new Set(people.map(({ id }) => id)).size).toBe(100);
  });

  it('count per forwarded client, but only behind a trusted proxy', async () => {
    const email = uniqueEmail('driver');
    for (let count = 0; count < 600; count++) await ask(from('192.0.2.1'), email);

    expect(await ask(from('192.0.2.1'), uniqueEmail('a'))).toBe(429);
    expect(await ask(from('192.0.2.9, 192.0.2.1'), uniqueEmail('b'))).toBe(429);
    expect(await ask(from('192.0.2.2'), uniqueEmail('c'))).toBe(204);
    expect(await ask(from('192.0.2.1', server), uniqueEmail('d'))).toBe(204);
  });
});
