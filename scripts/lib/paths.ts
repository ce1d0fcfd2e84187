import { join, resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '../..');
export const MOBILE_DIR = join(ROOT, 'apps/mobile');
export const WEB_BUILD = join(ROOT, 'dist/web');
