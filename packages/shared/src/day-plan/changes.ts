import type { ShiftTimesProblem, Worked } from '../hours';
import type { Load, Shift } from '../schemas/records';
import type { Save } from '../writes/saves';

/** One person's undeleted entries around the time of a change. */
export interface Timesheet {
  userId: string;
  shifts: readonly Shift[];
  loads: readonly Load[];
  now: number;
  zone: string;
}

export type NewShift = Pick<Shift, 'id' | 'siteId' | 'vehicleId' | 'tracking'>;
export type ShiftEdits = Partial<Pick<Shift, 'startAt' | 'endAt' | 'breakMinutes' | 'siteId' | 'vehicleId'>>;

/** Corrections to the whole stretch that an open shift belongs to. What is left out stays as it is. */
interface StretchEdits {
  startAt?: string;
  breakMinutes?: number;
}

export type DayChange =
  | { kind: 'checkIn'; shift: NewShift; startAt: string }
  /** "Still working" is a switch to the same site and vehicle. */
  | ({ kind: 'switch'; shiftId: string; at: string; next: NewShift } & StretchEdits)
  | ({ kind: 'checkOut'; shiftId: string; endAt: string; isSuggested?: boolean } & StretchEdits)
  /** `movedDays` is set when the whole shift goes to another day, which takes it away from its neighbours. */
  | { kind: 'edit'; shiftId: string; edits: ShiftEdits; movedDays?: number }
  | { kind: 'addMissed'; shift: NewShift; startAt: string; endAt: string; breakMinutes: number }
  /** A deletion is final, so the shift comes back under a new `id`, and its loads move to that. */
  | { kind: 'addAgain'; deleted: Shift; id: string }
  /** With nothing else to choose by, `shiftId` is the one that stays. */
  | { kind: 'join'; shiftId: string; otherId: string }
  | { kind: 'delete'; shiftId: string };

export type PlanProblem =
  | { code: ShiftTimesProblem | 'too_far_ahead' | 'already_open' | 'shift_gone' }
  /** Nothing would be left of `other`. */
  | { code: 'covers_shift'; other: Shift };

export interface Shortening {
  before: Shift;
  after: Shift;
}

export interface DayPlan {
  /** With a problem there is nothing to save, and there are no hours. */
  problem: PlanProblem | null;
  /** To be stored whole, in this order. */
  saves: Save[];
  /** Shifts that `saves` shortens to make room. The user must agree to each. */
  shortened: Shortening[];
  /** The loads to bring along, if the user wants to. */
  loadMoves: Save[];
  /** The stretch that the change is about, as it will be, oldest first. */
  stretch: Shift[];
  /** What that stretch's closed shifts will count for, together and by id. */
  worked: Worked | null;
  counted: ReadonlyMap<string, Worked>;
}
