import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Every file at or under a path, in a fixed order. `skip` applies to the path's own entries, not to deeper ones. */
export function filesIn(path: string, skip?: RegExp): string[] {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) return [];
  if (!stats.isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !skip?.test(name))
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

export const remove = (path: string): void => rmSync(path, { recursive: true, force: true, maxRetries: 3 });

/** A folder that is removed when this script ends. */
export function scratchDir(name: string): string {
  const dir = mkdtempSync(join(tmpdir(), `earthworks-${name}-`));
  process.on('exit', () => remove(dir));
  return dir;
}
