import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { metresBetween, routeDistanceM, shouldSample, steadyRoute, thinBuffer, toInstant } from '../src';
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
    const fixes = [
      fixAt({ accuracyM: 90 }),
      ...[0, 100, 0].map((north, step) => fixAt({ north, seconds: 60 * (step + 1) })),
    ];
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

describe('impossible jumps', () => {
  const haul = Array.from({ length: 41 }, (_, step) => fixAt({ seconds: 5 * step, north: 50 * step }));
  const aside = (east, ...steps) =>
    haul.map((fix, step) => (steps.includes(step) ? fixAt({ seconds: 5 * step, east }) : fix));

  test.each([
    ['one fix 30 km aside', aside(30_000, 20)],
    ['a first fix 12 km off', aside(12_000, 0)],
    ['a last fix 12 km off', aside(12_000, 40)],
    ['three fixes 5 km aside', aside(5000, 9, 10, 11)],
    ['a fix 12 km off after a long gap', [fixAt({ seconds: -1800 }), ...aside(12_000, 0)]],
  ])('leave a haul of 2,000 m with %s within a tenth, and out of the drawing', (_, points) => {
    expect(Math.abs(routeDistanceM(points) - 2000)).toBeLessThan(200);
    expect(steadyRoute(points).every(({ lon }) => lon === 25)).toBe(true);
  });

  // The sampler takes such a fix at once, so up to a minute may have passed since the point before it.
  test.each([
    [60, 630],
    [300, 630],
    [2500, 658],
    [1000, 0],
    [1000, 1196],
  ])('add nothing to a parked truck that has one fix %d m aside, at %d s', (east, strayAt) => {
    const fixes = Array.from({ length: 600 }, (_, index) =>
      fixAt({ seconds: 2 * index, east: 2 * index === strayAt ? east : 0 }),
    );
    expect(routeDistanceM(sampled(fixes))).toBe(0);
  });

  test('do not include turning round at the end of a haul', () => {
    const back = haul
      .slice(0, -1)
      .map((_, step) => fixAt({ seconds: 210 + 5 * step, north: 1950 - 50 * step }));
    expect(routeDistanceM([...haul, ...back])).toBe(4000);
  });

  test('do not include a drive at 120 km/h, or one made while no points were taken', () => {
    const points = [0, 2, 4].map((seconds) => fixAt({ seconds, north: 33.5 * seconds }));
    expect(routeDistanceM([...points, fixAt({ seconds: 1800, north: 30_000 })])).toBe(30_000);
  });
});

describe('a day of 150 m shuttles', () => {
  const lengthOf = (points) =>
    points.slice(1).reduce((sum, point, index) => sum + metresBetween(points[index], point), 0);

  test.each([
    [1, 0],
    [2, 75],
    [3, 0],
    [3, 100],
    [5, 120],
    [8, 30],
    [8, 131],
  ])('at %d m/s with stops of %d s is within 15%% of the sampled path', (speed, stop) => {
    const leg = 150 / speed + stop;
    const wobble = fc.sample(fc.noBias(fc.integer({ min: -7, max: 7 })), { seed: 1, numRuns: 997 });
    for (const noise of [0, 1]) {
      const fixes = Array.from({ length: Math.floor(96 * leg) }, (_, index) => {
        const seconds = 2 * index;
        const driven = Math.min(150, (seconds % leg) * speed);
        const north = Math.floor(seconds / leg) % 2 === 0 ? driven : 150 - driven;
        const [off, east] = [index, index + 500].map((at) => noise * wobble[at % wobble.length]);
        return fixAt({ seconds, north: north + off, east });
      });
      const points = sampled(fixes);
      expect(Math.abs(routeDistanceM(points) / lengthOf(points) - 1), `noise ${noise}`).toBeLessThan(0.15);
    }
  });
});

test('a resting phone keeps its times in the drawing, so that a wait is not a gap', () => {
  const points = [0, 6, -4, 3].map((north, minute) => fixAt({ north, seconds: 60 * minute }));
  expect(steadyRoute(points)).toEqual(points.map(({ at }) => ({ lat: 60, lon: 25, at })));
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
