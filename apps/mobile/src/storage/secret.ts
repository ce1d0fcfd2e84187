import * as SecureStore from 'expo-secure-store';
import { guardStorage } from './errors';
import { TOKEN_KEY } from './keys';

// By default iOS refuses to read it while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key = TOKEN_KEY): Promise<string | null> =>
  guardStorage(() => SecureStore.getItemAsync(key, OPTIONS));

export const writeSecret = (text: string, key = TOKEN_KEY): Promise<void> =>
  guardStorage(() => SecureStore.setItemAsync(key, text, OPTIONS));

export const removeSecret = (key = TOKEN_KEY): Promise<void> =>
  guardStorage(() => SecureStore.deleteItemAsync(key, OPTIONS));
