import { z } from 'zod';

export const errorDetailSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  /** Narrows `code` where a client can say more, such as `end_before_start`. */
  reason: z.string().optional(),
});
export type ErrorDetail = z.output<typeof errorDetailSchema>;

export const errorBodySchema = z.object({ error: errorDetailSchema });

/** The first problem that a schema found, as the API reports it. */
export function describeInvalid(error: z.ZodError): ErrorDetail {
  const [issue] = error.issues;
  if (issue?.code === 'unrecognized_keys') {
    const [field] = issue.keys;
    return { code: 'invalid', message: `${field}: is not understood here`, field };
  }
  const field = issue?.path.join('.');
  const message = issue?.message ?? 'is not valid';
  return field ? { code: 'invalid', message: `${field}: ${message}`, field } : { code: 'invalid', message };
}
