import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

export interface ServerOptions {
  env?: Record<string, string | undefined>;
  /** A new temporary folder unless given. That one is kept for restarts until this process ends. */
  dataDir?: string;
  /** The program and its arguments. The server runs from source unless this is given. */
  command?: readonly string[];
}

export interface ServerProcess {
  /** The origin, such as http://127.0.0.1:41234. The API is under /api. */
  url: string;
  dataDir: string;
  pid: number;
  /** The newest sign-in code printed for the address. Each code is given once; a further call waits for the next. */
  codeFor(email: string): Promise<string>;
  /** Shuts down cleanly, and gives the exit code. */
  stop(): Promise<number | null>;
  /** Waits for it to end by itself. */
  ended(): Promise<{ code: number | null; stderr: string }>;
  /** SIGKILL. */
  kill(): Promise<void>;
}

const inApi = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

function sourceCommand(): string[] {
  const tsx = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
  return [process.execPath, '--import', tsx, inApi('src/main.ts')];
}

const cleanUps: (() => void)[] = [];
process.on('exit', () => cleanUps.reverse().forEach((cleanUp) => cleanUp()));

function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'earthworks-'));
  cleanUps.push(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

/** Spawns a real server on a free port. It rejects with the server's own words if that cannot start. */
export async function startServer(options: ServerOptions = {}): Promise<ServerProcess> {
  const { env, dataDir = temporaryFolder(), command = sourceCommand() } = options;
  const [program = '', ...args] = command;
  const child = spawn(program, args, {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      // The developer's own database and mail server must never be reached by accident.
      DATABASE_URL: '',
      SMTP_URL: '',
      HOST: '127.0.0.1',
      PORT: '0',
      DATA_DIR: dataDir,
      TSX_TSCONFIG_PATH: inApi('tsconfig.json'),
      ...env,
    },
  });
  cleanUps.push(() => child.kill('SIGKILL'));
  const exited = new Promise<number | null>((resolve) => child.on('close', resolve));

  let errors = '';
  const collectError = (text: Buffer): void => void (errors += text.toString());
  child.stderr.on('data', collectError);

  const codes = new Map<string, string>();
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const [, email, code] = /^Sign-in code for (\S+): (\d{6})$/.exec(line) ?? [];
      if (email && code) codes.set(email, code);
      const [, address] = /Earthworks Log is running at (\S+)/.exec(line) ?? [];
      if (address) resolve(address);
    });
    child.on('error', reject);
    void exited.then((code) => reject(new Error(`The server exited with code ${code}: ${errors}`)));
  });
  child.stderr.on('data', (text: Buffer) => process.stderr.write(text));

  return {
    url,
    dataDir,
    pid: child.pid ?? 0,
    async codeFor(typedEmail) {
      const email = typedEmail.trim().toLowerCase();
      for (let waited = 0; waited < 10_000; waited += 10) {
        await sleep(10);
        const code = codes.get(email);
        if (code && codes.delete(email)) return code;
      }
      throw new Error(`The server printed no sign-in code for ${email}.`);
    },
    stop() {
      child.kill('SIGTERM');
      return exited;
    },
    ended: async () => ({ code: await exited, stderr: errors }),
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
