import { chromium, type BrowserContextOptions, type LaunchOptions, type Page } from '@playwright/test';
import which from 'which';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Helsinki',
} satisfies BrowserContextOptions;

const USUAL_PROGRAMS = [
  'chromium',
  'google-chrome',
  'google-chrome-stable',
  'chromium-browser',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** CHROMIUM_PATH, else an installed Chromium or Chrome, else Playwright's own download. */
export function findChromium(): string | undefined {
  const locate = (program: string): string | undefined => which.sync(program, { nothrow: true }) ?? undefined;
  const setting = process.env.CHROMIUM_PATH;
  if (!setting) return [...USUAL_PROGRAMS, chromium.executablePath()].map(locate).find(Boolean);
  const found = locate(setting);
  if (!found) throw new Error(`CHROMIUM_PATH is ${setting}, which is not a program.`);
  return found;
}

export const launchOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: ['--disable-quic'],
});

/** Resolves once the whole build is stored, so that the page would open with no network. */
export async function readyForOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}
