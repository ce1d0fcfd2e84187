import AsyncStorage from '@react-native-async-storage/async-storage';
import { guardStorage } from './errors';
import { createMutex, type KeyValueStore } from './key-value';
import { lockAcrossTabs, watchOtherTabs } from './tabs';

const inTurn = createMutex();

// AsyncStorage refuses an empty list on phones.
export const deviceStorage: KeyValueStore = {
  keys: (prefix) =>
    guardStorage(async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))),
  read: (keys) =>
    guardStorage(async () => {
      const found = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
      return keys.map((key) => found.get(key) ?? null);
    }),
  write: (pairs) =>
    guardStorage(async () => {
      if (pairs.length > 0) await AsyncStorage.multiSet([...pairs]);
    }),
  remove: (keys) =>
    guardStorage(async () => {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    }),
  exclusive: (task) => inTurn(() => lockAcrossTabs(task)),
  watch: watchOtherTabs,
};
