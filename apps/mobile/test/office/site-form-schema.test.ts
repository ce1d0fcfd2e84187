import { expect, it } from 'vitest';
import { siteFormSchema, splitPosition } from '@/features/registers/site-form-schema';

const parse = (lat, lon) =>
  siteFormSchema.safeParse({ name: 'Quarry', customerName: '', address: '', lat, lon });

it.each([
  ['', ' ', null, null],
  ['60.17', '24.94', 60.17, 24.94],
  [' 60,17° ', '−3,5', 60.17, -3.5],
  ['0', '-180', 0, -180],
  ['61.4978 N', '23.761° E', 61.4978, 23.761],
  ['S 33,9', '70.6w', -33.9, -70.6],
])('reads the coordinates %j and %j', (typedLat, typedLon, lat, lon) => {
  expect(parse(typedLat, typedLon).data).toMatchObject({ lat, lon });
});

it.each([
  ['90.1', '25', 'lat'],
  ['60', '181', 'lon'],
  ['60 10', '25', 'lat'],
  ['61 E', '25', 'lat'],
  ['-61 S', '25', 'lat'],
  ['0x10', '25', 'lat'],
  ['60.17, 24.94', '25', 'lat'],
  ['60', '', 'lon'],
  ['', '25', 'lat'],
])('refuses %j and %j at %s', (lat, lon, field) => {
  expect(parse(lat, lon).error.issues.map(({ path }) => path[0])).toEqual([field]);
});

it.each([
  '61.4978, 23.7610',
  '61.4978,23.7610',
  '61,4978, 23,7610',
  '61,4978 23,7610',
  '(61.4978; 23.7610)',
  '61.4978° N, 23.7610° E',
  'N 61.4978 E 23.7610',
  '\u200e61.4978\t23.7610\n',
])('splits the position %j', (typed) => {
  const { lat, lon } = splitPosition(typed);
  expect(parse(lat, lon).data).toMatchObject({ lat: 61.4978, lon: 23.761 });
});

it.each(['61,4978', '61.4978 N', '61, 4978', '61 29', '61° 29.8', '61 29 52'])(
  'takes %j for no position',
  (typed) => {
    expect(splitPosition(typed)).toBeNull();
  },
);
