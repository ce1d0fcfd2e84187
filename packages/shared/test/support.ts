import { existsSync, readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

/** Rows of a public data set kept beside the project, or null where it is absent, so that tests can skip. */
export function publicData(name: string): Record<string, string>[] | null {
  const file = new URL(`../../../../shared/data/${name}`, import.meta.url);
  return existsSync(file) ? parse(readFileSync(file), { columns: true }) : null;
}
