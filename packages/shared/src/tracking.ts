export const SAMPLE_INTERVAL_MS = 60_000;
export const SAMPLE_DISTANCE_M = 50;
export const MAX_ACCURACY_M = 100;
export const MAX_BUFFERED_POINTS = 5000;

interface Position {
  lat: number;
  lon: number;
}

export interface Fix extends Position {
  accuracyM: number | null;
  at: string;
}

const EARTH_RADIUS_M = 6_371_000;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export function metresBetween(a: Position, b: Position): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lon - a.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function isUsableFix<T extends Fix>(fix: T): fix is T & { accuracyM: number } {
  const { lat, lon, accuracyM } = fix;
  return accuracyM !== null && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M && (lat !== 0 || lon !== 0);
}

/** Whether a fix becomes a point: every 60 s or 50 m, whichever comes first. */
export function shouldSample(fix: Fix, lastPoint: Fix | undefined): boolean {
  if (!isUsableFix(fix)) return false;
  if (!lastPoint) return true;
  return (
    Date.parse(fix.at) - Date.parse(lastPoint.at) >= SAMPLE_INTERVAL_MS ||
    metresBetween(lastPoint, fix) >= SAMPLE_DISTANCE_M
  );
}

/** Over the limit, the older half keeps every other point. `points` is oldest first. */
export function thinBuffer<T>(points: readonly T[]): readonly T[] {
  if (points.length <= MAX_BUFFERED_POINTS) return points;
  return thinBuffer(points.filter((_, index) => index % 2 === 0 || index >= points.length / 2));
}

const MIN_STEP_M = 30;
// A stated accuracy holds two times in three, so a resting phone often strays past it.
const JITTER_MARGIN = 2.5;

/** Counts a step only once it is too long to be jitter. `points` is oldest first. */
export function routeDistanceM(points: readonly (Position & { accuracyM: number })[]): number {
  let [anchor] = points;
  if (!anchor) return 0;
  let distance = 0;
  for (const point of points) {
    const step = metresBetween(anchor, point);
    if (step >= Math.max(MIN_STEP_M, JITTER_MARGIN * (anchor.accuracyM + point.accuracyM))) {
      distance += step;
      anchor = point;
    } else if (point.accuracyM < anchor.accuracyM / 2 && step <= anchor.accuracyM) {
      // A vague first fix would otherwise hide the short moves after it.
      anchor = point;
    }
  }
  return Math.round(distance);
}
