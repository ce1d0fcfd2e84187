import { floorToMinute } from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, goBack, Screen, signal } from '@/components/ui';
import { useClock } from '@/features/time/clock';
import { firstActiveId } from '@/features/pickers/register-options';

import { useWording } from '@/features/wording/use-wording';
import { useRecords } from '@/store/records';
import { BreakField } from './break-field';
import { correctShift } from './correct-shift';
import { handOver } from './shift-actions';
import { checkTimes } from './shift-times';
import { SiteList } from './site-list';
import { timesErrors } from './times-problem-text';
import { VehicleAndTime, type OpeningChoices } from './vehicle-and-time';
import type { OpenShiftProps } from './with-open-shift';

export function SwitchSiteScreen({ shift, action }: OpenShiftProps): ReactElement {
  const { t } = useTranslation();
  const wording = useWording();

  const now = useClock((clock) => clock.now);
  const sameVehicleId = useRecords(({ vehicles }) => firstActiveId(vehicles, [shift.vehicleId]));
  const [choices, setChoices] = useState<OpeningChoices>({
    siteId: null,
    vehicleId: sameVehicleId,
    startAt: null,
  });
  const [breakText, setBreakText] = useState(String(shift.breakMinutes));

  const { siteId, vehicleId } = choices;
  const switchAt = floorToMinute(choices.startAt ? Date.parse(choices.startAt) : now);
  // No time has been worked at the first site, so it was a slip and not a shift.
  const isCorrection = choices.startAt === null ? switchAt <= shift.startAt : switchAt === shift.startAt;
  const { times, problem } = checkTimes({ startAt: shift.startAt, endAt: switchAt, breakText }, now);
  const errors = timesErrors(t, isCorrection ? null : problem);
  const change = (next: Partial<OpeningChoices>): void => setChoices({ ...choices, ...next });

  async function confirm(): Promise<void> {
    if (siteId === null) return;
    if (isCorrection) {
      if (!(await correctShift(shift, { siteId, vehicleId }))) return;
    } else if (times) {
      await handOver(shift, times, { siteId, vehicleId, startAt: switchAt });
    }
    signal('saved', t('shift.checkedIn'));
    goBack();
  }

  return (
    <Screen
      title={t('shift.switchSite')}
      subtitle={t('shift.leaving', { site: wording.name('site', shift.siteId) })}
      scroll={false}
      footer={
        <>
          <ErrorBanner error={action.error} />
          <Button
            label={
              siteId ? t('shift.switchTo', { site: wording.name('site', siteId) }) : t('shift.chooseSite')
            }
            disabled={siteId === null || (!isCorrection && !times)}
            onPress={() => action.run(confirm)}
          />
        </>
      }
    >
      <SiteList value={siteId} exceptId={shift.siteId} onChange={(id) => change({ siteId: id })}>
        <VehicleAndTime
          choices={choices}
          onChange={change}
          timeLabel={t('shift.switchAt')}
          timeError={errors.end}
        />
        {isCorrection ? (
          <Banner text={t('shift.switchCorrects')} />
        ) : (
          <BreakField value={breakText} error={errors.break} onChange={setBreakText} />
        )}
      </SiteList>
    </Screen>
  );
}
