import { z } from 'zod';
import { MAX_POINTS_PER_CALL, MAX_REPLACED_WRITES, MAX_WRITES_PER_CALL } from '../limits';
import { errorDetailSchema } from './errors';
import { feedPageEnd } from './paging';
import { changeSchema, ENTITIES, pointSchema, recordSchemas, type Entity, type Payloads } from './records';
import { idSchema } from './values';

export const writeEnvelopeSchema = z.object({
  id: idSchema,
  entity: z.enum(ENTITIES),
  payload: z.unknown(),
  /** This device's earlier, unconfirmed writes of the record. Should one still arrive, it changes nothing. */
  replaces: z.array(idSchema).max(MAX_REPLACED_WRITES).optional(),
});
export type Write = {
  [E in Entity]: { id: string; entity: E; payload: Payloads[E]; replaces?: string[] };
}[Entity];

/** Only each write's id is checked here, so that a bad write is refused alone. */
export const syncRequestSchema = z.object({
  writes: z
    .array(z.unknown())
    .max(MAX_WRITES_PER_CALL, { error: `must hold at most ${MAX_WRITES_PER_CALL} writes` })
    .pipe(z.array(z.looseObject({ id: z.string().max(100) }))),
});
export type UncheckedWrite = z.output<typeof syncRequestSchema>['writes'][number];

export const writeResultSchema = z.discriminatedUnion('outcome', [
  z.object({
    id: z.string(),
    outcome: z.enum(['applied', 'superseded']),
    record: z.union([
      recordSchemas.load,
      recordSchemas.shift,
      recordSchemas.vehicle,
      recordSchemas.material,
      recordSchemas.site,
    ]),
  }),
  z.object({
    id: z.string(),
    outcome: z.literal('refused'),
    status: z.literal([403, 422]),
    error: errorDetailSchema,
  }),
]);
export type WriteResult = z.output<typeof writeResultSchema>;
export const syncReplySchema = z.object({ results: z.array(writeResultSchema) });

export const changesPageSchema = z.object({ changes: z.array(changeSchema), ...feedPageEnd });
export type ChangesPage = z.output<typeof changesPageSchema>;

export const registersSchema = z.object({
  sites: z.array(recordSchemas.site),
  vehicles: z.array(recordSchemas.vehicle),
  materials: z.array(recordSchemas.material),
});
export type Registers = z.output<typeof registersSchema>;

export const pointsRequestSchema = z.object({
  points: z
    .array(z.unknown())
    .max(MAX_POINTS_PER_CALL, { error: `must hold at most ${MAX_POINTS_PER_CALL} points` })
    .pipe(z.array(pointSchema)),
});
export const pointsReplySchema = z.object({ accepted: z.int(), dropped: z.int() });
export type PointsReply = z.output<typeof pointsReplySchema>;
