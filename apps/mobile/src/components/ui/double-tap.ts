const DOUBLE_TAP_MS = 350;
const SAME_SPOT = 24;

/** A press as React Native reports it, or a browser's click. */
interface Press {
  pageX?: number;
  pageY?: number;
  pointerType?: string;
  detail?: number;
}

let last = { x: 0, y: 0, at: -Infinity };

/** True for the second half of a double tap, which would otherwise hit whatever the first half brought up. */
export function isSecondTap({ pageX: x, pageY: y, pointerType, detail = 1 }: Press = {}): boolean {
  if (pointerType === 'mouse' && detail > 1) return true;
  // A mouse counts its own clicks, and a keyboard or screen reader has no spot.
  if (pointerType === 'mouse' || !x || !y || detail === 0) return false;
  const at = performance.now();
  if (at - last.at < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < SAME_SPOT) return true;
  last = { x, y, at };
  return false;
}
