const FORMAT = 1;

export const encode = (value: object): string => JSON.stringify({ v: FORMAT, ...value });

/** Null for text that is missing, damaged or in another release's format. */
export function decode<T extends object>(text: string | null | undefined): T | null {
  try {
    const { v, ...value } = JSON.parse(text ?? '') as { v: unknown };
    return v === FORMAT ? (value as T) : null;
  } catch {
    return null;
  }
}
