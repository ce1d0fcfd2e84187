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

type RoutePoint = Position & { accuracyM: number; at: string };

/** About 200 km/h. */
const FASTEST_M_PER_MS = 0.055;
const LOOK_BACK = 50;

/** Harder than any truck brakes or sets off. */
const FASTEST_M_PER_S2 = 3;

/** Whether the route darts out to `tip` and back, faster than a vehicle could stop there and turn round. */
function isSpike(before: RoutePoint | undefined, tip: RoutePoint, after: RoutePoint | undefined): boolean {
  if (!before || !after) return false;
  const shorterLeg = Math.min(metresBetween(before, tip), metresBetween(tip, after));
  if (metresBetween(before, after) >= shorterLeg / 2) return false;
  return [before, after].some((end) => {
    const seconds = (Date.parse(end.at) - Date.parse(tip.at)) / 1000;
    return metresBetween(end, tip) > (FASTEST_M_PER_S2 * seconds ** 2) / 2 + end.accuracyM + tip.accuracyM;
  });
}

const withoutSpikes = <T extends RoutePoint>(points: readonly T[]): T[] =>
  points.filter((point, index) => !isSpike(points[index - 1], point, points[index + 1]));

interface Chain<T> {
  point: T;
  time: number;
  length: number;
  metres: number;
  before: Chain<T> | undefined;
}

const bestFirst = <T>(a: Chain<T>, b: Chain<T>): number => b.length - a.length || a.metres - b.metres;

/**
 * The longest run of points that a vehicle could have driven, and of equal runs the one of least distance.
 * Any point may be a stray, the first one too.
 */
function withoutJumps<T extends RoutePoint>(points: readonly T[]): T[] {
  const chains: Chain<T>[] = [];
  let longest: Chain<T>[] = [];
  for (const point of points) {
    const time = Date.parse(point.at);
    function bestOf(ends: Chain<T>[]): Chain<T> | undefined {
      let best: Chain<T> | undefined;
      for (const before of ends.slice(-LOOK_BACK)) {
        const step = metresBetween(before.point, point);
        if (step > FASTEST_M_PER_MS * (time - before.time) + before.point.accuracyM + point.accuracyM)
          continue;
        const longer = { point, time, length: before.length + 1, metres: before.metres + step, before };
        if (!best || bestFirst(longer, best) < 0) best = longer;
      }
      return best;
    }
    const chain = bestOf(longest) ??
      bestOf(chains) ?? { point, time, length: 1, metres: 0, before: undefined };
    chains.push(chain);
    if (chain.length > (longest[0]?.length ?? 0)) longest = [chain];
    else if (chain.length === longest[0]?.length) longest.push(chain);
  }
  const kept: T[] = [];
  for (let link = longest.sort(bestFirst)[0]; link; link = link.before) kept.push(link.point);
  return kept.reverse();
}

const MIN_START_M = 30;
const MIN_STEP_M = 12;
// A stated accuracy holds two times in three, so a resting phone often strays past it.
const JITTER_MARGIN = 2.5;

/** Where the phone is taken to have been: the points less impossible jumps, held still through jitter. Oldest first. */
export function steadyRoute(points: readonly RoutePoint[]): (Position & { at: string })[] {
  const stays: { place: RoutePoint; times: string[] }[] = [];
  for (const point of withoutJumps(withoutSpikes(points))) {
    const stay = stays.at(-1);
    if (stay) {
      const step = metresBetween(stay.place, point);
      const doubt = stay.place.accuracyM + point.accuracyM;
      // Setting off takes a clear step. Under way a short one counts too, or every trip would lose its last part.
      const isUnderWay = stays.length > 1 && stay.times.length === 1;
      if (step < (isUnderWay ? Math.max(MIN_STEP_M, doubt) : Math.max(MIN_START_M, JITTER_MARGIN * doubt))) {
        // A vague fix would otherwise hide the short moves after it.
        if (point.accuracyM < stay.place.accuracyM / 2 && step <= stay.place.accuracyM) stay.place = point;
        stay.times.push(point.at);
        continue;
      }
    }
    stays.push({ place: point, times: [point.at] });
  }
  return stays.flatMap(({ place: { lat, lon }, times }) => times.map((at) => ({ lat, lon, at })));
}

export function routeDistanceM(points: readonly RoutePoint[]): number {
  const route = steadyRoute(points);
  return Math.round(
    route.reduce((sum, place, index) => sum + metresBetween(route[index - 1] ?? place, place), 0),
  );
}
