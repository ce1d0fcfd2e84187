/** Raise it, and add a migration, when a stored value changes shape. */
export const FORMAT = 2;

export const encode = (value: object): string => JSON.stringify({ v: FORMAT, ...value });

/** Null for text that is missing, damaged, or written in a format later than `latest`. */
export function decode<T extends object>(text: string | null | undefined, latest = FORMAT): T | null {
  if (!text) return null;
  try {
    const { v, ...value } = JSON.parse(text) as { v: unknown };
    return typeof v === 'number' && v <= latest ? (value as T) : null;
  } catch {
    return null;
  }
}
