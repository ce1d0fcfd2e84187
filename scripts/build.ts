// Builds what is out of date in dist/. An argument, server or web, picks one.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { filesIn, remove } from './lib/files';
import { ROOT, WEB_BUILD } from './lib/paths';
import { pickByArguments } from './lib/pick';
import { run } from './lib/run';

interface Target {
  sources: string[];
  product: string;
  build: () => Promise<void>;
}

const COMMON_SOURCES = ['package.json', 'pnpm-lock.yaml', 'packages/shared/src'];
const NOT_SOURCES = /^(node_modules|test|data|dist|android|ios|expo-env\.d\.ts|\.expo)$/;
const STAMPS = join(ROOT, 'dist/stamps');

const TARGETS: Record<string, Target> = {
  server: {
    sources: ['apps/api'],
    product: 'dist/server/earthworks-log.mjs',
    build: () => run(['tsx', 'build.ts'], join(ROOT, 'apps/api')),
  },
  web: {
    sources: ['apps/mobile', 'scripts/web'],
    product: 'dist/web/sw.js',
    build: async () => (await import('./web/build-web')).buildWeb(WEB_BUILD),
  },
};

/** By content, since a checkout or a copy changes modification times. */
function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of sources.flatMap((source) => filesIn(join(ROOT, source), NOT_SOURCES))) {
    hash.update(`${relative(ROOT, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

for (const [name, { sources, product, build }] of pickByArguments(TARGETS)) {
  const stampFile = join(STAMPS, name);
  const stamp = fingerprint([...COMMON_SOURCES, ...sources]);
  const isBuilt = existsSync(join(ROOT, product)) && existsSync(stampFile);
  if (isBuilt && readFileSync(stampFile, 'utf8') === stamp) continue;

  console.log(`Building dist/${name}`);
  remove(stampFile);
  await build();
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stampFile, stamp);
}
