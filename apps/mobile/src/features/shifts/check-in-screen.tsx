import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, goBack, Screen, signal, Text, Toggle } from '@/components/ui';
import { firstActiveId, onlyActiveId, pickableOptions } from '@/features/pickers/register-options';
import { useAction } from '@/features/actions/use-action';
import { useWording } from '@/features/wording/use-wording';
import { useRecords } from '@/store/records';
import { useMember } from '@/store/session';
import { useOpenShift } from './open-shift';
import { checkIn } from './shift-actions';
import { SiteList } from './site-list';
import { VehicleAndTime, type OpeningChoices } from './vehicle-and-time';

const MATERIALS_NAMED = 5;

/** Lets a driver see, while there is still signal, that the day's material is on the phone. */
function MaterialsAtHand(): ReactElement | null {
  const { t } = useTranslation();
  const names = pickableOptions(useRecords((state) => state.materials)).map(({ label }) => label);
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
  const [changes, setChanges] = useState<Partial<OpeningChoices & { wantsTracking: boolean }>>({});

  const lastVehicleIds = [lastShift?.vehicleId, lastLoad?.vehicleId];
  const choices = {
    siteId: firstActiveId(sites, [lastShift?.siteId]) ?? onlyActiveId(sites),
    vehicleId: lastShift ? firstActiveId(vehicles, lastVehicleIds) : onlyActiveId(vehicles),
    startAt: null,
    wantsTracking: lastShift?.tracking ?? false,
    ...changes,
  };
  const { siteId } = choices;
  const overlaps = choices.startAt && lastShift?.endAt && choices.startAt < lastShift.endAt;
  const change = (next: typeof changes): void => setChanges({ ...changes, ...next });

  async function confirm(): Promise<void> {
    if (siteId === null) return;
    await checkIn({ ...choices, siteId });
    signal('saved', t('shift.checkedIn'));
    goBack();
  }

  return (
    <Screen
      title={t('shift.checkIn')}
      scroll={false}
      footer={
        <>
          <ErrorBanner error={isAlreadyOpen ? t('shift.alreadyOpen') : action.error} />
          <Button
            label={
              siteId ? t('shift.checkInAt', { site: wording.name('site', siteId) }) : t('shift.chooseSite')
            }
            disabled={siteId === null || isAlreadyOpen}
            onPress={() => action.run(confirm)}
          />
        </>
      }
    >
      <SiteList value={siteId} onChange={(id) => change({ siteId: id })} footer={<MaterialsAtHand />}>
        <VehicleAndTime choices={choices} onChange={change} timeLabel={t('shift.start')} />
        {overlaps && (
          <Banner tone="warning" text={t('shift.overlapsLast', { span: wording.span(lastShift) })} />
        )}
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
