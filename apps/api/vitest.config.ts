import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

const project = (database: 'embedded' | 'postgres', include: string[]): TestProjectInlineConfiguration => ({
  test: {
    name: database,
    provide: { database },
    include,
    // Files share a process, so that PGlite is compiled once.
    isolate: false,
    setupFiles: 'test/support/clean-up.ts',
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});

export default defineConfig({
  test: {
    globalSetup: 'test/support/global-setup.ts',
    projects: [
      project('embedded', ['test/**/*.test.ts']),
      ...(process.env.TEST_DATABASE_URL ? [project('postgres', ['test/{routes,storage}/*.test.ts'])] : []),
    ],
  },
});
