import { cpSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesIn, remove, scratchDir } from '../lib/files';
import { expo } from '../lib/run';
import { flattenAssets } from './flatten-assets';
import { preloadFonts } from './preload-fonts';
import { addServiceWorker } from './service-worker';

// The top level takes many times as long for a few per cent.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** Replaces `outDir` with the web build. A failed build leaves it as it was. */
export async function buildWeb(outDir: string): Promise<void> {
  const dir = scratchDir('web');
  await expo('export', '--platform', 'web', '--output-dir', dir);
  rmSync(join(dir, 'metadata.json'));
  flattenAssets(dir);
  preloadFonts(dir);
  await addServiceWorker(dir);
  await Promise.all(
    filesIn(dir)
      .filter((file) => !file.endsWith('.png'))
      .map(precompress),
  );
  remove(outDir);
  cpSync(dir, outDir, { recursive: true });
}
