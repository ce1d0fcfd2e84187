import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, it } from 'vitest';
import { clientOf, signIn } from './support/client';
import { serveHere } from './support/harness';

const inbox: { from?: string; to: string[]; source: string }[] = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('bounce') ? new Error('No such mailbox') : null),
  onData: async (stream, { envelope }, done) => {
    const from = envelope.mailFrom ? envelope.mailFrom.address : undefined;
    inbox.push({ from, to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
    done();
  },
});
const listener = smtp.listen(0, '127.0.0.1');
await once(listener, 'listening');
afterAll(() => smtp.close());

const server = await serveHere({
  SMTP_URL: `smtp://log:p%40ss%20word@127.0.0.1:${(listener.address() as AddressInfo).port}`,
  MAIL_FROM: 'Earthworks Log <log@example.com>',
});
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

it('mails an invitation, in which the company’s name stays text', async () => {
  const admin = await signIn(byMail, 'admin@example.com');
  await admin.post('/companies', {
    name: 'Example Oy\r\nBcc: other@example.com',
    timeZone: 'UTC',
    defaultUnit: 't',
  });
  await admin.post('/team', { email: 'bounce-too@example.com', role: 'worker' });
  await admin.post('/team', { email: 'foreman@example.com', role: 'foreman' });

  await expect
    .poll(() => mailTo('foreman@example.com'), { timeout: 10_000 })
    .toMatchObject({ to: ['foreman@example.com'] });
  const { source } = mailTo('foreman@example.com')!;
  expect(source).toContain(server.url);
  expect(source.split('\r\n\r\n')[0]).not.toMatch(/^Bcc:/m);
  expect((await admin.get('/team')).users).toHaveLength(3);
});
