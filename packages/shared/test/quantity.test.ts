import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isQuantityJump, parseQuantity, quantitySchema } from '../src';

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
    ['other_unit', ['12 m³', '18500 kg']],
    ['out_of_range', ['0', '0,0', '-5', '−5', '1000.001', '18 500', '9'.repeat(400)]],
    ['too_precise', ['18.5004', '0.0001']],
    [
      'not_a_number',
      ['t', '.', '18 5', '18.5.2', '18,,5', '2x9', '18-20', '18½', '12³', '1e2', '0x10', 'Infinity'],
    ],
  ])('is refused as %s, never guessed', (problem, spellings) => {
    for (const typed of spellings) expect(parseQuantity(typed, 't'), typed).toEqual({ problem });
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
  [185, 18.5, true],
  [92.501, 18.5, true],
  [92.5, 18.5, false],
  [3.45, 0.69, false],
  [1, 18.5, false],
])('%d after %d asks for confirmation: %s', (quantity, previous, asks) => {
  expect(isQuantityJump(quantity, previous)).toBe(asks);
});
