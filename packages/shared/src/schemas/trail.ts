// An edit changes only the fields that its author changed. A record's trail is what the server
// needs to judge two edits of one field, and what a device needs to tell the loser.
import { z } from 'zod';
import { editorSchema, recordSchemas, type Entity, type Records } from './records';
import { idSchema, instantSchema, optional } from './values';

const fieldsSchema = z.array(z.string().max(40)).max(40);

/** One save of some fields. The values are in the write's payload. */
export const editSchema = z.object({
  /** The write that first carried it. A later write carries it on until the server has answered. */
  id: idSchema,
  fields: fieldsSchema,
  at: instantSchema,
  /** The `updatedAt` of the server's version in which the author saw these fields. */
  seen: optional(instantSchema),
  /** When that version's last write was received. After a restore, `seen` alone can cover later edits too. */
  heard: instantSchema.optional(),
  /** A check-out at a time that the app proposed. */
  suggested: z.boolean().optional(),
  /** Perhaps no change at all. It can only take back one of the writes that this one replaces. */
  unsure: z.boolean().optional(),
  /** It overrules a change that had reached its device, so the author of that change is told all the same. */
  overrules: z.boolean().optional(),
});
export type Edit = z.output<typeof editSchema>;

/** An edit whose values the record still has. */
const markSchema = z.object({
  id: idSchema,
  fields: fieldsSchema,
  at: instantSchema,
  seen: optional(instantSchema),
  by: editorSchema,
  /** The first `updatedAt` of the record that showed these values. */
  since: instantSchema,
  /** When that version was received. */
  receivedAt: instantSchema.optional(),
  suggested: z.boolean().optional(),
  /** Sent as a whole record, which does not say what its author had seen. */
  whole: z.boolean().optional(),
});
export type Mark = z.output<typeof markSchema>;

/** Values that a person saved, and that gave way to a change made without knowing of them. */
const lossSchema = z.object({
  userId: idSchema,
  values: z.record(z.string(), z.unknown()),
  to: editorSchema.nullable(),
  since: instantSchema,
});
export type Loss = z.output<typeof lossSchema>;

export const trailSchema = z.object({
  marks: z.array(markSchema),
  losses: z.array(lossSchema),
  /** When the server last took a write from each person, by user id. An owner's first is left out. */
  writers: z.record(z.string(), instantSchema),
});
export type Trail = z.output<typeof trailSchema>;

const withTrail = { trail: optional(trailSchema) };

/** A record as devices sync it. The trail is null until someone has edited it. */
export const syncedSchemas = {
  site: recordSchemas.site.extend(withTrail),
  vehicle: recordSchemas.vehicle.extend(withTrail),
  material: recordSchemas.material.extend(withTrail),
  shift: recordSchemas.shift.extend(withTrail),
  load: recordSchemas.load.extend(withTrail),
} as const;
export type Synced = { [E in Entity]: Records[E] & { trail: Trail | null } };
