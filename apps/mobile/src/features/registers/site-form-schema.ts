import { latitudeSchema, longitudeSchema, siteSchema } from '@earthworks/shared';
import { z } from 'zod';

/** Decimal degrees with either decimal mark, or nothing. */
const typedDegrees = (degrees: z.ZodNumber): z.ZodType<number | null, string> =>
  z
    .string()
    .overwrite((typed) => typed.trim().replace(/ ?°$/, '').replace(',', '.').replace(/^[−–]/, '-'))
    .regex(/^([-+]?\d+(\.\d*)?)?$/)
    .transform((text) => (text === '' ? null : Number(text)))
    .pipe(degrees.nullable());

export const siteFormSchema = siteSchema
  .pick({ name: true, customerName: true, address: true })
  .extend({ lat: typedDegrees(latitudeSchema), lon: typedDegrees(longitudeSchema) })
  .refine(({ lat, lon }) => lat !== null || lon === null, { path: ['lat'] })
  .refine(({ lat, lon }) => lon !== null || lat === null, { path: ['lon'] });
