import { router, useRoute } from 'expo-router';
import type { z } from 'zod';

export interface Address<Values> {
  values: Partial<Values>;
  /** An undefined value leaves the address. */
  set: (changes: Partial<Values>) => void;
}

/** A report's choices live in its address, so that a reload or a link keeps them. A malformed one counts as not made. */
export function useAddress<Shape extends Record<string, z.ZodType<string | undefined>>>(
  shape: Shape,
): Address<{ [Name in keyof Shape]: z.output<Shape[Name]> }> {
  // Not useLocalSearchParams, which decodes a second time, so that a typed 50%25 would become 50%.
  const params: Record<string, unknown> = { ...useRoute().params };
  const given = Object.entries(shape).flatMap(([name, schema]) => {
    const value = schema.safeParse(params[name]).data;
    return value ? [[name, value]] : [];
  });
  return {
    values: Object.fromEntries(given) as Partial<{ [Name in keyof Shape]: z.output<Shape[Name]> }>,
    set: (changes) => router.setParams(changes as Record<string, string | undefined>),
  };
}
