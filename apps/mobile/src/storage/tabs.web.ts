import type { KeyValueStore } from './key-value';

// Plain HTTP has no Web Locks. The write guard keeps saves safe without them.
export const lockAcrossTabs: KeyValueStore['exclusive'] = async (task) =>
  'locks' in navigator ? await navigator.locks.request('earthworks-storage', task) : task();

export const watchOtherTabs: KeyValueStore['watch'] = (listener) => {
  const onStorage = (event: StorageEvent): void => listener(event.key);
  // A page that comes back from the back-forward cache has missed its events.
  const onPageShow = (event: PageTransitionEvent): void => {
    if (event.persisted) listener(null);
  };
  window.addEventListener('storage', onStorage);
  window.addEventListener('pageshow', onPageShow);
  return () => {
    window.removeEventListener('storage', onStorage);
    window.removeEventListener('pageshow', onPageShow);
  };
};

/** Asks the browser not to evict the queue when the disk runs low. */
export function requestPersistence(): void {
  if ('storage' in navigator) navigator.storage.persist().catch(() => undefined);
}
