import { breakOf, floorToMinute, stretchOf, type DayChange, type NewShift } from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, Screen, signal, useLeaveGuard } from '@/components/ui';
import { firstActiveId } from '@/features/pickers/register-options';
import { useClock } from '@/features/time/clock';
import { ClockOffer } from '@/features/time/clock-notice';
import { useWording } from '@/features/wording/use-wording';
import { dotted, useFormat } from '@/i18n/format';
import { newId, useRecords } from '@/store/records';
import { BreakField } from './break-field';
import { withTrackingSettled } from './new-shift';
import { Shortenings } from './plan-parts';
import { SiteList } from './site-list';
import { useOwnTimesheet } from './timesheet';
import { useEndedWarning } from './use-ended-warning';
import { usePlanner } from './use-planner';
import { useTimesDraft } from './use-times-draft';
import { VehicleAndTime, type OpeningChoices } from './vehicle-and-time';
import type { OpenShiftProps } from './with-open-shift';

export function SwitchScreen({ shift, action }: OpenShiftProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const sheet = useOwnTimesheet();
  const planner = usePlanner(sheet);
  const minute = useClock(({ now }) => floorToMinute(now));
  const sameSiteId = useRecords(({ sites }) => firstActiveId(sites, [shift.siteId]));
  const sameVehicleId = useRecords(({ vehicles }) => firstActiveId(vehicles, [shift.vehicleId]));
  const [id] = useState(newId);
  const [changes, setChanges] = useState<Partial<OpeningChoices>>({});
  const draft = useTimesDraft({ ...shift, breakMinutes: breakOf(stretchOf(sheet.shifts, shift.id)) });

  const choices = { siteId: sameSiteId, vehicleId: sameVehicleId, startAt: null, ...changes };
  const { siteId, vehicleId } = choices;
  const hasChanges = draft.hasChanges || choices.startAt !== null;
  const leave = useLeaveGuard(hasChanges);
  useEndedWarning(shift, hasChanges && !action.isRunning);
  const change = (next: typeof changes): void => setChanges({ ...changes, ...next });

  const at = choices.startAt ?? (minute > shift.startAt ? minute : shift.startAt);
  const isCorrection = at === shift.startAt;
  const switchTo = (next: NewShift): DayChange => ({
    kind: 'switch',
    shiftId: shift.id,
    at,
    next,
    ...draft.edits,
  });
  const next = { id, siteId: siteId ?? shift.siteId, vehicleId, tracking: shift.tracking };
  const plan = action.isRunning ? null : planner.plan(switchTo(next));
  const problem =
    at < shift.startAt
      ? t('shift.switchTooEarly', { when: format.dayAndTime(shift.startAt, sheet.zone) })
      : plan?.problem?.code === 'break_too_long'
        ? null
        : plan?.error;
  const target = dotted(
    siteId && siteId !== shift.siteId && wording.name('site', siteId),
    siteId &&
      vehicleId !== shift.vehicleId &&
      (vehicleId ? wording.name('vehicle', vehicleId) : t('shift.noVehicle')),
  );

  async function confirm(): Promise<void> {
    if (!(await planner.save(switchTo(isCorrection ? next : await withTrackingSettled(next))))) return;
    signal('saved', t('shift.checkedIn'));
    leave();
  }

  return (
    <Screen
      title={t('shift.switch')}
      subtitle={t('shift.leaving', { site: wording.name('site', shift.siteId) })}
      scroll={false}
      footer={
        <>
          <ErrorBanner error={action.error ?? problem} />
          <Button
            label={target ? t('shift.switchTo', { target }) : t('shift.chooseSwitch')}
            disabled={!target || Boolean(plan?.error) || (!isCorrection && draft.isBreakUnreadable)}
            onPress={() => action.run(confirm)}
          />
        </>
      }
    >
      <SiteList value={siteId} onChange={(chosen) => change({ siteId: chosen })}>
        <VehicleAndTime choices={choices} onChange={change} timeLabel={t('shift.switchAt')} />
        <ClockOffer value={choices.startAt} onAccept={(startAt) => change({ startAt })} />
        <Shortenings plan={plan} />
        {isCorrection ? (
          <Banner text={t('shift.switchCorrects')} />
        ) : (
          <BreakField draft={draft} plan={plan} />
        )}
      </SiteList>
    </Screen>
  );
}
