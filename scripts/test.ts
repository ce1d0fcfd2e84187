// Runs every test suite, or those named as arguments, and ends with one line of totals.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ensureChromium } from './lib/chromium';
import { scratchDir } from './lib/files';
import { MOBILE_DIR, ROOT } from './lib/paths';
import { pickByArguments } from './lib/pick';
import { BUILD, succeeds } from './lib/run';
import { addCounts, countsOfRun, describeCounts, type Counts, type Report } from './testing/reports';

type Suite = (reportFile: string) => Promise<boolean>;

const vitestIn =
  (dir: string): Suite =>
  (reportFile) =>
    succeeds(
      ['vitest', 'run', '--reporter=default', '--reporter=json', `--outputFile.json=${reportFile}`],
      join(ROOT, dir),
    );

const SUITES: Record<string, Suite> = {
  shared: vitestIn('packages/shared'),
  api: vitestIn('apps/api'),
  device: vitestIn('apps/mobile'),
  screens: (reportFile) => succeeds(['jest', '--json', `--outputFile=${reportFile}`], MOBILE_DIR),
  browser: async (reportFile) =>
    (await succeeds(BUILD)) &&
    (await ensureChromium()) &&
    succeeds(['playwright', 'test', '--reporter=list,json'], join(ROOT, 'e2e'), {
      PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile,
    }),
  tooling: vitestIn('scripts'),
};

const reportsDir = scratchDir('reports');
const results = new Map<string, Counts>();

for (const [name, runSuite] of pickByArguments(SUITES)) {
  console.log(`\n== ${name} tests ==\n`);
  const reportFile = join(reportsDir, `${name}.json`);
  const succeeded = await runSuite(reportFile).catch((error: unknown) => {
    console.error(String(error));
    return false;
  });
  const report = existsSync(reportFile) ? (JSON.parse(readFileSync(reportFile, 'utf8')) as Report) : null;
  results.set(name, countsOfRun(succeeded, report));
}

const total = [...results.values()].reduce(addCounts);
console.table(Object.fromEntries(results));
console.log(describeCounts(total));
process.exitCode = total.failed > 0 ? 1 : 0;
