import { expect, it } from 'vitest';
import { fetchMatchingFile } from '@/features/reports/matching-file';

/** The server's total at each request in turn. */
function exportWhile(shown, totals) {
  const next = async () => totals.shift();
  return fetchMatchingFile({ shown, refresh: next, fetchCsv: next });
}

it('makes the file again when the figures change under it', async () => {
  expect(await exportWhile('43.75', ['43.75', '48.75', '48.75', '48.75'])).toBe('48.75');
});

it('gives no file that differs from the screen, when the figures never settle', async () => {
  expect(await exportWhile('0', ['1', '2', '3', '4', '5', '6', '7', '8'])).toBeNull();
});
