import { MINUTE_MS } from '@earthworks/shared';
import { useSyncStatus } from '@/store/sync-status';

export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/** How far the server's clock is ahead of the device's. It is 0 when they are close, or nobody knows. */
export const useClockOffset = (): number =>
  useSyncStatus(({ clockOffsetMs }) =>
    clockOffsetMs !== null && Math.abs(clockOffsetMs) > CLOCK_TOLERANCE_MS ? clockOffsetMs : 0,
  );

/** The offset while there is signal. Without, the clock may have been set right since it was measured. */
export function useTrueOffset(): number {
  const offset = useClockOffset();
  return useSyncStatus(({ failure }) => failure === null) ? offset : 0;
}
