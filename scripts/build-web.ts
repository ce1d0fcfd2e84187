// Builds the web app into a folder of your choice, to be served with WEB_DIR.
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { filesIn } from './lib/files';
import { WEB_BUILD } from './lib/paths';
import { fail } from './lib/run';
import { buildWeb } from './web/build-web';

const outDir = resolve(process.argv[2] ?? WEB_BUILD);
if (!existsSync(join(outDir, 'register-service-worker.js')) && filesIn(outDir).length > 0) {
  fail(`${outDir} holds files that are not a web build. Name a new or empty folder.`);
}
await buildWeb(outDir);
console.log(`The web build is in ${outDir}`);
