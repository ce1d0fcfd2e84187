import { MAX_BREAK_MINUTES } from '../limits';
import { plainText } from './plain-text';

const MINUTES = String.raw`(\d+)\s*(?:m|mins?|minutes?|minuuttia?|')?\.?`;
const HOURS = String.raw`(\d+(?:[.,]\d+)?)\s*(?:h|hrs?|hours?|t|tuntia?)\.?`;
const IN_WORDS = new RegExp(`^(?:${HOURS})?\\s*(?:${MINUTES})?$`);
const AS_ON_A_CLOCK = /^(\d{1,2}):([0-5]\d)\s*(?:h|min)?$/;
// 0.30 h is half an hour where times are written with a dot, and 18 minutes elsewhere.
const CLOCK_OR_DECIMAL = /^\d+[.,](?:[1-5]0|15|45)$/;

/** Reads a break such as `30`, `30 mins`, `0:30` or `1h` as whole minutes. Empty is 0, and null is no break's length. */
export function parseBreak(typed: string): number | null {
  const text = plainText(typed);
  const match = AS_ON_A_CLOCK.exec(text) ?? IN_WORDS.exec(text);
  if (!match) return null;
  const [, hours = '0', minutes = '0'] = match;
  if (CLOCK_OR_DECIMAL.test(hours)) return null;
  const total = Number(hours.replace(',', '.')) * 60 + Number(minutes);
  return Number.isInteger(total) && total <= MAX_BREAK_MINUTES ? total : null;
}
