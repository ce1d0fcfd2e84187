import { matchesSearch } from '@earthworks/shared';
import { expect, it } from 'vitest';
import { zoneOptions } from '@/features/account/zone-options';

it.each([
  ['UTC', 'en', 'UTC'],
  ['Finland', 'en', 'Europe/Helsinki'],
  ['Suomi', 'fi', 'Europe/Helsinki'],
])('finds a time zone by %s', (query, language, zone) => {
  const found = zoneOptions('Europe/Oslo', language).filter(({ label, detail }) =>
    matchesSearch(query, label, detail),
  );
  expect(found.map(({ value }) => value)).toContain(zone);
});
