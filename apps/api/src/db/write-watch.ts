import { DrizzleQueryError } from 'drizzle-orm';

// A probe cannot see that one company's writes are stuck, or that only real rows no longer fit on
// the disk. So the health check is also told how this process's own writes are faring.

const STUCK_AFTER_MS = 5000;
const FAULT_LASTS_MS = 30_000;
/** PostgreSQL's error classes for lacking resources, a cancelled statement and a failing disk. */
const FAULT_CODE = /^(53|57014|58)/;

const underWay = new Set<{ startedAt: number }>();
let lastFaultAt = -Infinity;

const isDatabaseFault = (error: unknown): boolean =>
  error instanceof DrizzleQueryError && FAULT_CODE.test(String((error.cause as { code?: unknown }).code));

export async function watchWrite<T>(work: Promise<T>): Promise<T> {
  const write = { startedAt: performance.now() };
  underWay.add(write);
  try {
    const result = await work;
    lastFaultAt = -Infinity;
    return result;
  } catch (error) {
    if (isDatabaseFault(error)) lastFaultAt = performance.now();
    throw error;
  } finally {
    underWay.delete(write);
  }
}

export function areWritesFailing(): boolean {
  const now = performance.now();
  const [oldest] = underWay;
  return now - lastFaultAt < FAULT_LASTS_MS || now - (oldest?.startedAt ?? now) > STUCK_AFTER_MS;
}
