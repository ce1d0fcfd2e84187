import { totalsByMaterial, type Load, type MaterialTotal } from '@earthworks/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Fill, Inline, Text } from '@/components/ui';
import { useWording } from '@/features/wording/use-wording';
import { useFormat } from '@/i18n/format';

const TotalLine = memo(function TotalLine({
  materialId,
  direction,
  unit,
  quantity,
  count,
}: MaterialTotal): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  return (
    <Inline top accessible testID="material-total">
      <Fill>
        <Text>
          {wording.name('material', materialId)}
          <Text tone="secondary">{` · ${t(`directions.${direction}`)}`}</Text>
        </Text>
      </Fill>
      <Text tone="secondary">{`${count}\u00A0×`}</Text>
      <Text variant="amount" style={styles.amount}>
        {format.quantity(quantity, unit)}
      </Text>
    </Inline>
  );
});

/** `loads` is newest first. The lines keep the order in which the materials first came. */
export function MaterialTotals({ loads }: { loads: readonly Load[] }): ReactElement {
  return (
    <Column gap="xs">
      {totalsByMaterial([...loads].reverse()).map((total) => (
        <TotalLine key={`${total.materialId} ${total.direction} ${total.unit}`} {...total} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ amount: { minWidth: 76, textAlign: 'right' } });
