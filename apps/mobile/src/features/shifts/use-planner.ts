import {
  isInOpenStretch,
  mayEditAt,
  overlapsOf,
  planDay,
  type DayChange,
  type DayPlan,
  type Save,
  type Shift,
  type Timesheet,
} from '@earthworks/shared';
import { useTranslation } from 'react-i18next';
import { ask, confirm, signal } from '@/components/ui';
import { agreesToErasePoints } from '@/features/tracking/erased-points';
import { saveAll, useRecords } from '@/store/records';
import { useMember } from '@/store/session';
import { spareFromQuestion } from './forgotten-shift';
import { withLoadsOf } from './timesheet';
import { useShiftWording } from './use-shift-wording';

export interface ShownPlan extends DayPlan {
  /** Why it cannot be saved, in the user's language. */
  error: string | null;
}

export interface Planner {
  plan: (change: DayChange) => ShownPlan;
  /** Asks about the shifts and loads concerned, and stores the plan whole. False when nothing was saved. */
  save: (change: DayChange) => Promise<boolean>;
  /** Names the shift and asks before deleting it. False when it stays. */
  remove: (shift: Shift) => Promise<boolean>;
}

const editedShifts = (saves: readonly Save[]): { shown: Shift; changes: Partial<Shift> }[] =>
  saves.flatMap((save) => (save.entity === 'shift' && 'shown' in save ? [save] : []));

/** The shifts whose loads a change can move. Fetching any others would need signal for nothing. */
function shiftsConcerned({ shifts }: Timesheet, change: DayChange, { saves }: DayPlan): Shift[] {
  if (change.kind === 'delete') return [];
  if (change.kind === 'join')
    return shifts.filter(({ id }) => id === change.shiftId || id === change.otherId);
  const edited = editedShifts(saves)
    .filter(({ changes }) => Object.keys(changes).some((field) => field !== 'breakMinutes'))
    .map(({ shown }) => shown);
  return change.kind === 'addAgain' ? [...edited, change.deleted] : edited;
}

/** `opened` is the shift that the form is about, as it was when the form opened. */
export function usePlanner(sheet: Timesheet, opened?: Shift): Planner {
  const { t } = useTranslation();
  const wording = useShiftWording();
  const { user, company } = useMember();
  const pending = useRecords((state) => state.pending);
  const rights = { role: user.role, editWindowDays: company.editWindowDays, now: sheet.now };

  // The server takes a new record and a check-out however late they come.
  const mayEdit = (id: string, time: string): boolean =>
    mayEditAt(time, rights) || pending.get(id)?.isNew === true;

  function plan(change: DayChange): ShownPlan {
    const planned = planDay(sheet, change);
    if (planned.problem) return { ...planned, error: wording.problem(planned.problem) };
    const isTooOld =
      (change.kind === 'addMissed' && !mayEditAt(change.startAt, rights)) ||
      editedShifts(planned.saves).some(({ shown: { id, startAt }, changes }) =>
        mayEdit(id, startAt) ? !mayEdit(id, changes.startAt ?? startAt) : !isInOpenStretch(sheet.shifts, id),
      );
    return {
      ...planned,
      error: isTooOld ? t('shift.outsideWindow', { count: rights.editWindowDays }) : null,
    };
  }

  async function agreesToShorten({ shortened }: DayPlan): Promise<boolean> {
    if (shortened.length === 0) return true;
    return confirm({
      title: t('shift.shortenTitle', { count: shortened.length }),
      message: shortened.map(wording.shortening).join('\n'),
      confirmLabel: t('shift.shortenAndSave'),
    });
  }

  /** Null when the user backs out. */
  async function loadsToBring(moves: Save[]): Promise<Save[] | null> {
    if (moves.length === 0) return [];
    return ask({
      title: t('shift.moveLoadsTitle', { count: moves.length }),
      message: wording.loadMoves(moves),
      answers: [
        { value: moves, label: t('shift.moveLoads') },
        { value: [], label: t('shift.leaveLoads'), kind: 'secondary' },
      ],
    });
  }

  async function save(change: DayChange): Promise<boolean> {
    const shown = plan(change);
    if (shown.error) {
      signal('failed', shown.error);
      return false;
    }
    if (!(await agreesToShorten(shown))) return false;
    // An open shift loses points only at ends that the user has just given, unless a join drops it.
    const mayLoseRoute = editedShifts(shown.saves).filter(
      (edit) => edit.shown.endAt !== null || change.kind === 'join',
    );
    if (!(await agreesToErasePoints(mayLoseRoute))) return false;

    const full = planDay(await withLoadsOf(sheet, shiftsConcerned(sheet, change, shown)), change);
    const isOpenToUser = (each: Save): boolean =>
      each.entity !== 'load' || !('shown' in each) || mayEdit(each.shown.id, each.shown.at);
    const moves = await loadsToBring(full.loadMoves.filter(isOpenToUser));
    if (moves === null) return false;

    // A refused shift that the plan leaves as it is must be sent again, once its way is clear.
    const retries = full.stretch
      .filter(
        ({ id }) => pending.get(id)?.refusal && !editedShifts(full.saves).some((e) => e.shown.id === id),
      )
      .filter((shift) => overlapsOf(full.stretch, shift, sheet.now).length === 0)
      .map((shift): Save => ({ entity: 'shift', shown: shift, changes: {} }));
    const saves = full.saves
      .filter(isOpenToUser)
      .map((each) =>
        each.entity === 'shift' && 'shown' in each && each.shown.id === opened?.id
          ? { ...each, opened }
          : each,
      );
    spareFromQuestion(full.stretch, sheet);
    await saveAll([...saves, ...retries, ...moves]);
    return true;
  }

  async function remove(shift: Shift): Promise<boolean> {
    const verb = shift.state === 'open' ? 'discard' : 'delete';
    const agreed = await confirm({
      title: t(`shift.${verb}Title`),
      message: [wording.shift(shift), t('shift.loadsAreKept')].join('\n'),
      confirmLabel: t(`shift.${verb}`),
      destructive: true,
    });
    return agreed && save({ kind: 'delete', shiftId: shift.id });
  }

  return { plan, save, remove };
}
