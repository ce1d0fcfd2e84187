import { floorToMinute } from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, goBack, Screen, signal } from '@/components/ui';
import { useClock } from '@/features/time/clock';
import { firstActiveId, isActive } from '@/features/pickers/register-options';

import { useEditRights } from '@/features/entries/use-edit-rights';
import { useWording } from '@/features/wording/use-wording';
import { useFormat } from '@/i18n/format';
import { useRecords } from '@/store/records';
import { useMember } from '@/store/session';
import { deleteShift, handOver, saveShift } from './shift-actions';
import { checkTimes, endOffered, endSuggested, timesDraftOf, type TimesDraft } from './shift-times';
import { ShiftTimesFields } from './shift-times-fields';
import type { OpenShiftProps } from './with-open-shift';

interface Props extends OpenShiftProps {
  /** The shift was left open overnight. The screen then has no way back, and goes away when it is closed. */
  isForgotten?: boolean;
}

export function CheckOutScreen({ shift, action, isForgotten }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();

  const { timeZone } = useMember().company;
  const { isLocked, mayMoveTo } = useEditRights(shift);
  const now = useClock((clock) => clock.now);
  const suggestion = useRecords(({ loads }) => (isForgotten ? endSuggested(shift, loads) : null));
  const isSiteActive = useRecords(({ sites }) => isActive(sites.get(shift.siteId)));
  const vehicleId = useRecords(({ vehicles }) => firstActiveId(vehicles, [shift.vehicleId]));
  const [changes, setChanges] = useState<Partial<TimesDraft>>({});
  const [wasTried, setTried] = useState(false);

  const draft = {
    ...timesDraftOf(shift),
    endAt: isForgotten ? suggestion : endOffered(shift.startAt, now),
    ...changes,
  };
  const untilNow =
    isForgotten && isSiteActive ? checkTimes({ ...draft, endAt: floorToMinute(now) }, now).times : null;
  const tooOld = isLocked || mayMoveTo(draft.startAt) ? null : t('entry.movedTooFar');
  const finish = isForgotten ? undefined : goBack;

  async function checkOut(): Promise<void> {
    const { times } = checkTimes(draft, now);
    setTried(true);
    if (!times?.endAt || tooOld) return signal('failed');
    await saveShift(shift, times);
    signal('saved', t('shift.checkedOut'));
    finish?.();
  }

  async function carryOn(): Promise<void> {
    if (!untilNow?.endAt) return;
    await handOver(shift, untilNow, { siteId: shift.siteId, vehicleId, startAt: untilNow.endAt });
    signal('saved', t('shift.checkedIn'));
  }

  async function discard(): Promise<void> {
    if (await deleteShift(shift)) finish?.();
  }

  return (
    <Screen
      kind={isForgotten ? 'gate' : 'page'}
      title={t(isForgotten ? 'shift.forgotTitle' : 'shift.checkOut')}
      subtitle={wording.name('site', shift.siteId)}
      footer={
        <>
          <ErrorBanner error={action.error ?? tooOld} />
          {untilNow && (
            <Button
              kind="secondary"
              icon="moon-outline"
              label={t('shift.carryOn')}
              onPress={() => action.run(carryOn)}
            />
          )}
          <Button label={t('shift.confirmCheckOut')} onPress={() => action.run(checkOut)} />
        </>
      }
    >
      {isForgotten && (
        <Banner
          tone="warning"
          text={t(suggestion ? 'shift.forgotWithLoad' : 'shift.forgot', {
            when: format.dayAndTime(shift.startAt, timeZone),
          })}
        />
      )}
      <ShiftTimesFields
        draft={draft}
        missingEndError={wasTried ? t('shift.endMissing') : null}
        onChange={(next) => setChanges({ ...changes, ...next })}
      />
      <Button
        kind="danger"
        size="small"
        icon="trash-outline"
        label={t('shift.discardMistake')}
        onPress={() => action.run(discard)}
      />
    </Screen>
  );
}
