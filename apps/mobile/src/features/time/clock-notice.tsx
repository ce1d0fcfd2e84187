import { floorToMinute, MINUTE_MS } from '@earthworks/shared';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column } from '@/components/ui';
import { syncNow } from '@/features/sync/sync-service';
import { duration, useFormat } from '@/i18n/format';
import { useMember } from '@/store/session';
import { useSyncStatus } from '@/store/sync-status';
import { useClock } from './clock';
import { CLOCK_TOLERANCE_MS, useClockOffset, useTrueOffset } from './clock-error';

/** Says so when the device's clock cannot be right. */
export function ClockNotice(): ReactElement | null {
  const { t } = useTranslation();
  const offset = useClockOffset();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const isSetBack = useClock(
    ({ now }) => lastSyncedAt !== null && Date.parse(lastSyncedAt) - now > CLOCK_TOLERANCE_MS,
  );
  if (offset === 0 && !isSetBack) return null;
  const time = duration(Math.round(Math.abs(offset) / MINUTE_MS));
  const text = offset === 0 ? t('clock.setBack') : t(offset > 0 ? 'clock.slow' : 'clock.fast', { time });
  return <Banner testID="clock-notice" tone="warning" icon="time-outline" text={text} />;
}

interface Props {
  /** The time that the user has entered, if any. */
  value: string | null;
  onAccept: (instant: string) => void;
}

/** On a form: the notice, with the server's time one tap away while there is signal. */
export function ClockOffer({ value, onAccept }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useMember().company;
  const offset = useTrueOffset();
  const rightTime = useClock(({ now }) => floorToMinute(now + offset));
  const isWrong = offset !== 0;
  // The clock may have corrected itself since the offset was measured.
  useEffect(() => {
    if (isWrong) void syncNow();
  }, [isWrong]);

  if (!isWrong || value !== null) return null;
  return (
    <Column gap="sm">
      <ClockNotice />
      <Button
        kind="secondary"
        size="small"
        label={t('clock.useRightTime', { time: format.time(rightTime, timeZone) })}
        onPress={() => onAccept(rightTime)}
      />
    </Column>
  );
}
