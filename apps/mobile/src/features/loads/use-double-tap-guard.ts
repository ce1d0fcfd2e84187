import { useRef } from 'react';

const DOUBLE_TAP_MS = 700;

/** Returns a check that is false for the second half of a double tap. A save finishes sooner than that. */
export function useDoubleTapGuard(): () => boolean {
  const lastTapAt = useRef(-Infinity);
  return () => {
    const now = performance.now();
    if (now - lastTapAt.current < DOUBLE_TAP_MS) return false;
    lastTapAt.current = now;
    return true;
  };
}
