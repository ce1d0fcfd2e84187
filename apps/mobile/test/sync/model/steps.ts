import { DAY_MS, HOUR_MS } from '@earthworks/shared';
import fc from 'fast-check';
import { FAULTS } from '../support/faults';

export const SEATS = [
  'driver 1',
  'driver 1, second tab',
  'driver 1, other phone',
  'driver 2',
  'foreman',
] as const;

const seat = fc.nat(SEATS.length - 1);
// Few targets, so that devices often meet on one record.
const pick = fc.nat(2);
const step = (weight: number, kind: string, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), seat, ...fields }, { noNullPrototype: true }),
});

const userSteps = [
  step(4, 'checkIn'),
  step(6, 'addLoad', { pick }),
  step(8, 'editLoad', { pick }),
  step(2, 'editShift', { pick }),
  step(3, 'checkOut', { pick, isTooLong: fc.constantFrom(false, false, false, true) }),
  step(1, 'deleteLoad', { pick }),
  step(1, 'deleteShift', { pick }),
  step(1, 'addSite'),
  step(2, 'discard', { pick }),
];

const fault = fc.constantFrom('none', 'none', 'none', 'delayed', 'delayed', ...Object.keys(FAULTS));
const cleanSync = { faults: fc.constant([]), meanwhile: fc.constant([]), during: fc.constant(0) };

const steps = [
  ...userSteps,
  step(8, 'sync', cleanSync),
  step(12, 'sync', {
    /** What happens to each request in turn. */
    faults: fc.array(fault, { maxLength: 4 }),
    /** What people do while the reply to request number `during` is on its way. */
    meanwhile: fc.array(fc.oneof(...userSteps, step(12, 'sync', cleanSync)), { maxLength: 4, size: 'max' }),
    during: fc.nat(2),
  }),
  step(3, 'deliverDelayed', { pick }),
  step(4, 'crashSoon', { afterWrites: fc.integer({ min: 1, max: 4 }) }),
  step(1, 'restart'),
  step(1, 'fillDisk'),
  step(2, 'freeDisk'),
  step(3, 'setClock', { skewMs: fc.constantFrom(0, -10 * DAY_MS, -HOUR_MS, HOUR_MS, HOUR_MS, 3 * DAY_MS) }),
];

const historyOf = (kinds) => fc.array(fc.oneof(...kinds), { minLength: 1, maxLength: 80, size: 'max' });

export const histories = historyOf(steps);
export const historiesWithRestores = historyOf([...steps, step(2, 'backUp'), step(2, 'restore')]);
