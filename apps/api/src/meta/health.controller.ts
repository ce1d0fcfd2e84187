import { setTimeout as sleep } from 'node:timers/promises';
import { Controller, Inject } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { DATABASE, type Database } from '../db/database';
import { companies } from '../db/schema';
import { areWritesFailing } from '../db/write-watch';
import { ApiError } from '../http/api-error';
import { Route } from '../http/route';
import { LOG, messageOf, type Log } from '../log';

const PROBE_LIMIT_MS = 3000;

const healthSchema = z.object({ status: z.literal('ok') });

@Controller()
export class HealthController {
  constructor(
    @Inject(DATABASE) private readonly db: Database,
    @Inject(LOG) private readonly log: Log,
  ) {}

  @Route('GET /health', {
    summary: 'Whether the database takes writes',
    access: 'anyone',
    reply: healthSchema,
  })
  async checkHealth(): Promise<z.output<typeof healthSchema>> {
    const trouble = areWritesFailing() ? 'writes are stuck or failing' : await this.probe();
    if (trouble === null) return { status: 'ok' };
    this.log.error(`Health check: ${trouble}`);
    throw new ApiError(503, {
      code: 'unavailable',
      message: 'The database takes no writes. The server’s log has the cause.',
    });
  }

  /** Changes nothing, but is refused by a database that is read-only. Gives what went wrong. */
  private probe(): Promise<string | null> {
    return Promise.race([
      this.db.execute(sql`update ${companies} set last_change = 0 where false`).then(() => null, messageOf),
      sleep(PROBE_LIMIT_MS, 'the database does not answer', { ref: false }),
    ]);
  }
}
