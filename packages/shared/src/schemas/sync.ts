import { z } from 'zod';
import {
  MAX_EDITS_PER_WRITE,
  MAX_POINTS_PER_CALL,
  MAX_REPLACED_WRITES,
  MAX_WRITES_PER_CALL,
} from '../limits';
import { errorDetailSchema, type ErrorDetail } from './errors';
import { feedPageEnd, pageQuerySchema } from './paging';
import { ENTITIES, pointSchema, type Entity, type Payloads } from './records';
import { editSchema, syncedSchemas, type Edit, type Synced } from './trail';
import { idSchema, instantSchema } from './values';

export const writeEnvelopeSchema = z.object({
  id: idSchema,
  entity: z.enum(ENTITIES),
  payload: z.unknown(),
  /** This device's earlier, unconfirmed writes of the record. Should one still arrive, it changes nothing. */
  replaces: z.array(idSchema).max(MAX_REPLACED_WRITES).optional(),
  /** What the author changed. Without it the payload replaces the whole record. */
  edits: z.array(editSchema).max(MAX_EDITS_PER_WRITE).optional(),
});
export type Write = {
  [E in Entity]: { id: string; entity: E; payload: Payloads[E]; replaces?: string[]; edits?: Edit[] };
}[Entity];

/** Only each write's id is checked here, so that a bad write is refused alone. */
export const syncRequestSchema = z.object({
  writes: z
    .array(z.unknown())
    .max(MAX_WRITES_PER_CALL, { error: `must hold at most ${MAX_WRITES_PER_CALL} writes` })
    .pipe(z.array(z.looseObject({ id: z.string().max(100) }))),
});
export type UncheckedWrite = z.output<typeof syncRequestSchema>['writes'][number];

const resultOf = <T extends z.ZodType>(record: T): z.ZodType<WriteResult<z.output<T>>> =>
  z.discriminatedUnion('outcome', [
    z.object({ id: z.string(), outcome: z.enum(['applied', 'superseded']), record }),
    z.object({
      id: z.string(),
      outcome: z.literal('refused'),
      status: z.literal([403, 422]),
      error: errorDetailSchema,
    }),
  ]) as z.ZodType<WriteResult<z.output<T>>>;

export type WriteResult<R = Synced[Entity]> =
  | { id: string; outcome: 'applied' | 'superseded'; record: R }
  | { id: string; outcome: 'refused'; status: 403 | 422; error: ErrorDetail };

/** The result of a write, by the entity that was written. */
export const writeResultSchemas = Object.fromEntries(
  ENTITIES.map((entity) => [entity, resultOf(syncedSchemas[entity])]),
) as Record<Entity, z.ZodType<WriteResult>>;
export const syncReplySchema = z.object({
  results: z.array(resultOf(z.union(Object.values(syncedSchemas)))),
});

const changeOf = <E extends Entity>(
  entity: E,
): z.ZodObject<{ entity: z.ZodLiteral<E>; record: (typeof syncedSchemas)[E] }> =>
  z.object({ entity: z.literal(entity), record: syncedSchemas[entity] });

const changeSchema = z.discriminatedUnion('entity', [
  changeOf('site'),
  changeOf('vehicle'),
  changeOf('material'),
  changeOf('shift'),
  changeOf('load'),
]);
export type Change = z.output<typeof changeSchema>;

export const changesQuerySchema = pageQuerySchema.extend({
  /** `written` adds other people's entries that the caller has entered or edited. */
  include: z.enum(['written']).optional(),
});
export type ChangesQuery = z.input<typeof changesQuerySchema>;

export const changesPageSchema = z.object({
  changes: z.array(changeSchema),
  ...feedPageEnd,
  /** By which a device checks its own clock. */
  serverTime: instantSchema.optional(),
});
export type ChangesPage = z.output<typeof changesPageSchema>;

export const registersSchema = z.object({
  sites: z.array(syncedSchemas.site),
  vehicles: z.array(syncedSchemas.vehicle),
  materials: z.array(syncedSchemas.material),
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
