import { wallClock } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, DateTimeField } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useMember } from '@/store/session';
import { useClock, useToday } from './clock';
import { recentInstantAt } from './entered-time';

interface Props {
  label: string;
  /** Null follows the clock until the user sets a time. */
  value: string | null;
  onChange: (instant: string | null) => void;
  error?: string | null;
  hint?: string | null;
}

export function RecentTimeField({ value, onChange, hint, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useMember().company;
  const now = useClock((clock) => clock.now);
  const today = useToday();
  const { day, time } = wallClock(value ?? now, timeZone);
  const isAhead = value !== null && Date.parse(value) > now;
  const ownHint = day !== today ? format.day(day) : isAhead ? t('shift.laterThanNow') : null;
  return (
    <Column gap="xs">
      <DateTimeField
        {...field}
        mode="time"
        value={time}
        hint={hint ?? ownHint}
        onChange={(entered) => onChange(recentInstantAt(entered, now, timeZone))}
      />
      {value !== null && (
        <Button kind="plain" size="small" label={t('shift.useNow')} onPress={() => onChange(null)} />
      )}
    </Column>
  );
}
