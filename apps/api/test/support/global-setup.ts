import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { startServer } from './server-process';

declare module 'vitest' {
  interface ProvidedContext {
    database: 'embedded' | 'postgres';
    scratch: string;
    bin: string;
    blankDataDir: string;
  }
}

/** Builds the real bin, and lets it make an empty embedded database for the tests to copy. */
export default async function setUp(project: TestProject) {
  const scratch = mkdtempSync(join(tmpdir(), 'earthworks-api-'));
  const bin = join(scratch, 'server/earthworks-log.mjs');
  const blankDataDir = join(scratch, 'blank');
  execFileSync(process.execPath, ['--import', 'tsx', 'build.ts', join(scratch, 'server')], {
    cwd: join(import.meta.dirname, '../..'),
  });
  await (await startServer({ command: [process.execPath, bin], dataDir: blankDataDir })).stop();

  project.provide('scratch', scratch);
  project.provide('bin', bin);
  project.provide('blankDataDir', blankDataDir);
  return () => rmSync(scratch, { recursive: true, force: true });
}
