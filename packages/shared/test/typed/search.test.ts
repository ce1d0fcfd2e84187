import { expect, test } from 'vitest';
import { matchesSearch } from '../../src';

test.each([
  ['aanekoski', 'Äänekoski bridge'],
  ['ÄÄNE', 'A\u0308a\u0308nekoski'],
  ['  bridge   ääne ', 'Äänekoski bridge'],
  ['0-32', 'Crushed rock 0–32'],
  ['abc123', 'ABC-123'],
  ['ＡＢＣ\u00A0123', 'ABC-123'],
  ['lodz', 'Łódź'],
  ['tromso', 'Tromsø'],
  ['strasse', 'Hauptstraße'],
  ['da nang', 'Đà Nẵng'],
  ['\u200Bclay\u00AD', 'Clay'],
  ['', 'Anything'],
])('%j finds %j', (query, name) => expect(matchesSearch(query, name)).toBe(true));

test('every word must be found, in any of the texts', () => {
  expect(matchesSearch('bridge agency', 'Äänekoski bridge', null, 'Road Agency')).toBe(true);
  expect(matchesSearch('bridge tunnel', 'Äänekoski bridge', null, 'Road Agency')).toBe(false);
  expect(matchesSearch('(.*', 'Äänekoski bridge')).toBe(false);
});
