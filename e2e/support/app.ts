import type { ServerProcess } from '@earthworks/api/testing';
import { expect, type Locator, type Page } from '@playwright/test';

// Screens under the current one stay in the page, hidden, so every locator asks for what is visible.

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });
export const choice = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('radio', { name, exact: true });
export const tab = (page: Page, name: string): Locator => page.getByRole('tab', { name });
export const heading = (page: Page, name: string): Locator =>
  page.getByRole('heading', { name, exact: true, level: 1 });
export const field = (page: Page, label: string): Locator =>
  page.locator(`:is(input, textarea)[aria-label="${label}"]:visible`);
export const text = (page: Page, content: string | RegExp): Locator =>
  page.getByText(content).and(page.locator(':not([aria-hidden="true"] *):visible'));
export const part = (page: Page, testId: string): Locator =>
  page.locator(`[data-testid="${testId}"]:not([aria-hidden="true"] *):visible`);

/** From the sign-in screen, up to sending the code back. */
export async function enterCode(page: Page, server: ServerProcess, email: string): Promise<void> {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(await server.codeFor(email));
  await button(page, 'Sign in').click();
}

/** Opens the app and signs a member in, ending on Today with their records fetched. */
export async function signIn(page: Page, server: ServerProcess, email: string): Promise<void> {
  await page.goto('/');
  const fetched = page.waitForResponse('**/api/changes*');
  await enterCode(page, server, email);
  await (await fetched).finished();
  await expect(heading(page, 'Today')).toBeVisible();
}

export async function signOut(page: Page): Promise<void> {
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(heading(page, 'Sign in')).toBeVisible();
}

/** From Today, at the site that is offered. */
export async function checkIn(page: Page): Promise<void> {
  await button(page, 'Check in').click();
  await button(page, /^Check in at /).click();
  await expect(part(page, 'open-shift')).toBeVisible();
}

/** From Today through the form, and back. */
export async function addLoad(page: Page, quantity: string, material = 'Crushed rock 0–32'): Promise<void> {
  await button(page, 'New load').click();
  await choice(page, material).click();
  await field(page, 'Quantity').fill(quantity);
  await button(page, 'Save').click();
  await expect(field(page, 'Quantity')).toHaveValue('');
  await button(page, 'Done').click();
}

/** Taps the first tile, and waits until another tap would not count as half of a double tap. */
export async function tapTile(page: Page): Promise<void> {
  const before = await part(page, 'load-row').count();
  await part(page, 'load-tile').first().tap();
  await expect(part(page, 'load-row')).toHaveCount(before + 1);
  await page.waitForTimeout(750);
}
