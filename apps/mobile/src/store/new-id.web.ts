/** A version 4 UUID. Browsers withhold `crypto.randomUUID` on plain HTTP. */
export function newId(): string {
  const nibbles = crypto.getRandomValues(new Uint8Array(36)).map((byte) => byte % 16);
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot: string, index: number) => {
    const nibble = nibbles[index] ?? 0;
    return (slot === 'x' ? nibble : 8 + (nibble % 4)).toString(16);
  });
}
