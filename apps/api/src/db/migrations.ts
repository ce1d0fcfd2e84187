import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { MIGRATIONS_DIR } from '../installation';
import type { Database } from './database';

/** Oldest first, so that a migration's place is the number in its file's name. */
export const readMigrations = (): MigrationMeta[] => readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });

export const lastMigration = (): number => readMigrations().length - 1;

/** Runs their statements without noting them as applied. */
export async function replayMigrations(tx: Database, migrations: MigrationMeta[]): Promise<void> {
  for (const statement of migrations.flatMap((migration) => migration.sql)) {
    await tx.execute(sql.raw(statement));
  }
}
