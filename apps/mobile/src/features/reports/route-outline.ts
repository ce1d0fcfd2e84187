import { metresBetween, MINUTE_MS, type LocationPoint } from '@earthworks/shared';

/** The side of the square that a route is fitted into. */
export const CANVAS_SIZE = 320;
export const GAP_MINUTES = 5;

const MARGIN = 20;
// Otherwise the jitter of a phone that lay still would fill the drawing.
const MIN_SPAN_M = 200;
const METRES_PER_DEGREE = metresBetween({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });

type Point = Pick<LocationPoint, 'lat' | 'lon' | 'at'>;

export interface Spot {
  x: number;
  y: number;
  at: string;
}

export interface RouteOutline {
  start: Spot;
  end: Spot;
  /** Runs of points with no long pause between them. */
  stretches: Spot[][];
  /** Each joins the end of a stretch to the start of the next. */
  gaps: [Spot, Spot][];
}

function extent(values: readonly number[]): { middle: number; span: number } {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { middle: (min + max) / 2, span: max - min };
}

/** North is up, and a metre is as long across as down. `points` is oldest first. */
export function outlineRoute(points: readonly Point[]): RouteOutline | null {
  const [origin] = points;
  if (!origin) return null;

  // Taken the short way round, so that a route may cross the date line.
  const degreesEast = ({ lon }: Point): number => ((lon - origin.lon + 540) % 360) - 180;
  const north = extent(points.map(({ lat }) => lat));
  const east = extent(points.map(degreesEast));
  const narrowing = Math.cos((north.middle * Math.PI) / 180);
  const scale =
    (CANVAS_SIZE - 2 * MARGIN) / Math.max(north.span, east.span * narrowing, MIN_SPAN_M / METRES_PER_DEGREE);
  const place = (point: Point): Spot => ({
    x: CANVAS_SIZE / 2 + (degreesEast(point) - east.middle) * narrowing * scale,
    y: CANVAS_SIZE / 2 - (point.lat - north.middle) * scale,
    at: point.at,
  });

  const start = place(origin);
  let stretch = [start];
  const outline: RouteOutline = { start, end: start, stretches: [stretch], gaps: [] };
  for (const spot of points.slice(1).map(place)) {
    if (Date.parse(spot.at) - Date.parse(outline.end.at) > GAP_MINUTES * MINUTE_MS) {
      outline.gaps.push([outline.end, spot]);
      outline.stretches.push((stretch = []));
    }
    stretch.push(spot);
    outline.end = spot;
  }
  return outline;
}
