// Plays random working days through the planner, and counts their hours a second way: minute by minute.
import fc from 'fast-check';
import { addMinutes, endOffered, floorToMinute, MINUTE_MS, movedByDays, startOffered } from '../../src';
import { LogBook, newShift } from './log-book';

const step = fc.record({
  kind: fc.constantFrom(
    'work',
    'work',
    'work',
    'work',
    'end',
    'end',
    'load',
    'correct',
    'missed',
    'twin',
    'join',
    'move',
    'delete',
  ),
  wait: fc.oneof({ arbitrary: fc.nat(200), weight: 6 }, fc.nat(3), fc.nat(900)),
  back: fc.oneof(fc.constant(0), fc.integer({ min: -30, max: 90 })),
  breakMinutes: fc.option(fc.nat(60), { nil: undefined, freq: 2 }),
  pick: fc.nat(99),
});

export const randomDays = fc.record({
  // A plain day, nights on which the clocks change, and a new year.
  scene: fc.constantFrom(
    ['Europe/Helsinki', '2025-06-02T04:00:00Z'],
    ['Europe/Helsinki', '2025-03-29T17:00:00Z'],
    ['Europe/Helsinki', '2025-10-25T17:00:00Z'],
    ['America/Santiago', '2025-09-06T23:00:00Z'],
    ['Australia/Lord_Howe', '2025-04-05T10:00:00Z'],
    ['Pacific/Auckland', '2024-12-31T07:00:00Z'],
  ),
  steps: fc.array(step, { minLength: 12, maxLength: 40 }),
});

/** Every minute that a closed shift covers, by its number. */
export const minutesIn = (shifts) =>
  new Set(
    shifts.flatMap(({ startAt, endAt }) => {
      const [from, to] = [startAt, endAt ?? startAt].map((instant) => Date.parse(instant) / MINUTE_MS);
      return Array.from({ length: to - from }, (_, index) => from + index);
    }),
  );

/** Each unbroken run of minutes, less the breaks taken in it, rounded once. */
export function hoursByTheMinute(shifts) {
  const runs = [];
  const taken = new Set();
  const closed = shifts.filter(({ endAt }) => endAt !== null);
  for (const shift of closed.sort((a, b) => `${a.startAt}${a.id}`.localeCompare(`${b.startAt}${b.id}`))) {
    const minutes = [...minutesIn([shift])];
    if (!taken.has(minutes[0]) && !taken.has(minutes[0] - 1)) runs.push(0);
    runs[runs.length - 1] += Math.max(
      0,
      minutes.filter((minute) => !taken.has(minute)).length - shift.breakMinutes,
    );
    for (const minute of minutes) taken.add(minute);
  }
  return runs.reduce((sum, minutes) => sum + Math.floor((minutes + 7.5) / 15) / 4, 0);
}

/** What the user asks for at a step. A load, or another device's shift, simply arrives. */
function changeFor(book, { kind, back, breakMinutes, pick }, places) {
  const { open, shifts } = book;
  const time = addMinutes(floorToMinute(book.now), -back);
  const shift = shifts[pick % shifts.length];
  const next = newShift(places.siteIds[pick % places.siteIds.length], places.vehicleId);
  const breakEdit = breakMinutes === undefined ? {} : { breakMinutes };

  if (kind === 'missed') {
    const startAt = addMinutes(time, -200 - 7 * pick);
    return {
      kind: 'addMissed',
      shift: next,
      startAt,
      endAt: addMinutes(startAt, 61 + pick),
      breakMinutes: 0,
      ...breakEdit,
    };
  }
  if (!shift || (!open && ['work', 'load'].includes(kind))) {
    return { kind: 'checkIn', shift: next, startAt: back ? time : startOffered(shifts, book.now) };
  }
  if (kind === 'work') return { kind: 'switch', shiftId: open.id, at: time, next };
  if (kind === 'end' && open) {
    return {
      kind: 'checkOut',
      shiftId: open.id,
      endAt: endOffered(open.startAt, Date.parse(time)),
      ...breakEdit,
    };
  }
  if (kind === 'load') return void book.log(open, floorToMinute(book.now));
  if (kind === 'delete') return { kind, shiftId: shift.id };
  if (kind === 'twin' || kind === 'join') {
    const startAt = addMinutes(shift.startAt, (pick % 11) - 5);
    const isOpen = kind === 'join' && pick % 2 === 0;
    const twin = book.put(startAt, isOpen ? null : addMinutes(startAt, 61 + pick), { ...next, ...breakEdit });
    book.log(twin, startAt);
    const join = { kind: 'join', shiftId: shift.id, otherId: twin.id };
    // The server never takes a second open shift, so one that cannot be joined is discarded.
    if (isOpen && book.plan(join).problem) return { kind: 'delete', shiftId: twin.id };
    return kind === 'join' ? join : undefined;
  }
  if (kind === 'move' && shift.endAt) {
    const [startAt, endAt] = [shift.startAt, shift.endAt].map((instant) =>
      movedByDays(instant, -1, book.zone),
    );
    return { kind: 'edit', shiftId: shift.id, edits: { startAt, endAt }, movedDays: -1 };
  }
  const field = shift.endAt && pick % 2 ? 'endAt' : 'startAt';
  return {
    kind: 'edit',
    shiftId: shift.id,
    edits: { [field]: addMinutes(shift[field], back), siteId: next.siteId },
  };
}

/** Yields after each step, with the plan that was stored, if any, and the shifts as they were before it. */
export function* playDays({ scene: [zone, start], steps }, { userId, ...places }) {
  const book = new LogBook(userId, zone);
  book.now = Date.parse(start);
  for (const each of steps) {
    book.now += each.wait * MINUTE_MS;
    const change = changeFor(book, each, places);
    const before = book.shifts;
    const plan = change && book.plan(change);
    if (plan && !plan.problem) book.store([...plan.saves, ...plan.loadMoves]);
    yield { book, change, before, plan: plan?.problem ? undefined : plan };
  }
}
