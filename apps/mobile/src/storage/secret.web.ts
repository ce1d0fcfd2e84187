import { deviceStorage } from './device-storage';
import { TOKEN_KEY } from './keys';

// Browsers have no secure store.

export const readSecret = async (): Promise<string | null> =>
  (await deviceStorage.read([TOKEN_KEY]))[0] ?? null;

export const writeSecret = (text: string): Promise<void> => deviceStorage.write([[TOKEN_KEY, text]]);

export const removeSecret = (): Promise<void> => deviceStorage.remove([TOKEN_KEY]);
