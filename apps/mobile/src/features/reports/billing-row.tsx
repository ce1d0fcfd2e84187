import type { ContractRow, Total } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Fill, Inline, Row, Text } from '@/components/ui';
import { useWording } from '@/features/wording/use-wording';
import { dotted, useFormat } from '@/i18n/format';
import { space } from '@/theme';
import type { SummaryRow } from './billing-sums';
import { countOf, stacked } from './figures';

function LoadsLine({ label, totals }: { label: string; totals: readonly Total[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Inline top gap="md">
      <Fill>
        <Text>{label}</Text>
        <Text variant="caption" tone="secondary">
          {t('common.loads', { count: countOf(totals) })}
        </Text>
      </Fill>
      <Text variant="strong" style={styles.amount}>
        {stacked(totals, format)}
      </Text>
    </Inline>
  );
}

function SiteLoads({ row: { materials, totals } }: { row: ContractRow }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm" style={styles.loads}>
      {materials.map((total) => (
        <LoadsLine
          key={`${total.materialId} ${total.direction} ${total.unit}`}
          label={dotted(total.materialName, t(`directions.${total.direction}`))}
          totals={[total]}
        />
      ))}
      {materials.length > 1 && <LoadsLine label={t('billing.siteTotal')} totals={totals} />}
    </Column>
  );
}

export function BillingRow({ row }: { row: SummaryRow }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const isSite = 'siteId' in row;
  return (
    <View testID="billing-row">
      <Row
        title={isSite ? row.siteName : row.displayName}
        detail={dotted(
          isSite && row.customerName,
          t('common.minutes', { minutes: format.number(row.minutes) }),
        )}
        value={wording.hours(row.hours)}
      />
      {isSite && row.materials.length > 0 && <SiteLoads row={row} />}
    </View>
  );
}

const styles = StyleSheet.create({
  loads: { paddingLeft: space.section, paddingRight: space.lg, paddingBottom: space.md },
  amount: { flexShrink: 0, maxWidth: '45%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
