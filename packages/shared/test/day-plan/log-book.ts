import { randomUUID } from 'node:crypto';
import { instantsAt, planDay, toInstant, wallClock } from '../../src';

export const ZONE = 'Europe/Helsinki';

/** '07:00' on 16 March 2026, or '03-17 07:00' on another day of that year. */
export function at(reading) {
  const [time, day = '03-16'] = reading.split(' ').reverse();
  return instantsAt({ day: `2026-${day}`, time }, ZONE)[0];
}

export const newShift = (siteId = 'road', vehicleId = 'abc') => ({
  id: randomUUID(),
  siteId,
  vehicleId,
  tracking: false,
});

/** One person's records, changed only by storing what a plan says. */
export class LogBook {
  records = { shift: new Map(), load: new Map() };

  constructor(userId = 'driver', zone = ZONE) {
    Object.assign(this, { userId, zone, now: Date.parse(at('03-18 12:00')) });
  }

  get shifts() {
    const kept = [...this.records.shift.values()].filter(({ deleted }) => !deleted);
    return kept.sort((a, b) => a.startAt.localeCompare(b.startAt));
  }

  get loads() {
    return [...this.records.load.values()];
  }

  get open() {
    return this.shifts.find(({ endAt }) => endAt === null);
  }

  get spans() {
    const time = (instant) => (instant ? wallClock(instant, this.zone).time : '');
    return this.shifts.map(({ startAt, endAt }) => `${time(startAt)}–${time(endAt)}`);
  }

  /** A shift that arrives as it is, from another device. */
  put(startAt, endAt, fields = {}) {
    const state = endAt ? 'closed' : 'open';
    const usual = { userId: this.userId, breakMinutes: 0, deleted: false, updatedAt: toInstant(this.now) };
    const shift = { ...newShift(), ...usual, startAt, endAt, state, ...fields };
    this.records.shift.set(shift.id, shift);
    return shift;
  }

  log(shift, time, fields = {}) {
    const { id: shiftId, siteId, vehicleId, userId } = shift;
    const load = {
      id: randomUUID(),
      shiftId,
      siteId,
      vehicleId,
      userId,
      otherSiteId: null,
      at: time,
      ...fields,
    };
    this.records.load.set(load.id, load);
    return load;
  }

  plan(change) {
    const { userId, shifts, loads, now, zone } = this;
    return planDay({ userId, shifts, loads, now, zone }, change);
  }

  store(saves) {
    for (const { entity, draft, shown, changes } of saves) {
      const record = draft ?? { ...this.records[entity].get(shown.id), ...changes };
      this.records[entity].set(record.id, { ...record, updatedAt: toInstant(this.now) });
    }
  }

  /** Stores a change with the loads that it offers to bring along. */
  save(change) {
    const plan = this.plan(change);
    if (plan.problem) throw new Error(`Refused: ${plan.problem.code}`);
    this.store([...plan.saves, ...plan.loadMoves]);
    return plan;
  }
}
