import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Fill, Icon, Inline, Text, Touchable } from '@/components/ui';
import { useMinutesSince } from '@/features/time/clock';
import { useWording } from '@/features/wording/use-wording';
import { dotted, duration, useFormat } from '@/i18n/format';
import { space, themedStyles } from '@/theme';
import type { DaySummary } from './history-items';

function RunningTime({ since, before }: { since: string; before: string | false }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="amount" tone="accent">
      {dotted(before, t('history.running', { time: duration(useMinutesSince(since)) }))}
    </Text>
  );
}

export function DayRow({ summary, onPress }: { summary: DaySummary; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const wording = useWording();
  const { day, hours, runningSince, finishedHours, siteIds, loadCount, totals, hasOverlap, isExpanded } =
    summary;
  return (
    <Touchable testID="history-day" aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
      <Fill>
        <Inline wrap spread>
          <Text variant="amount">{format.day(day)}</Text>
          {runningSince ? (
            <RunningTime since={runningSince} before={finishedHours > 0 && wording.hours(finishedHours)} />
          ) : (
            <Text variant="amount">{wording.hours(hours)}</Text>
          )}
        </Inline>
        <Text tone="secondary">
          {dotted(t('common.loads', { count: loadCount }), wording.totals(totals))}
        </Text>
        <Text variant="caption" tone="secondary">
          {dotted(...siteIds.map((id) => wording.name('site', id)))}
        </Text>
        {hasOverlap && (
          <Inline style={styles.marks}>
            <Badge tone="warning" text={t('shift.overlapping')} />
          </Inline>
        )}
      </Fill>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.divider,
    backgroundColor: palette.surface,
  },
  marks: { paddingTop: space.xs },
}));
