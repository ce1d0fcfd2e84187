import {
  feedPageEnd,
  pageQuerySchema,
  recordSchemas,
  REGISTER_ENTITIES,
  type Change,
  type ChangesPage,
  type Entity,
} from '@earthworks/shared';
import { Controller, Inject } from '@nestjs/common';
import { z } from 'zod';
import { Caller, type KeyHolder } from '../auth/caller';
import { readDisplayNames } from '../company/display-names';
import { DATABASE, type Database } from '../db/database';
import { Input, Route } from '../http/route';
import { readFeed, type FeedQuery } from '../sync/change-feed';

type RecordsPage = Omit<ChangesPage, 'changes'> & { records: object[] };

const pageOf = (record: z.ZodType): z.ZodType => z.object({ records: z.array(record), ...feedPageEnd });
const named = { displayName: z.string() };
const feedRoute = { access: 'key', input: pageQuerySchema.strict() } as const;

/** A key cannot read the team, so an entry carries its person's name. */
function toExported({ entity, record }: Change, names: Map<string, string>): object {
  if (entity !== 'shift' && entity !== 'load') return { entity, ...record };
  return { ...record, displayName: names.get(record.userId) ?? '' };
}

@Controller()
export class FeedsController {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

  @Route('GET /integration/loads', {
    ...feedRoute,
    summary: 'Loads in the order of their last change, deleted ones too',
    reply: pageOf(recordSchemas.load.extend(named)),
  })
  followLoads(@Caller() holder: KeyHolder, @Input() query: FeedQuery): Promise<RecordsPage> {
    return this.follow(holder, ['load'], query);
  }

  @Route('GET /integration/shifts', {
    ...feedRoute,
    summary: 'Shifts in the order of their last change, deleted ones too',
    reply: pageOf(recordSchemas.shift.extend(named)),
  })
  followShifts(@Caller() holder: KeyHolder, @Input() query: FeedQuery): Promise<RecordsPage> {
    return this.follow(holder, ['shift'], query);
  }

  @Route('GET /integration/registers', {
    ...feedRoute,
    summary: 'Sites, vehicles and materials in the order of their last change',
    reply: pageOf(
      z.union(REGISTER_ENTITIES.map((entity) => recordSchemas[entity].extend({ entity: z.literal(entity) }))),
    ),
  })
  followRegisters(@Caller() holder: KeyHolder, @Input() query: FeedQuery): Promise<RecordsPage> {
    return this.follow(holder, REGISTER_ENTITIES, query);
  }

  private async follow(
    { companyId }: KeyHolder,
    entities: readonly Entity[],
    query: FeedQuery,
  ): Promise<RecordsPage> {
    const feed = {
      companyId,
      name: `${companyId} ${entities.join()}`,
      sources: entities.map((entity) => ({ entity })),
    };
    const { changes, ...end } = await readFeed(this.db, feed, query);
    const names = await readDisplayNames(this.db, companyId);
    return { records: changes.map((change) => toExported(change, names)), ...end };
  }
}
