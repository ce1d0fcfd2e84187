import { parse } from 'csv-parse/sync';

export const parseCsv = (text: string, delimiter = ',') =>
  parse<Record<string, string>>(text, { bom: true, columns: true, delimiter });

/** An English CSV line's amount, as `totalsByUnit` takes it. */
export const amountOf = (line: Record<string, string>) => ({
  unit: line.Unit!.replace('³', '3') as 't' | 'm3' | 'pcs',
  quantity: Number(line.Quantity),
  count: Number(line.Loads ?? 1),
});
