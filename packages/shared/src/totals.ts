import type { Worked } from './hours';
import { fromThousandths, toThousandths } from './quantity';
import type { Load } from './schemas/records';
import type { Total } from './schemas/reports';
import { UNITS, type Unit } from './schemas/values';

/** One load, or a total of several. */
interface Amount {
  unit: Unit;
  quantity: number;
  count?: number;
}

function sumBy<T extends Amount>(
  amounts: Iterable<T>,
  keyOf: (amount: T) => string,
): { first: T; total: Total }[] {
  const sums = new Map<string, { first: T; thousandths: number; count: number }>();
  for (const amount of amounts) {
    const key = keyOf(amount);
    const sum = sums.get(key) ?? { first: amount, thousandths: 0, count: 0 };
    sum.thousandths += toThousandths(amount.quantity);
    sum.count += amount.count ?? 1;
    sums.set(key, sum);
  }
  return [...sums.values()].map(({ first, thousandths, count }) => ({
    first,
    total: { unit: first.unit, quantity: fromThousandths(thousandths), count },
  }));
}

export function totalsByUnit(amounts: Iterable<Amount>): Total[] {
  return sumBy(amounts, ({ unit }) => unit)
    .map(({ total }) => total)
    .sort((a, b) => UNITS.indexOf(a.unit) - UNITS.indexOf(b.unit));
}

export const addWorked = (parts: readonly Worked[]): Worked => ({
  hours: parts.reduce((sum, { hours }) => sum + hours, 0),
  minutes: parts.reduce((sum, { minutes }) => sum + minutes, 0),
});

export type MaterialTotal = Total & Pick<Load, 'materialId' | 'direction'>;

/** One total for each material, direction and unit, in order of first appearance. */
export function totalsByMaterial(
  loads: Iterable<Amount & Pick<Load, 'materialId' | 'direction'>>,
): MaterialTotal[] {
  return sumBy(loads, (load) => `${load.materialId} ${load.direction} ${load.unit}`).map(
    ({ first, total }) => ({
      materialId: first.materialId,
      direction: first.direction,
      ...total,
    }),
  );
}
