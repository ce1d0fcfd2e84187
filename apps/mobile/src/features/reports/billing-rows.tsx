import {
  contractLines,
  type ContractLine,
  type ContractRow,
  type HoursRow,
  type Total,
} from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Fill, Icon, Row, Text, Touchable } from '@/components/ui';
import { useWording } from '@/features/wording/use-wording';
import { dotted, duration, useFormat } from '@/i18n/format';
import { space } from '@/theme';
import { lineKey, type BillingLinks } from './billing-links';
import { countOf, stacked } from './figures';

interface LineProps {
  label: string;
  detail: string;
  amount: string;
  onPress: () => void;
}

function Line({ label, detail, amount, onPress }: LineProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.line}>
      <Fill>
        <Text>{label}</Text>
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      </Fill>
      <Text variant="strong" style={styles.amount}>
        {amount}
      </Text>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

export function WorkerRow({ row, links }: { row: HoursRow; links: BillingLinks }): ReactElement {
  const wording = useWording();
  return (
    <Row
      testID="billing-row"
      title={row.label}
      detail={duration(row.minutes)}
      value={wording.hours(row.hours)}
      onPress={() => links.shifts(row, { userId: row.userId })}
    />
  );
}

export function SiteRow({ row, links }: { row: ContractRow; links: BillingLinks }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const { siteId } = row;

  const loadsText = (label: string, totals: readonly Total[]): Omit<LineProps, 'onPress'> => ({
    label,
    detail: t('common.loads', { count: countOf(totals) }),
    amount: stacked(totals, format),
  });
  const textOf = ({ worked, hauled }: ContractLine): Omit<LineProps, 'onPress'> =>
    hauled
      ? loadsText(dotted(hauled.materialName, t(`directions.${hauled.direction}`)), [hauled])
      : {
          label: worked?.registration ?? t('reports.noVehicle'),
          detail: duration(worked?.minutes ?? 0),
          amount: wording.hours(worked?.hours ?? 0),
        };

  return (
    <View testID="billing-row">
      <Row
        title={row.siteName}
        detail={dotted(row.customerName, duration(row.minutes))}
        value={wording.hours(row.hours)}
        onPress={() => links.line({ row })}
      />
      {contractLines(row).map((line) => (
        <Line key={lineKey(line)} {...textOf(line)} onPress={() => links.line(line)} />
      ))}
      {row.materials.length > 1 && (
        <Line
          {...loadsText(t('billing.siteTotal'), row.totals)}
          onPress={() => links.loads(row, { siteId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
    paddingLeft: space.section,
    paddingRight: space.lg,
  },
  amount: { flexShrink: 0, maxWidth: '45%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
