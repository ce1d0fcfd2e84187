import type { z } from 'zod';
import { ApiError } from './api-error';

export const encodeCursor = (position: unknown): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export function decodeCursor<T>(cursor: string, schema: z.ZodType<T>): T {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError(422, {
      code: 'invalid',
      field: 'cursor',
      message: 'cursor: must be one that this route gave you',
    });
  }
}
