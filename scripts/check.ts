// Static checks: all of them, or those named as arguments.
import { pickByArguments } from './lib/pick';
import { expo, succeeds } from './lib/run';

const PROJECTS = ['packages/shared', 'apps/api', 'apps/mobile', 'e2e', 'bench', 'scripts'];

const CHECKS: Record<string, string[][]> = {
  types: PROJECTS.map((project) => ['tsc', '--project', project]),
  lint: [['eslint', '--max-warnings=0', '.']],
  format: [['prettier', '--check', '.']],
};

const commands = pickByArguments(CHECKS).flatMap(([, check]) => check);
// Writes the types of the app's routes, which are not committed.
await expo('customize', 'tsconfig.json');
for (const command of commands) {
  console.log(command.join(' '));
  if (!(await succeeds(command))) process.exitCode = 1;
}
