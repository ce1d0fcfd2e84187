import {
  changesPageSchema,
  changesQuerySchema,
  registersSchema,
  syncReplySchema,
  syncRequestSchema,
  toInstant,
  versionsSchemas,
  type ChangesPage,
  type Registers,
  type UncheckedWrite,
  type Version,
  type WriteResult,
} from '@earthworks/shared';
import { Controller, Inject } from '@nestjs/common';
import type { z } from 'zod';
import { Caller, type Member } from '../auth/caller';
import { DATABASE, type Database } from '../db/database';
import { Input, PathId, Route } from '../http/route';
import { readFeed } from './change-feed';
import { deviceFeed } from './device-feed';
import { readRegisters } from './registers';
import { SyncService } from './sync.service';
import { readVersions } from './versions';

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
    input: changesQuerySchema,
    reply: changesPageSchema,
  })
  async listChanges(
    @Caller() member: Member,
    @Input() query: z.output<typeof changesQuerySchema>,
  ): Promise<ChangesPage> {
    const page = await readFeed(this.db, deviceFeed(member, query.include === 'written'), query);
    return { ...page, serverTime: toInstant(Date.now()) };
  }

  @Route('GET /loads/:id/versions', {
    summary: 'A load’s versions, newest first',
    access: 'worker',
    reply: versionsSchemas.load,
  })
  async listLoadVersions(
    @Caller() member: Member,
    @PathId() id: string,
  ): Promise<{ versions: Version<'load'>[] }> {
    return { versions: await readVersions(this.db, member, 'load', id) };
  }

  @Route('GET /shifts/:id/versions', {
    summary: 'A shift’s versions, newest first',
    access: 'worker',
    reply: versionsSchemas.shift,
  })
  async listShiftVersions(
    @Caller() member: Member,
    @PathId() id: string,
  ): Promise<{ versions: Version<'shift'>[] }> {
    return { versions: await readVersions(this.db, member, 'shift', id) };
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
