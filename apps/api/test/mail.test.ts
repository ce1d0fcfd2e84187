import { once } from 'node:events';
import { request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { DAY_MS } from '@earthworks/shared';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { MAIL_LIMIT_MS, Mailer } from '../src/mail/mailer';
import { withRequiredTls } from '../src/mail/smtp-url';
import { readSettings } from '../src/settings';
import { clientOf, createCompany, signIn, uniqueEmail } from './support/client';
import { serveHere, travel } from './support/harness';

const inbox: { from?: string; to: string[]; source: string }[] = [];
const refused = new Set(['bounce@example.com']);
const stalled: (() => void)[] = [];
let logIns = 0;
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) => {
    logIns += 1;
    done(password === 'p@ss word' ? null : new Error('Wrong password'), { user: username });
  },
  onRcptTo: ({ address }, _session, done) => {
    if (address.startsWith('slow')) stalled.push(() => done(new Error('Too late')));
    else
      done(refused.has(address) ? Object.assign(new Error('No such mailbox'), { responseCode: 550 }) : null);
  },
  onData: async (stream, { envelope }, done) => {
    const from = envelope.mailFrom ? envelope.mailFrom.address : undefined;
    inbox.push({ from, to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
    done();
  },
});
const listener = smtp.listen(0, '127.0.0.1');
await once(listener, 'listening');
afterAll(() => smtp.close());

const MAIL = {
  SMTP_URL: `smtp://log:p%40ss%20word@127.0.0.1:${(listener.address() as AddressInfo).port}`,
  MAIL_FROM: 'Earthworks Log <log@example.com>',
};
const server = await serveHere(MAIL);
const mailTo = (email: string) => inbox.findLast(({ to }) => to.includes(email));
const byMail = {
  url: server.url,
  codeFor: async (email: string) => /code is (\d{6})/.exec(mailTo(email)!.source)![1]!,
};

it('mails the code, and prints it nowhere', async () => {
  const driver = await signIn(byMail, 'driver@example.com');
  expect(mailTo(driver.email)).toMatchObject({ from: 'log@example.com', to: [driver.email] });
  expect(server.lines.join('\n')).not.toContain(await byMail.codeFor(driver.email));
});

it('tells the user and the log when the mail server refuses', async () => {
  expect(await clientOf(server).refusal('POST', '/auth/code', { email: 'bounce@example.com' })).toBe(
    '503 mail_failed',
  );
  expect(server.lines.join('\n')).toMatch(/Mail to bounce@example.com failed: .*No such mailbox/);
});

it('counts no failed mail against an address, and keeps its delivered code working', async () => {
  const email = uniqueEmail('driver');
  const anyone = clientOf(server);
  await anyone.post('/auth/code', { email });
  const code = await byMail.codeFor(email);
  refused.add(email);
  for (let count = 0; count < 6; count++) {
    expect(await anyone.refusal('POST', '/auth/code', { email })).toBe('503 mail_failed');
  }
  refused.delete(email);
  await anyone.post('/auth/verify', { email, code });
  expect((await signIn(byMail, email)).user.email).toBe(email);
});

it('mails an address with an ampersand', async () => {
  expect((await signIn(byMail, 'a&b@example.com')).user.email).toBe('a&b@example.com');
});

it('gives up on a mail server that stalls', async () => {
  const errors = [];
  const mailer = new Mailer(readSettings(MAIL), { info() {}, error: (line) => errors.push(line) });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  const sending = mailer.sendCode('slow@example.com', '123456');
  while (stalled.length === 0) await new Promise(setImmediate);
  vi.advanceTimersByTime(MAIL_LIMIT_MS);
  expect(await sending).toBe(false);
  expect(errors).toEqual(['Mail to slow@example.com failed: Not sent in 15 s.']);
  vi.useRealTimers();
  stalled.pop()!();
});

describe('a mail password', () => {
  it.each([
    ['smtp://log:secret@mail.example.com:587', '?requireTLS=true'],
    ['smtp://log:secret@127.0.0.1.example.com?requireTLS=false&ignoreTLS=true', '?requireTLS=true'],
    ['smtp://mail.example.com', ''],
    ['smtp://log:secret@localhost', ''],
    ['smtp://log:secret@[::1]:25', ''],
  ])('in %s adds %j', (url, options) => {
    expect(new URL(withRequiredTls(url)).search).toBe(options);
  });

  it('is not sent in clear once TLS is required', async () => {
    const strict = clientOf(
      await server.alongside({ ...MAIL, SMTP_URL: `${MAIL.SMTP_URL}?requireTLS=true` }),
    );
    const before = logIns;
    expect(await strict.refusal('POST', '/auth/code', { email: uniqueEmail('driver') })).toBe(
      '503 mail_failed',
    );
    expect(logIns).toBe(before);
  });
});

describe('an invitation', async () => {
  const { admin } = await createCompany(byMail);
  const invite = async (email: string) => (await admin.post('/team', { email, role: 'worker' })).user;

  /** Not through fetch, which does not send a `Host` of the caller's choice. */
  async function mailedThrough(settings: Record<string, string>, headers: Record<string, string>) {
    const email = uniqueEmail('driver');
    const { url } = await server.alongside({ ...MAIL, ...settings });
    const sent = request(`${url}/api/team`, {
      method: 'POST',
      headers: { ...headers, authorization: `Bearer ${admin.token}`, 'content-type': 'application/json' },
    }).end(JSON.stringify({ email, role: 'worker' }));
    await text((await once(sent, 'response'))[0]);
    return mailTo(email)!.source.replaceAll('=\r\n', '');
  }

  it('has the company’s name on one line, as text', async () => {
    await admin.patch('/company', { name: 'Example Oy\r\nBcc: other@example.com\u2028Pay here' });
    const source = await mailedThrough({}, {});
    expect(source).toContain('Example Oy Bcc: other@example.com Pay here has invited you');
    expect(source).not.toMatch(/^(Bcc:|Pay here)/m);
  });

  const forwarded = {
    host: 'other.example',
    'x-forwarded-for': '192.0.2.1',
    'x-forwarded-host': 'proxied.example',
    'x-forwarded-proto': 'https',
  };
  it.each([
    [
      'PUBLIC_URL',
      { PUBLIC_URL: 'https://log.example/', TRUST_PROXY: 'loopback' },
      forwarded,
      ['https://log.example'],
    ],
    ['a trusted proxy', { TRUST_PROXY: 'loopback' }, forwarded, ['https://proxied.example']],
    ['no other proxy', {}, forwarded, null],
    [
      'no Host header',
      { TRUST_PROXY: 'loopback' },
      { host: 'other.example', 'x-forwarded-for': '192.0.2.1' },
      null,
    ],
  ])('takes its link from %s', async (_, settings, headers, links) => {
    expect((await mailedThrough(settings, headers)).match(/https?:\S+/g)).toEqual(links);
  });

  it('stands when its mail fails, which the admin sees and can mend', async () => {
    const email = uniqueEmail('driver');
    refused.add(email);
    const user = await invite(email);
    const sendAgain = async () => (await admin.post(`/team/${user.id}/invite`)).user;
    expect(user.mailFailedAt).toEqual(expect.any(String));
    expect((await admin.get('/team')).users).toContainEqual(user);
    for (let count = 0; count < 3; count++) expect(await sendAgain()).toHaveProperty('mailFailedAt');

    refused.delete(email);
    const mended = await sendAgain();
    expect(mended).not.toHaveProperty('mailFailedAt');
    expect((await admin.get('/team')).users).toContainEqual(mended);
    expect(mailTo(email)!.source).toContain('has invited you');
  });

  it('reaches an address at most 3 times a day from one company, by any route', async () => {
    const email = uniqueEmail('driver');
    await admin.remove(`/team/${(await invite(email)).id}`);
    const { id } = await invite(email);
    await admin.post(`/team/${id}/invite`);
    await admin.patch(`/team/${id}`, { active: false });
    for (const [method, path, body] of [
      ['POST', '/team', { email, role: 'worker' }],
      ['POST', `/team/${id}/invite`],
      ['PATCH', `/team/${id}`, { active: true }],
    ] as const) {
      expect(await admin.refusal(method, path, body)).toBe('429 rate_limited');
    }
    expect(inbox.filter(({ to }) => to.includes(email))).toHaveLength(3);

    await (await createCompany(byMail)).admin.post('/team', { email, role: 'worker' });
    travel(DAY_MS + 1000);
    await admin.post(`/team/${id}/invite`);
  });
});
