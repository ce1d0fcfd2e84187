import * as SecureStore from 'expo-secure-store';
import { guardStorage } from './errors';
import { TOKEN_KEY } from './keys';

// By default iOS refuses to read it while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (): Promise<string | null> =>
  guardStorage(() => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS));

export const writeSecret = (text: string): Promise<void> =>
  guardStorage(() => SecureStore.setItemAsync(TOKEN_KEY, text, OPTIONS));

export const removeSecret = (): Promise<void> =>
  guardStorage(() => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS));
