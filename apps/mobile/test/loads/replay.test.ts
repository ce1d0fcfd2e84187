import { dayOf } from '@earthworks/shared';
import { publicData } from '@earthworks/shared/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Cab, CLAY, ROCK } from './cab';

const tally = (taps) => taps.reduce((counts, each) => ({ ...counts, [each]: (counts[each] ?? 0) + 1 }), {});

const trips = publicData('truck-loads.csv');

test.skipIf(!trips)('real trucks’ loads take one tap, but for each truck’s first', () => {
  const cabs = new Map();
  const taps = [...trips]
    .sort((a, b) => a.at.localeCompare(b.at))
    .map(({ vehicle, at, plant, volume_m3: volume }) => {
      const cab = cabs.get(vehicle) ?? cabs.set(vehicle, new Cab()).get(vehicle);
      const day = dayOf(at, 'Africa/Kampala');
      if (cab.shift?.day !== day) cab.checkIn({ vehicleId: vehicle, day });
      const load = { ...CLAY, otherSiteId: plant, quantity: Number(volume) };
      const needed = cab.tapsFor(load);
      cab.log(load);
      return needed;
    });
  expect(tally(taps)).toEqual({ 1: 5618, form: 35 });
});

/** Forty weights between 16 and 21 t, in the 20 kg steps of a weighbridge. */
const WEIGHTS = fc
  .sample(fc.noBias(fc.integer({ min: 800, max: 1050 })), { seed: 11, numRuns: 40 })
  .map((steps) => steps / 50);

test.each([
  ['without tickets', false, { 1: 19, 2: 39, form: 2 }],
  ['with tickets', true, { 1: 19, 3: 39, form: 2 }],
])('a weighbridge day %s offers no stale weight after three different ones', (_, hasTickets, expected) => {
  const cab = new Cab().checkIn();
  const seen = new Set();
  const taps = [];
  for (const [index, quantity] of WEIGHTS.entries()) {
    const rock = { ...ROCK, otherSiteId: 'quarry', quantity, ticket: hasTickets ? `T-${index}` : null };
    for (const load of index % 2 ? [rock, CLAY] : [rock]) {
      taps.push(cab.tapsFor(load));
      cab.log(load);
    }
    if (seen.add(quantity).size >= 3)
      expect(cab.tiles.filter((tile) => tile.materialId === 'rock')).toMatchObject([{ quantity: null }]);
  }
  expect(tally(taps)).toEqual(expected);
});
