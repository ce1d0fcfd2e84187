import { accountSchema, teamSchema } from '@earthworks/shared';
import { button, choice, field, heading, part, signIn, tab, text } from '../support/app';
import { newEmail, type SeededCompany } from '../support/company';
import { expect, test } from '../support/fixtures';
import { expectRows, openOffice, rowButton, sheet } from '../support/office';

// `page.route` does not see the requests of a page that a service worker controls.
test.use({ serviceWorkers: 'block' });

const teamOf = async (company: SeededCompany) =>
  (await company.admin.api.read(teamSchema, 'GET', '/team')).users;

test.describe('an admin', () => {
  test.beforeEach(({ page, server, company }) => signIn(page, server, company.admin.email));

  test('invites someone, and withdraws the invitation', async ({ page, company }) => {
    const email = newEmail('foreman');
    await openOffice(page, 'Team');
    await button(page, 'Invite someone').click();
    await field(page, 'E-mail').fill('not an address');
    await button(page, 'Invite').click();
    await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');
    await field(page, 'E-mail').fill(company.admin.email);
    await button(page, 'Invite').click();
    await expect(page.getByRole('alert')).toContainText('already on the team');

    await field(page, 'E-mail').fill(` ${email.toUpperCase()} `);
    await field(page, 'Name (optional)').fill('Foreman 1');
    await choice(page, /^Foreman/).click();
    await button(page, 'Invite').click();
    await expectRows(page, 'member-row', [
      /^Admin 1 .* Admin You$/,
      new RegExp(`^Foreman 1 ${email} Foreman Invited$`),
    ]);

    await rowButton(page, email).click();
    await button(page, 'Withdraw invitation').click();
    await sheet(page).getByRole('button', { name: 'Withdraw invitation' }).click();
    await expectRows(page, 'member-row', [/^Admin 1/]);
    expect(await teamOf(company)).toHaveLength(1);
  });

  test('changes a role, deactivates and reactivates', async ({ page, company }) => {
    const driver = await company.addMember('worker');
    const stored = async () => (await teamOf(company)).find(({ id }) => id === driver.id);
    await openOffice(page, 'Team');
    await rowButton(page, 'Driver 1').click();
    await choice(page, /^Foreman/).click();
    await button(page, 'Save').click();
    await expectRows(page, 'member-row', [/^Admin 1/, /^Driver 1 .* Foreman$/]);

    await rowButton(page, 'Driver 1').click();
    await button(page, 'Deactivate').click();
    await sheet(page).getByRole('button', { name: 'Deactivate' }).click();
    await expectRows(page, 'member-row', [/^Admin 1/, /^Driver 1 .* Deactivated$/]);
    expect(await stored()).toMatchObject({ role: 'foreman', active: false });

    await rowButton(page, 'Driver 1').click();
    await button(page, 'Reactivate').click();
    await expectRows(page, 'member-row', [/^Admin 1/, /Foreman$/]);
    expect(await stored()).toMatchObject({ role: 'foreman', active: true });
  });

  test('corrects a name without undoing another admin’s demotion of that member', async ({
    page,
    company,
  }) => {
    const member = await company.addMember('admin');
    await openOffice(page, 'Team');
    await rowButton(page, 'Admin 2').click();
    await field(page, 'Name').fill('Di Lee');
    await company.admin.api.send('PATCH', `/team/${member.id}`, { role: 'worker' });
    await button(page, 'Save').click();
    await expectRows(page, 'member-row', [/^Admin 1/, /^Di Lee .* Worker$/]);
  });

  test('is told of an open shift and the last sync before deactivating, and can sign a lost phone out', async ({
    page,
    company,
  }) => {
    const driver = await company.addMember('worker');
    await company.addShift(driver);
    await driver.api.send('GET', '/changes');
    await openOffice(page, 'Team');
    await rowButton(page, 'Driver 1').click();
    await button(page, 'Deactivate').click();
    await expect(sheet(page)).toContainText(/A shift is still open, since .*\d:\d\d.*Last synced .*\d:\d\d/s);
    await sheet(page).getByRole('button', { name: 'Cancel' }).click();

    await button(page, 'Sign out everywhere').click();
    await sheet(page).getByRole('button', { name: 'Sign out everywhere' }).click();
    await expectRows(page, 'member-row', [/^Admin 1/, /^Driver 1 .* Worker$/]);
    await expect(driver.api.send('GET', '/me')).rejects.toThrow('401');
  });

  test('withdraws the invitation of someone who has entries', async ({ page, company }) => {
    const invited = await company.invite('worker');
    await company.addShift({ ...invited, api: company.admin.api });
    await openOffice(page, 'Team');
    await rowButton(page, 'Driver 1').click();
    await button(page, 'Withdraw invitation').click();
    await sheet(page).getByRole('button', { name: 'Withdraw invitation' }).click();
    await expectRows(page, 'member-row', [/^Admin 1/, /^Driver 1 .* Did not join$/]);
  });

  test('is asked before deactivating themselves, and is then signed out', async ({ page, company }) => {
    await company.addMember('admin');
    await openOffice(page, 'Team');
    await rowButton(page, 'Admin 1').click();
    await button(page, 'Deactivate').click();
    await expect(sheet(page)).toContainText('Deactivate yourself?');
    await sheet(page).getByRole('button', { name: 'Deactivate' }).click();
    await expect(heading(page, 'Sign in')).toBeVisible();
  });

  test('is asked before leaving a new key uncopied', async ({ page }) => {
    await openOffice(page, 'Company settings');
    await button(page, /^Integration keys/).click();
    await field(page, 'Key label').fill('Payroll');
    await button(page, 'Create key').click();
    await expect(part(page, 'issued-key')).toBeVisible();
    for (const exit of ['Done', 'Back']) {
      await button(page, exit).click();
      await expect(sheet(page)).toContainText('Leave without copying the key?');
      await sheet(page).getByRole('button', { name: 'Cancel' }).click();
      await expect(part(page, 'issued-key')).toBeVisible();
    }
  });

  test('steps down only once there is another admin, and then loses the admin’s pages', async ({
    page,
    company,
  }) => {
    await openOffice(page, 'Team');
    await rowButton(page, 'Admin 1').click();
    await choice(page, /^Foreman/).click();
    await button(page, 'Save').click();
    await sheet(page).getByRole('button', { name: 'Step down' }).click();
    await expect(page.getByRole('alert')).toContainText('Make someone else an admin first');

    await company.addMember('admin');
    await button(page, 'Save').click();
    await sheet(page).getByRole('button', { name: 'Step down' }).click();
    await expect(heading(page, 'Office')).toBeVisible();
    await expect(button(page, /^Team/)).toBeHidden();
  });

  test('saves settings without undoing another admin’s change', async ({ page, context, company }) => {
    await openOffice(page, 'Company settings');
    await field(page, 'Edit window (days)').fill('31');
    await choice(page, /^Worker’s choice/).click();
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('from 1 to 30');

    await context.setOffline(true);
    await company.configure({ defaultUnit: 'm3' });
    await context.setOffline(false);
    await expect(choice(page, 'm³')).toBeChecked();
    await company.configure({ name: 'Renamed Earthworks' });
    await field(page, 'Edit window (days)').fill(' 14 ');
    await button(page, 'Save').click();
    await expect(heading(page, 'Office')).toBeVisible();
    await expect(text(page, 'Renamed Earthworks')).toBeVisible();
    expect((await company.admin.api.read(accountSchema, 'GET', '/me')).company).toMatchObject({
      name: 'Renamed Earthworks',
      defaultUnit: 'm3',
      editWindowDays: 14,
      trackingPolicy: 'optional',
    });
  });

  test('is told when the team or the settings cannot be reached, and loses no typing', async ({ page }) => {
    const cutOff = () => page.route('**/api/**', (route) => route.abort());
    for (const title of ['Team', 'Company settings']) {
      await cutOff();
      await openOffice(page, title);
      await expect(text(page, 'No connection')).toBeVisible();
      await page.unrouteAll();
      await button(page, 'Try again').click();
      await expect(part(page, 'member-row').or(field(page, 'Edit window (days)'))).toBeVisible();
      if (title === 'Team') await button(page, 'Back').click();
    }
    await cutOff();
    await field(page, 'Edit window (days)').fill('10');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
    await expect(field(page, 'Edit window (days)')).toHaveValue('10');
  });
});

test('a foreman has neither the entries nor the addresses of the admin’s pages', async ({
  page,
  server,
  company,
}) => {
  await signIn(page, server, (await company.addMember('foreman')).email);
  await tab(page, 'Office').click();
  await expect(button(page, /^Registers/)).toBeVisible();
  await expect(button(page, /^(Team|Company settings)/)).toHaveCount(0);
  for (const path of ['team', 'invite', `member/${company.admin.id}`, 'settings', 'keys']) {
    await page.goto(`/office/${path}`);
    await expect(heading(page, 'Office')).toBeVisible();
  }
});

test('a worker has no office', async ({ page, server, company }) => {
  await signIn(page, server, (await company.addMember('worker')).email);
  await expect(tab(page, 'Office')).toBeHidden();
  for (const path of ['/office', '/office/billing', '/office/register/site']) {
    await page.goto(path);
    await expect(heading(page, 'Today')).toBeVisible();
  }
});
