import { expect, it } from 'vitest';
import { siteFormSchema } from '@/features/registers/site-form-schema';

const parse = (lat, lon) =>
  siteFormSchema.safeParse({ name: 'Quarry', customerName: '', address: '', lat, lon });

it.each([
  ['', ' ', null, null],
  ['60.17', '24.94', 60.17, 24.94],
  [' 60,17° ', '−3,5', 60.17, -3.5],
  ['0', '-180', 0, -180],
])('reads the coordinates %j and %j', (typedLat, typedLon, lat, lon) => {
  expect(parse(typedLat, typedLon).data).toMatchObject({ lat, lon });
});

it.each([
  ['90.1', '25', 'lat'],
  ['60', '181', 'lon'],
  ['60 10', '25', 'lat'],
  ['0x10', '25', 'lat'],
  ['60.17, 24.94', '25', 'lat'],
  ['60', '', 'lon'],
  ['', '25', 'lat'],
])('refuses %j and %j at %s', (lat, lon, field) => {
  expect(parse(lat, lon).error.issues.map(({ path }) => path[0])).toEqual([field]);
});
