import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

const LONGEST_PAUSE_MS = 100;

/**
 * A pause in long work, until the process has had an idle moment. A request needs several turns of
 * the event loop, so with a pause of one turn it would wait for as many pieces of that work.
 */
export async function letRequestsIn(): Promise<void> {
  const end = performance.now() + LONGEST_PAUSE_MS;
  for (let isBusy = true; isBusy && performance.now() < end;) {
    const before = performance.eventLoopUtilization();
    await sleep(1);
    isBusy = performance.eventLoopUtilization(before).utilization > 0.6;
  }
}

/** A long list, `size` items at a time, with a pause between pieces. */
export async function* inPieces<T>(items: readonly T[], size: number): AsyncGenerator<T[]> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await letRequestsIn();
    yield items.slice(start, start + size);
  }
}

/** `items.map(convert)`, with a pause after every `size` of them. */
export async function mapInPieces<T, U>(
  items: readonly T[],
  size: number,
  convert: (item: T) => U,
): Promise<U[]> {
  const converted: U[] = [];
  for await (const piece of inPieces(items, size)) for (const item of piece) converted.push(convert(item));
  return converted;
}
