import { MAX_QUANTITY } from './limits';
import type { Unit } from './schemas/values';

// Quantities are added as whole thousandths, so that ten loads of 0.1 make exactly 1.
export const toThousandths = (quantity: number): number => Math.round(quantity * 1000);
export const fromThousandths = (thousandths: number): number => thousandths / 1000;

export const hasAtMostThreeDecimals = (quantity: number): boolean =>
  fromThousandths(toThousandths(quantity)) === quantity;

export type QuantityProblem =
  'missing' | 'not_a_number' | 'ambiguous' | 'other_unit' | 'out_of_range' | 'too_precise';
export type ParsedQuantity = { quantity: number } | { problem: QuantityProblem };

const UNIT_WORDS: Record<Unit, RegExp> = {
  t: /^(t|tn|tons?|tonnes?|tonnia?)$/,
  m3: /^(m\^?3|cbm|kuutio(ta)?)$/,
  pcs: /^(pcs?|pieces?|kpl|kappale(tta)?)$/,
};

/** Reads a quantity as people type it: either decimal mark, spaced thousands, and the unit after it. */
export function parseQuantity(typed: string, unit: Unit): ParsedQuantity {
  // Normalising would turn 12³ into 123.
  if (/[\d.,][¹²³⁰-⁹]/.test(typed)) return { problem: 'not_a_number' };
  const text = typed
    .normalize('NFKC')
    .replace(/’/g, "'")
    .replace(/[\u200B-\u200F\uFEFF]/g, '')
    .trim()
    .toLowerCase();
  if (text === '') return { problem: 'missing' };

  const [, sign, figure, word] = /^([-+−]?)([\d.,][\d.,' ]*)([a-zäö][a-zäö^3]*)?\.?$/.exec(text) ?? [];
  if (figure === undefined) return { problem: 'not_a_number' };
  if (word !== undefined && !UNIT_WORDS[unit].test(word)) return { problem: 'other_unit' };
  // Any other figure with three digits after its mark is over the limit when read as thousands.
  if (/^0*1 ?[.,] ?000$/.test(figure.trim())) return { problem: 'ambiguous' };

  const decimal = figure
    .trim()
    .replace(/^(\d{1,3})(?:[ '](?=\d{3}(?:[.,]|$))|,(?=\d{3}\.)|\.(?=\d{3},))/, '$1')
    .replace(/ ?[.,] ?/, '.');
  if (!/^(\d+\.?\d*|\.\d+)$/.test(decimal)) return { problem: 'not_a_number' };

  const quantity = Number(decimal);
  if ((sign && sign !== '+') || quantity <= 0 || quantity > MAX_QUANTITY) return { problem: 'out_of_range' };
  return hasAtMostThreeDecimals(quantity) ? { quantity } : { problem: 'too_precise' };
}

/** A likely slip, such as 185 for 18.5. */
export const isQuantityJump = (quantity: number, previous: number): boolean =>
  toThousandths(quantity) > 5 * toThousandths(previous);
