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
