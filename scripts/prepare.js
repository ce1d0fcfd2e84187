// npm runs this for `npm pack` and for an install from a git URL, which both need dist/.
// It is plain JavaScript because nothing is installed yet.
import { spawnSync } from 'node:child_process';
import { basename } from 'node:path';

const client = process.env.npm_execpath;

// npm would report success and leave a link to a temporary clone that it has deleted.
const { npm_config_global: isGlobal, npm_config_install_links: copiesLinks } = process.env;
if (isGlobal && !copiesLinks && basename(process.cwd()).startsWith('git-clone')) {
  console.error('A global install from a git URL needs --install-links. Add it and try again.');
  process.exit(1);
}

// pnpm runs it too, after installing the workspace for a build that has already been asked for.
if (!basename(client).startsWith('pnpm')) {
  // These describe the outer command, and would misdirect the installs that the build makes.
  const outerOption = /^npm_config_(global|location|dry_run|json|omit|include|force)$/i;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !outerOption.test(name)));
  // Standard output is left to `npm pack`, whose callers read the tarball's name from it.
  const { status } = spawnSync(process.execPath, [client, 'run', 'build'], { env, stdio: ['ignore', 2, 2] });
  process.exit(status ?? 1);
}
