import { expect, test } from 'vitest';
import { totalsByMaterial, totalsByUnit } from '../src';
import { publicData } from './support';

test('ten loads of 0.1 total exactly 1', () => {
  expect(totalsByUnit(Array(10).fill({ unit: 't', quantity: 0.1 }))).toEqual([
    { unit: 't', quantity: 1, count: 10 },
  ]);
});

test('units are never added together, and totals add up as their loads would', () => {
  const amounts = [
    { unit: 'm3', quantity: 12 },
    { unit: 't', quantity: 18.5 },
    { unit: 't', quantity: 37, count: 2 },
  ];
  expect(totalsByUnit(amounts)).toEqual([
    { unit: 't', quantity: 55.5, count: 3 },
    { unit: 'm3', quantity: 12, count: 1 },
  ]);
});

test('a material’s total is split by direction and unit', () => {
  const rock = { materialId: 'rock', direction: 'in', unit: 't', quantity: 18.5 };
  const others = [{ direction: 'out' }, { unit: 'm3' }, { materialId: 'clay' }].map((change) => ({
    ...rock,
    ...change,
  }));
  expect(totalsByMaterial([rock, ...others, rock])).toEqual([
    { ...rock, quantity: 37, count: 2 },
    ...others.map((load) => ({ ...load, count: 1 })),
  ]);
});

const trips = publicData('truck-loads.csv');
test.skipIf(!trips)('5,653 real loads total 28,775.2 m³', () => {
  const loads = trips.map((trip) => ({ unit: 'm3', quantity: Number(trip.volume_m3) }));
  expect(totalsByUnit(loads)).toEqual([{ unit: 'm3', quantity: 28_775.2, count: 5653 }]);
});
