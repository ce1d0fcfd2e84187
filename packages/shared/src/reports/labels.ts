import type { Site } from '../schemas/records';
import type { Language } from '../schemas/values';
import { plainText } from '../typed/plain-text';

const collators: Partial<Record<Language, Intl.Collator>> = {};

/** The reader's alphabet: in Finnish, Ä and Ö come last. */
export function nameOrder(language: Language): (a: string, b: string) => number {
  const collator = (collators[language] ??= new Intl.Collator(language, { numeric: true }));
  return (a, b) => collator.compare(a, b);
}

/**
 * Equal for two ways of writing one name. Case, spaces and punctuation do not count, except between
 * digits: the gravel 0–32 is 0/32, and not 03-2.
 */
export function nameKey(name: string): string {
  const text = plainText(name);
  const key = text.replace(/(\d)[\s\p{P}−]+(?=\d)/gu, '$1\0').replace(/[\s\p{P}−]/gu, '');
  return key || text;
}

interface Named {
  id: string;
  name: string;
  /** What tells it from a namesake, best first. */
  details: (string | null)[];
}

/** By id: the name, and after a shared one as many details as it takes, such as "Yard (Acme)". */
function labelsOf(items: readonly Named[]): Map<string, string> {
  const keyAt = ({ name, details }: Named, depth: number): string =>
    [name, ...details.slice(0, depth)].map((text) => nameKey(text ?? '')).join('\n');
  const counts = new Map<string, number>();
  for (const item of items) {
    for (let depth = 0; depth < item.details.length; depth++) {
      const key = keyAt(item, depth);
      counts.set(key, (counts.get(key) ?? 0) + 1);
    }
  }
  return new Map(
    items.map((item) => {
      const needed = item.details.filter((detail, depth) => detail && counts.get(keyAt(item, depth)) !== 1);
      return [item.id, needed.length > 0 ? `${item.name} (${needed.join(', ')})` : item.name];
    }),
  );
}

export const siteLabels = (sites: readonly Site[]): Map<string, string> =>
  labelsOf(
    sites.map(({ id, name, customerName, address }) => ({ id, name, details: [customerName, address] })),
  );

export const personLabels = (
  people: readonly { id: string; displayName: string; email: string }[],
): Map<string, string> =>
  labelsOf(people.map(({ id, displayName, email }) => ({ id, name: displayName, details: [email] })));
