import { useRef } from 'react';
import { SLOW_DOUBLE_TAP_MS } from '@/components/ui';

/** Returns a check that is false for the second half of a double tap. A save finishes sooner than that. */
export function useDoubleTapGuard(): () => boolean {
  const lastTapAt = useRef(-Infinity);
  return () => {
    const now = performance.now();
    if (now - lastTapAt.current < SLOW_DOUBLE_TAP_MS) return false;
    lastTapAt.current = now;
    return true;
  };
}
