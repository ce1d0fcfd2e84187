import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseQuantity, quantitySchema, usualIfFarOff } from '../src';

describe('a typed quantity', () => {
  test.each([
    [
      18.5,
      [
        '18,5',
        '18.5',
        ' 18,50 ',
        '18,5 t',
        '18.5T',
        '18,5\u00a0t.',
        '18, 5',
        '018.500',
        '+18.5',
        '18.5 tonnes',
        '18,5 tn',
        '１８．５',
        '\u200e18.5\n',
      ],
    ],
    [18, ['18', '18.', '18,', '18,000']],
    [0.5, [',5', '.5', '0,500']],
    [1, ['1', '1.0', '1,00', '1.0000']],
    [1000, ['1000', '1 000', '1\u00a0000', '1\u202f000', "1'000", '1’000', '1 000,0', '1,000.0', '1.000,00']],
    [0.001, ['0.001']],
  ])('is %d however it is written', (quantity, spellings) => {
    for (const typed of spellings) expect(parseQuantity(typed, 't'), typed).toEqual({ quantity });
  });

  test.each([
    ['12 m³', 'm3'],
    ['12m3', 'm3'],
    ['12 M^3', 'm3'],
    ['12 kuutiota', 'm3'],
    ['12 pcs', 'pcs'],
    ['12 kpl', 'pcs'],
  ])('may name its unit, as in %s', (typed, unit) => {
    expect(parseQuantity(typed, unit)).toEqual({ quantity: 12 });
  });

  test.each([
    ['missing', ['', '  ', '\u200b']],
    ['ambiguous', ['1,000', '1.000', ' 1,000 t', '1, 000', '01.000']],
    ['other_unit', ['12 m³', '18.5 kg']],
    ['out_of_range', ['0', '0,0', '-5', '−5', '1000.001', '-18420', '9'.repeat(400)]],
    ['too_precise', ['18.5004', '0.0001']],
    [
      'not_a_number',
      ['t', '.', '18 5', '18.5.2', '18,,5', '2x9', '18-20', '18½', '12³', '1e2', '0x10', 'Infinity'],
    ],
  ])('is refused as %s, never guessed', (problem, spellings) => {
    for (const typed of spellings) expect(parseQuantity(typed, 't'), typed).toEqual({ problem });
  });

  test.each([
    ['18420', 'out_of_range'],
    ['18 420 t', 'out_of_range'],
    ['18420 kg', 'other_unit'],
    ['18,420 KG', 'other_unit'],
  ])('in kilograms, as %s, is refused with the offer of 18.42 t', (typed, problem) => {
    expect(parseQuantity(typed, 't')).toEqual({ problem, offer: 18.42 });
    expect(parseQuantity(typed, 'm3')).not.toHaveProperty('offer');
  });

  test('of 1,250 pieces is over the limit, and never 1.25', () => {
    for (const typed of ['1,250', '1.250', '1,250 kpl', '12,000'])
      expect(parseQuantity(typed, 'pcs'), typed).toEqual({ problem: 'out_of_range' });
    expect(parseQuantity('1,000', 'pcs')).toEqual({ problem: 'ambiguous' });
    expect(parseQuantity('1,250', 't')).toEqual({ quantity: 1.25 });
  });

  test('reads back every quantity that can be stored', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1_000_000 }), fc.constantFrom('.', ','), (thousandths, mark) => {
        const quantity = quantitySchema.parse(thousandths / 1000);
        expect(parseQuantity(String(quantity).replace('.', mark), 't')).toEqual({ quantity });
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

test.each([
  [185, [18.5], 18.5],
  [92.501, [18.5], 18.5],
  [92.5, [18.5], null],
  [3.45, [0.69], null],
  [3.7, [18.5], null],
  [3.699, [18.5], 18.5],
  [1.85, [20, 20, 20], 20],
  [20, [1.85, 20, 20, 20], null],
  [20, [1.85, 20], null],
  [18.5, [185, 18.5], null],
  [500, [], null],
])('%d after %j is questioned against %s', (quantity, earlier, usual) => {
  expect(usualIfFarOff(quantity, earlier)).toBe(usual);
});
