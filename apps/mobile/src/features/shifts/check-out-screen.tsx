import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, Screen, useLeaveGuard } from '@/components/ui';
import { ClockOffer } from '@/features/time/clock-notice';
import { CheckOutDetails } from './check-out-details';
import { OverlapNotice } from './overlap-notice';
import { PlannedHours } from './plan-parts';
import { ShiftTimesFields } from './shift-times-fields';
import { useCheckOut } from './use-check-out';
import { useEndedWarning } from './use-ended-warning';
import type { OpenShiftProps } from './with-open-shift';

export function CheckOutScreen({ shift, action }: OpenShiftProps): ReactElement {
  const { t } = useTranslation();
  const form = useCheckOut(shift, { isForgotten: false });
  const { draft, plan } = form;
  const leave = useLeaveGuard(draft.hasChanges);
  useEndedWarning(shift, draft.hasChanges && !action.isRunning);
  const finish = (work: () => Promise<boolean>): void => action.run(async () => (await work()) && leave());

  return (
    <Screen
      title={t('shift.checkOut')}
      footer={
        <>
          <ErrorBanner error={action.error} />
          <Button label={t('shift.confirmCheckOut')} onPress={() => finish(form.save)} />
        </>
      }
    >
      <OverlapNotice sheet={form.sheet} shifts={form.stretch} />
      <PlannedHours worked={plan?.worked} />
      <ClockOffer value={draft.edits.endAt ?? null} onAccept={(endAt) => draft.enter({ endAt })} />
      <ShiftTimesFields draft={draft} plan={plan} stretch={{ startAt: form.startAt, endAt: null }} />
      <CheckOutDetails form={form} onDiscard={() => finish(() => form.planner.remove(shift))} />
    </Screen>
  );
}
