import { MAX_QUANTITY } from './limits';
import type { Unit } from './schemas/values';
import { plainText } from './typed/plain-text';

// Quantities are added as whole thousandths, so that ten loads of 0.1 make exactly 1.
export const toThousandths = (quantity: number): number => Math.round(quantity * 1000);
export const fromThousandths = (thousandths: number): number => thousandths / 1000;

export const hasAtMostThreeDecimals = (quantity: number): boolean =>
  fromThousandths(toThousandths(quantity)) === quantity;

export type QuantityProblem =
  'missing' | 'not_a_number' | 'ambiguous' | 'other_unit' | 'out_of_range' | 'too_precise';
export interface QuantityRefusal {
  problem: QuantityProblem;
  /** The tonnes that were probably meant, by a figure in kilograms as weighbridge slips print them. */
  offer?: number;
}
export type ParsedQuantity = { quantity: number } | QuantityRefusal;

const UNIT_WORDS: Record<Unit, RegExp> = {
  t: /^(t|tn|tons?|tonnes?|tonnia?)$/,
  m3: /^(m\^?3|cbm|kuutio(ta)?)$/,
  pcs: /^(pcs?|pieces?|kpl|kappale(tta)?)$/,
};

function tonnesOf(kilograms: string): number | undefined {
  if (!/^[1-9]\d{0,2}([ ',.]?\d{3})?$/.test(kilograms)) return undefined;
  return fromThousandths(Number(kilograms.replace(/\D/g, '')));
}

/** Reads a quantity as people type it: either decimal mark, spaced thousands, and the unit after it. */
export function parseQuantity(typed: string, unit: Unit): ParsedQuantity {
  // Normalising would turn 12³ into 123.
  if (/[\d.,][¹²³⁰-⁹]/.test(typed)) return { problem: 'not_a_number' };
  const text = plainText(typed).replace(/’/g, "'");
  if (text === '') return { problem: 'missing' };

  const [, sign, figure, word] = /^([-+−]?)([\d.,][\d.,' ]*)([a-zäö][a-zäö^3]*)?\.?$/.exec(text) ?? [];
  if (figure === undefined) return { problem: 'not_a_number' };
  const offer = unit === 't' && !sign ? tonnesOf(figure.trim()) : undefined;
  if (word !== undefined && !UNIT_WORDS[unit].test(word))
    return { problem: 'other_unit', ...(word === 'kg' && offer && { offer }) };
  // Any other figure with three digits after its mark is over the limit when read as thousands.
  if (/^0*1 ?[.,] ?000$/.test(figure.trim())) return { problem: 'ambiguous' };
  // Nobody counts pieces to three decimals, so there the mark groups thousands.
  if (unit === 'pcs' && /^[1-9]\d{0,2} ?[.,] ?\d{3}$/.test(figure.trim())) return { problem: 'out_of_range' };

  const decimal = figure
    .trim()
    .replace(/^(\d{1,3})(?:[ '](?=\d{3}(?:[.,]|$))|,(?=\d{3}\.)|\.(?=\d{3},))/, '$1')
    .replace(/ ?[.,] ?/, '.');
  if (!/^(\d+\.?\d*|\.\d+)$/.test(decimal)) return { problem: 'not_a_number' };

  const quantity = Number(decimal);
  if ((sign && sign !== '+') || quantity <= 0) return { problem: 'out_of_range' };
  if (quantity > MAX_QUANTITY) return { problem: 'out_of_range', ...(offer && { offer }) };
  return hasAtMostThreeDecimals(quantity) ? { quantity } : { problem: 'too_precise' };
}

const isFarFrom = (quantity: number, usual: number): boolean =>
  toThousandths(quantity) > 5 * toThousandths(usual) || 5 * toThousandths(quantity) < toThousandths(usual);

/**
 * The usual one of the `earlier` quantities, when this one is a likely slip such as 185 or 1.85 for 18.5.
 * The usual is the median, so that one odd load does not make the next ordinary one suspect.
 */
export function usualIfFarOff(quantity: number, earlier: readonly number[]): number | null {
  const sorted = [...earlier].sort((a, b) => a - b);
  const [low, high] = [sorted[(sorted.length - 1) >> 1], sorted[sorted.length >> 1]];
  if (low === undefined || high === undefined) return null;
  if (quantity > high) return isFarFrom(quantity, high) ? high : null;
  return quantity < low && isFarFrom(quantity, low) ? low : null;
}
