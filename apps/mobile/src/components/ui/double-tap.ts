const DOUBLE_TAP_MS = 350;
/** A gloved finger is slower. */
export const SLOW_DOUBLE_TAP_MS = 700;
const SAME_SPOT = 24;

/** A press as React Native reports it, or a browser's click. */
interface Press {
  pageX?: number;
  pageY?: number;
  pointerType?: string;
  detail?: number;
}

export interface TapManner {
  /** Counts both halves of a double tap, as a key must for 11. */
  repeats?: boolean;
  /** Ignores the second half of a slow double tap too, since one tap here adds or removes a record. */
  wary?: boolean;
}

let last = { x: 0, y: 0, at: -Infinity, repeats: false };
let ignoredUntil = -Infinity;

/** For an input that has just lost the focus to a tap, and holds something that the user must see first. */
export function ignoreTapUnderWay(): void {
  ignoredUntil = performance.now() + DOUBLE_TAP_MS;
}

/**
 * True for the second half of a double tap, which would otherwise hit whatever the first half brought up.
 * It does count when both halves land on a control that `repeats`.
 */
export function isSecondTap(
  { pageX: x, pageY: y, pointerType, detail = 1 }: Press = {},
  { repeats = false, wary }: TapManner = {},
): boolean {
  const at = performance.now();
  const isIgnored = at < ignoredUntil;
  ignoredUntil = -Infinity;
  if (isIgnored) return true;
  // A keyboard or screen reader has no spot, and a mouse counts its own clicks.
  if (!x || !y || detail === 0) return false;
  const isDouble =
    pointerType === 'mouse'
      ? detail > 1
      : at - last.at < (wary ? SLOW_DOUBLE_TAP_MS : DOUBLE_TAP_MS) &&
        Math.hypot(x - last.x, y - last.y) < SAME_SPOT;
  if (isDouble && !(repeats && last.repeats)) return true;
  last = { x, y, at, repeats };
  return false;
}
