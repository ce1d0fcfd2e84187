import { button, checkIn, part, signIn, tab, text } from '../support/app';
import { at } from '../support/days';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ context, company }) => {
  await company.configure({ trackingPolicy: 'required' });
  await company.admin.api.send('PATCH', '/me', { trackingConsent: true });
  await context.grantPermissions(['geolocation']);
});

test('the browser holds a wake lock while tracking, and says why no route is recorded', async ({
  page,
  context,
  server,
  company,
}) => {
  await context.setGeolocation({ latitude: 60, longitude: 25, accuracy: 3000 });
  // A headless browser has no screen to keep on.
  await context.addInitScript(() => {
    const show = (state: string) => (document.documentElement.dataset.screen = state);
    navigator.wakeLock.request = () => {
      show('awake');
      return Promise.resolve({ release: () => show('free') } as unknown as WakeLockSentinel);
    };
  });
  await page.clock.install();
  await signIn(page, server, company.admin.email);
  await checkIn(page);
  await expect(page.locator('html')).toHaveAttribute('data-screen', 'awake');
  await page.clock.fastForward(21_000);
  await expect(part(page, 'tracking-notice')).toContainText('Allow precise location');

  await context.setGeolocation({ latitude: 60, longitude: 25, accuracy: 10 });
  await expect(text(page, /^Tracking$/)).toBeVisible();
  await expect(part(page, 'tracking-notice')).toBeHidden();

  await tab(page, 'Profile').click();
  await page.getByRole('switch', { name: 'Allow location tracking' }).click();
  await expect(page.locator('html')).toHaveAttribute('data-screen', 'free');
  await tab(page, 'Today').click();
  await expect(text(page, 'Consent withdrawn')).toBeVisible();
  await expect(button(page, 'Check out')).toBeEnabled();
});

test('a join asks before it drops the shift that has the route', async ({
  page,
  context,
  server,
  company,
}) => {
  await context.setGeolocation({ latitude: 60, longitude: 25, accuracy: 10 });
  await page.clock.setFixedTime(at('07:05'));
  await signIn(page, server, company.admin.email);
  await context.setOffline(true);
  await checkIn(page);
  await expect(text(page, /^Tracking$/)).toBeVisible();
  await company.addShift(company.admin, { startAt: at('07:00') });
  await context.setOffline(false);

  await part(page, 'overlap-notice').click();
  await button(page, 'Same work: join them').click();
  await expect(text(page, 'Erase 1 point of the route?')).toBeVisible();
  await button(page, 'Erase and save').click();
  await expect(part(page, 'overlap-notice')).toBeHidden();
});
