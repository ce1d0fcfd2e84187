import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { button, field, heading, part, tab } from './app';

/** A list row or menu entry, whose name goes on with its details. */
export const rowButton = (page: Page, title: string): Locator => page.getByRole('button', { name: title });

export const sheet = (page: Page): Locator => page.getByRole('dialog');

/** From any tab. */
export async function openOffice(page: Page, title: string): Promise<void> {
  await tab(page, 'Office').click();
  await button(page, new RegExp(`^${title}`)).click();
  await expect(heading(page, title)).toBeVisible();
}

/** Opens a filter pill and picks from its sheet. */
export async function filterBy(page: Page, pill: string, option: string): Promise<void> {
  await button(page, new RegExp(`^${pill}(:|$)`)).click();
  await sheet(page).getByRole('radio', { name: option }).click();
}

export async function chooseDates(page: Page, from: string, to: string): Promise<void> {
  await filterBy(page, 'Dates', 'Other dates');
  await field(page, 'From').fill(from);
  await field(page, 'To').fill(to);
}

/** FlashList reuses rows, so their order in the page is not their order on the screen. */
export async function expectRows(page: Page, testId: string, rows: RegExp[]): Promise<void> {
  const textsFromTop = (): Promise<string[]> =>
    part(page, testId).evaluateAll((found) =>
      found
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => (row as HTMLElement).innerText.replace(/[\s\uE000-\uF8FF]+/g, ' ').trim()),
    );
  await expect.poll(textsFromTop).toEqual(rows.map((row): unknown => expect.stringMatching(row)));
}

export async function downloadCsv(
  page: Page,
  label = 'Export CSV',
): Promise<{ name: string; content: string }> {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path(), 'utf8') };
}
