import { z } from 'zod';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '../limits';

const LIMIT_ERROR = { error: `must be a whole number from 1 to ${MAX_PAGE_SIZE}` };

export const pageQuerySchema = z.object({
  cursor: z.string().max(400).optional(),
  limit: z.coerce
    .number<number | string>(LIMIT_ERROR)
    .int(LIMIT_ERROR)
    .min(1, LIMIT_ERROR)
    .max(MAX_PAGE_SIZE, LIMIT_ERROR)
    .default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.input<typeof pageQuerySchema>;

/** How a search page ends. The cursor is null on an empty page. */
export const searchPageEnd = { cursor: z.string().nullable(), hasMore: z.boolean() };

/** How a change feed page ends. `restarted` says that the server was restored and the feed began again. */
export const feedPageEnd = { cursor: z.string(), hasMore: z.boolean(), restarted: z.boolean() };
