import { fromFormat1 } from './from-format-1';
import type { Migration, MigrationTarget } from './migration';

/** Oldest first: one for each format after the first. */
export const MIGRATIONS: readonly Migration[] = [fromFormat1];

export async function migrate(target: MigrationTarget): Promise<void> {
  for (const migration of MIGRATIONS) await migration(target);
}
