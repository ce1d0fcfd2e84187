import { plainText } from './plain-text';

const CLOCK_TIME = /^(?:klo\s*)?(\d{1,2}?)(?:[:., ]?(\d\d))?(?::\d\d)?\s*(?:([ap])\.?m\.?)?$/;

/** Reads a time of day such as `7`, `730`, `7.30` or `19:30` as `HH:mm`. Null when it is none. */
export function parseClockTime(typed: string): string | null {
  const [, hours, minutes = '00', half] = CLOCK_TIME.exec(plainText(typed)) ?? [];
  if (hours === undefined || Number(minutes) > 59) return null;
  let hour = Number(hours);
  if (half) {
    if (hour < 1 || hour > 12) return null;
    hour = (hour % 12) + (half === 'p' ? 12 : 0);
  }
  if (hour === 24 && minutes === '00') return '00:00';
  return hour > 23 ? null : `${String(hour).padStart(2, '0')}:${minutes}`;
}
