import { addMinutes } from '@earthworks/shared';
import { describe, expect, it } from 'vitest';
import { CANVAS_SIZE, outlineRoute } from '@/features/reports/route-outline';

const point = (minute, lat, lon) => ({ lat, lon, at: addMinutes('2026-03-16T05:00:00.000Z', minute) });

describe('outlineRoute', () => {
  it('has nothing to draw without points', () => {
    expect(outlineRoute([])).toBeNull();
  });

  it('puts a single point in the middle', () => {
    expect(outlineRoute([point(0, 60, 25)]).end).toMatchObject({ x: CANVAS_SIZE / 2, y: CANVAS_SIZE / 2 });
  });

  it('draws a kilometre east as long as a kilometre north, with north up', () => {
    // At 60° a degree of longitude is half a degree of latitude.
    const [[west, corner, north]] = outlineRoute([
      point(0, 60, 25),
      point(1, 60, 25.018),
      point(2, 60.009, 25.018),
    ]).stretches;
    expect((corner.x - west.x) / (corner.y - north.y)).toBeCloseTo(1, 2);
    expect(corner.x - west.x).toBeGreaterThan(0.8 * CANVAS_SIZE);
    expect(west.x).toBeGreaterThan(0);
    expect(north.y).toBeGreaterThan(0);
  });

  it('keeps the jitter of a resting phone small', () => {
    const { start, end } = outlineRoute([point(0, 60, 25), point(1, 60.00005, 25)]);
    expect(start.y - end.y).toBeLessThan(0.03 * CANVAS_SIZE);
  });

  it('crosses the date line the short way', () => {
    const { start, end } = outlineRoute([point(0, -16.8, 179.99), point(1, -16.8, -179.99)]);
    expect(end.x).toBeGreaterThan(start.x);
  });

  it('breaks the line only at pauses of over five minutes', () => {
    const points = [0, 5, 11, 12].map((minute) => point(minute, 60 + minute / 1000, 25));
    const { stretches, gaps } = outlineRoute(points);
    expect(stretches.map((stretch) => stretch.length)).toEqual([2, 2]);
    expect(gaps).toMatchObject([[{ at: points[1].at }, { at: points[2].at }]]);
  });
});
