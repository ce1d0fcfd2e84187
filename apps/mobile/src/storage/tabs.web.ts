/** Asks the browser not to evict the queue when the disk runs low. */
export function requestPersistence(): void {
  if ('storage' in navigator) navigator.storage.persist().catch(() => undefined);
}
