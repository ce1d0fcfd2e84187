import { setImmediate as letRequestsIn } from 'node:timers/promises';

interface Waiting<Job, Result> {
  job: Job;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** Runs one batch at a time for each key. Jobs that arrive meanwhile make up the next batch, in order. */
export class BatchQueue<Job, Result> {
  private readonly queues = new Map<string, Waiting<Job, Result>[]>();

  /** `run` gives one result for each job. If it fails, so does every job of that batch. */
  constructor(
    private readonly maxJobs: number,
    private readonly run: (key: string, jobs: Job[]) => Promise<Result[]>,
  ) {}

  add(key: string, job: Job): Promise<Result> {
    return new Promise((resolve, reject) => {
      const waiting = { job, resolve, reject };
      const queue = this.queues.get(key);
      if (queue) queue.push(waiting);
      else void this.drain(key, [waiting]);
    });
  }

  private async drain(key: string, queue: Waiting<Job, Result>[]): Promise<void> {
    this.queues.set(key, queue);
    while (queue.length > 0) {
      await letRequestsIn();
      const batch = queue.splice(0, this.maxJobs);
      try {
        const results = await this.run(
          key,
          batch.map(({ job }) => job),
        );
        results.forEach((result, index) => batch[index]?.resolve(result));
      } catch (error) {
        for (const waiting of batch) waiting.reject(error);
      }
    }
    this.queues.delete(key);
  }
}
