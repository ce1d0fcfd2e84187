import { DAY_MS, HOUR_MS } from '@earthworks/shared';
import fc from 'fast-check';
import { FAULTS } from '../support/faults';

const SEATS = [
  'driver 1',
  'driver 1, second tab',
  'driver 1, other phone',
  'driver 2',
  'foreman 1',
  'foreman 2',
  'driver 1, on release 0.1.0',
] as const;

// Few targets, so that devices often meet on one record.
const pick = fc.constantFrom(0, 0, 0, 1, 2);
const step = (weight: number, kind: string, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true }),
});

/** Someone does a few things in a row, then someone else does. */
function turnsOf(kinds, maxLength: number) {
  const turn = fc.tuple(
    fc.nat(SEATS.length - 1),
    fc.array(fc.oneof(...kinds), { minLength: 1, maxLength: 8 }),
  );
  return fc
    .array(turn, { maxLength, size: 'max' })
    .map((turns) => turns.flatMap(([seat, steps]) => steps.map((step) => ({ ...step, seat }))));
}

const userSteps = [
  step(4, 'checkIn'),
  step(6, 'addLoad', { pick }),
  step(14, 'editLoad', { pick, fields: fc.subarray(['quantity', 'note', 'ticket'], { minLength: 1 }) }),
  step(4, 'editShift', { pick, fields: fc.subarray(['startAt', 'breakMinutes', 'endAt'], { minLength: 1 }) }),
  step(4, 'checkOut', { pick, end: fc.constantFrom('usual', 'usual', 'suggested', 'early', 'too late') }),
  step(2, 'editSite', { fields: fc.subarray(['name', 'customerName'], { minLength: 1 }) }),
  step(1, 'deleteLoad', { pick }),
  step(1, 'deleteShift', { pick }),
  step(1, 'addSite'),
  step(2, 'discard', { pick }),
];

const fault = fc.constantFrom('none', 'none', 'none', ...Array(5).fill('delayed'), ...Object.keys(FAULTS));
const cleanSync = { faults: fc.constant([]), meanwhile: fc.constant([]), during: fc.constant(0) };

const steps = [
  ...userSteps,
  step(8, 'sync', cleanSync),
  step(12, 'sync', {
    /** What happens to each request in turn. */
    faults: fc.array(fault, { maxLength: 4 }),
    /** What people do while the reply to request number `during` is on its way. */
    meanwhile: turnsOf([...userSteps, step(16, 'sync', cleanSync)], 2),
    during: fc.nat(2),
  }),
  step(2, 'deliverDelayed', { pick }),
  step(4, 'crashSoon', { afterWrites: fc.integer({ min: 1, max: 4 }) }),
  step(1, 'restart'),
  step(1, 'fillDisk'),
  step(2, 'freeDisk'),
  step(2, 'failWrites', { count: fc.integer({ min: 1, max: 3 }) }),
  step(3, 'upgrade'),
  step(3, 'setClock', { skewMs: fc.constantFrom(0, -10 * DAY_MS, -HOUR_MS, HOUR_MS, HOUR_MS, 3 * DAY_MS) }),
];

export const histories = turnsOf(steps, 16);
export const historiesWithRestores = turnsOf([...steps, step(2, 'backUp'), step(2, 'restore')], 16);
