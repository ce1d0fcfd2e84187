import {
  isUsableFix,
  SAMPLE_INTERVAL_MS,
  shouldSample,
  toInstant,
  type Fix,
  type LocationPoint,
} from '@earthworks/shared';

/** A setting of the device that keeps usable fixes away. */
export type Obstacle = 'denied' | 'locationOff' | 'approximate';
export type TrackerStatus = 'locating' | 'tracking' | 'noFix' | Obstacle;

interface PositionListener {
  onPosition: (position: Omit<Fix, 'at'>) => void;
  /** Null says that the settings are in order. */
  onObstacle: (obstacle: Obstacle | null) => void;
}

/** Reports the present position and then every change, until the returned function is called. */
export type WatchPosition = (listener: PositionListener) => () => void;

interface TrackerOptions {
  shiftId: string;
  watchPosition: WatchPosition;
  now: () => number;
  newId: () => string;
  onPoint: (point: LocationPoint) => void;
  onStatus: (status: TrackerStatus) => void;
}

/** How long a new watch may take to bring a usable fix. */
const PATIENCE_MS = 20_000;
/** A browser does not say that only an approximate location is allowed, but its fixes are this vague. */
const APPROXIMATE_M = 1000;

/** Takes one shift's points until the returned function is called. */
export function trackShift(options: TrackerOptions): () => void {
  const { shiftId, watchPosition, now, newId, onPoint, onStatus } = options;
  let lastPoint: Fix | undefined;
  let obstacle: Obstacle | null = null;
  let isLastFixApproximate = false;
  let stopWatch: (() => void) | undefined;
  let nextWatch: ReturnType<typeof setTimeout> | undefined;
  let givingUp: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  // A still phone may get no new fix. A new watch brings a real one, where repeating the last would invent it.
  function watchAgainWhenDue(): void {
    clearTimeout(nextWatch);
    nextWatch = setTimeout(() => {
      lastPoint = undefined;
      watch();
    }, SAMPLE_INTERVAL_MS);
  }

  function onPosition(position: Omit<Fix, 'at'>): void {
    if (isStopped) return;
    // By the device's clock, as the shift's own times are.
    const fix = { ...position, at: toInstant(now()) };
    isLastFixApproximate = (fix.accuracyM ?? 0) >= APPROXIMATE_M;
    if (!isUsableFix(fix)) return;
    obstacle = null;
    clearTimeout(givingUp);
    onStatus('tracking');
    if (!shouldSample(fix, lastPoint)) return;
    lastPoint = fix;
    watchAgainWhenDue();
    onPoint({ ...fix, id: newId(), shiftId });
  }

  function onObstacle(found: Obstacle | null): void {
    if (isStopped || found === obstacle) return;
    obstacle = found;
    onStatus(found ?? 'locating');
    // A watch that has failed does not come back by itself.
    if (!found) watch();
  }

  function watch(): void {
    stopWatch?.();
    watchAgainWhenDue();
    clearTimeout(givingUp);
    givingUp = setTimeout(
      () => onStatus(obstacle ?? (isLastFixApproximate ? 'approximate' : 'noFix')),
      PATIENCE_MS,
    );
    stopWatch = watchPosition({ onPosition, onObstacle });
  }

  onStatus('locating');
  watch();
  return () => {
    isStopped = true;
    clearTimeout(nextWatch);
    clearTimeout(givingUp);
    stopWatch?.();
  };
}
