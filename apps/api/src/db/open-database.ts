import type { Settings } from '../settings';
import type { Connection, OpenOptions, Snapshot } from './database';

/** Opens the configured database and brings its schema up to date. Only its own driver is loaded. */
export async function openDatabase(settings: Settings, options: OpenOptions): Promise<Connection> {
  return settings.DATABASE_URL
    ? (await import('./postgres')).openPostgres(settings.DATABASE_URL, options)
    : (await import('./embedded')).openEmbedded(settings.DATA_DIR, options);
}

/** Opens a database that already exists for one long read, which holds up no running server. */
export async function openSnapshot(settings: Settings, scratchDir: string): Promise<Snapshot> {
  if (!settings.DATABASE_URL)
    return (await import('./embedded')).openEmbeddedCopy(settings.DATA_DIR, scratchDir);
  // A lost connection fails the read itself.
  const options = { mustExist: true, isBulkWork: true, onError: () => undefined };
  const connection = await (await import('./postgres')).openPostgres(settings.DATABASE_URL, options);
  return { ...connection, takenAt: new Date() };
}
