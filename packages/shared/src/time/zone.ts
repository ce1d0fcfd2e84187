import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { DAY_MS, MINUTE_MS, toInstant } from './instants';

// The only zone-aware code. date-fns-tz is asked for offsets alone, because its other
// conversions pass through the device's own zone and go wrong near a clock change.

/** Names that an older phone lacks, each with an older one whose clocks now read the same. */
const OLDER_NAMES = new Map([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Qostanay', 'Asia/Qyzylorda'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

function isKnown(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

function nameOnDevice(zone: string): string {
  const older = OLDER_NAMES.get(zone);
  return older && !isKnown(zone) ? older : zone;
}

export function isTimeZone(name: string): boolean {
  // Intl also takes abbreviations, and reads BST as Bangladesh.
  return /^(UTC$|GMT$|[a-z]+\/)/i.test(name) && isKnown(nameOnDevice(name));
}

export function properlyCased(zone: string): string {
  const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: nameOnDevice(zone) }).resolvedOptions();
  // Where Intl prefers an older name, such as Europe/Kiev, the given one stays.
  return timeZone.toLowerCase() === zone.toLowerCase() ? timeZone : zone;
}

function lookUpOffset(ms: number, zone: string): number {
  const offset = formatInTimeZone(ms, nameOnDevice(zone), 'xx');
  const minutes = Number(offset.slice(1, 3)) * 60 + Number(offset.slice(3));
  return (offset.startsWith('-') ? -minutes : minutes) * MINUTE_MS;
}

const midnightOffsets = new Map<string, Map<number, number>>();

function offsetAtUtcMidnight(dayNumber: number, zone: string): number {
  let offsets = midnightOffsets.get(zone);
  if (!offsets) midnightOffsets.set(zone, (offsets = new Map<number, number>()));
  let offset = offsets.get(dayNumber);
  if (offset === undefined) offsets.set(dayNumber, (offset = lookUpOffset(dayNumber * DAY_MS, zone)));
  return offset;
}

// A look-up is slow, and the offset moves on two days of the year at most.
function offsetAt(ms: number, zone: string): number {
  const dayNumber = Math.floor(ms / DAY_MS);
  const offset = offsetAtUtcMidnight(dayNumber, zone);
  return offset === offsetAtUtcMidnight(dayNumber + 1, zone) ? offset : lookUpOffset(ms, zone);
}

export interface WallClock {
  /** YYYY-MM-DD */
  day: string;
  /** HH:mm */
  time: string;
}

// Writing out a date is slow, and a list asks for the same day many times over.
let lastDay = { number: 0, text: '1970-01-01' };

const twoDigits = (number: number): string => String(Math.floor(number)).padStart(2, '0');

export function wallClock(instant: string | number, zone: string): WallClock {
  const ms = typeof instant === 'string' ? Date.parse(instant) : instant;
  const shifted = ms + offsetAt(ms, zone);
  const number = Math.floor(shifted / DAY_MS);
  if (number !== lastDay.number) lastDay = { number, text: toInstant(shifted).slice(0, 10) };
  const minutes = (shifted - number * DAY_MS) / MINUTE_MS;
  return { day: lastDay.text, time: `${twoDigits(minutes / 60)}:${twoDigits(minutes % 60)}` };
}

export const dayOf = (instant: string | number, zone: string): string => wallClock(instant, zone).day;

/** Every instant at which the zone's clocks show this, in order. A skipped time moves forward with the clocks. */
export function instantsAt({ day, time }: WallClock, zone: string): [string, ...string[]] {
  const wall = Date.parse(`${day}T${time}:00.000Z`);
  const before = offsetAt(wall - DAY_MS, zone);
  const after = offsetAt(wall + DAY_MS, zone);
  const [first = wall - before, ...rest] = [...new Set([before, after])]
    .filter((offset) => offsetAt(wall - offset, zone) === offset)
    .map((offset) => wall - offset);
  return [toInstant(first), ...rest.map(toInstant)];
}

export const startOfDay = (day: string, zone: string): string => instantsAt({ day, time: '00:00' }, zone)[0];

/** Changes the day or the time of an instant. In a repeated hour it stays on the nearer side of the change. */
export function withWallClock(instant: string, change: Partial<WallClock>, zone: string): string {
  const current = wallClock(instant, zone);
  const wanted = { ...current, ...change };
  if (wanted.day === current.day && wanted.time === current.time) return instant;
  const distance = (other: string): number => Math.abs(Date.parse(other) - Date.parse(instant));
  return instantsAt(wanted, zone).reduce((best, other) => (distance(other) < distance(best) ? other : best));
}
