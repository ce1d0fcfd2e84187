import { Controller, Inject } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { DATABASE, type Database } from '../db/database';
import { Route } from '../http/route';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller()
export class HealthController {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

  @Route('GET /health', { summary: 'Whether the database answers', access: 'anyone', reply: healthSchema })
  async checkHealth(): Promise<z.output<typeof healthSchema>> {
    await this.db.execute(sql`select 1`);
    return { status: 'ok' };
  }
}
