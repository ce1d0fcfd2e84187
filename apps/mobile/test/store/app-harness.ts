import { vi } from 'vitest';
import * as backendErrors from '@/backend/errors';
import { loadDraft, shiftDraft } from '../sync/support/drafts';
import { newEmail } from '../sync/support/servers';

export const SERVER_URL = 'https://log.example.com';

/** The phone's native side. It outlasts a restart of the app. */
export function createPlatform() {
  return {
    disk: new Map<string, string>(),
    keychain: new Map<string, string>(),
    appListeners: new Set<(state: string) => void>(),
    networkListeners: new Set<(state: object) => void>(),
    positionListeners: new Set<(position: object) => void>(),
    mayLocate: true,
    /** Each server address and token that the app has used together. */
    credentials: new Set<string>(),
  };
}

const subscribe = (listeners: Set<unknown>, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

function mockPlatform(platform: ReturnType<typeof createPlatform>, standIn) {
  const { disk, keychain } = platform;
  vi.doMock('@react-native-async-storage/async-storage', () => ({
    default: {
      getAllKeys: async () => [...disk.keys()],
      multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
      multiSet: async (pairs) => pairs.forEach(([key, text]) => disk.set(key, text)),
      multiRemove: async (keys) => keys.forEach((key) => disk.delete(key)),
    },
  }));
  vi.doMock('expo-secure-store', () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, text) => void keychain.set(key, text),
    deleteItemAsync: async (key) => void keychain.delete(key),
  }));
  vi.doMock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
  vi.doMock('react-native', () => ({
    AppState: {
      currentState: 'active',
      addEventListener: (_, listener) => subscribe(platform.appListeners, listener),
    },
  }));
  vi.doMock('expo-network', () => ({
    addNetworkStateListener: (listener) => subscribe(platform.networkListeners, listener),
  }));
  vi.doMock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: async () => {},
    deactivateKeepAwake: async () => {},
  }));
  vi.doMock('expo-location', () => ({
    Accuracy: { High: 4 },
    hasServicesEnabledAsync: async () => true,
    getForegroundPermissionsAsync: async () => ({ granted: platform.mayLocate }),
    requestForegroundPermissionsAsync: async () => ({ granted: platform.mayLocate }),
    watchPositionAsync: async (_, listener) => {
      if (!platform.mayLocate) throw new Error('Not authorized');
      return subscribe(platform.positionListeners, listener);
    },
  }));
  // The stand-in outlasts the app's modules, so both must go on sharing one set of error classes.
  vi.doMock('@/backend/errors', () => backendErrors);
  vi.doMock('@/backend/http-backend', () => ({
    createHttpBackend: (options) => {
      platform.credentials.add(`${options.serverUrl} ${options.getToken()}`);
      return standIn.connect(options);
    },
  }));
}

/** Starts the app's stores and services afresh, as after a kill, on mocked native modules and the stand-in. */
export async function launchApp(platform: ReturnType<typeof createPlatform>, standIn) {
  vi.clearAllTimers();
  vi.resetModules();
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', SERVER_URL);
  for (const listeners of [platform.appListeners, platform.networkListeners, platform.positionListeners])
    listeners.clear();
  mockPlatform(platform, standIn);
  const app = {
    ...(await import('@/store/session')),
    ...(await import('@/store/records')),
    ...(await import('@/store/sync-status')),
    ...(await import('@/features/sync/sync-service')),
    ...(await import('@/features/tracking/tracking-service')),
  };
  app.startSync();
  app.startTracking();
  await app.restoreSession();
  return {
    ...app,
    async signInAs(email = newEmail('admin')) {
      await app.requestCode(email);
      await app.signIn(email, standIn.codeFor(email));
    },
    async logLoad(registers, shiftFields = {}) {
      const draft = { ...shiftDraft(registers, app.currentMember().user.id, Date.now()), ...shiftFields };
      const shift = await app.addRecord('shift', draft);
      return { shift, load: await app.addRecord('load', loadDraft(registers, shift, Date.now())) };
    },
  };
}
