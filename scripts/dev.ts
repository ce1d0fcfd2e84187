// Runs the server and the app from their sources, and reloads each on a change.
import { join, resolve } from 'node:path';
import { execa } from 'execa';
import { MOBILE_DIR, ROOT } from './lib/paths';
import { fail } from './lib/run';

const host = process.env.HOST || 'localhost';
const port = process.env.PORT || '3000';
const appPort = process.env.APP_PORT || '8081';
if (['0.0.0.0', '::'].includes(host)) {
  fail('HOST must be the address that a phone reaches this computer at, such as 192.168.1.20.');
}
const isLoopback = ['localhost', '127.0.0.1'].includes(host);
const appOrigins = [...new Set([host, 'localhost'])].map((name) => `http://${name}:${appPort}`);

const common = { preferLocal: true, stdout: 'inherit', stderr: 'inherit', reject: false } as const;
const apiDir = join(ROOT, 'apps/api');
const server = execa('tsx', ['watch', '--clear-screen=false', 'src/main.ts'], {
  ...common,
  cwd: apiDir,
  stdin: 'ignore',
  // Ctrl+C must reach it only once, through `stop`: on a second signal tsx kills the server outright.
  detached: true,
  env: {
    HOST: host,
    PORT: port,
    CORS_ORIGINS: appOrigins.join(),
    // Apart from the records of `npm start`, which a half-written migration must not reach.
    DATA_DIR: resolve(ROOT, process.env.DATA_DIR || '.dev-data'),
    // It holds no build, so that an old one is not served beside the live app.
    WEB_DIR: apiDir,
  },
});
const app = execa('expo', ['start', isLoopback ? '--localhost' : '--lan', '--port', appPort], {
  ...common,
  cwd: MOBILE_DIR,
  stdin: 'inherit',
  env: {
    EXPO_PUBLIC_SERVER_URL: `http://${host}:${port}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  },
});
console.log(`\nOpen the app at ${appOrigins[0]}. The sign-in code appears here. Ctrl+C stops both.\n`);

const both = [server, app];
const stop = (): void => both.forEach((child) => child.killed || child.kill());
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
process.exitCode = (await Promise.race(both)).exitCode;
stop();
await Promise.all(both);
