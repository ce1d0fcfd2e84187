import { dayOf, type Span } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner, Fill, Inline } from '@/components/ui';
import { TypedTimeField } from '@/features/time/typed-time-field';
import { useMember } from '@/store/session';
import { BreakField } from './break-field';
import { Shortenings } from './plan-parts';
import type { ShownPlan } from './use-planner';
import type { TimesDraft } from './use-times-draft';

interface Props {
  draft: TimesDraft;
  /** Null while the times are incomplete. */
  plan: ShownPlan | null;
  /** What a typed start lies near. */
  stretch: Span;
  /** The day that the screen is about, when that is not today. */
  day?: string;
  /** Shown under an end that has not been given. */
  missingEndError?: string | null;
  disabled?: boolean;
}

/** Start, end and break, with whatever stands in the way of saving them. */
export function ShiftTimesFields(props: Props): ReactElement {
  const { draft, plan, stretch, day, missingEndError, disabled } = props;
  const { t } = useTranslation();
  const { timeZone } = useMember().company;
  const { startAt, endAt, enter } = draft;
  const code = plan?.problem?.code;
  const isAboutEnd = code === 'end_before_start' || code === 'shift_too_long';
  const isNextDay = endAt !== null && dayOf(endAt, timeZone) > dayOf(startAt, timeZone);

  return (
    <>
      <Inline wrap gap="md" top>
        <Fill min={130}>
          <TypedTimeField
            label={t('shift.start')}
            value={startAt}
            purpose={{ kind: 'start', stretch }}
            day={day}
            disabled={disabled}
            onChange={(instant) => enter({ startAt: instant })}
          />
        </Fill>
        <Fill min={130}>
          <TypedTimeField
            label={t('shift.end')}
            value={endAt}
            purpose={{ kind: 'end', startAt }}
            day={day}
            hint={isNextDay ? t('shift.nextDay') : null}
            error={endAt === null ? missingEndError : isAboutEnd ? plan?.error : null}
            disabled={disabled}
            onChange={(_, endTime) => enter({ endTime })}
          />
        </Fill>
      </Inline>
      {!isAboutEnd && code !== 'break_too_long' && <ErrorBanner error={plan?.error} />}
      <Shortenings plan={plan} />
      <BreakField draft={draft} plan={plan} disabled={disabled} />
    </>
  );
}
