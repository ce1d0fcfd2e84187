import { isoWeekOf } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Inline, Text } from '@/components/ui';
import { useWording } from '@/features/wording/use-wording';
import { LoadRow } from '@/features/loads/load-row';
import { ShiftRow } from '@/features/shifts/shift-row';
import { dotted, useFormat } from '@/i18n/format';
import { space, themedStyles } from '@/theme';
import type { HistoryItem } from './history-items';

export function HistoryRow({ item }: { item: HistoryItem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const wording = useWording();

  switch (item.kind) {
    case 'load':
      return <LoadRow load={item.load} />;
    case 'shift':
      return <ShiftRow shift={item.shift} />;
    case 'week':
      return (
        <Column gap="xs" testID="history-week" style={styles.week}>
          <Text variant="overline" tone="accent" role="heading" aria-level={2}>
            {t('common.week', { week: Number(isoWeekOf(item.day).slice(-2)) })}
          </Text>
          {item.hours !== null && <Text variant="figure">{wording.hours(item.hours)}</Text>}
        </Column>
      );
    case 'day':
      return (
        <Column gap="xs" testID="history-day" style={styles.day}>
          <Inline spread>
            <Text variant="amount" role="heading" aria-level={3}>
              {format.day(item.day)}
            </Text>
            <Text variant="amount">{wording.hours(item.hours)}</Text>
          </Inline>
          <Text tone="secondary">
            {dotted(t('common.loads', { count: item.loadCount }), wording.totals(item.totals))}
          </Text>
        </Column>
      );
  }
}

const useStyles = themedStyles((palette) => ({
  week: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.md },
  day: { paddingHorizontal: space.lg, paddingVertical: space.md, backgroundColor: palette.pressed },
}));
