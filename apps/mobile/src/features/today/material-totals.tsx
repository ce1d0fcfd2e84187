import { totalsByMaterial, type Load } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Fill, Inline, Text } from '@/components/ui';
import { useWording } from '@/features/common/use-wording';
import { dotted, useFormat } from '@/i18n/format';

/** `loads` is newest first. The lines keep the order in which the materials first came. */
export function MaterialTotals({ loads }: { loads: readonly Load[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  return (
    <Column gap="xs">
      {totalsByMaterial([...loads].reverse()).map(({ materialId, direction, unit, quantity, count }) => (
        <Inline top accessible key={`${materialId} ${direction} ${unit}`} testID="material-total">
          <Fill>
            <Text>
              {wording.name('material', materialId)}
              <Text tone="secondary">{`  ${dotted(t(`directions.${direction}`), t('common.loads', { count }))}`}</Text>
            </Text>
          </Fill>
          <Text variant="amount">{format.quantity(quantity, unit)}</Text>
        </Inline>
      ))}
    </Column>
  );
}
