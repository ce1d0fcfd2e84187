import { DrizzleQueryError } from 'drizzle-orm';

export const LOG = Symbol('log');
export type Log = Pick<Console, 'info' | 'error'>;

/** A failed query's own message lists its parameters, which may be tokens or positions. */
const withoutParameters = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

export function messageOf(error: unknown): string {
  const cause = withoutParameters(error);
  if (cause instanceof AggregateError) return messageOf(cause.errors[0]);
  return (cause instanceof Error ? cause.message : String(cause)).replace(/\s*\n\s*/g, ' ');
}

export function stackOf(error: unknown): string {
  const cause = withoutParameters(error);
  return (cause instanceof Error && cause.stack) || messageOf(cause);
}
