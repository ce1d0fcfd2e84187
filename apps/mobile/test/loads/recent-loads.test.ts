import { expect, test } from 'vitest';
import { loadsOnDay } from '@/features/loads/recent-loads';

test('a day’s loads are those of the company’s day', () => {
  const loads = ['16T22:00', '16T21:59', '15T22:00', '15T21:59'].map((time) => ({
    at: `2026-03-${time}:00.000Z`,
  }));
  expect(loadsOnDay(loads, '2026-03-16', 'Europe/Helsinki')).toEqual(loads.slice(1, 3));
});
