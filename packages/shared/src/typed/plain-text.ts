const INVISIBLE = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Typed or pasted text in lower case, without what cannot be seen, and with full-width forms made plain. */
export const plainText = (typed: string): string =>
  typed.normalize('NFKC').replace(INVISIBLE, '').trim().toLowerCase();
