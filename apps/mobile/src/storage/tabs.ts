import type { KeyValueStore } from './key-value';

// A phone runs one copy of the app and never evicts its storage.

export const lockAcrossTabs: KeyValueStore['exclusive'] = (task) => task();

export const watchOtherTabs: KeyValueStore['watch'] = () => () => undefined;

export function requestPersistence(): void {}
