import type { Settings } from '../settings';
import type { Connection, OpenOptions } from './database';

/** Opens the configured database and brings its schema up to date. Only its own driver is loaded. */
export async function openDatabase(settings: Settings, options: OpenOptions): Promise<Connection> {
  return settings.DATABASE_URL
    ? (await import('./postgres')).openPostgres(settings.DATABASE_URL, options)
    : (await import('./embedded')).openEmbedded(settings.DATA_DIR, options);
}
