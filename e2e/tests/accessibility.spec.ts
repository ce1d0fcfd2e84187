import type { Page } from '@playwright/test';
import { button, checkIn, enterCode, field, heading, part, signIn, tab } from '../support/app';
import { seriousFaults } from '../support/axe';
import { newEmail } from '../support/company';
import { expect, test } from '../support/fixtures';

const ACCENTS = ['rgb(210, 243, 75)', 'rgb(84, 112, 10)'];
const LONG_SITE = 'Valtatie 4 Äänekoski–Viitasaari ohituskaistaurakka, läjitysalueenlaajennusosa 12';

/** Controls that are too small for a thumb or stick out of the screen. */
const misfits = (page: Page) =>
  page
    .locator(
      ':is(button, input, textarea, [role=radio], [role=tab], [role=switch]):not([aria-hidden="true"] *):visible',
    )
    .evaluateAll((controls) =>
      controls
        .filter((control) => {
          const { width, height, left, right } = control.getBoundingClientRect();
          return Math.min(width, height) < 44 || left < 0 || right > innerWidth;
        })
        .map((control) => control.ariaLabel ?? control.textContent),
    );

/** The buttons of the top sheet, or else of the screen, that are filled with the accent. */
async function accentButtons(page: Page): Promise<(string | null)[]> {
  const sheet = page.getByRole('dialog');
  const top = (await sheet.count()) > 0 ? sheet : page.getByRole('main');
  return top
    .getByRole('button')
    .evaluateAll(
      (buttons, accents) =>
        buttons
          .filter((each) => accents.includes(getComputedStyle(each).backgroundColor))
          .map((each) => each.textContent),
      ACCENTS,
    );
}

async function audit(page: Page, title: string): Promise<void> {
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
  expect.soft(await seriousFaults(page), title).toEqual([]);
  expect.soft(await misfits(page), title).toEqual([]);
  expect.soft((await accentButtons(page)).slice(1), title).toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`${colorScheme}, 320 wide`, () => {
    test.use({ colorScheme, viewport: { width: 320, height: 640 } });

    test('the way in has no serious fault', async ({ page, server }) => {
      await page.goto('/');
      await audit(page, 'Sign in');
      await enterCode(page, server, newEmail('admin'));
      await button(page, 'Create company').click();
      await audit(page, 'Create your company');
      await button(page, /^Time zone/).click();
      await audit(page, 'Time zone');
    });

    test('the cab screens have no serious fault', async ({ page, context, server, company }) => {
      test.slow();
      await company.configure({ trackingPolicy: 'optional' });
      const site = await company.addSite({ name: LONG_SITE });
      const worker = await company.addMember('worker');
      await company.addLoads(worker, await company.addShift(worker, { siteId: site.id }), [{}]);
      await signIn(page, server, worker.email);
      await context.setOffline(true);
      await part(page, 'load-tile').click();
      await audit(page, 'Today');

      await part(page, 'other-quantity').click();
      await audit(page, 'Crushed rock 0–32');
      await button(page, 'Close').click();

      for (const [opener, title] of [
        [button(page, 'New load'), 'New load'],
        [part(page, 'load-row').first(), 'Load'],
        [part(page, 'sync-banner'), 'Sync and changes'],
        [button(page, 'Switch'), 'Switch'],
      ] as const) {
        await opener.click();
        await audit(page, title);
        await button(page, 'Back').click();
      }

      await button(page, 'Check out').click();
      await audit(page, 'Check out');
      await button(page, 'Confirm check-out').click();
      await button(page, 'Check in').click();
      await audit(page, 'Check in');
      await button(page, 'Back').click();

      await tab(page, 'Profile').click();
      await audit(page, 'Profile');
      await tab(page, 'History').click();
      await audit(page, 'My history');
      await part(page, 'history-day').click();
      await part(page, 'shift-row').click();
      await audit(page, 'Shift');
      await button(page, 'Add a missed load').click();
      await field(page, 'Note').fill('Wet');
      await audit(page, 'Missed load');
      await button(page, 'Back').click();
      await audit(page, 'This load is not saved');
      await button(page, 'Discard').click();
      await button(page, 'Back').click();

      await tab(page, 'Today').click();
      await checkIn(page);
      await button(page, 'Check out').click();
      await button(page, 'Checked in by mistake').click();
      await audit(page, 'Discard this shift?');
    });
  });
}

test('a load can be logged with the keyboard alone, and its saving is announced', async ({
  page,
  server,
  company,
}) => {
  const tabTo = async (name: string) => {
    const focused = () =>
      page.evaluate(() => document.activeElement?.ariaLabel ?? document.activeElement?.textContent);
    for (let presses = 0; !(await focused())?.replace(/[\uE000-\uF8FF]/g, '').startsWith(name); presses++) {
      expect(presses, `tabs to reach ${name}`).toBeLessThan(30);
      await page.keyboard.press('Tab');
    }
  };
  await signIn(page, server, (await company.invite('worker')).email);
  await checkIn(page);

  await tabTo('New load');
  await page.keyboard.press('Enter');
  await expect(heading(page, 'New load')).toBeVisible();
  await tabTo('Crushed rock');
  await page.keyboard.press('Space');
  await tabTo('Quantity');
  await page.keyboard.type('18.5');
  await tabTo('Save');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('main').locator('[aria-live=polite]')).toContainText('Saved 18.5 t');
  await expect(field(page, 'Quantity')).toHaveValue('');
});
