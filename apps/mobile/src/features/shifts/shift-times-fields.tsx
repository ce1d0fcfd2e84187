import { typedInstant, wallClock, workedOn } from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeField, Fill, Inline, Stat, Text } from '@/components/ui';
import { useClock, useToday } from '@/features/time/clock';
import { dotted, useFormat } from '@/i18n/format';
import { useMember } from '@/store/session';
import { BreakField } from './break-field';
import { checkTimes, startAtClockTime, type TimesDraft } from './shift-times';
import { timesErrors } from './times-problem-text';

interface Props {
  draft: TimesDraft;
  onChange: (changes: Partial<TimesDraft>) => void;
  /** Shown under an end that has not been given. */
  missingEndError?: string | null;
  disabled?: boolean;
}

/** Start, end and break, under the hours that they make. */
export function ShiftTimesFields({ draft, onChange, missingEndError, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useMember().company;
  const now = useClock((clock) => clock.now);
  const today = useToday();
  const [enteredEnd, setEnteredEnd] = useState<string | null>(null);
  const { times, problem } = checkTimes(draft, now);
  const errors = timesErrors(t, problem);
  const worked = times && workedOn(times);
  const start = wallClock(draft.startAt, timeZone);
  const end = draft.endAt === null ? null : wallClock(draft.endAt, timeZone);
  const endHint = dotted(
    end !== null && end.day > start.day && t('shift.nextDay', { day: format.day(end.day) }),
    draft.endAt !== null && Date.parse(draft.endAt) > now && t('shift.laterThanNow'),
  );

  function changeEnd(time: string): void {
    setEnteredEnd(time);
    onChange({ endAt: typedInstant(time, { kind: 'end', startAt: draft.startAt }, now, timeZone) });
  }

  // An end entered as a clock time means the same whether it was entered before the start or after.
  function changeStart(time: string): void {
    const startAt = startAtClockTime(draft, time, timeZone);
    onChange({
      startAt,
      ...(enteredEnd && { endAt: typedInstant(enteredEnd, { kind: 'end', startAt }, now, timeZone) }),
    });
  }

  return (
    <>
      <View aria-live="polite">
        <Stat
          large
          testID="shift-hours"
          label={t('shift.hours')}
          value={worked ? format.hours(worked.hours) : '–'}
          unit="h"
          tone={worked ? 'accent' : 'secondary'}
        />
        <Text tone="secondary">
          {worked ? t('shift.exactMinutes', { minutes: worked.minutes }) : t('shift.noHoursYet')}
        </Text>
      </View>
      <Inline wrap gap="md" top>
        <Fill min={130}>
          <DateTimeField
            mode="time"
            label={t('shift.start')}
            value={start.time}
            hint={start.day === today ? null : format.day(start.day)}
            disabled={disabled}
            onChange={changeStart}
          />
        </Fill>
        <Fill min={130}>
          <DateTimeField
            mode="time"
            label={t('shift.end')}
            value={end?.time ?? null}
            hint={endHint}
            error={errors.end ?? (end ? null : missingEndError)}
            disabled={disabled}
            onChange={changeEnd}
          />
        </Fill>
      </Inline>
      <BreakField
        value={draft.breakText}
        error={errors.break}
        disabled={disabled}
        onChange={(breakText) => onChange({ breakText })}
      />
    </>
  );
}
