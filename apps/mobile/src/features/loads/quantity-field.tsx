import { UNITS, type Load, type QuantityRefusal } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Fill, Inline, Input, Segmented } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import type { LoadDraft } from './load-draft';
import { quantityProblemText, TonnesOffer } from './quantity-problem';

type Amount = Pick<LoadDraft, 'quantity' | 'unit'>;

interface Props extends Amount {
  refusal: QuantityRefusal | undefined;
  /** The last load of a haul that is not weighed, offered while the field is empty. */
  previous?: Load;
  onChange: (changes: Partial<Amount>) => void;
  disabled?: boolean;
}

export function QuantityField({
  quantity,
  unit,
  refusal,
  previous,
  onChange,
  disabled,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const error = refusal && quantityProblemText(t, refusal, unit);
  return (
    <Field label={t('load.quantity')} error={error}>
      <Inline wrap>
        <Fill min={90}>
          <Input
            figure
            label={t('load.quantity')}
            inputMode="decimal"
            selectTextOnFocus
            value={quantity}
            error={error}
            disabled={disabled}
            onChangeText={(typed) => onChange({ quantity: typed })}
          />
        </Fill>
        {previous && quantity === '' && (
          <Button
            kind="plain"
            icon="return-down-back"
            label={format.quantity(previous.quantity, previous.unit)}
            spokenLabel={t('load.lastTime', { quantity: format.quantity(previous.quantity, previous.unit) })}
            onPress={() => onChange({ quantity: format.typed(previous.quantity), unit: previous.unit })}
          />
        )}
        <Segmented
          label={t('load.unit')}
          options={UNITS.map((each) => ({ value: each, label: t(`units.${each}`) }))}
          value={unit}
          disabled={disabled}
          onChange={(chosen) => onChange({ unit: chosen })}
        />
      </Inline>
      <TonnesOffer refusal={refusal} onTake={(typed) => onChange({ quantity: typed })} />
    </Field>
  );
}
