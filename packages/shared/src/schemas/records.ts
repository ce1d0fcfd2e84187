import { z } from 'zod';
import { MAX_BREAK_MINUTES, TEXT_LIMITS } from '../limits';
import { nameSchema } from '../typed/names';
import {
  directionSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  optional,
  optionalTextSchema,
  quantitySchema,
  textSchema,
  unitSchema,
  VEHICLE_TYPES,
} from './values';

export const REGISTER_ENTITIES = ['site', 'vehicle', 'material'] as const;
export const ENTITIES = [...REGISTER_ENTITIES, 'shift', 'load'] as const;
export type RegisterEntity = (typeof REGISTER_ENTITIES)[number];
export type Entity = (typeof ENTITIES)[number];
/** An entry is a shift or a load: what a person logs, as opposed to a register's item. */
export type EntryEntity = Exclude<Entity, RegisterEntity>;

export const isEntry = (entity: Entity): entity is EntryEntity => entity === 'shift' || entity === 'load';

const versioned = { id: idSchema, updatedAt: instantSchema };
const register = { ...versioned, status: z.enum(['active', 'archived']).default('active') };
const entry = { ...versioned, userId: idSchema, siteId: idSchema, deleted: z.boolean().default(false) };

export const siteSchema = z.object({
  ...register,
  name: nameSchema(TEXT_LIMITS.siteName),
  customerName: optionalTextSchema(TEXT_LIMITS.customerName),
  address: optionalTextSchema(TEXT_LIMITS.address),
  lat: optional(latitudeSchema),
  lon: optional(longitudeSchema),
});

export const vehicleSchema = z.object({
  ...register,
  registration: nameSchema(TEXT_LIMITS.registration),
  label: optionalTextSchema(TEXT_LIMITS.vehicleLabel),
  type: z.enum(VEHICLE_TYPES),
});

export const materialSchema = z.object({
  ...register,
  name: nameSchema(TEXT_LIMITS.materialName),
  defaultUnit: unitSchema,
});

export const shiftSchema = z.object({
  ...entry,
  vehicleId: optional(idSchema),
  startAt: instantSchema,
  endAt: optional(instantSchema),
  breakMinutes: z.int().min(0).max(MAX_BREAK_MINUTES).default(0),
  state: z.enum(['open', 'closed']),
  tracking: z.boolean().default(false),
});

export const loadSchema = z.object({
  ...entry,
  shiftId: idSchema,
  vehicleId: idSchema,
  materialId: idSchema,
  quantity: quantitySchema,
  unit: unitSchema,
  direction: directionSchema,
  otherSiteId: optional(idSchema),
  note: textSchema(0, TEXT_LIMITS.note).default(''),
  /** The number on a weighbridge or tip slip. */
  ticket: optionalTextSchema(TEXT_LIMITS.ticket),
  at: instantSchema,
});

export const pointSchema = z.object({
  id: idSchema,
  shiftId: idSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  accuracyM: optional(z.number()),
  at: instantSchema,
});

export type Site = z.output<typeof siteSchema>;
export type Vehicle = z.output<typeof vehicleSchema>;
export type Material = z.output<typeof materialSchema>;
export type Shift = z.output<typeof shiftSchema>;
export type Load = z.output<typeof loadSchema>;
export type LocationPoint = z.output<typeof pointSchema>;

/** What a client writes, by entity. */
export const payloadSchemas = {
  site: siteSchema,
  vehicle: vehicleSchema,
  material: materialSchema,
  shift: shiftSchema,
  load: loadSchema,
} as const;
export type Payloads = { [E in Entity]: z.output<(typeof payloadSchemas)[E]> };

/** A record beside the tag that says what it is, so that checking the tag narrows the record. */
export type Tagged<Of extends Record<Entity, unknown> = Payloads, Among extends Entity = Entity> = {
  [E in Among]: { entity: E; record: Of[E] };
}[Among];

/** A person who wrote a record, under the name they had then. */
export const editorSchema = z.object({ userId: idSchema, displayName: z.string() });
export type Editor = z.output<typeof editorSchema>;

/** `editedBy` is who last changed the record after it was made. */
const addedByServer = { companyId: idSchema, editedBy: editorSchema.nullable() };
/** `enteredBy` is set when that was not the entry's own person. */
const addedToEntry = { ...addedByServer, enteredBy: optional(editorSchema) };

/** What the server holds and returns, by entity. */
export const recordSchemas = {
  // Release 0.1.0 stored names that are only invisible characters, and they must stay readable.
  site: siteSchema.extend({ ...addedByServer, name: textSchema(1, TEXT_LIMITS.siteName) }),
  vehicle: vehicleSchema.extend({ ...addedByServer, registration: textSchema(1, TEXT_LIMITS.registration) }),
  material: materialSchema.extend({ ...addedByServer, name: textSchema(1, TEXT_LIMITS.materialName) }),
  shift: shiftSchema.extend({
    ...addedToEntry,
    noTracking: z.boolean(),
    /** What the shift counts for in its stretch. Both are null while it is open or deleted. */
    hours: optional(z.number()),
    minutes: optional(z.int()),
  }),
  load: loadSchema.extend(addedToEntry),
} as const;
export type Records = { [E in Entity]: z.output<(typeof recordSchemas)[E]> };

const versionsOf = <T extends z.ZodType>(
  record: T,
): z.ZodObject<{
  versions: z.ZodArray<z.ZodObject<{ at: typeof instantSchema; by: typeof editorSchema; record: T }>>;
}> => z.object({ versions: z.array(z.object({ at: instantSchema, by: editorSchema, record })) });

export const versionsSchemas = { shift: versionsOf(shiftSchema), load: versionsOf(loadSchema) } as const;
export interface Version<E extends EntryEntity> {
  at: string;
  by: Editor;
  record: Payloads[E];
}
