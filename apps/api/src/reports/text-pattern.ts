// A search ignores case, accents and punctuation, as the app's own lists do. The two databases
// differ in locale and extensions, so they are given a pattern that spells out every variant.
import { searchWords } from '@earthworks/shared';
import { groupBy } from './group-by';

const fold = (text: string): string => searchWords(text).join('');
const escaped = (text: string): string => text.replace(/[!-/:-@[-`{-~]/g, '\\$&');

/** Latin, Greek and Cyrillic letters, and dashes and quotes, by what they fold to. */
const BLOCKS = [
  [0x20, 0x2af],
  [0x370, 0x4ff],
  [0x1e00, 0x1eff],
  [0x2010, 0x2019],
] as const;
const VARIANTS = groupBy(
  BLOCKS.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
  ),
  fold,
);
const GAP = `[\\s${escaped(VARIANTS.get('')?.join('') ?? '')}]*`;

const anyOf = (options: string[]): string => `(?:${options.join('|')})`;
const letter = (folded: string): string => anyOf((VARIANTS.get(folded) ?? [folded]).map(escaped));

/** A PostgreSQL regular expression that finds `text` anywhere. */
export function textPattern(text: string): string {
  const letters = [...fold(text)];
  if (letters.length === 0) return escaped(text);
  const parts: string[] = [];
  for (let first = letters.shift(); first !== undefined; first = letters.shift()) {
    // One letter may stand for two, as ß does for ss.
    const [second] = letters;
    const joined = second === undefined ? undefined : VARIANTS.get(first + second);
    parts.push(
      joined ? anyOf([letter(first) + GAP + letter(letters.shift() ?? ''), ...joined]) : letter(first),
    );
  }
  return parts.join(GAP);
}
