import {
  directionSchema,
  isTooFarAhead,
  loadSchema,
  parseQuantity,
  unitSchema,
  type Load,
  type Material,
  type QuantityRefusal,
  type RegisterEntity,
  type Shift,
} from '@earthworks/shared';
import { z } from 'zod';
import type { Format } from '@/i18n/format';
import { hasOwnVehicle, type Haul, type Registers } from './hauls';

/** A load as it stands in the form. */
export const loadDraftSchema = z.object({
  siteId: z.string().nullable(),
  vehicleId: z.string().nullable(),
  materialId: z.string().nullable(),
  quantity: z.string(),
  unit: unitSchema,
  direction: directionSchema,
  otherSiteId: z.string().nullable(),
  ticket: z.string(),
  note: z.string(),
  /** Null means the moment of saving. */
  at: z.string().nullable(),
});
export type LoadDraft = z.output<typeof loadDraftSchema>;

export const BLANK_FIELDS = {
  materialId: null,
  quantity: '',
  otherSiteId: null,
  ticket: '',
  note: '',
} as const;

export interface DraftProblems {
  site?: true;
  vehicle?: true;
  material?: true;
  otherSite?: 'archived' | 'same';
  quantity?: QuantityRefusal;
  ticket?: true;
  note?: true;
  at?: true;
}

export type LoadValues = Haul & Pick<Load, 'quantity' | 'ticket' | 'note'>;

/** Whether a form may use this item. */
export type MayPick = (entity: RegisterEntity, id: string) => boolean;

const isTypedAs = (quantity: number, typed: string): boolean => typed.replace(',', '.') === String(quantity);

export const draftOf = (load: Load, format: Format): LoadDraft =>
  loadDraftSchema.parse({ ...load, quantity: format.typed(load.quantity), ticket: load.ticket ?? '' });

/**
 * What repeating `load`, which was made on `madeOn`, enters on `shift`. A null site or vehicle follows
 * the shift. Another shift's site and note do not carry over, nor a trip from this site to itself.
 */
export function repeatOf(load: Load, madeOn: Shift | undefined, shift: Shift, format: Format): LoadDraft {
  const isSameShift = load.shiftId === shift.id;
  const siteId = isSameShift && load.siteId !== shift.siteId ? load.siteId : null;
  return {
    ...draftOf(load, format),
    siteId,
    vehicleId: hasOwnVehicle(load, madeOn) ? load.vehicleId : null,
    otherSiteId: load.otherSiteId === (siteId ?? shift.siteId) ? null : load.otherSiteId,
    ticket: '',
    note: isSameShift ? load.note : '',
    at: null,
  };
}

/** What choosing a material on a new load enters: the unit, direction and other end of its `last` load. */
export function withMaterial(
  material: Pick<Material, 'id' | 'defaultUnit'>,
  last: Load | undefined,
  siteId: string | null,
  sites: Registers['sites'],
): Partial<LoadDraft> {
  if (!last) return { materialId: material.id, unit: material.defaultUnit };
  const { unit, direction, otherSiteId } = last;
  const isUsable =
    otherSiteId !== null && otherSiteId !== siteId && sites.get(otherSiteId)?.status === 'active';
  return { materialId: material.id, unit, direction, otherSiteId: isUsable ? otherSiteId : null };
}

/** Whether the form's quantity is one of its material's `earlier` ones, and so says nothing of another material. */
export function isCarriedOver({ materialId, quantity }: LoadDraft, earlier: readonly Load[]): boolean {
  return earlier.some((load) => load.materialId === materialId && isTypedAs(load.quantity, quantity));
}

interface CheckContext {
  now: number;
  mayPick: MayPick;
  /** The load being corrected. What it already holds is not judged again. */
  edited?: Load;
}

function otherSiteProblem(
  { siteId, otherSiteId }: LoadDraft,
  { mayPick, edited }: CheckContext,
): DraftProblems['otherSite'] {
  if (otherSiteId === null || (siteId === edited?.siteId && otherSiteId === edited.otherSiteId))
    return undefined;
  if (otherSiteId === siteId) return 'same';
  return mayPick('site', otherSiteId) ? undefined : 'archived';
}

export function checkDraft(
  draft: LoadDraft,
  context: CheckContext,
): { values: LoadValues | null; problems: DraftProblems } {
  const { now, mayPick, edited } = context;
  const { unit, direction, otherSiteId } = draft;
  const picked = (entity: RegisterEntity): string | null => {
    const id = draft[`${entity}Id`];
    return id !== null && mayPick(entity, id) ? id : null;
  };
  const [siteId, vehicleId, materialId] = [picked('site'), picked('vehicle'), picked('material')];
  const isAsStored = unit === edited?.unit && isTypedAs(edited.quantity, draft.quantity);
  const amount = isAsStored ? { quantity: edited.quantity } : parseQuantity(draft.quantity, unit);
  const ticket = loadSchema.shape.ticket.safeParse(draft.ticket);
  const note = loadSchema.shape.note.safeParse(draft.note);
  const otherSite = otherSiteProblem(draft, context);

  const problems: DraftProblems = {
    ...(!siteId && { site: true }),
    ...(!vehicleId && { vehicle: true }),
    ...(!materialId && { material: true }),
    ...(otherSite && { otherSite }),
    ...('problem' in amount && { quantity: amount }),
    ...(!ticket.success && { ticket: true }),
    ...(!note.success && { note: true }),
    ...(draft.at !== null && isTooFarAhead(draft.at, now) && { at: true }),
  };
  const isWhole = siteId && vehicleId && materialId && 'quantity' in amount && ticket.success && note.success;
  if (!isWhole || otherSite || problems.at) return { values: null, problems };
  const haul = { siteId, vehicleId, materialId, unit, direction, otherSiteId };
  return { values: { ...haul, ...amount, ticket: ticket.data, note: note.data }, problems };
}

/** The fields of `saved` that the user entered. A quantity and its unit go together. */
export function enteredFields<T extends Partial<Load>>(saved: T, entered: Partial<LoadDraft>): Partial<T> {
  const fields = new Set(Object.keys(entered));
  if (fields.has('quantity') || fields.has('unit')) fields.add('quantity').add('unit');
  return Object.fromEntries(Object.entries(saved).filter(([field]) => fields.has(field))) as Partial<T>;
}
