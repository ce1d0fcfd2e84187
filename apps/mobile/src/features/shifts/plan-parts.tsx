import type { Shift, Worked } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Stat, Text } from '@/components/ui';
import { duration, useFormat } from '@/i18n/format';
import type { ShownPlan } from './use-planner';
import { useShiftWording } from './use-shift-wording';

/** The hours that a form will save, over the exact time. */
export function PlannedHours({ worked, note }: { worked?: Worked | null; note?: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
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
        {worked ? (note ?? t('shift.exactTime', { time: duration(worked.minutes) })) : t('shift.noHoursYet')}
      </Text>
    </View>
  );
}

/** Names the shifts that touch this one, where saving would move the time between them. */
export function MovedNeighbours({
  shift,
  plan,
}: {
  shift: Shift;
  plan: ShownPlan | null;
}): ReactElement | null {
  const wording = useShiftWording();
  const moved = (plan?.saves ?? []).flatMap((save) => {
    if (save.entity !== 'shift' || !('shown' in save) || save.shown.id === shift.id) return [];
    const { shown: before, changes } = save;
    const isShortened = plan?.shortened.some((each) => each.before.id === before.id);
    return !isShortened && (changes.startAt ?? changes.endAt)
      ? [{ before, after: { ...before, ...changes } }]
      : [];
  });
  return moved.length > 0 ? <Banner text={moved.map(wording.movingAlong).join('\n')} /> : null;
}

/** Names the shifts that saving would shorten. */
export function Shortenings({ plan }: { plan: ShownPlan | null }): ReactElement | null {
  const wording = useShiftWording();
  if (!plan?.shortened.length) return null;
  return <Banner tone="warning" text={plan.shortened.map(wording.shortening).join('\n')} />;
}
