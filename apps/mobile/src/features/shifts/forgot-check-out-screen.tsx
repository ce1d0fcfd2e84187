import { endOffered, stillWorkingOdds, type DayChange, type NewShift } from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, confirm, ErrorBanner, Screen, signal } from '@/components/ui';
import { firstActiveId, isActive } from '@/features/pickers/register-options';
import { useClock } from '@/features/time/clock';
import { useWording } from '@/features/wording/use-wording';
import { dotted, useFormat } from '@/i18n/format';
import { newId, useRecords } from '@/store/records';
import { CheckOutDetails } from './check-out-details';
import { withTrackingSettled } from './new-shift';
import { OverlapNotice } from './overlap-notice';
import { ShiftTimesFields } from './shift-times-fields';
import { useCheckOut } from './use-check-out';
import { useEndedWarning } from './use-ended-warning';
import type { ShownPlan } from './use-planner';
import type { OpenShiftProps } from './with-open-shift';

/** It has no way back, and goes away when the shift is closed. Each answer names the hours that it saves. */
export function ForgotCheckOutScreen({ shift, action }: OpenShiftProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const form = useCheckOut(shift, { isForgotten: true });
  const { draft, plan, planner, startAt, sheet } = form;
  const now = useClock((clock) => clock.now);
  const isSiteActive = useRecords(({ sites }) => isActive(sites.get(shift.siteId)));
  const vehicleId = useRecords(({ vehicles }) => firstActiveId(vehicles, [shift.vehicleId]));
  const [id] = useState(newId);
  const [wasTried, setTried] = useState(false);
  useEndedWarning(shift, draft.hasChanges && !action.isRunning);

  const { endAt: typedEnd, ...edits } = draft.edits;
  const at = endOffered(shift.startAt, now);
  const carryOn = (next: NewShift): DayChange => ({ kind: 'switch', shiftId: shift.id, at, next, ...edits });
  const next = { id, siteId: shift.siteId, vehicleId, tracking: shift.tracking };
  const odds = isSiteActive ? stillWorkingOdds(draft.startAt, form.loads[0]?.at ?? null, now) : 'impossible';
  const untilNow = odds === 'impossible' || draft.isBreakUnreadable ? null : planner.plan(carryOn(next));
  const hoursIn = (shown: ShownPlan | null): string | undefined =>
    shown?.worked ? wording.hours(shown.worked.hours) : undefined;
  const endTime = draft.endAt && format.time(draft.endAt, sheet.zone);

  async function stillWorking(): Promise<void> {
    const mayDropEnd =
      !typedEnd ||
      (await confirm({
        title: t('shift.dropEndTitle', { time: endTime }),
        message: t('shift.dropEndMessage', { time: format.time(at, sheet.zone), hours: hoursIn(untilNow) }),
        confirmLabel: t('shift.stillWorking'),
      }));
    if (mayDropEnd && (await planner.save(carryOn(await withTrackingSettled(next))))) {
      signal('saved', t('shift.checkedIn'));
    }
  }

  function finished(): void {
    setTried(true);
    action.run(form.save);
  }

  const isWorkLikelier = odds === 'likely';
  const answers = [
    <Button
      key="finished"
      kind={isWorkLikelier ? 'secondary' : 'primary'}
      label={dotted(t('shift.finishedAtTime', { time: endTime ?? '…' }), hoursIn(plan))}
      onPress={finished}
    />,
    odds !== 'impossible' && (
      <Button
        key="working"
        kind={isWorkLikelier ? 'primary' : 'secondary'}
        label={dotted(t('shift.stillWorking'), hoursIn(untilNow))}
        disabled={!untilNow || untilNow.error !== null}
        onPress={() => action.run(stillWorking)}
      />
    ),
  ];

  return (
    <Screen
      kind="gate"
      title={t('shift.forgotTitle')}
      footer={
        <>
          <ErrorBanner error={action.error ?? (plan || action.isRunning ? null : untilNow?.error)} />
          {isWorkLikelier ? [...answers].reverse() : answers}
        </>
      }
    >
      <Banner
        tone="warning"
        text={t(form.endsAtLastLoad ? 'shift.forgotWithLoad' : 'shift.forgot', {
          when: format.dayAndTime(startAt, sheet.zone),
        })}
      />
      <OverlapNotice sheet={sheet} shifts={form.stretch} />
      <ShiftTimesFields
        draft={draft}
        plan={plan}
        stretch={{ startAt, endAt: shift.startAt }}
        missingEndError={wasTried ? t('shift.endMissing') : null}
      />
      <CheckOutDetails form={form} onDiscard={() => action.run(() => planner.remove(shift))} />
    </Screen>
  );
}
