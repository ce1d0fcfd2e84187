import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, Field, OptionSheet } from '@/components/ui';
import { EmptyRegister } from '@/features/pickers/empty-register';
import { pickableOptions } from '@/features/pickers/register-options';
import { useRecords } from '@/store/records';
import { recentMaterialIds } from './recent-loads';

const CHIPS_SHOWN = 4;

interface Props {
  value: string | null;
  onChange: (id: string) => void;
  error?: string | null;
  disabled?: boolean;
}

/** The recent materials in place, and the rest one tap away. */
export function MaterialField({ error, ...choice }: Props): ReactElement {
  const { t } = useTranslation();
  const materials = useRecords((state) => state.materials);
  const loads = useRecords((state) => state.loads);
  const [isListOpen, setListOpen] = useState(false);
  const label = t('entities.material');
  const options = pickableOptions(materials, { recentIds: recentMaterialIds(loads), keepId: choice.value });
  const chips = options.filter((option, index) => index < CHIPS_SHOWN || option.value === choice.value);

  return (
    <Field label={label} error={error}>
      {options.length === 0 ? (
        <EmptyRegister entity="material" />
      ) : (
        <Chips {...choice} label={label} options={chips} />
      )}
      {chips.length < options.length && (
        <Button
          kind="plain"
          size="small"
          icon="search"
          label={t('load.allMaterials')}
          disabled={choice.disabled}
          onPress={() => setListOpen(true)}
        />
      )}
      {isListOpen && (
        <OptionSheet {...choice} label={label} options={options} onClose={() => setListOpen(false)} />
      )}
    </Field>
  );
}
