import { totalsByMaterial, type Load } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Section } from '@/components/ui';
import { useWording } from '@/features/common/use-wording';
import { dotted, useFormat } from '@/i18n/format';

/** `loads` is newest first. The rows keep the order in which the materials first came. */
export function MaterialTotals({ loads }: { loads: readonly Load[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  return (
    <Section label={t('today.totals')}>
      {totalsByMaterial([...loads].reverse()).map(({ materialId, direction, unit, quantity, count }) => (
        <Row
          key={`${materialId} ${direction} ${unit}`}
          testID="material-total"
          title={wording.name('material', materialId)}
          detail={dotted(t(`directions.${direction}`), t('common.loads', { count }))}
          value={format.quantity(quantity, unit)}
        />
      ))}
    </Section>
  );
}
