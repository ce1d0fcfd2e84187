import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** The first screen waits for its fonts, so the browser fetches them while it reads the script. */
export function preloadFonts(dir: string): void {
  const links = readdirSync(join(dir, 'assets'))
    .filter((name) => name.endsWith('.ttf'))
    .map((name) => `<link rel="preload" href="/assets/${name}" as="font" crossorigin />`);
  const page = join(dir, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${links.join('')}</head>`));
}
