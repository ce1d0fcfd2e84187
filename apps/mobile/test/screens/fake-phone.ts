// A phone's native side, in memory. Each part follows its library's Swift and Kotlin sources.
const isAndroid = () => require('react-native').Platform.OS === 'android';

const settings = () => ({
  /** 'precise', 'approximate' or 'denied'. */
  permission: 'precise',
  isLocationOn: true,
  isDiskFull: false,
  isKeychainBroken: false,
  isLocked: false,
});

export const phone = {
  ...settings(),
  reset: () => Object.assign(phone, settings()),
  watches: new Set<{ onFix; onError }>(),
  awakeTags: new Set(),
  keychain: new Map(),
  files: new Map(),
  shared: [],

  /** A fix, as far as the settings let it through. */
  moveTo(latitude, longitude = 25) {
    if (!phone.isLocationOn || phone.permission === 'denied') return;
    const accuracy = phone.permission === 'approximate' ? 2000 : 8;
    for (const { onFix } of phone.watches)
      onFix({ coords: { latitude, longitude, accuracy }, timestamp: Date.now() });
  },

  /** Android's watches go silent. Those of iOS end for good, and tell only their error handler. */
  changeLocation(change) {
    Object.assign(phone, change);
    if (isAndroid() || mayWatch()) return;
    const ended = [...phone.watches];
    phone.watches.clear();
    for (const { onError } of ended) onError?.('Cannot obtain current location');
  },
};

/** With location off, iOS reports every app as denied. */
const mayWatch = () => phone.permission !== 'denied' && (isAndroid() || phone.isLocationOn);

async function permission() {
  const isPrecise = phone.permission === 'precise';
  const granted = mayWatch();
  return isAndroid()
    ? { granted, android: { accuracy: !granted ? 'none' : isPrecise ? 'fine' : 'coarse' } }
    : { granted, ios: { accuracy: isPrecise ? 'full' : 'reduced' } };
}

export const location = {
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: async () => phone.isLocationOn,
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync: permission,
  async watchPositionAsync(_, onFix, onError) {
    if (!mayWatch()) throw new Error('Not authorized to use location services');
    const watch = { onFix, onError };
    phone.watches.add(watch);
    return { remove: () => phone.watches.delete(watch) };
  },
};

export const keepAwake = {
  activateKeepAwakeAsync: async (tag) => void phone.awakeTags.add(tag),
  deactivateKeepAwake: async (tag) => void phone.awakeTags.delete(tag),
};

const appListeners = new Set<(state) => void>();
export const appState = {
  currentState: 'active',
  addEventListener(_, listener) {
    appListeners.add(listener);
    return { remove: () => appListeners.delete(listener) };
  },
  /** iOS passes through "inactive" on its way out, and Android has no such state. */
  become(state) {
    const steps = state === 'background' ? ['inactive', state] : [state];
    for (const step of steps.filter((each) => each !== 'inactive' || !isAndroid())) {
      appState.currentState = step;
      [...appListeners].forEach((tell) => tell(step));
    }
  },
};

const disk = new Map();
export const asyncStorage = {
  getAllKeys: async () => [...disk.keys()],
  multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
  /** Android's is one transaction. On iOS a value whose write failed stays in memory, and is stored later. */
  async multiSet(pairs) {
    if (!phone.isDiskFull || !isAndroid()) for (const [key, value] of pairs) disk.set(key, value);
    if (phone.isDiskFull) throw new Error('database or disk is full');
  },
  multiRemove: async (keys) => keys.forEach((key) => disk.delete(key)),
};

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  async getItemAsync(key) {
    const { value = null, accessible } = phone.keychain.get(key) ?? {};
    const isBarred =
      value && phone.isLocked && !isAndroid() && accessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (isBarred) throw new Error('User interaction is not allowed.');
    return value;
  },
  async setItemAsync(key, value, options) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
    if (phone.isKeychainBroken) throw new Error('Could not encrypt the value.');
    phone.keychain.set(key, { value, accessible: options?.keychainAccessible });
  },
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
};

export const fileSystem = {
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    create(options) {
      if (phone.files.has(this.uri) && !options?.overwrite) throw new Error('The file already exists.');
      phone.files.set(this.uri, '');
    }
    write(content) {
      if (phone.isDiskFull) throw new Error('No space left on device');
      phone.files.set(this.uri, content);
    }
  },
};

export const sharing = {
  shareAsync: async (uri, options) =>
    void phone.shared.push({ uri, ...options, content: phone.files.get(uri) }),
};
