import { MAX_QUANTITY, type QuantityRefusal, type Unit } from '@earthworks/shared';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useFormat } from '@/i18n/format';

export const quantityProblemText = (t: TFunction, { problem }: QuantityRefusal, unit: Unit): string =>
  t(`load.quantityProblem.${problem}`, { max: MAX_QUANTITY, unit: t(`units.${unit}`) });

interface Props {
  refusal: QuantityRefusal | undefined;
  onTake: (typed: string) => void;
}

/** Offers 18.42 t for a refused 18420. */
export function TonnesOffer({ refusal, onTake }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const offer = refusal?.offer;
  if (offer === undefined) return null;
  return (
    <Button
      kind="secondary"
      label={t('load.useOffer', { quantity: format.quantity(offer, 't') })}
      onPress={() => onTake(format.typed(offer))}
    />
  );
}
