import { isoWeekOf } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Text } from '@/components/ui';
import { useWording } from '@/features/wording/use-wording';
import { LoadRow } from '@/features/loads/load-row';
import { ShiftRow } from '@/features/shifts/shift-row';
import { space } from '@/theme';
import { DayRow } from './day-row';
import type { HistoryItem } from './history-items';

interface Props {
  item: HistoryItem;
  onToggle: (day: string) => void;
}

export function HistoryRow({ item, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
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
      return <DayRow summary={item} onPress={() => onToggle(item.day)} />;
  }
}

const styles = StyleSheet.create({
  week: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.md },
});
