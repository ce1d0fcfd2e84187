// Draws every icon from assets/mark.svg. Run `npx tsx scripts/draw-icons.ts` after changing the mark.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { MOBILE_DIR } from './lib/paths';

interface Icon {
  file: string;
  size: number;
  /** The mark's share of the width. Masked icons keep it inside the platform's safe circle. */
  scale: number;
  transparent?: true;
}

const GROUND = '#0C0C0F';
const ICONS: Icon[] = [
  { file: 'assets/icon.png', size: 1024, scale: 0.74 },
  { file: 'assets/adaptive-icon.png', size: 1024, scale: 0.52, transparent: true },
  { file: 'assets/splash.png', size: 1024, scale: 0.78, transparent: true },
  { file: 'assets/favicon.png', size: 48, scale: 0.9 },
  { file: 'public/icons/180.png', size: 180, scale: 0.74 },
  { file: 'public/icons/192.png', size: 192, scale: 0.74 },
  { file: 'public/icons/512.png', size: 512, scale: 0.74 },
  { file: 'public/icons/maskable.png', size: 512, scale: 0.64 },
];

const mark = readFileSync(join(MOBILE_DIR, 'assets/mark.svg'), 'utf8');

for (const { file, size, scale, transparent } of ICONS) {
  const margin = (100 / scale - 100) / 2;
  const viewBox = [-margin, -margin, 100 / scale, 100 / scale].join(' ');
  const framed = mark.replace(
    'viewBox="0 0 100 100"',
    `viewBox="${viewBox}" width="${size}" height="${size}"`,
  );
  const image = sharp(Buffer.from(framed));
  // The App Store refuses an icon with an alpha channel, even an opaque one.
  await (transparent ? image : image.flatten({ background: GROUND })).toFile(join(MOBILE_DIR, file));
}
