import {
  HOUR_MS,
  isEntry,
  isOpenShift,
  MAX_SHIFT_HOURS,
  timeOf,
  toInstant,
  type Load,
  type Shift,
} from '@earthworks/shared';
import { currentVersion, type Slot } from './slot';

/** The time of the slot's shift or load, if the server has it and there is nothing to send or to tell. */
export function syncedTime({ entity, confirmed, write, notice }: Slot): string | undefined {
  return isEntry(entity) && confirmed && !write && !notice
    ? timeOf(entity, confirmed as Shift | Load)
    : undefined;
}

/** Gives the time of an entry that is mere history, and undefined for any slot that the device needs. */
export type HistoryTime = (slot: Slot) => string | undefined;

/** History is every synced entry but those of an open stretch, and the shifts that unsent loads are on. */
export function historyAmong(slots: Iterable<Slot>, userId: string): HistoryTime {
  const isOwnOpen = (shift: Shift): boolean => isOpenShift(shift) && shift.userId === userId;
  const neededShifts = new Set<string>();
  const openShifts = new Map<string, { from: string; until: string }>();
  for (const slot of slots) {
    if (slot.entity === 'load' && slot.write) neededShifts.add((slot.write.payload as Load).shiftId);
    const shift = slot.entity === 'shift' ? (currentVersion(slot) as Shift) : undefined;
    if (!shift || !isOwnOpen(shift)) continue;
    const from = toInstant(Date.parse(shift.startAt) - MAX_SHIFT_HOURS * HOUR_MS);
    openShifts.set(shift.id, { from, until: shift.startAt });
  }

  // An open shift that has only just arrived is not among `slots`.
  const isNeeded = (shift: Shift): boolean => neededShifts.has(shift.id) || isOwnOpen(shift);

  return (slot) => {
    const time = syncedTime(slot);
    if (time === undefined) return undefined;
    if (slot.entity === 'load' && openShifts.has((slot.confirmed as Load).shiftId)) return undefined;
    if (slot.entity === 'shift' && isNeeded(slot.confirmed as Shift)) return undefined;
    // Whatever lies within the longest stretch before an open shift may belong to it.
    for (const { from, until } of openShifts.values()) if (time >= from && time <= until) return undefined;
    return time;
  };
}

export interface DatedSlot {
  id: string;
  slot: Slot;
  time: string;
}

/** The slots that `dateOf` gives a time, oldest first. */
export function oldestFirst(slots: Iterable<readonly [string, Slot]>, dateOf: HistoryTime): DatedSlot[] {
  const dated: DatedSlot[] = [];
  for (const [id, slot] of slots) {
    const time = dateOf(slot);
    if (time !== undefined) dated.push({ id, slot, time });
  }
  return dated.sort((a, b) => (a.time < b.time ? -1 : Number(a.time > b.time)));
}
