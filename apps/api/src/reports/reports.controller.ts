import type { Readable } from 'node:stream';
import {
  loadReplySchema,
  loadsPageSchema,
  loadsQuerySchema,
  shiftReplySchema,
  shiftsPageSchema,
  shiftsQuerySchema,
  summaryQuerySchema,
  summarySchema,
  type LoadsPage,
  type Records,
  type ShiftsPage,
  type Summary,
} from '@earthworks/shared';
import { Controller, Inject, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Caller, type Member } from '../auth/caller';
import { DATABASE, type Database } from '../db/database';
import { Input, PathId, Route } from '../http/route';
import { LOG, stackOf, type Log } from '../log';
import { csvReply } from './csv/csv-file';
import { loadsTable } from './csv/loads-table';
import { summaryTable } from './csv/summary-table';
import { readEntry } from './entry-filter';
import { searchLoads, type LoadSearch } from './load-search';
import { searchShifts, type ShiftSearch } from './shift-search';
import { summarise, type SummaryRequest } from './summary';

@Controller()
export class ReportsController {
  constructor(
    @Inject(DATABASE) private readonly db: Database,
    @Inject(LOG) private readonly log: Log,
  ) {}

  @Route('GET /loads', {
    summary: 'Search loads, with totals over every match. A worker gets their own',
    access: 'worker',
    input: loadsQuerySchema,
    reply: loadsPageSchema,
    csv: true,
  })
  async searchLoads(
    @Caller() member: Member,
    @Input() query: LoadSearch,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<LoadsPage | Readable> {
    if (query.format === 'json') return searchLoads(this.db, member, query);
    return csvReply(reply, loadsTable(this.db, member, query), query.lang).on('error', (error) =>
      this.log.error(stackOf(error)),
    );
  }

  @Route('GET /loads/:id', { summary: 'One load', access: 'worker', reply: loadReplySchema })
  async readLoad(@Caller() member: Member, @PathId() id: string): Promise<{ load: Records['load'] }> {
    return { load: await readEntry(this.db, 'load', member, id) };
  }

  @Route('GET /shifts', {
    summary: 'Search shifts, with their hours. A worker gets their own',
    access: 'worker',
    input: shiftsQuerySchema,
    reply: shiftsPageSchema,
  })
  searchShifts(@Caller() member: Member, @Input() query: ShiftSearch): Promise<ShiftsPage> {
    return searchShifts(this.db, member, query);
  }

  @Route('GET /shifts/:id', { summary: 'One shift', access: 'worker', reply: shiftReplySchema })
  async readShift(@Caller() member: Member, @PathId() id: string): Promise<{ shift: Records['shift'] }> {
    return { shift: await readEntry(this.db, 'shift', member, id) };
  }

  @Route('GET /summary', {
    summary: 'Hours per worker, or contract work per site, by day or ISO week',
    access: 'foreman',
    input: summaryQuerySchema,
    reply: summarySchema,
    csv: true,
  })
  async summarise(
    @Caller() member: Member,
    @Input() query: SummaryRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Summary | Readable> {
    const summary = await summarise(this.db, member, query);
    return query.format === 'json' ? summary : csvReply(reply, summaryTable(summary, query), query.lang);
  }
}
