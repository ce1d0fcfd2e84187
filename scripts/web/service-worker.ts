import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { generateSW } from 'workbox-build';

const REGISTER_SCRIPT = 'register-service-worker';

/** Makes an exported build open with no network, at any route. */
export async function addServiceWorker(dir: string): Promise<void> {
  await build({
    entryPoints: [join(import.meta.dirname, `${REGISTER_SCRIPT}.ts`)],
    outdir: dir,
    bundle: true,
    minify: true,
  });
  const page = join(dir, 'index.html');
  const tag = `<script src="/${REGISTER_SCRIPT}.js" defer></script>`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('</body>', `${tag}</body>`));

  const { warnings } = await generateSW({
    globDirectory: dir,
    globPatterns: ['**/*'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    // Named by their content, so the copies that the page has just fetched will do.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api([/?]|$)/],
    // A build takes over once all of it is stored. An open page is never reloaded: it holds both
    // of its scripts, so it runs on with its half-filled form, and the next start is the new build.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    swDest: join(dir, 'sw.js'),
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  // A warning means that a file was left out, and the app would not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
