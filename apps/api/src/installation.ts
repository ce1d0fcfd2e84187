import { fileURLToPath } from 'node:url';
import manifest from '../../../package.json';

const isSource = import.meta.url.endsWith('.ts');
const beside = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export const VERSION: string = manifest.version;
export const MIGRATIONS_DIR = beside(isSource ? '../drizzle' : './drizzle');
export const DEFAULT_WEB_DIR = beside(isSource ? '../../../dist/web' : '../web');
