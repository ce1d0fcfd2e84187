import { addMinutes, floorToMinute } from '@earthworks/shared';

let serial = 0;
const run = Math.random().toString(16).slice(2, 10).padEnd(8, '0');

/** Rises with each call, so that a replayed history sorts its records the same way. */
export const nextId = () => `${run}-0000-4000-8000-${String(++serial).padStart(12, '0')}`;

export const siteDraft = (name = 'North Road Culvert') =>
  ({
    id: nextId(),
    name,
    customerName: null,
    address: null,
    lat: null,
    lon: null,
    status: 'active',
  }) as const;

export const vehicleDraft = () =>
  ({ id: nextId(), registration: 'ABC-123', label: null, type: 'truck', status: 'active' }) as const;

export const materialDraft = () =>
  ({ id: nextId(), name: 'Crushed rock 0–32', defaultUnit: 't', status: 'active' }) as const;

export interface RegisterIds {
  siteId: string;
  vehicleId: string;
  materialId: string;
}

export const shiftDraft = ({ siteId, vehicleId }: RegisterIds, userId: string, now: number) => ({
  id: nextId(),
  userId,
  siteId,
  vehicleId,
  startAt: floorToMinute(now),
  endAt: null,
  breakMinutes: 0,
  state: 'open' as const,
  tracking: false,
  deleted: false,
});

export const checkedOut = <T extends { startAt: string }>(shift: T, minutes = 480) => ({
  ...shift,
  state: 'closed' as const,
  endAt: addMinutes(shift.startAt, minutes),
});

export const loadDraft = (registers: RegisterIds, shift: { id: string; userId: string }, now: number) => ({
  id: nextId(),
  ...registers,
  shiftId: shift.id,
  userId: shift.userId,
  quantity: 18.5,
  unit: 't' as const,
  direction: 'in' as const,
  otherSiteId: null,
  note: '',
  ticket: null,
  at: new Date(now).toISOString(),
  deleted: false,
});

export const pointAt = (shiftId: string, now: number) => ({
  id: crypto.randomUUID(),
  shiftId,
  lat: 60.17,
  lon: 24.94,
  accuracyM: 8,
  at: new Date(now).toISOString(),
});

export const writeOf = (entity, draft, now: number) => ({
  id: nextId(),
  entity,
  payload: { ...draft, updatedAt: new Date(now).toISOString() },
});
