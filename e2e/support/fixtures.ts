import type { ServerProcess } from '@earthworks/api/testing';
import { test as base, expect } from '@playwright/test';
import { SeededCompany } from './company';
import { startBuiltServer } from './server';

export { expect };

export const test = base.extend<{ company: SeededCompany }, { server: ServerProcess }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startBuiltServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  company: async ({ server }, use) => use(await SeededCompany.create(server)),

  context: async ({ context }, use) => {
    const uncaught: string[] = [];
    context.on('weberror', (event) => uncaught.push(event.error().stack ?? event.error().message));
    await use(context);
    expect(uncaught, 'uncaught errors in the app').toEqual([]);
  },
});
