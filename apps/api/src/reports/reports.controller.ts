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
} from '@earthworks/shared';
import { Controller, Inject, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Caller, type Member } from '../auth/caller';
import { DATABASE, type Database } from '../db/database';
import { jsonReply } from '../http/json-reply';
import { Input, PathId, Route } from '../http/route';
import { LOG, stackOf, type Log } from '../log';
import { csvReply, type CsvFile } from './csv/csv-file';
import { groupsFile, loadsFile } from './csv/loads-file';
import { shiftsFile } from './csv/shifts-file';
import { summaryFile } from './csv/summary-file';
import { readEntry } from './entry-filter';
import { searchLoads, type LoadSearch } from './load-search';
import { searchShifts, type ShiftSearch } from './shift-search';
import { summarise } from './summary';
import type { SummaryRequest } from './summary-sums';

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
    const grouping = query.totals && query.groupBy;
    if (!grouping) return this.send(reply, await loadsFile(this.db, member, query));
    const { groups } = await searchLoads(this.db, member, { ...query, limit: 1 });
    return this.send(reply, groupsFile(groups, grouping, query));
  }

  @Route('GET /loads/:id', { summary: 'One load', access: 'worker', reply: loadReplySchema })
  async readLoad(@Caller() member: Member, @PathId() id: string): Promise<{ load: Records['load'] }> {
    return { load: await readEntry(this.db, 'load', member, id) };
  }

  @Route('GET /shifts', {
    summary: 'Search shifts, with totals over every match. A worker gets their own',
    access: 'worker',
    input: shiftsQuerySchema,
    reply: shiftsPageSchema,
    csv: true,
  })
  async searchShifts(
    @Caller() member: Member,
    @Input() query: ShiftSearch,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<ShiftsPage | Readable> {
    if (query.format === 'json') return searchShifts(this.db, member, query);
    return this.send(reply, await shiftsFile(this.db, member, query));
  }

  @Route('GET /shifts/:id', { summary: 'One shift', access: 'worker', reply: shiftReplySchema })
  async readShift(@Caller() member: Member, @PathId() id: string): Promise<{ shift: Records['shift'] }> {
    return { shift: await readEntry(this.db, 'shift', member, id) };
  }

  @Route('GET /summary', {
    summary: 'Hours per worker, or contract work per site, by day, ISO week or the whole range',
    access: 'foreman',
    input: summaryQuerySchema,
    reply: summarySchema,
    csv: true,
  })
  async summarise(
    @Caller() member: Member,
    @Input() query: SummaryRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Readable> {
    const summary = await summarise(this.db, member, query);
    return query.format === 'json'
      ? jsonReply(reply, summary, 'rows')
      : this.send(reply, summaryFile(summary, query));
  }

  private send(reply: FastifyReply, file: CsvFile): Readable {
    return csvReply(reply, file).on('error', (error) => this.log.error(stackOf(error)));
  }
}
