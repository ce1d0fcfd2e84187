import { resolve } from 'node:path';
import { startServer } from '@earthworks/api/testing';

export type Server = Awaited<ReturnType<typeof startServer>>;
type ServerOptions = NonNullable<Parameters<typeof startServer>[0]>;

const BUILT_SERVER = resolve(import.meta.dirname, '../../dist/server/earthworks-log.mjs');

/** The built product on a free port and an empty data folder. WEB_DIR picks another web build. */
export function startBuiltServer({ env, ...options }: ServerOptions = {}): Promise<Server> {
  const { WEB_DIR } = process.env;
  return startServer({
    command: [process.execPath, BUILT_SERVER],
    env: { ...(WEB_DIR && { WEB_DIR: resolve(WEB_DIR) }), ...env },
    ...options,
  });
}
