import deburr from 'lodash.deburr';
import { plainText } from './plain-text';

const SEPARATORS = /[\s\-‐‑–—−_/.,'’]+/;

/** Text without case, accents or invisible characters: Łódź is lodz. */
export const foldText = (text: string): string => deburr(plainText(text).normalize('NFD'));

export const searchWords = (text: string): string[] => foldText(text).split(SEPARATORS);

/** Whether the texts hold every word of the query, whatever the case, accents, dashes and order. */
export function matchesSearch(query: string, ...texts: (string | null | undefined)[]): boolean {
  const haystack = texts.map((text) => searchWords(text ?? '').join('')).join(' ');
  return searchWords(query).every((word) => haystack.includes(word));
}
