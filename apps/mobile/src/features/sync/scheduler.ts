import { MINUTE_MS } from '@earthworks/shared';

const FIRST_RETRY_MS = 5_000;
const LAST_RETRY_MS = 5 * MINUTE_MS;
const POLL_MS = MINUTE_MS;
// Long enough for the saved row to be painted, and for a check-out and its check-in to share a call.
const AFTER_SAVE_MS = 300;

interface SchedulerOptions {
  runPass: () => Promise<void>;
  /** `error` is undefined after a whole pass. */
  onPassEnd: (error: unknown) => void;
  isForeground: () => boolean;
}

export interface Scheduler {
  /** Never fails. Resolves after a pass that began after this call. */
  syncNow: () => Promise<void>;
  syncSoon: () => void;
  stop: () => void;
}

/** Runs one pass at a time: on request, with backoff after a failure, and as a poll in the foreground. */
export function createScheduler({ runPass, onPassEnd, isForeground }: SchedulerOptions): Scheduler {
  let running: Promise<void> = Promise.resolve();
  let waiting: Promise<void> | null = null;
  let nextTimer: ReturnType<typeof setTimeout> | undefined;
  let soonTimer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isStopped = false;

  function clearTimers(): void {
    clearTimeout(nextTimer);
    clearTimeout(soonTimer);
    soonTimer = undefined;
  }

  async function pass(): Promise<void> {
    waiting = null;
    if (isStopped) return;
    clearTimers();
    let failure: unknown;
    try {
      await runPass();
      failures = 0;
    } catch (error) {
      failures += 1;
      failure = error;
    }
    if (isStopped) return;
    onPassEnd(failure);
    nextTimer =
      failures > 0
        ? setTimeout(() => void enqueue(), Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LAST_RETRY_MS))
        : setTimeout(() => isForeground() && void enqueue(), POLL_MS);
  }

  function enqueue(): Promise<void> {
    waiting ??= running = running.then(pass);
    return waiting;
  }

  return {
    syncNow() {
      // A link that has just come back often fails once more, and should not then wait five minutes.
      failures = 0;
      return enqueue();
    },
    syncSoon() {
      if (!isStopped) soonTimer ??= setTimeout(() => void enqueue(), AFTER_SAVE_MS);
    },
    stop() {
      isStopped = true;
      clearTimers();
    },
  };
}
