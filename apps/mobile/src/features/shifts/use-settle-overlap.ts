import { overlapsOf, planDay, spanOf, type DayChange, type Shift, type Timesheet } from '@earthworks/shared';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ask, signal } from '@/components/ui';
import { useWording } from '@/features/wording/use-wording';
import { dotted } from '@/i18n/format';
import { useRecords } from '@/store/records';
import { useOwnTimesheet, withLoadsOf } from './timesheet';
import { usePlanner } from './use-planner';
import { useShiftWording } from './use-shift-wording';

/**
 * The two ways out of an overlap: join the shifts, or end one of them. A refused
 * shift whose twin is not on the device opens on its own page, to be given an end. True once saved.
 */
export function useSettleOverlap(given?: Timesheet): (shift: Shift) => Promise<boolean> {
  const { t } = useTranslation();
  const wording = useWording();
  const shiftWording = useShiftWording();
  const own = useOwnTimesheet();
  const sheet = given ?? own;
  const planner = usePlanner(sheet);

  return async (shift) => {
    const [twin] = overlapsOf(sheet.shifts, shift, sheet.now);
    if (!twin) {
      router.push(`/shift/${shift.id}`);
      return false;
    }
    const [earlier, later] = twin.startAt <= shift.startAt ? [twin, shift] : [shift, twin];
    // The one that the server holds stays, so that other devices go on with the shift they know.
    const isUnsent = useRecords.getState().pending.get(earlier.id)?.isNew;
    const [kept, other] = isUnsent ? [later, earlier] : [earlier, later];
    const join: DayChange = { kind: 'join', shiftId: kept.id, otherId: other.id };
    // After a check-out on the other device, ending must not leave the user checked in.
    const endsLater = later.endAt === null && earlier.endAt !== null;
    const ended = endsLater ? { ...later, endAt: earlier.endAt } : { ...earlier, endAt: later.startAt };
    const end: DayChange = { kind: 'edit', shiftId: ended.id, edits: { endAt: ended.endAt } };

    const joined = planDay(await withLoadsOf(sheet, [kept, other]), join);
    const span = spanOf(joined.stretch);
    const hours = span?.endAt && joined.worked && wording.hours(joined.worked.hours);
    const sites = [...new Set(joined.stretch.map(({ siteId }) => wording.name('site', siteId)))].join(', ');
    const joinError = planner.plan(join).error;
    const endLabel = t(endsLater ? 'shift.endOpen' : 'shift.endEarlier', { span: wording.span(ended) });
    const change = await ask<DayChange>({
      title: t('shift.overlapTitle'),
      message: [
        shiftWording.shift(earlier),
        shiftWording.shift(later),
        joinError ??
          t('shift.joinedAs', { result: dotted(span && wording.span({ ...kept, ...span }), hours, sites) }),
      ].join('\n'),
      answers: [
        ...(joinError ? [] : [{ value: join, label: t('shift.join') }]),
        ...(planner.plan(end).error ? [] : [{ value: end, label: endLabel, kind: 'secondary' as const }]),
      ],
    });
    const isSaved = change !== null && (await planner.save(change));
    if (isSaved) signal('saved', t('shift.saved'));
    return isSaved;
  };
}
