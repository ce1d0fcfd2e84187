import { MAX_BREAK_MINUTES } from '../limits';
import type { Shift } from '../schemas/records';
import { stretchOf } from '../stretches';
import { minutesBetween, toInstant } from '../time/instants';
import type { NewShift, PlanProblem, ShiftEdits, Shortening, Timesheet } from './changes';
import { breakOf, overlapsOf } from './spans';

const lengthOf = ({ startAt, endAt }: Shift): number => (endAt ? minutesBetween(startAt, endAt) : 0);

const longestBreakIn = (shift: Shift): number =>
  shift.endAt ? Math.max(0, Math.min(MAX_BREAK_MINUTES, lengthOf(shift) - 1)) : MAX_BREAK_MINUTES;

/** A person's shifts while a change is worked out on them. It keeps the first problem that it meets. */
export class Sketch {
  readonly before: ReadonlyMap<string, Shift>;
  problem: PlanProblem | null = null;
  private readonly byId: Map<string, Shift>;
  private readonly shortenedIds = new Set<string>();

  constructor(readonly sheet: Timesheet) {
    this.before = new Map(sheet.shifts.map((shift) => [shift.id, shift]));
    this.byId = new Map(this.before);
  }

  get shifts(): Shift[] {
    return [...this.byId.values()].filter(({ deleted }) => !deleted);
  }

  /** Every shift that is new or was touched, deleted ones too. */
  get touched(): Shift[] {
    return [...this.byId.values()].filter((shift) => shift !== this.before.get(shift.id));
  }

  get shortened(): Shortening[] {
    return this.sheet.shifts
      .filter(({ id }) => this.shortenedIds.has(id))
      .map((before) => ({ before, after: this.current(before) }));
  }

  current(shift: Shift): Shift {
    return this.byId.get(shift.id) ?? shift;
  }

  refuse(problem: PlanProblem): void {
    this.problem ??= problem;
  }

  add(shift: NewShift, times: Pick<Shift, 'startAt' | 'endAt' | 'breakMinutes'>): Shift {
    const { userId, now } = this.sheet;
    const blank = { ...shift, ...times, userId, deleted: false, updatedAt: toInstant(now) };
    return this.set({ ...blank, state: 'open' }, {});
  }

  set(shift: Shift, edits: ShiftEdits & { deleted?: true }): Shift {
    const edited = { ...this.current(shift), ...edits };
    const next: Shift = { ...edited, state: edited.endAt === null ? 'open' : 'closed' };
    this.byId.set(next.id, next);
    return next;
  }

  /** Moves one end of a shift that stands in another's way. */
  giveWay(other: Shift, edits: ShiftEdits): void {
    const { startAt, endAt } = this.set(other, edits);
    if (endAt !== null && endAt <= startAt) this.refuse({ code: 'covers_shift', other });
  }

  /** Shortens whatever shares time with `shift`. */
  makeRoomFor(shift: Shift): void {
    const { startAt, endAt } = this.current(shift);
    const wasOpen = this.before.get(shift.id)?.endAt === null;
    for (const other of overlapsOf(this.shifts, this.current(shift), this.sheet.now)) {
      this.shortenedIds.add(other.id);
      if (other.startAt < startAt) this.giveWay(other, { endAt: startAt });
      // Pushing a second open shift past this check-out would leave its owner checked in.
      else if (endAt === null || (wasOpen && other.endAt === null))
        this.refuse({ code: 'covers_shift', other });
      else this.giveWay(other, { startAt: endAt });
    }
  }

  /** Makes the breaks of these shifts add up to `total`: more on the longest first, less off the biggest break. */
  spreadBreak(shifts: readonly Shift[], total: number): void {
    const fitted = shifts.map((each) => {
      const shift = this.current(each);
      return { ...shift, breakMinutes: Math.min(shift.breakMinutes, longestBreakIn(shift)) };
    });
    let missing = total - breakOf(fitted);
    fitted.sort((a, b) => (missing > 0 ? lengthOf(b) - lengthOf(a) : b.breakMinutes - a.breakMinutes));
    for (const shift of fitted) {
      const breakMinutes = Math.max(0, Math.min(longestBreakIn(shift), shift.breakMinutes + missing));
      missing -= breakMinutes - shift.breakMinutes;
      if (breakMinutes !== this.current(shift).breakMinutes) this.set(shift, { breakMinutes });
    }
    if (missing > 0) this.refuse({ code: 'break_too_long' });
  }

  /** A shift that has become too short for its break passes the rest to its stretch. */
  refitBreaks(): void {
    for (const shift of this.touched.filter(({ deleted }) => !deleted)) {
      if (shift.breakMinutes <= longestBreakIn(shift)) continue;
      const stretch = stretchOf(this.shifts, shift.id);
      this.spreadBreak(stretch, breakOf(stretch));
    }
  }
}
