import { latitudeSchema, longitudeSchema, plainText, siteSchema } from '@earthworks/shared';
import { z } from 'zod';

const DEGREES = String.raw`[-+−–]?\d+(?:[.,]\d*)?(?: ?°)?`;
// A bare comma parts two figures only if the first has a decimal point, since 61,49 is one figure.
const PAIR = new RegExp(
  String.raw`^\(?([ns] ?${DEGREES}|${DEGREES}(?: ?[ns])?)(?:\s*[,;]\s+|\s*;|\s+|(?<=\.\d+[ °ns]*),)([ew] ?${DEGREES}|${DEGREES}(?: ?[ew])?)\)?$`,
  'i',
);

/** The two halves of a position as a map copies it, such as "61.4978, 23.7610". */
export function splitPosition(typed: string): { lat: string; lon: string } | null {
  const [, lat, lon] = PAIR.exec(plainText(typed).toUpperCase()) ?? [];
  // Without decimals or a compass letter, the first figure is more likely degrees before their minutes.
  return lat && lon && /[.,]\d|[NS]/.test(lat) ? { lat, lon } : null;
}

/** Decimal degrees with either decimal mark, and a sign or a compass letter. NaN for anything else. */
function readDegrees(typed: string, [positive, negative]: string): number | null {
  const text = plainText(typed);
  if (text === '') return null;
  const letter = `([${positive}${negative}]?)`;
  const [, before, figure, after] = new RegExp(`^${letter} ?(${DEGREES}) ?${letter}$`).exec(text) ?? [];
  if (!figure || [before, after, /^\D/.test(figure)].filter(Boolean).length > 1) return NaN;
  const degrees = parseFloat(figure.replace(',', '.').replace(/^[−–]/, '-'));
  return before === negative || after === negative ? -degrees : degrees;
}

const typedDegrees = (degrees: z.ZodNumber, compass: 'ns' | 'ew'): z.ZodType<number | null, string> =>
  z
    .string()
    .transform((typed) => readDegrees(typed, compass))
    .pipe(degrees.nullable());

export const siteFormSchema = siteSchema
  .pick({ name: true, customerName: true, address: true })
  .extend({ lat: typedDegrees(latitudeSchema, 'ns'), lon: typedDegrees(longitudeSchema, 'ew') })
  .refine(({ lat, lon }) => lat !== null || lon === null, { path: ['lat'] })
  .refine(({ lat, lon }) => lon !== null || lat === null, { path: ['lon'] });
