const IGNORED = /[\u0300-\u036f\u200b-\u200f]/g;
const SEPARATORS = /[\s\-–—_/.,'’]+/;

const words = (text: string): string[] =>
  text.normalize('NFKD').replace(IGNORED, '').toLowerCase().split(SEPARATORS);

/** Whether the texts hold every word of the query, whatever the case, accents, dashes and order. */
export function matchesSearch(query: string, ...texts: (string | null | undefined)[]): boolean {
  const haystack = texts.map((text) => words(text ?? '').join('')).join(' ');
  return words(query).every((word) => haystack.includes(word));
}
