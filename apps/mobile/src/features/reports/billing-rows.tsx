import type { ContractRow } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Fill, Inline, Row, SectionLabel, Text } from '@/components/ui';
import { useWording } from '@/features/common/use-wording';
import { dotted, useFormat } from '@/i18n/format';
import { space } from '@/theme';
import { WHOLE_RANGE, type SummaryRow } from './billing-lines';
import { countOf } from './figures';

export function PeriodHeading({ period }: { period: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [year, week] = period.split('-W');

  function label(): string {
    if (period === WHOLE_RANGE) return t('billing.wholeRange');
    return week ? dotted(t('common.week', { week: Number(week) }), year) : format.day(period);
  }

  return (
    <View style={styles.heading}>
      <SectionLabel>{label()}</SectionLabel>
    </View>
  );
}

function LoadsLine({ label, count, amount }: { label: string; count: number; amount: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline gap="md">
      <Fill>
        <Text variant="caption">
          {label}
          <Text variant="caption" tone="secondary">{` · ${t('common.loads', { count })}`}</Text>
        </Text>
      </Fill>
      <Text variant="strong" style={styles.amount}>
        {amount}
      </Text>
    </Inline>
  );
}

function SiteLoads({ row: { materials, totals } }: { row: ContractRow }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  return (
    <Column gap="xs" style={styles.loads}>
      {materials.map(({ materialId, materialName, direction, unit, quantity, count }) => (
        <LoadsLine
          key={`${materialId} ${direction} ${unit}`}
          label={dotted(materialName, t(`directions.${direction}`))}
          count={count}
          amount={format.quantity(quantity, unit)}
        />
      ))}
      {materials.length > 1 && (
        <LoadsLine label={t('billing.siteTotal')} count={countOf(totals)} amount={wording.totals(totals)} />
      )}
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
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.sm },
  loads: { paddingLeft: space.section, paddingRight: space.lg, paddingBottom: space.md },
  amount: { flexShrink: 0, maxWidth: '45%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
