import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './support/browser';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a server and a browser of its own.
  workers: Math.min(4, Math.ceil(availableParallelism() / 2)),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
