import { resolve } from 'node:path';
import { startServer, type ServerOptions, type ServerProcess } from '@earthworks/api/testing';

export const PROJECT_ROOT = resolve(import.meta.dirname, '../..');
export const BUILT_SERVER = resolve(PROJECT_ROOT, 'dist/server/earthworks-log.mjs');
/** WEB_DIR picks another web build than the usual one. */
export const WEB_BUILD = resolve(PROJECT_ROOT, process.env.WEB_DIR || 'dist/web');

/** The built product on a free port and an empty data folder. */
export function startBuiltServer({ env, ...options }: ServerOptions = {}): Promise<ServerProcess> {
  return startServer({
    command: [process.execPath, BUILT_SERVER],
    env: { WEB_DIR: WEB_BUILD, ...env },
    ...options,
  });
}
