import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { basename, join, relative, sep } from 'node:path';
import { filesIn, remove } from '../lib/files';

/**
 * Expo exports fonts and icons under their path in node_modules/.pnpm, which npm leaves out of a
 * package and web servers hide. Their names carry a content hash, so one folder holds them all.
 */
export function flattenAssets(dir: string): void {
  const packagesDir = join(dir, 'assets/__node_modules');
  const assets = filesIn(packagesDir);
  for (const bundle of filesIn(join(dir, '_expo'))) {
    let code = readFileSync(bundle, 'utf8');
    for (const asset of assets) {
      code = code.replaceAll(relative(dir, asset).replaceAll(sep, '/'), `assets/${basename(asset)}`);
    }
    if (code.includes('assets/__node_modules'))
      throw new Error(`${bundle} names an asset that was not exported.`);
    writeFileSync(bundle, code);
  }
  for (const asset of assets) renameSync(asset, join(dir, 'assets', basename(asset)));
  remove(packagesDir);
}
