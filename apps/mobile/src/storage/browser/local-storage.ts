// Release 0.1.0 kept everything in localStorage, and one of its tabs may still be open and saving there.
// Emptying it would sign that tab out. So each text is copied once into IndexedDB under the same key, where
// the migrations find it, and localStorage is emptied only when nothing in it has changed for a week.

import { DAY_MS } from '@earthworks/shared';
import { decode, encode } from '../format';
import { removalOf, type KeyReader, type KeyWrite, type Stored } from '../key-value';
import { SESSION_KEY, TOKEN_KEY } from '../keys';

const COPIED_KEY = 'ew|copied-from-local-storage';
const UNUSED_AFTER_MS = 7 * DAY_MS;

interface Copied {
  /** Of every text copied so far. They stay, since a killed browser may bring back a text that was removed. */
  fingerprints: string[];
  lastCopiedAt: number;
}

export const isOurKey = (key: string): boolean => /^ew[|.]/.test(key);

/** Two 32-bit hashes in the manner of FNV-1a. Plain HTTP has no `crypto.subtle`. */
function fingerprintOf([key, text]: Stored): string {
  const whole = key + text;
  let [low, high] = [0x811c9dc5, whole.length];
  for (let index = 0; index < whole.length; index++) {
    const code = whole.charCodeAt(index);
    low = Math.imul(low ^ code, 0x01000193);
    high = Math.imul(high ^ (high >>> 15) ^ code, 0x5bd1e995);
  }
  return `${(low >>> 0).toString(36)}.${(high >>> 0).toString(36)}`;
}

function oldTexts(): Stored[] {
  try {
    return Object.entries<string>(localStorage).filter(([key]) => isOurKey(key));
  } catch {
    // A browser that bars localStorage never let 0.1.0 store anything.
    return [];
  }
}

export const hasOldTexts = (): boolean => oldTexts().length > 0;

function removeOldTexts(keys: readonly string[]): void {
  if (hasOldTexts()) for (const key of keys) localStorage.removeItem(key);
}

/** An old tab must not stay signed in, or put its session back, once this one's has changed. */
export const endOldSession = (): void => removeOldTexts([TOKEN_KEY, SESSION_KEY]);

/** The writes that bring IndexedDB up to date with localStorage. */
export async function copyOldTexts(stored: KeyReader): Promise<KeyWrite[]> {
  const [copiedText, token] = await stored.read([COPIED_KEY, TOKEN_KEY]);
  const { fingerprints = [], lastCopiedAt = 0 } = decode<Copied>(copiedText) ?? {};
  const copied = new Set(fingerprints);
  const texts = oldTexts();
  const fresh = texts.filter((text) => !copied.has(fingerprintOf(text)));
  if (fresh.length === 0 && Date.now() - lastCopiedAt > UNUSED_AFTER_MS) {
    removeOldTexts(texts.map(([key]) => key));
    return [];
  }

  const isOldToken = token != null && copied.has(fingerprintOf([TOKEN_KEY, token]));
  const hasSignedOut = isOldToken && !texts.some(([key]) => key === TOKEN_KEY);
  const signOut = hasSignedOut ? [TOKEN_KEY, SESSION_KEY].map(removalOf) : [];
  if (fresh.length === 0) return signOut;
  const next: Copied = {
    fingerprints: fingerprints.concat(fresh.map(fingerprintOf)),
    lastCopiedAt: Date.now(),
  };
  return [...fresh, ...signOut, [COPIED_KEY, encode(next)]];
}
