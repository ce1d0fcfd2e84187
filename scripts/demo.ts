// Serves a made-up company from a temporary folder until it is stopped.
import { BUILT_SERVER, startBuiltServer } from '@earthworks/e2e/server';
import { execa } from 'execa';
import { seedDemo, SIGN_INS } from './demo/seed';
import { BUILD, run } from './lib/run';

const welcome = (address: string): string => `
The demo is running at ${address}

Sign in with one of these addresses. The code appears here once you ask for it.

  ${SIGN_INS.worker.padEnd(22)}a worker on shift now, with a weighed haul; History has a switch and a night shift
  ${SIGN_INS.foreman.padEnd(22)}also Office: loads, billing, registers, and Driver 2's recent routes
  ${SIGN_INS.admin.padEnd(22)}also the team, company settings and integration keys

Ctrl+C stops the demo and removes its data.
`;

// Exiting, unlike dying of the signal, also ends the server and removes the folder.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

await run(BUILD);
console.log('Making up four weeks of work.');
const seeded = await startBuiltServer();
await seedDemo(seeded, Date.now());
await seeded.stop();

// A free port unless one is set, so that the browser keeps the demo apart from a real server's records.
const env = { PORT: process.env.PORT ?? '0', DATA_DIR: seeded.dataDir, DATABASE_URL: '', SMTP_URL: '' };
const server = execa(process.execPath, [BUILT_SERVER], {
  env,
  stderr: 'inherit',
  buffer: false,
  reject: false,
});
process.prependListener('exit', () => server.kill('SIGKILL'));

for await (const line of server) {
  const [, address] = /is running at (\S+)/.exec(line) ?? [];
  if (address) console.log(welcome(address));
  if (line.startsWith('Sign-in code for')) console.log(line);
}
process.exitCode = (await server).exitCode;
