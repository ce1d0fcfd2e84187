import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { metresBetween, routeDistanceM, shouldSample, thinBuffer, toInstant } from '../src';
import { publicData } from './support';

const METRES_PER_DEGREE = 111_195;

const fixAt = ({ seconds = 0, north = 0, east = 0, accuracyM = 10 }) => ({
  lat: 60 + north / METRES_PER_DEGREE,
  lon: 25 + east / (METRES_PER_DEGREE / 2),
  accuracyM,
  at: toInstant(seconds * 1000),
});

function sampled(fixes) {
  const points = [];
  for (const fix of fixes) if (shouldSample(fix, points.at(-1))) points.push(fix);
  return points;
}

const recorded = (name) =>
  publicData(name)?.map((row) => ({
    at: row.at,
    lat: Number(row.lat),
    lon: Number(row.lon),
    accuracyM: Number(row.accuracy_m || 10),
  }));

describe('sampling', () => {
  test.each([
    [{ seconds: 59, north: 49 }, false],
    [{ seconds: 60 }, true],
    [{ seconds: 1, north: 51 }, true],
    [{ seconds: 1, east: 49 }, false],
    [{ seconds: 1, east: 51 }, true],
    [{ seconds: 60, accuracyM: 100 }, true],
    [{ seconds: 60, accuracyM: 101 }, false],
  ])('%j after the last point is taken: %s', (fix, isTaken) => {
    expect(shouldSample(fixAt(fix), fixAt({}))).toBe(isTaken);
  });

  test.each([{ lat: 0, lon: 0 }, { accuracyM: null }, { accuracyM: -1 }])(
    'a first fix with %j is dropped',
    (flaw) => {
      expect(shouldSample({ ...fixAt({}), ...flaw }, undefined)).toBe(false);
    },
  );

  test('a fix on the equator or the prime meridian is kept', () => {
    expect(shouldSample({ ...fixAt({}), lat: 0 }, undefined)).toBe(true);
    expect(shouldSample({ ...fixAt({}), lon: 0 }, undefined)).toBe(true);
  });
});

describe('distance', () => {
  test('is short across the date line', () => {
    expect(metresBetween({ lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 })).toBeCloseTo(111.2, 1);
  });

  test('is zero without two points', () => {
    expect([routeDistanceM([]), routeDistanceM([fixAt({})])]).toEqual([0, 0]);
  });

  test('counts a machine that creeps 10 m a minute', () => {
    const fixes = Array.from({ length: 101 }, (_, minute) =>
      fixAt({ seconds: minute * 60, north: minute * 10 }),
    );
    expect(Math.abs(routeDistanceM(fixes) - 1000)).toBeLessThanOrEqual(50);
  });

  test('counts short moves after a vague first fix', () => {
    const fixes = [fixAt({ accuracyM: 90 }), ...[0, 100, 0].map((north) => fixAt({ north }))];
    expect(routeDistanceM(fixes)).toBe(200);
  });

  // A stated accuracy is the radius that holds 68% of fixes: 1.51 standard deviations.
  const share = fc.noBias(fc.integer({ min: 1, max: 1_000_000 })).map((value) => value / 1_000_000);
  test.each([
    ['in the open', 3, 8],
    ['in a cab', 10, 10],
    ['beside buildings', 5, 40],
    ['indoors', 20, 120],
  ])('stays under 100 m for a phone that lies still for 8 h %s', (_, best, worst) => {
    for (let seed = 1; seed <= 10; seed++) {
      const fixes = fc
        .sample(fc.tuple(share, share, share), { seed, numRuns: 8 * 360 })
        .map(([a, b, c], index) => {
          const accuracyM = best + a * (worst - best);
          const error = (accuracyM / 1.51) * Math.sqrt(-2 * Math.log(b));
          const angle = 2 * Math.PI * c;
          return fixAt({
            seconds: index * 10,
            north: error * Math.cos(angle),
            east: error * Math.sin(angle),
            accuracyM,
          });
        });
      expect(routeDistanceM(sampled(fixes)), `seed ${seed}`).toBeLessThan(100);
    }
  });
});

describe('recorded tracks', () => {
  const drive = recorded('drive-b.csv');
  test.skipIf(!drive)('a drive of 2,733 m gives 28 points and a distance within 10%', () => {
    const points = sampled(drive);
    expect(points).toHaveLength(28);
    expect(Math.abs(routeDistanceM(points) - 2733)).toBeLessThan(273);
  });

  const rest = recorded('still-a.csv');
  test.skipIf(!rest)('a phone at rest for 222 s gives 4 points and no distance', () => {
    expect(sampled(rest)).toHaveLength(4);
    expect(routeDistanceM(sampled(rest))).toBe(0);
  });
});

describe('the buffer', () => {
  const numbered = (length) => Array.from({ length }, (_, index) => index);

  test('holds 5,000 points untouched', () => {
    expect(thinBuffer(numbered(5000))).toEqual(numbered(5000));
  });

  test.each([5001, 20_000])('thins the oldest of %d points and keeps the first and the newest', (length) => {
    const kept = thinBuffer(numbered(length));
    expect(kept.length).toBeLessThanOrEqual(5000);
    expect(kept[0]).toBe(0);
    expect(kept).not.toContain(1);
    expect(kept.slice(-2500)).toEqual(numbered(length).slice(-2500));
  });
});
