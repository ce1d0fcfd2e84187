export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toInstant = (ms: number): string => new Date(ms).toISOString();

export const floorToMinute = (ms: number): string => toInstant(Math.floor(ms / MINUTE_MS) * MINUTE_MS);

export const addMinutes = (instant: string, minutes: number): string =>
  toInstant(Date.parse(instant) + minutes * MINUTE_MS);

export const minutesBetween = (start: string, end: string): number =>
  Math.round((Date.parse(end) - Date.parse(start)) / MINUTE_MS);
