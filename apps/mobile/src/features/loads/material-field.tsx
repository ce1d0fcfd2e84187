import type { Load } from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, Field, Fill, OptionSheet } from '@/components/ui';
import { EmptyRegister } from '@/features/pickers/empty-register';
import { isActive } from '@/features/pickers/register-options';
import { usePickableOptions } from '@/features/pickers/use-pickable-options';
import { useRecords } from '@/store/records';
import { recentMaterialIds } from './recent-loads';

const CELLS_SHOWN = 4;

interface Props {
  value: string | null;
  onChange: (id: string) => void;
  mayPick: (id: string) => boolean;
  /** The loads whose materials lead, newest first: the user's own, unless given. */
  earlier?: readonly Load[];
  error?: string | null;
  disabled?: boolean;
}

/** The user's own materials in place, and the rest one tap away. A register that fits is shown whole. */
export function MaterialField({ error, mayPick, earlier, ...choice }: Props): ReactElement {
  const { t } = useTranslation();
  const materials = useRecords((state) => state.materials);
  const ownLoads = useRecords((state) => state.loads);
  const recentIds = recentMaterialIds(earlier ?? ownLoads);
  const [isListOpen, setListOpen] = useState(false);
  const label = t('entities.material');

  const options = usePickableOptions('material', { recentIds, mayPick });
  const chosen = options.filter(({ value }) => value === choice.value);
  const active = options.filter(({ value }) => isActive(materials.get(value)));
  const isShort = active.length <= CELLS_SHOWN;
  const own = active.filter(({ value }) => recentIds.includes(value)).slice(0, CELLS_SHOWN - 1);
  const lead = isShort ? active : own;
  const chips = chosen.every((option) => lead.includes(option))
    ? lead
    : [...lead.slice(0, CELLS_SHOWN - 2), ...chosen];

  return (
    <Field label={label} error={error}>
      {options.length === 0 ? (
        <EmptyRegister entity="material" />
      ) : (
        <Chips {...choice} label={label} options={chips}>
          {chips.length < options.length && (
            <Fill min="auto">
              <Button
                kind="secondary"
                icon="search"
                label={t('load.allMaterials')}
                disabled={choice.disabled}
                onPress={() => setListOpen(true)}
              />
            </Fill>
          )}
        </Chips>
      )}
      {isListOpen && (
        <OptionSheet {...choice} label={label} options={options} onClose={() => setListOpen(false)} />
      )}
    </Field>
  );
}
