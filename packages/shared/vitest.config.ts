import { defineConfig } from 'vitest/config';

// Company time must not depend on the device's zone, so the time tests run in each of these.
const DEVICE_ZONES = ['UTC', 'Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'];

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'rules', include: ['test/**/*.test.ts'], exclude: ['test/time/**'] } },
      ...DEVICE_ZONES.map((TZ) => ({
        test: { name: TZ, include: ['test/time/*.test.ts'], env: { TZ }, testTimeout: 30_000 },
      })),
    ],
  },
});
