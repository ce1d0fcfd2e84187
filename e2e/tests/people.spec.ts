import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import { button, checkIn, choice, enterCode, field, heading, part, signIn, tab, text } from '../support/app';
import { seriousFaults } from '../support/axe';
import { newEmail, SeededCompany } from '../support/company';
import { expect, test } from '../support/fixtures';
import { expectRows, openOffice, rowButton, sheet } from '../support/office';
import { startBuiltServer } from '../support/server';

test.use({ serviceWorkers: 'block' });

const agree = (page: Page, label: string) => sheet(page).getByRole('button', { name: label }).click();
const invitation = (page: Page, companyName: string, answer: string) =>
  page.getByRole('group', { name: companyName }).getByRole('button', { name: answer });

test('sign-in offers the language, and takes the first code after a restart and a resend', async ({
  page,
  server,
}) => {
  const email = newEmail('driver');
  await page.goto('/');
  await choice(page, 'Suomi').click();
  await expect(heading(page, 'Kirjaudu')).toBeVisible();
  await choice(page, 'English').click();
  await field(page, 'E-mail').fill(`Di Lee <${email}>;`);
  await button(page, 'Send code').click();
  const first = await server.codeFor(email);
  await field(page, 'Code').waitFor();

  await page.reload();
  await button(page, 'Send a new code').click();
  await expect(text(page, `A new code is on its way to ${email}.`)).toBeVisible();
  await field(page, 'Code').fill(`${first}.`);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Create your company')).toBeVisible();
});

test('someone invited while on Create company lands on Today, and can say that it is not theirs', async ({
  page,
  server,
  company,
}) => {
  const email = newEmail('driver');
  await page.goto('/');
  await enterCode(page, server, email);
  await button(page, 'Check for an invitation').click();
  await expect(text(page, `Nobody has invited ${email} yet.`)).toBeVisible();

  await company.invite('worker', { email });
  await page.reload();
  await expect(heading(page, 'Today')).toBeVisible();
  await expect(text(page, 'You have joined Example Earthworks.')).toBeVisible();
  expect(await seriousFaults(page)).toEqual([]);
  await button(page, 'Not my company').click();
  await agree(page, 'Leave company');
  await expect(heading(page, 'Create your company')).toBeVisible();
});

test('someone with two invitations chooses, and declines the other on Profile', async ({
  page,
  server,
  company,
}) => {
  const stranger = await SeededCompany.create(server);
  await stranger.configure({ name: 'Stranger Oy' });
  const { email } = await stranger.invite('admin');
  await company.invite('worker', { email });
  await page.goto('/');
  await enterCode(page, server, email);
  await invitation(page, 'Example Earthworks', 'Join').click();

  await tab(page, 'Profile').click();
  await expect(invitation(page, 'Stranger Oy', 'Decline')).toBeVisible();
  expect(await seriousFaults(page)).toEqual([]);
  await invitation(page, 'Stranger Oy', 'Decline').click();
  await expect(text(page, 'Stranger Oy')).toBeHidden();
});

test('a member moves only once their records are sent, and takes none along', async ({
  page,
  server,
  company,
}) => {
  const driver = await company.addMember('worker');
  const next = await SeededCompany.create(server);
  await next.configure({ name: 'Next Oy' });
  await next.invite('worker', { email: driver.email });
  await signIn(page, server, driver.email);
  await page.route('**/api/sync', (route) => route.abort());
  await checkIn(page);
  await tab(page, 'Profile').click();

  await invitation(page, 'Next Oy', 'Join').click();
  await expect(sheet(page)).toContainText('You are still checked in');
  await agree(page, 'Join');
  await expect(sheet(page)).toContainText('Send your records first');
  await agree(page, 'OK');

  await page.unrouteAll();
  await invitation(page, 'Next Oy', 'Join').click();
  await agree(page, 'Join');
  await expect(button(page, 'Check in')).toBeVisible();
  await tab(page, 'Profile').click();
  await expect(text(page, 'Next Oy')).toBeVisible();
  expect((await company.admin.api.shifts()).shifts).toHaveLength(1);
  expect((await next.admin.api.shifts()).shifts).toEqual([]);
});

test('someone who moved on another device sees what this one never sent', async ({
  page,
  context,
  server,
  company,
}) => {
  await company.addSite({ name: 'Old pit' });
  await company.admin.api.write('site', [
    { ...company.site, status: 'archived', updatedAt: new Date().toISOString() },
  ]);
  const driver = await company.addMember('worker');
  await signIn(page, server, driver.email);
  await context.setOffline(true);
  await checkIn(page);

  const next = await SeededCompany.create(server);
  await next.invite('worker', { email: driver.email });
  await driver.api.send('POST', '/me/leave');
  await context.setOffline(false);
  await enterCode(page, server, driver.email);
  await tab(page, 'Profile').click();
  await expect(text(page, /These never reached Example Earthworks/)).toBeVisible();
  await expect(text(page, 'Old pit')).toBeVisible();
  expect((await next.admin.api.shifts()).shifts).toEqual([]);
  await button(page, 'Hide this list').click();
  await expect(text(page, 'Old pit')).toBeHidden();
});

test('the team is in the order of the reader’s alphabet', async ({ page, server, company }) => {
  for (const displayName of ['Äijälä', 'Virtanen']) await company.invite('worker', { displayName });
  await signIn(page, server, company.admin.email);
  await tab(page, 'Profile').click();
  await choice(page, 'Suomi').click();
  await tab(page, 'Toimisto').click();
  await rowButton(page, 'Henkilöstö').click();
  await expectRows(page, 'member-row', [/^Admin/, /^Virtanen/, /^Äijälä/]);
});

test('a deactivated worker sees what was not sent, and no sheet outlasts the sign-out', async ({
  page,
  context,
  server,
  company,
}) => {
  const driver = await company.addMember('worker');
  await signIn(page, server, driver.email);
  await context.setOffline(true);
  await checkIn(page);
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(sheet(page)).toContainText('1 record has not been sent');

  await company.admin.api.send('PATCH', `/team/${driver.id}`, { active: false });
  await context.setOffline(false);
  await expect(text(page, /Your account has been deactivated/)).toBeVisible();
  await expect(sheet(page)).toBeHidden();
  await page.reload();
  await expect(text(page, 'North Road Culvert')).toBeVisible();
  expect(await seriousFaults(page)).toEqual([]);
  await button(page, 'Hide this list').click();
  await expect(text(page, 'North Road Culvert')).toBeHidden();
});

test('an admin is told when an invitation’s mail fails, and can send it again', async ({ page }) => {
  let attempts = 0;
  const mailServer = createServer((socket) => {
    attempts += 1;
    socket.on('error', () => undefined).end('550 No mail today\r\n');
  }).listen(0, '127.0.0.1');
  await once(mailServer, 'listening');
  // Signing in needs the codes that only a server without mail prints.
  let server = await startBuiltServer();
  try {
    const { admin } = await SeededCompany.create(server);
    await page.goto(server.url);
    await enterCode(page, server, admin.email);
    await expect(heading(page, 'Today')).toBeVisible();
    await server.stop();
    const SMTP_URL = `smtp://127.0.0.1:${(mailServer.address() as AddressInfo).port}`;
    const env = { PORT: new URL(server.url).port, SMTP_URL, MAIL_FROM: 'log@example.com' };
    server = await startBuiltServer({ dataDir: server.dataDir, env });

    await openOffice(page, 'Team');
    await button(page, 'Invite someone').click();
    await field(page, 'E-mail').fill('driver@example.com');
    await button(page, 'Invite').click();
    await expect(sheet(page)).toContainText('The mail could not be sent');
    await agree(page, 'OK');
    await expectRows(page, 'member-row', [/^Admin 1/, /^driver .* Mail failed$/]);

    await rowButton(page, 'driver@example.com').click();
    await button(page, 'Invite again').click();
    await agree(page, 'OK');
    await expect(part(page, 'member-row')).toHaveCount(2);
    expect(attempts).toBe(2);
  } finally {
    await server.stop();
    mailServer.close();
  }
});
