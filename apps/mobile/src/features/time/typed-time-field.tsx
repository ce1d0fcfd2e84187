import { floorToMinute, typedInstant, wallClock, type TimePurpose } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/ui';
import { dotted, useFormat } from '@/i18n/format';
import { useMember } from '@/store/session';
import { useClock, useToday } from './clock';

export interface TypedTimeProps {
  label: string;
  value: string | null;
  purpose: TimePurpose;
  /** `typed` is the `HH:mm` that the instant was read from. */
  onChange: (instant: string, typed: string) => void;
  /** The day that the screen is about: today, unless given. The field names any other. */
  day?: string;
  error?: string | null;
  hint?: string | null;
  disabled?: boolean;
}

/** An instant, entered as a clock time in the company's zone. */
export function TypedTimeField({
  value,
  purpose,
  onChange,
  day,
  hint,
  ...field
}: TypedTimeProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useMember().company;
  const today = useToday();
  const isAhead = useClock(
    ({ now }) => value !== null && floorToMinute(Date.parse(value)) > floorToMinute(now),
  );
  const reading = value === null ? null : wallClock(value, timeZone);
  const otherDay = reading && reading.day !== (day ?? today) && format.day(reading.day);
  return (
    <DateTimeField
      {...field}
      mode="time"
      value={reading?.time ?? null}
      hint={dotted(otherDay, isAhead && t('shift.laterThanNow'), hint)}
      onChange={(time) => onChange(typedInstant(time, purpose, Date.now(), timeZone), time)}
    />
  );
}
