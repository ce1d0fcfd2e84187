import { startOffered, type DayChange, type NewShift } from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, Screen, signal, Text, Toggle, useLeaveGuard } from '@/components/ui';
import { firstActiveId, onlyActiveId } from '@/features/pickers/register-options';
import { usePickableOptions } from '@/features/pickers/use-pickable-options';
import { useAction } from '@/features/actions/use-action';
import { useClock } from '@/features/time/clock';
import { ClockOffer } from '@/features/time/clock-notice';
import { useWording } from '@/features/wording/use-wording';
import { newId, useRecords } from '@/store/records';
import { useMember } from '@/store/session';
import { withTrackingSettled } from './new-shift';
import { useOpenShift } from './open-shift';
import { Shortenings } from './plan-parts';
import { SiteList } from './site-list';
import { useOwnTimesheet } from './timesheet';
import { usePlanner } from './use-planner';
import { VehicleAndTime, type OpeningChoices } from './vehicle-and-time';

const MATERIALS_NAMED = 5;

/** Lets a driver see, while there is still signal, that the day's material is on the phone. */
function MaterialsAtHand(): ReactElement | null {
  const { t } = useTranslation();
  const names = usePickableOptions('material').map(({ label }) => label);
  if (names.length === 0) return null;
  const shown = [...names.slice(0, MATERIALS_NAMED), ...(names.length > MATERIALS_NAMED ? ['…'] : [])];
  return (
    <Text variant="caption" tone="secondary">
      {t('shift.materialsAtHand', { names: shown.join(', ') })}
    </Text>
  );
}

export function CheckInScreen(): ReactElement {
  const { t } = useTranslation();
  const wording = useWording();
  const action = useAction();
  const { trackingPolicy } = useMember().company;
  const sites = useRecords((state) => state.sites);
  const vehicles = useRecords((state) => state.vehicles);
  const lastShift = useRecords((state) => state.shifts[0]);
  const lastLoad = useRecords((state) => state.loads[0]);
  const isAlreadyOpen = useOpenShift() !== undefined && !action.isRunning;
  const sheet = useOwnTimesheet();
  const planner = usePlanner(sheet);
  const now = useClock((clock) => clock.now);
  const [id] = useState(newId);
  const [changes, setChanges] = useState<Partial<OpeningChoices & { wantsTracking: boolean }>>({});

  const lastVehicleIds = [lastShift?.vehicleId, lastLoad?.vehicleId];
  const choices = {
    siteId: firstActiveId(sites, [lastShift?.siteId]) ?? onlyActiveId(sites),
    vehicleId: lastShift ? firstActiveId(vehicles, lastVehicleIds) : onlyActiveId(vehicles),
    startAt: null,
    wantsTracking: lastShift?.tracking ?? false,
    ...changes,
  };
  const { siteId, vehicleId, startAt } = choices;
  const leave = useLeaveGuard(startAt !== null);
  const change = (next: typeof changes): void => setChanges({ ...changes, ...next });
  const checkIn = (shift: NewShift, at: number): DayChange => ({
    kind: 'checkIn',
    shift,
    startAt: startAt ?? startOffered(sheet.shifts, at),
  });
  const shift = siteId ? { id, siteId, vehicleId, tracking: choices.wantsTracking } : null;
  const plan = shift && !action.isRunning ? planner.plan(checkIn(shift, now)) : null;

  async function confirm(pressedAt: number): Promise<void> {
    if (!shift || !(await planner.save(checkIn(await withTrackingSettled(shift), pressedAt)))) return;
    signal('saved', t('shift.checkedIn'));
    leave();
  }

  return (
    <Screen
      title={t('shift.checkIn')}
      scroll={false}
      footer={
        <>
          <ErrorBanner error={action.error ?? (isAlreadyOpen ? t('shift.alreadyOpen') : plan?.error)} />
          <Button
            label={
              siteId ? t('shift.checkInAt', { site: wording.name('site', siteId) }) : t('shift.chooseSite')
            }
            disabled={siteId === null || isAlreadyOpen || Boolean(plan?.error)}
            onPress={() => action.run(() => confirm(Date.now()))}
          />
        </>
      }
    >
      <SiteList value={siteId} onChange={(chosen) => change({ siteId: chosen })} footer={<MaterialsAtHand />}>
        <VehicleAndTime choices={choices} onChange={change} timeLabel={t('shift.start')} />
        <ClockOffer value={startAt} onAccept={(instant) => change({ startAt: instant })} />
        <Shortenings plan={plan} />
        {trackingPolicy === 'optional' && (
          <Toggle
            label={t('tracking.toggle')}
            detail={t('tracking.toggleDetail')}
            value={choices.wantsTracking}
            onChange={(wantsTracking) => change({ wantsTracking })}
          />
        )}
        {trackingPolicy === 'required' && <Banner icon="navigate" text={t('tracking.required')} />}
      </SiteList>
    </Screen>
  );
}
