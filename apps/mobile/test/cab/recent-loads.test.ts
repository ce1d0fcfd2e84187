import { expect, test } from 'vitest';
import { loadsOnDay, recentCombinations } from '@/features/loads/recent-loads';

const register = (...archived) =>
  new Map([['a', { status: 'active' }], ...archived.map((id) => [id, { status: 'archived' }])]);
const registers = { sites: register('old'), vehicles: register('old'), materials: register('old') };
const load = (fields) => ({
  siteId: 'a',
  vehicleId: 'a',
  materialId: 'a',
  quantity: 1,
  unit: 't',
  direction: 'in',
  otherSiteId: null,
  ...fields,
});
const quantities = (loads) => recentCombinations(loads, 'a', registers).map(({ quantity }) => quantity);

test('the tiles are the four latest different loads at this site', () => {
  const loads = [
    load({ quantity: 9, siteId: 'b' }),
    ...[5, 5, 4, 3, 5, 2, 1].map((quantity) => load({ quantity })),
  ];
  expect(quantities(loads)).toEqual([2, 3, 4, 5]);
});

test('repeating any tile leaves all of them in place', () => {
  const loads = [5, 4, 3, 2, 1].map((quantity) => load({ quantity }));
  for (const quantity of quantities(loads))
    expect(quantities([load({ quantity }), ...loads])).toEqual(quantities(loads));
});

test.each(['vehicleId', 'materialId', 'otherSiteId'])('a load with an archived %s is no tile', (field) => {
  expect(quantities([load({ [field]: 'old' }), load({ quantity: 2 })])).toEqual([2]);
});

test('a day’s loads are those of the company’s day', () => {
  const loads = ['16T22:00', '16T21:59', '15T22:00', '15T21:59'].map((time) => ({
    at: `2026-03-${time}:00.000Z`,
  }));
  expect(loadsOnDay(loads, '2026-03-16', 'Europe/Helsinki')).toEqual(loads.slice(1, 3));
});
