import {
  directionSchema,
  isTooFarAhead,
  loadSchema,
  parseQuantity,
  unitSchema,
  type Load,
  type QuantityProblem,
  type Shift,
} from '@earthworks/shared';
import { z } from 'zod';
import type { Format } from '@/i18n/format';
import type { Combination } from './recent-loads';

/** A load as it stands in the form. */
export const loadDraftSchema = z.object({
  vehicleId: z.string().nullable(),
  materialId: z.string().nullable(),
  quantity: z.string(),
  unit: unitSchema,
  direction: directionSchema,
  otherSiteId: z.string().nullable(),
  note: z.string(),
  /** Null means the moment of saving. */
  at: z.string().nullable(),
});
export type LoadDraft = z.output<typeof loadDraftSchema>;

export interface DraftProblems {
  vehicle?: true;
  material?: true;
  quantity?: QuantityProblem;
  note?: true;
  at?: true;
}

export type LoadValues = Combination & Pick<Load, 'note'>;

export function draftOf(load: Load, format: Format): LoadDraft {
  return loadDraftSchema.parse({ ...load, quantity: format.typed(load.quantity) });
}

/** An earlier shift's vehicle and note do not carry over, nor a trip from this site to itself. */
export function repeatOf(load: Load, shift: Shift, format: Format): LoadDraft {
  const otherSiteId = load.otherSiteId === shift.siteId ? null : load.otherSiteId;
  const fromEarlierShift = load.shiftId !== shift.id && { vehicleId: null, note: '' };
  return { ...draftOf(load, format), otherSiteId, at: null, ...fromEarlierShift };
}

export function checkDraft(
  draft: LoadDraft,
  now: number,
): { values: LoadValues | null; problems: DraftProblems } {
  const { vehicleId, materialId, unit, direction, otherSiteId } = draft;
  const parsed = parseQuantity(draft.quantity, unit);
  const note = loadSchema.shape.note.safeParse(draft.note);
  const problems: DraftProblems = {
    ...(vehicleId === null && { vehicle: true }),
    ...(materialId === null && { material: true }),
    ...('problem' in parsed && { quantity: parsed.problem }),
    ...(!note.success && { note: true }),
    ...(draft.at !== null && isTooFarAhead(draft.at, now) && { at: true }),
  };
  if (!vehicleId || !materialId || 'problem' in parsed || !note.success || problems.at)
    return { values: null, problems };
  return {
    values: { vehicleId, materialId, ...parsed, unit, direction, otherSiteId, note: note.data },
    problems,
  };
}
