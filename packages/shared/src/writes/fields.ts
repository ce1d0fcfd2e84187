import { shiftTimesProblem } from '../hours';
import { ENTITIES, payloadSchemas, type Entity, type Payloads, type Shift } from '../schemas/records';
import { toInstant } from '../time/instants';

/** Some or all of a record's fields, by name. */
export type Values = Readonly<Record<string, unknown>>;

const FIXED_FIELDS = ['id', 'updatedAt', 'userId', 'tracking'];
/** Half of one of these pairs from each of two edits would be a value that nobody gave. */
const PAIRS = [
  ['quantity', 'unit'],
  ['state', 'endAt'],
  ['lat', 'lon'],
];
export const SHIFT_TIME_FIELDS = ['startAt', 'state', 'endAt', 'breakMinutes'];

/** Fields that release 0.1.0 lacks. A whole-record write that leaves one out keeps its stored value. */
export const LATER_FIELDS: Partial<Record<Entity, string[]>> = { load: ['ticket'] };

const byEntity = <T>(make: (entity: Entity) => T): Record<Entity, T> =>
  Object.fromEntries(ENTITIES.map((entity) => [entity, make(entity)])) as Record<Entity, T>;

export const PAYLOAD_FIELDS = byEntity((entity) => Object.keys(payloadSchemas[entity].shape));

/** The fields that an edit can change. Those of one group always change together. */
export const FIELD_GROUPS = byEntity((entity): string[][] => [
  ...new Set(
    PAYLOAD_FIELDS[entity]
      .filter((field) => !FIXED_FIELDS.includes(field))
      .map((field) => PAIRS.find((pair) => pair.includes(field)) ?? [field]),
  ),
]);

export const shareField = (a: readonly string[], b: readonly string[]): boolean =>
  a.some((field) => b.includes(field));

export const valuesOf = (record: Values, fields: readonly string[]): Values =>
  Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));

/** A field that is newer than a stored record is absent from it, and that means null. */
export const agreeOn = (fields: readonly string[], a: Values, b: Values): boolean =>
  fields.every((field) => (a[field] ?? null) === (b[field] ?? null));

export const differingGroups = (entity: Entity, a: Values, b: Values): string[][] =>
  FIELD_GROUPS[entity].filter((group) => !agreeOn(group, a, b));

export const toPayload = <E extends Entity>(entity: E, record: Values): Payloads[E] =>
  valuesOf(record, PAYLOAD_FIELDS[entity]) as Payloads[E];

export const isDeleted = (record: Values): boolean => record.deleted === true;

/** Whether two versions say the same, whatever their stamps. Deleted ones always do. */
export function sameContent(entity: Entity, a: Values, b: Values): boolean {
  if (isDeleted(a) && isDeleted(b)) return true;
  return PAYLOAD_FIELDS[entity].every(
    (field) => field === 'updatedAt' || (a[field] ?? null) === (b[field] ?? null),
  );
}

/** Whether a version that was put together from two edits has times that cannot be. */
export function hasImpossibleTimes(entity: Entity, record: Values): boolean {
  if (entity !== 'shift') return false;
  const { startAt, endAt, breakMinutes } = record as Shift;
  return endAt !== null && shiftTimesProblem({ startAt, endAt, breakMinutes }) !== null;
}

/** Never at or before the version it replaces, so that a slow clock cannot lose an edit. */
export function nextStamp(now: number, previous: string | undefined): string {
  return toInstant(previous === undefined ? now : Math.max(now, Date.parse(previous) + 1));
}
