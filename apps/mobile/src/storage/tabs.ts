/** A phone never evicts its storage. */
export function requestPersistence(): void {}
