import {
  addDays,
  changesPageSchema,
  dayOf,
  DEVICE_HISTORY_DAYS,
  pageQuerySchema,
  REGISTER_ENTITIES,
  registersSchema,
  startOfDay,
  syncReplySchema,
  syncRequestSchema,
  type ChangesPage,
  type Registers,
  type UncheckedWrite,
  type WriteResult,
} from '@earthworks/shared';
import { Controller, Inject } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Caller, type Member } from '../auth/caller';
import { DATABASE, type Database } from '../db/database';
import { IS_OPEN_SHIFT } from '../db/record-tables';
import { Input, Route } from '../http/route';
import { readFeed, type Feed, type FeedQuery } from './change-feed';
import { readRegisters } from './registers';
import { SyncService } from './sync.service';

function deviceFeed({ user, company }: Member): Feed {
  const own = sql`user_id = ${user.id}`;
  const firstDay = addDays(dayOf(Date.now(), company.timeZone), -DEVICE_HISTORY_DAYS);
  return {
    companyId: company.id,
    name: user.id,
    floor: startOfDay(firstDay, company.timeZone),
    sources: [
      ...REGISTER_ENTITIES.map((entity) => ({ entity })),
      { entity: 'shift', where: own, backlog: (floor) => sql`(start_at >= ${floor} or ${IS_OPEN_SHIFT})` },
      { entity: 'load', where: own, backlog: (floor) => sql`at >= ${floor}` },
    ],
  };
}

@Controller()
export class SyncController {
  constructor(
    @Inject(DATABASE) private readonly db: Database,
    @Inject(SyncService) private readonly sync: SyncService,
  ) {}

  @Route('POST /sync', {
    summary: 'Send queued writes, and get a result for each',
    access: 'worker',
    input: syncRequestSchema,
    reply: syncReplySchema,
  })
  async sendWrites(
    @Caller() member: Member,
    @Input() { writes }: { writes: UncheckedWrite[] },
  ): Promise<{ results: WriteResult[] }> {
    return { results: await this.sync.apply(member, writes) };
  }

  @Route('GET /changes', {
    summary: 'Changes to the registers and to the caller’s own shifts and loads',
    access: 'worker',
    input: pageQuerySchema,
    reply: changesPageSchema,
  })
  listChanges(@Caller() member: Member, @Input() query: FeedQuery): Promise<ChangesPage> {
    return readFeed(this.db, deviceFeed(member), query);
  }

  @Route('GET /registers', {
    summary: 'Sites, vehicles and materials, archived ones too',
    access: 'worker',
    reply: registersSchema,
  })
  listRegisters(@Caller() { company }: Member): Promise<Registers> {
    return readRegisters(this.db, company.id);
  }
}
