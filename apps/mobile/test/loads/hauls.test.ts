import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { tileKey } from '@/features/loads/hauls';
import { Cab, CLAY, ROCK, weighing } from './cab';

const shown = (cab, field) => cab.places.map((tile) => tile?.[field]);

describe('a haul', () => {
  test('that is weighed has one tile and no old weight, and leaves the clay its one tap', () => {
    const cab = new Cab().checkIn();
    for (const rock of weighing(18.42, 19.06, 17.88, 18.95)) cab.log(rock, CLAY);
    expect(cab.places).toMatchObject([{ ...ROCK, quantity: null }, CLAY]);
    expect([cab.tapsFor({ quantity: 18.95 }), cab.tapsFor(CLAY)]).toEqual([2, 1]);
  });

  test.each([
    [[12, 12, 12], [12]],
    [
      [12, 10, 12],
      [12, 10],
    ],
    [[9, 8, 12, 12, 12], [null]],
    [
      [9, 8, 12, 12, 12, 12],
      [12, 8],
    ],
  ])('loaded as %j offers %j', (quantities, offered) => {
    const cab = new Cab().checkIn().log(...weighing(...quantities));
    expect(cab.tiles.map(({ quantity }) => quantity)).toEqual(offered);
  });

  test('is weighed while its last load had a ticket', () => {
    const cab = new Cab().checkIn().log({ quantity: 12, ticket: 'T-1' });
    expect(shown(cab, 'quantity')).toEqual([null]);
    expect(shown(cab.log({ quantity: 12 }), 'quantity')).toEqual([12]);
  });

  test.each([
    { siteId: 'south' },
    { materialId: 'sand' },
    { direction: 'in' },
    { otherSiteId: 'tip' },
    { unit: 't' },
    { vehicleId: 'XYZ-789' },
  ])('differs from one with %j', (difference) => {
    const cab = new Cab().checkIn().log(CLAY, { ...CLAY, ...difference });
    expect(cab.places).toMatchObject([CLAY, difference]);
  });

  test.each(['north', 'tip', 'clay', 'ABC-123'])('has no tile once %s is archived', (id) => {
    const cab = new Cab().checkIn().log({ ...CLAY, otherSiteId: 'tip' });
    cab.archived.add(id);
    expect(cab.redraw().tiles).toEqual([]);
  });
});

describe('a tile’s vehicle', () => {
  test('is today’s, for a load made with its shift’s', () => {
    const cab = new Cab().checkIn().log(CLAY).checkIn({ vehicleId: 'XYZ-789' });
    expect(shown(cab, 'vehicleId')).toEqual(['XYZ-789']);
    expect(cab.log(CLAY).tiles).toHaveLength(1);
  });

  test('stays the counted truck, whichever machine the operator is on', () => {
    const cab = new Cab().checkIn({ vehicleId: 'digger' }).log({ ...CLAY, vehicleId: 'T1' });
    expect(shown(cab.checkIn({ vehicleId: 'loader' }), 'vehicleId')).toEqual(['T1']);
  });

  test('is the last one used, on a shift with none', () => {
    const cab = new Cab().checkIn().log(CLAY).checkIn({ vehicleId: 'XYZ-789' }).log({ quantity: 20 });
    expect(shown(cab.checkIn({ vehicleId: null }), 'vehicleId')).toEqual(['XYZ-789', 'XYZ-789']);
  });
});

describe('Today’s tiles', () => {
  const of = (materialId) => ({ ...CLAY, materialId });

  test('are this stretch’s hauls, and then earlier ones at this site', () => {
    const cab = new Cab().checkIn().log(of('earlier here'));
    cab.checkIn({ siteId: 'far' }).log(of('earlier elsewhere'));
    cab.checkIn({ siteId: 'south' }).log(of('before the switch')).switchTo({}).log(of('now'));
    expect(cab.tiles.map((tile) => tile.materialId)).toEqual(['now', 'before the switch', 'earlier here']);
  });

  test('keep four trucks in place and the fifth one tap away, round after round', () => {
    const trucks = ['T1', 'T2', 'T3', 'T4', 'T5'].map((vehicleId) => ({ ...CLAY, vehicleId }));
    const cab = new Cab().checkIn({ vehicleId: 'digger' }).log(...trucks);
    for (const truck of [...trucks, ...trucks]) {
      expect(cab.tapsFor(truck)).toBe(truck.vehicleId === 'T5' ? 2 : 1);
      expect(shown(cab.log(truck), 'vehicleId')).toEqual(['T1', 'T2', 'T3', 'T4']);
    }
  });

  test('give a new haul the place of one that has ended', () => {
    const cab = new Cab().checkIn();
    for (const material of 'abcd') cab.log(...Array(3).fill(of(material)));
    expect(shown(cab.log(of('e')), 'materialId')).toEqual(['e', 'b', 'c', 'd']);
  });

  test('never move when one is tapped, whatever was logged before', () => {
    const load = fc.record({
      materialId: fc.constantFrom(...'abcdef'),
      quantity: fc.constantFrom(10, 12, 14),
    });
    const loads = fc.array(load, { maxLength: 25 });
    fc.assert(
      fc.property(loads, loads, fc.array(fc.nat(3), { minLength: 10 }), (yesterday, today, taps) => {
        const cab = new Cab().checkIn().log(...yesterday);
        cab.checkIn().log(...today);
        for (const place of taps) {
          const before = cab.places.map((tile) => tile && tileKey(tile));
          if (!cab.places[place]?.quantity) continue;
          const after = cab.log(cab.places[place]).places.map((tile) => tile && tileKey(tile));
          expect(after[place]).toBe(before[place]);
          for (const key of after)
            if (key && before.includes(key)) expect(after.indexOf(key)).toBe(before.indexOf(key));
        }
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('look at no more than the latest loads of a long history', () => {
    const cab = new Cab().checkIn();
    const unread = {
      get shiftId() {
        throw new Error('An old load was read.');
      },
    };
    cab.loads = [...Array(2100).fill(cab.loadOf(CLAY)), ...Array(18_900).fill(unread)];
    expect(cab.checkIn().tiles).toHaveLength(1);
    expect(cab.checkIn({ siteId: 'new' }).tiles).toEqual([]);
  });
});
