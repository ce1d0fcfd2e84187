import { z } from 'zod';
import { MAX_RANGE_YEARS, TEXT_LIMITS } from '../limits';
import { pageQuerySchema, searchPageEnd } from './paging';
import { pointSchema, recordSchemas } from './records';
import { daySchema, directionSchema, idSchema, LANGUAGES, textSchema, unitSchema } from './values';

export const GROUPINGS = ['site', 'person', 'vehicle', 'material', 'day'] as const;
export const PERIODS = ['day', 'week', 'range'] as const;
export const SHIFT_MARKS = ['open', 'overlapping'] as const;
/** As a `vehicleId` filter, finds the shifts that have no vehicle. */
export const NO_VEHICLE = 'none';
export const SUMMARY_MODES = ['hours', 'contract'] as const;
export type Grouping = (typeof GROUPINGS)[number];
export type Period = (typeof PERIODS)[number];
export type SummaryMode = (typeof SUMMARY_MODES)[number];

export type RangeProblem = 'range_reversed' | 'range_too_long';

export function rangeProblem(from: string, to: string): RangeProblem | null {
  if (to < from) return 'range_reversed';
  const limit = `${Number(from.slice(0, 4)) + MAX_RANGE_YEARS}${from.slice(4)}`;
  return to > limit ? 'range_too_long' : null;
}

const RANGE_MESSAGES: Record<RangeProblem, string> = {
  range_reversed: 'must not be before from',
  range_too_long: `must be at most ${MAX_RANGE_YEARS} years after from`,
};

function checkRange({ from, to }: { from?: string; to?: string }, context: z.RefinementCtx): void {
  const problem = from && to ? rangeProblem(from, to) : null;
  if (problem) context.addIssue({ code: 'custom', path: ['to'], message: RANGE_MESSAGES[problem] });
}

const output = { format: z.enum(['json', 'csv']).default('json'), lang: z.enum(LANGUAGES).default('en') };

export const reportFiltersSchema = z.object({
  from: daySchema.optional(),
  to: daySchema.optional(),
  siteId: idSchema.optional(),
  userId: idSchema.optional(),
  customer: textSchema(1, TEXT_LIMITS.customerName).optional(),
});

export const shiftFiltersSchema = reportFiltersSchema.extend({
  vehicleId: z
    .union([idSchema, z.literal(NO_VEHICLE)], { error: `must be a UUID or ${NO_VEHICLE}` })
    .optional(),
  mark: z.enum(SHIFT_MARKS).optional(),
});

export const loadFiltersSchema = reportFiltersSchema.extend({
  vehicleId: idSchema.optional(),
  materialId: idSchema.optional(),
  otherSiteId: idSchema.optional(),
  shiftId: idSchema.optional(),
  direction: directionSchema.optional(),
  unit: unitSchema.optional(),
  text: textSchema(0, TEXT_LIMITS.note).optional(),
});

// Strict, because a filter that was silently ignored would give a wrong total.
export const shiftsQuerySchema = pageQuerySchema
  .extend({ ...shiftFiltersSchema.shape, ...output })
  .strict()
  .superRefine(checkRange);

export const loadsQuerySchema = pageQuerySchema
  .extend({
    ...loadFiltersSchema.shape,
    groupBy: z.enum(GROUPINGS).optional(),
    totals: z.literal('1', { error: 'must be 1, or be left out' }).optional(),
    ...output,
  })
  .strict()
  .refine(({ totals, groupBy }) => !totals || groupBy, { path: ['totals'], error: 'needs groupBy' })
  .superRefine(checkRange);

export const summaryQuerySchema = z
  .strictObject({
    ...reportFiltersSchema.shape,
    from: daySchema,
    to: daySchema,
    period: z.enum(PERIODS).default('day'),
    mode: z.enum(SUMMARY_MODES).default('hours'),
    ...output,
  })
  .superRefine(checkRange);

export type ShiftFilters = z.output<typeof shiftFiltersSchema>;
export type LoadFilters = z.output<typeof loadFiltersSchema>;
export type ShiftsQuery = z.input<typeof shiftsQuerySchema>;
export type LoadsQuery = z.input<typeof loadsQuerySchema>;
export type SummaryQuery = z.input<typeof summaryQuerySchema>;

export const totalSchema = z.object({ unit: unitSchema, quantity: z.number(), count: z.int() });
export const loadGroupSchema = z.object({ key: z.string(), label: z.string(), totals: z.array(totalSchema) });

export const loadsPageSchema = z.object({
  loads: z.array(recordSchemas.load),
  totals: z.array(totalSchema),
  groups: z.array(loadGroupSchema),
  ...searchPageEnd,
});

export const shiftRowSchema = recordSchemas.shift.extend({
  overlapping: z.boolean(),
});
const time = { hours: z.number(), minutes: z.int() };
export const shiftsPageSchema = z.object({
  shifts: z.array(shiftRowSchema),
  totals: z.object({ ...time, count: z.int() }),
  ...searchPageEnd,
});

export const loadReplySchema = z.object({ load: recordSchemas.load });
export const shiftReplySchema = z.object({ shift: recordSchemas.shift });

const worked = {
  period: z.string(),
  /** The days of the period that lie in the range. */
  from: daySchema,
  to: daySchema,
  /** The name of the person or site, with what tells it from a namesake. */
  label: z.string(),
  ...time,
};
export const hoursRowSchema = z.object({ ...worked, userId: idSchema, displayName: z.string() });
export const contractRowSchema = z.object({
  ...worked,
  siteId: idSchema,
  siteName: z.string(),
  customerName: z.string().nullable(),
  totals: z.array(totalSchema),
  vehicles: z.array(
    z.object({ vehicleId: idSchema.nullable(), registration: z.string().nullable(), ...time }),
  ),
  materials: z.array(
    totalSchema.extend({ materialId: idSchema, materialName: z.string(), direction: directionSchema }),
  ),
});
export const summarySchema = z.object({
  rows: z.array(z.union([hoursRowSchema, contractRowSchema])),
  openShifts: z.int(),
  overlappingShifts: z.int(),
});

export const pointTimesSchema = z.object({ times: z.array(z.string()) });

export const routeSchema = z.object({
  points: z.array(pointSchema.extend({ userId: idSchema, accuracyM: z.number() })),
  distanceM: z.number(),
  minutesOnSite: z.int(),
});

export type Total = z.output<typeof totalSchema>;
export type LoadGroup = z.output<typeof loadGroupSchema>;
export type LoadsPage = z.output<typeof loadsPageSchema>;
export type ShiftRow = z.output<typeof shiftRowSchema>;
export type ShiftsPage = z.output<typeof shiftsPageSchema>;
export type HoursRow = z.output<typeof hoursRowSchema>;
export type ContractRow = z.output<typeof contractRowSchema>;
export type Summary = z.output<typeof summarySchema>;
export type ShiftRoute = z.output<typeof routeSchema>;
