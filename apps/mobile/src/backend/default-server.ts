import { parseServerUrl } from './server-url';

/** Empty when the build names no server. */
export const defaultServerUrl = (): string => parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL ?? '') ?? '';
