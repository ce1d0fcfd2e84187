import {
  breakOf,
  endOffered,
  endSuggested,
  mayBeMistake,
  spanOf,
  stretchOf,
  type DayChange,
  type Load,
  type Shift,
  type Timesheet,
} from '@earthworks/shared';
import { useTranslation } from 'react-i18next';
import { signal } from '@/components/ui';
import { useClock } from '@/features/time/clock';
import { useRecords } from '@/store/records';
import { useOwnTimesheet } from './timesheet';
import { usePlanner, type Planner, type ShownPlan } from './use-planner';
import { useTimesDraft, type TimesDraft } from './use-times-draft';

export interface CheckOut {
  sheet: Timesheet;
  planner: Planner;
  /** As it is stored, oldest first. */
  stretch: Shift[];
  startAt: string;
  loads: Load[];
  draft: TimesDraft;
  /** Null while the end is missing or the break cannot be read. */
  plan: ShownPlan | null;
  /** The end is a suggestion taken from the last load. */
  endsAtLastLoad: boolean;
  isMistakeOffered: boolean;
  /** Resolves to whether the shift was closed. */
  save: () => Promise<boolean>;
}

/** The form that ends an open shift's stretch. A forgotten one is offered its last load's time, and not now. */
export function useCheckOut(shift: Shift, { isForgotten }: { isForgotten: boolean }): CheckOut {
  const { t } = useTranslation();
  const sheet = useOwnTimesheet();
  const planner = usePlanner(sheet);
  const now = useClock((clock) => clock.now);
  const allLoads = useRecords((state) => state.loads);
  const stretch = stretchOf(sheet.shifts, shift.id);
  const loads = allLoads.filter(({ shiftId }) => stretch.some(({ id }) => id === shiftId));
  const { startAt } = stretch[0] ?? shift;
  const untilNow = endOffered(shift.startAt, now);
  const lastLoadEnd = isForgotten ? endSuggested(shift, startAt, loads) : null;
  // Another device may have checked out of this work, and a guess must not cut that short.
  const storedEnd = spanOf(stretch.filter(({ endAt }) => endAt !== null))?.endAt;
  const suggested = storedEnd && storedEnd > (lastLoadEnd ?? shift.startAt) ? storedEnd : lastLoadEnd;
  const offered = isForgotten ? suggested : untilNow;
  const draft = useTimesDraft({ startAt, endAt: offered, breakMinutes: breakOf(stretch) });

  const { endAt, edits } = draft;
  const change: DayChange | null =
    endAt === null || draft.isBreakUnreadable
      ? null
      : { kind: 'checkOut', shiftId: shift.id, ...edits, endAt, isSuggested: isForgotten && !edits.endAt };
  const plan = change && planner.plan(change);

  async function save(): Promise<boolean> {
    const isSaved = change !== null && (await planner.save(change));
    if (isSaved) signal('saved', t('shift.checkedOut'));
    else if (change === null) signal('failed');
    return isSaved;
  }

  return {
    sheet,
    planner,
    stretch,
    startAt,
    loads,
    draft,
    // The form stays on the screen for a moment after it has closed the shift.
    plan: plan?.problem?.code === 'shift_gone' ? null : plan,
    endsAtLastLoad: endAt !== null && endAt === lastLoadEnd && !edits.endAt,
    isMistakeOffered: mayBeMistake(
      shift,
      endAt && (isForgotten || endAt > untilNow) ? endAt : untilNow,
      loads,
    ),
    save,
  };
}
