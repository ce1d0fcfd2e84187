import { endOldSession } from './browser/local-storage';
import { deviceStorage } from './device-storage';
import { TOKEN_KEY } from './keys';

// Browsers have no secure store.

export const readSecret = async (key = TOKEN_KEY): Promise<string | null> =>
  (await deviceStorage.read([key]))[0] ?? null;

async function replaceSecret(key: string, text: string | null): Promise<void> {
  await deviceStorage.write([[key, text]]);
  if (key === TOKEN_KEY) endOldSession();
}

export const writeSecret = (text: string, key = TOKEN_KEY): Promise<void> => replaceSecret(key, text);

export const removeSecret = (key = TOKEN_KEY): Promise<void> => replaceSecret(key, null);
