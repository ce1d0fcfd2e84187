import { resolve } from 'node:path';
import { startServer, type ServerOptions, type ServerProcess } from '@earthworks/api/testing';

export const BUILT_SERVER = resolve(import.meta.dirname, '../../dist/server/earthworks-log.mjs');

/** The built product on a free port and an empty data folder. WEB_DIR picks another web build. */
export function startBuiltServer({ env, ...options }: ServerOptions = {}): Promise<ServerProcess> {
  const { WEB_DIR } = process.env;
  return startServer({
    command: [process.execPath, BUILT_SERVER],
    env: { ...(WEB_DIR && { WEB_DIR: resolve(WEB_DIR) }), ...env },
    ...options,
  });
}
