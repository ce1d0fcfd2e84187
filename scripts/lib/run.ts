import { execa } from 'execa';
import { MOBILE_DIR, ROOT } from './paths';

export type Env = Record<string, string>;

/** Runs a program, which may be one of the folder's own packages, and says whether it succeeded. */
export async function succeeds(command: string[], cwd: string = ROOT, env: Env = {}): Promise<boolean> {
  const [program = '', ...args] = command;
  const result = await execa(program, args, { cwd, env, preferLocal: true, stdio: 'inherit', reject: false });
  if (result.failed) console.error(result.shortMessage);
  return !result.failed;
}

/** As `succeeds`, but a failure ends this script. The program has already printed why. */
export async function run(command: string[], cwd?: string, env?: Env): Promise<void> {
  if (!(await succeeds(command, cwd, env))) process.exit(1);
}

export function expo(...args: string[]): Promise<void> {
  return run(['expo', ...args], MOBILE_DIR, {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    NODE_ENV: 'production',
  });
}

export function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

/** The command that brings dist/ up to date. */
export const BUILD = ['tsx', 'scripts/build.ts'];
