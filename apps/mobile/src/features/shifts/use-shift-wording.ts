import { dayOf, type PlanProblem, type Save, type Shift, type Shortening } from '@earthworks/shared';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/features/time/clock';
import { useWording } from '@/features/wording/use-wording';
import { useFormat } from '@/i18n/format';
import { useMember } from '@/store/session';

export interface ShiftWording {
  /** Such as "07:00–11:30 (Quarry)", after its day unless that is today. */
  shift: (shift: Shift) => string;
  problem: (problem: PlanProblem) => string;
  shortening: (shortening: Shortening) => string;
  movingAlong: (moved: Shortening) => string;
  /** Where the loads would go, such as "To Quarry, ABC-123." */
  loadMoves: (moves: readonly Save[]) => string;
}

export function useShiftWording(): ShiftWording {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const today = useToday();
  const { timeZone } = useMember().company;

  function shift(shown: Shift): string {
    const day = dayOf(shown.startAt, timeZone);
    const text = `${wording.span(shown)} (${wording.name('site', shown.siteId)})`;
    return day === today ? text : `${format.day(day)} ${text}`;
  }

  function problem(found: PlanProblem): string {
    if (found.code === 'covers_shift') return t('shift.coversShift', { shift: shift(found.other) });
    if (found.code === 'already_open') return t('shift.alreadyOpen');
    return found.code === 'shift_gone' ? t('shift.gone') : t(`refusals.${found.code}`);
  }

  function loadMoves(moves: readonly Save[]): string {
    const targets = moves.flatMap((move) => {
      if (move.entity !== 'load' || !('changes' in move)) return [];
      const { at, siteId, vehicleId } = move.changes;
      const day = at && format.day(dayOf(at, timeZone));
      return [day, siteId && wording.name('site', siteId), vehicleId && wording.name('vehicle', vehicleId)];
    });
    const names = [...new Set(targets.filter(Boolean))].join(', ');
    const count = moves.length;
    return names ? t('shift.loadsGoTo', { names, count }) : t('shift.loadsGoToShift', { count });
  }

  return {
    shift,
    problem,
    shortening: ({ before, after }) =>
      t('shift.shortening', { shift: shift(before), span: wording.span(after) }),
    movingAlong: ({ before, after }) =>
      t('shift.movingAlong', { shift: shift(before), span: wording.span(after) }),
    loadMoves,
  };
}
