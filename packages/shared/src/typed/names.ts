import type { z } from 'zod';
import { textSchema } from '../schemas/values';

// Spaces, control and format characters, lone marks, and the letters and signs that are drawn as blanks.
const BLANK = /^(?:[\s\p{Cc}\p{Cf}\p{M}]|[\u115F\u1160\u2800\u3164\uFFA0])*$/u;

export const isBlank = (text: string): boolean => BLANK.test(text);

/** A name that someone types. Replies are read with `textSchema`, since a stored name may be blank. */
export const nameSchema = (max: number): z.ZodString =>
  textSchema(1, max).refine((name) => name === '' || !isBlank(name), {
    error: `must be text of 1 to ${max} characters`,
  });
