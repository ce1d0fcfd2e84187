import { DIRECTIONS, MAX_QUANTITY, TEXT_LIMITS, UNITS, type Load } from '@earthworks/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Field, Fill, Inline, Input, Segmented, TextField } from '@/components/ui';
import { EmptyRegister } from '@/features/pickers/empty-register';
import { RegisterField } from '@/features/pickers/register-field';
import { isActive } from '@/features/pickers/register-options';
import { useFormat } from '@/i18n/format';
import { useRecords } from '@/store/records';
import type { DraftProblems, LoadDraft } from './load-draft';
import { MaterialField } from './material-field';

interface Props {
  draft: LoadDraft;
  problems: DraftProblems;
  onChange: (changes: Partial<LoadDraft>) => void;
  /** The worker's last load of this material, offered in place. */
  previous?: Load;
  disabled?: boolean;
  /** The time, which a new load and an old one enter differently. */
  children: ReactNode;
}

export function LoadFields({ draft, problems, onChange, previous, disabled, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const materials = useRecords((state) => state.materials);
  const hasVehicles = useRecords((state) => [...state.vehicles.values()].some(isActive));
  const quantityError =
    problems.quantity &&
    t(`load.quantityProblem.${problems.quantity}`, { max: MAX_QUANTITY, unit: t(`units.${draft.unit}`) });

  return (
    <>
      <MaterialField
        value={draft.materialId}
        error={problems.material && t('load.chooseMaterial')}
        disabled={disabled}
        onChange={(materialId) =>
          materialId !== draft.materialId &&
          onChange({ materialId, unit: materials.get(materialId)?.defaultUnit ?? draft.unit })
        }
      />
      <Field label={t('load.quantity')} error={quantityError}>
        <Inline wrap>
          <Fill min={110}>
            <Input
              figure
              label={t('load.quantity')}
              inputMode="decimal"
              selectTextOnFocus
              value={draft.quantity}
              error={quantityError}
              disabled={disabled}
              onChangeText={(quantity) => onChange({ quantity })}
            />
          </Fill>
          <Segmented
            label={t('load.unit')}
            options={UNITS.map((unit) => ({ value: unit, label: t(`units.${unit}`) }))}
            value={draft.unit}
            disabled={disabled}
            onChange={(unit) => onChange({ unit })}
          />
        </Inline>
        {previous && (
          <Button
            kind="plain"
            size="small"
            icon="return-down-forward"
            label={t('load.lastTime', { quantity: format.quantity(previous.quantity, previous.unit) })}
            onPress={() => onChange({ quantity: format.typed(previous.quantity), unit: previous.unit })}
          />
        )}
      </Field>
      <Field label={t('load.direction')}>
        <Segmented
          label={t('load.direction')}
          options={DIRECTIONS.map((direction) => ({ value: direction, label: t(`load.going.${direction}`) }))}
          value={draft.direction}
          disabled={disabled}
          onChange={(direction) => onChange({ direction })}
        />
      </Field>
      <Column gap="sm">
        <RegisterField
          entity="vehicle"
          value={draft.vehicleId}
          error={problems.vehicle && t('load.chooseVehicle')}
          disabled={disabled}
          onChange={(vehicleId) => onChange({ vehicleId })}
        />
        {!hasVehicles && draft.vehicleId === null && <EmptyRegister entity="vehicle" />}
      </Column>
      <RegisterField
        entity="site"
        label={t(`load.otherSite.${draft.direction}`)}
        value={draft.otherSiteId}
        disabled={disabled}
        onChange={(otherSiteId) => onChange({ otherSiteId })}
        onClear={() => onChange({ otherSiteId: null })}
      />
      {children}
      <TextField
        label={t('load.note')}
        multiline
        value={draft.note}
        error={problems.note && t('rules.optionalText', { max: TEXT_LIMITS.note })}
        disabled={disabled}
        onChangeText={(note) => onChange({ note })}
      />
    </>
  );
}
