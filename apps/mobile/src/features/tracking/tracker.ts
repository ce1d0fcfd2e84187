import {
  isUsableFix,
  SAMPLE_INTERVAL_MS,
  shouldSample,
  toInstant,
  type Fix,
  type LocationPoint,
} from '@earthworks/shared';

interface PositionListener {
  onPosition: (position: Omit<Fix, 'at'>) => void;
  onDenied: () => void;
}

/** Reports the present position and then every change, until the returned function is called. */
export type WatchPosition = (listener: PositionListener) => () => void;

interface TrackerOptions {
  shiftId: string;
  watchPosition: WatchPosition;
  now: () => number;
  newId: () => string;
  onPoint: (point: LocationPoint) => void;
  onActive: (isActive: boolean) => void;
}

/** Takes one shift's points until the returned function is called. */
export function trackShift(options: TrackerOptions): () => void {
  const { shiftId, watchPosition, now, newId, onPoint, onActive } = options;
  let lastPoint: Fix | undefined;
  let stopWatch: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  // A still phone may get no new fix. A new watch brings a real one, where repeating the last would invent it.
  function watchAgainWhenDue(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      lastPoint = undefined;
      watch();
    }, SAMPLE_INTERVAL_MS);
  }

  function onPosition(position: Omit<Fix, 'at'>): void {
    if (isStopped) return;
    onActive(true);
    // By the device's clock, as the shift's own times are.
    const fix = { ...position, at: toInstant(now()) };
    if (!isUsableFix(fix) || !shouldSample(fix, lastPoint)) return;
    lastPoint = fix;
    watchAgainWhenDue();
    onPoint({ ...fix, id: newId(), shiftId });
  }

  function watch(): void {
    stopWatch?.();
    watchAgainWhenDue();
    stopWatch = watchPosition({ onPosition, onDenied: () => !isStopped && onActive(false) });
  }

  onActive(true);
  watch();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopWatch?.();
    onActive(false);
  };
}
