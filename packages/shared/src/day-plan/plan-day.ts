// A change to one shift can move its neighbours, their breaks, their hours and their loads. Every form
// asks this one function what will happen, shows that, and saves exactly that.
import { shiftTimesProblem } from '../hours';
import { MAX_SHIFT_HOURS } from '../limits';
import type { Shift } from '../schemas/records';
import { countHours, stretchOf } from '../stretches';
import { HOUR_MS } from '../time/instants';
import { isTooFarAhead } from '../writes/refusals';
import type { Save } from '../writes/saves';
import type { DayChange, DayPlan, PlanProblem, Timesheet } from './changes';
import { differences, inheritedLoads, joinedLoads, loadMoves } from './load-moves';
import { Sketch } from './sketch';
import { spanOf, sumWorked } from './spans';
import { applyChange } from './steps';

const LIMIT_MS = MAX_SHIFT_HOURS * HOUR_MS;

function closedLength(stretch: readonly Shift[]): number {
  const span = spanOf(stretch.filter(({ endAt }) => endAt !== null));
  return span?.endAt ? Date.parse(span.endAt) - Date.parse(span.startAt) : 0;
}

/** A stretch that is over the limit already, as older apps allowed, can still be ended and corrected. */
function isMadeTooLong(sketch: Sketch, stretch: readonly Shift[]): boolean {
  const length = closedLength(stretch);
  if (length <= LIMIT_MS) return false;
  return !stretch.some(({ id }) => {
    const earlier = stretchOf(sketch.sheet.shifts, id);
    const was = closedLength(earlier);
    return was >= length || (was >= LIMIT_MS && earlier.some(({ endAt }) => endAt === null));
  });
}

function timesProblem(sketch: Sketch, stretch: readonly Shift[]): PlanProblem | null {
  if (isMadeTooLong(sketch, stretch)) return { code: 'shift_too_long' };
  for (const { startAt, endAt, breakMinutes, deleted } of sketch.touched) {
    if (deleted) continue;
    const code = endAt && shiftTimesProblem({ startAt, endAt, breakMinutes });
    if (code) return { code };
    if (isTooFarAhead(endAt ?? startAt, sketch.sheet.now)) return { code: 'too_far_ahead' };
  }
  return null;
}

/** The server judges each write alone, so corrections go before the check-out, and that before the next check-in. */
function shiftSaves(sketch: Sketch, change: DayChange): Save[] {
  const turn = ({ id, state, deleted }: Shift): number =>
    state === 'open' && !deleted ? 2 : Number(sketch.before.get(id)?.state === 'open');
  return sketch.touched
    .sort((a, b) => turn(a) - turn(b))
    .flatMap(({ updatedAt: _, ...draft }): Save[] => {
      const shown = sketch.before.get(draft.id);
      if (!shown) return [{ entity: 'shift', draft }];
      const changes = differences(shown, draft);
      const isSuggested = change.kind === 'checkOut' && change.isSuggested && change.shiftId === shown.id;
      if (Object.keys(changes).length === 0) return [];
      return [{ entity: 'shift', shown, changes, ...(isSuggested && { isSuggested }) }];
    });
}

const NO_PLAN = { saves: [], shortened: [], loadMoves: [], stretch: [], worked: null, counted: new Map() };

export function planDay(sheet: Timesheet, change: DayChange): DayPlan {
  const sketch = new Sketch(sheet);
  const subject = applyChange(sketch, change);
  if (!subject) return { ...NO_PLAN, problem: { code: 'shift_gone' } };
  sketch.refitBreaks();
  const stretch = stretchOf(sketch.shifts, subject.id);
  const problem = sketch.problem ?? timesProblem(sketch, stretch);
  if (problem) return { ...NO_PLAN, problem };

  const counted = countHours(stretch);
  const isJoin = change.kind === 'join';
  return {
    problem,
    saves: [
      ...shiftSaves(sketch, change),
      ...(isJoin ? joinedLoads(sketch, subject) : []),
      ...(change.kind === 'addAgain' ? inheritedLoads(sketch, change.deleted, subject) : []),
    ],
    shortened: sketch.shortened,
    loadMoves: isJoin ? [] : loadMoves(sketch, subject, (change.kind === 'edit' && change.movedDays) || 0),
    stretch,
    worked: counted.size > 0 ? sumWorked(stretch, counted) : null,
    counted,
  };
}
