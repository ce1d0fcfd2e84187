import { z } from 'zod';
import { MAX_QUANTITY } from '../limits';
import { hasAtMostThreeDecimals } from '../quantity';
import { isTimeZone, properlyCased } from '../time/zone';

export const UNITS = ['t', 'm3', 'pcs'] as const;
export const DIRECTIONS = ['in', 'out'] as const;
export const ROLES = ['worker', 'foreman', 'admin'] as const;
export const TRACKING_POLICIES = ['off', 'optional', 'required'] as const;
export const VEHICLE_TYPES = ['truck', 'excavator', 'loader', 'other'] as const;
export const LANGUAGES = ['en', 'fi'] as const;

export type Unit = (typeof UNITS)[number];
export type Direction = (typeof DIRECTIONS)[number];
export type Role = (typeof ROLES)[number];
export type TrackingPolicy = (typeof TRACKING_POLICIES)[number];
export type VehicleType = (typeof VEHICLE_TYPES)[number];
export type Language = (typeof LANGUAGES)[number];

// PostgreSQL cannot store NUL or half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
const isStorable = (value: string): boolean => !UNSTORABLE.test(value);

export function textSchema(min: number, max: number): z.ZodString {
  const error =
    min > 0 ? `must be text of ${min} to ${max} characters` : `must be text of at most ${max} characters`;
  return z
    .string({ error })
    .trim()
    .normalize('NFC')
    .min(min, { error })
    .max(max, { error })
    .refine(isStorable, { error: 'holds a character that cannot be stored' });
}

/** Drops the fields that stand for "not given": null in a body, or blank in a query. */
export function without(absent: null | '', fields: unknown): unknown {
  if (typeof fields !== 'object' || fields === null || Array.isArray(fields)) return fields;
  // A loop, since this runs twice for every write of a sync.
  const given: Record<string, unknown> = {};
  for (const key in fields) {
    const value = (fields as Record<string, unknown>)[key];
    if (value !== absent && key !== '__proto__') given[key] = value;
  }
  return given;
}

/** Absent and null mean the same; both parse to null. */
export function optional<T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> {
  return schema.nullable().default(null);
}

export function optionalTextSchema(max: number): z.ZodDefault<z.ZodNullable<z.ZodString>> {
  return optional(textSchema(0, max)).overwrite((value) => value || null);
}

export const idSchema = z.guid({ error: 'must be a UUID' }).toLowerCase();

const inSupportedYears = (value: string): boolean => value >= '1970' && value < '2200';
const YEARS_ERROR = { error: 'must lie between the years 1970 and 2199' };
const isCanonicalInstant = (value: string): boolean => value.length === 24 && value.endsWith('Z');

/** ISO 8601 also allows a time without seconds, and an offset such as +02 or +0200. */
const spelledOut = (value: string): string =>
  isCanonicalInstant(value)
    ? value
    : value
        .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
        .replace(/(T.*[+-]\d\d)(\d\d)?$/, (_, start: string, minutes = '00') => `${start}:${minutes}`);

const INSTANT_ERROR = 'must be an ISO 8601 instant, such as 2026-03-16T08:38:00Z';

/** Parses to UTC with milliseconds, so that instants compare correctly as strings. */
export const instantSchema = z
  .string({ error: INSTANT_ERROR })
  .max(40, { abort: true, error: INSTANT_ERROR })
  .overwrite(spelledOut)
  .check(z.iso.datetime({ offset: true, abort: true, error: INSTANT_ERROR }))
  .overwrite((value) => (isCanonicalInstant(value) ? value : new Date(value).toISOString()))
  .refine(inSupportedYears, YEARS_ERROR);

export const daySchema = z.iso
  .date({ abort: true, error: 'must be a date, such as 2026-03-16' })
  .refine(inSupportedYears, YEARS_ERROR);

const QUANTITY_ERROR = {
  error: `must be a number above 0 and at most ${MAX_QUANTITY}, with up to three decimals`,
};
export const quantitySchema = z
  .number(QUANTITY_ERROR)
  .positive(QUANTITY_ERROR)
  .max(MAX_QUANTITY, QUANTITY_ERROR)
  .refine(hasAtMostThreeDecimals, QUANTITY_ERROR);

export { emailSchema } from './email';

export const timeZoneSchema = z
  .string()
  .trim()
  .max(64, { abort: true })
  .refine(isTimeZone, { abort: true, error: 'must be an IANA time zone, such as Europe/Helsinki' })
  .overwrite(properlyCased);

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const unitSchema = z.enum(UNITS);
export const directionSchema = z.enum(DIRECTIONS);
export const roleSchema = z.enum(ROLES);
