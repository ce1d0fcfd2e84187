import { DIRECTIONS, TEXT_LIMITS, type Load } from '@earthworks/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Field, Fill, Inline, Segmented, TextField } from '@/components/ui';
import { EmptyRegister } from '@/features/pickers/empty-register';
import { RegisterField } from '@/features/pickers/register-field';
import { isActive } from '@/features/pickers/register-options';
import { useRecords } from '@/store/records';
import { loadsLike, usualQuantities } from './hauls';
import { isCarriedOver, withMaterial, type DraftProblems, type LoadDraft, type MayPick } from './load-draft';
import { MaterialField } from './material-field';
import { QuantityField } from './quantity-field';
import { lastLoadOf, recentOf } from './recent-loads';

interface Props {
  draft: LoadDraft;
  problems: DraftProblems;
  mayPick: MayPick;
  onChange: (changes: Partial<LoadDraft>) => void;
  /** What a new load takes its suggestions from, newest first. A saved load takes none. */
  earlier?: readonly Load[];
  disabled?: boolean;
  /** The time, which a new load and an old one enter differently. */
  children: ReactNode;
}

function lastUsualLoad(
  { siteId, vehicleId, materialId, ...rest }: LoadDraft,
  earlier: readonly Load[],
): Load | undefined {
  if (!siteId || !vehicleId || !materialId) return undefined;
  const alike = loadsLike({ ...rest, siteId, vehicleId, materialId }, earlier);
  return usualQuantities(alike).length > 0 ? alike[0] : undefined;
}

export function LoadFields({
  draft,
  problems,
  mayPick,
  onChange,
  earlier,
  disabled,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const sites = useRecords((state) => state.sites);
  const materials = useRecords((state) => state.materials);
  const hasVehicles = useRecords((state) => [...state.vehicles.values()].some(isActive));
  const recent = recentOf(earlier ?? []);

  function chooseMaterial(materialId: string): void {
    const material = materials.get(materialId);
    if (!material || materialId === draft.materialId) return;
    if (!earlier) return onChange({ materialId });
    onChange({
      ...withMaterial(material, lastLoadOf(earlier, materialId), draft.siteId, sites),
      ...(isCarriedOver(draft, earlier) && { quantity: '' }),
    });
  }

  return (
    <Column>
      <MaterialField
        value={draft.materialId}
        mayPick={(id) => mayPick('material', id)}
        earlier={earlier}
        error={problems.material && t('load.chooseMaterial')}
        disabled={disabled}
        onChange={chooseMaterial}
      />
      <QuantityField
        quantity={draft.quantity}
        unit={draft.unit}
        refusal={problems.quantity}
        previous={lastUsualLoad(draft, recent)}
        disabled={disabled}
        onChange={onChange}
      />
      <Inline top wrap>
        <Fill min={136}>
          <Field label={t('load.direction')}>
            <Segmented
              label={t('load.direction')}
              options={DIRECTIONS.map((direction) => ({
                value: direction,
                label: t(`load.going.${direction}`),
              }))}
              value={draft.direction}
              disabled={disabled}
              onChange={(direction) => onChange({ direction })}
            />
          </Field>
        </Fill>
        <Fill min={144}>
          <RegisterField
            entity="site"
            label={t(`load.otherSite.${draft.direction}`)}
            value={draft.otherSiteId}
            mayPick={(id) => mayPick('site', id) && (id !== draft.siteId || id === draft.otherSiteId)}
            recentIds={recent.map((load) => load.otherSiteId)}
            error={problems.otherSite && t(`load.otherSiteProblem.${problems.otherSite}`)}
            disabled={disabled}
            onChange={(otherSiteId) => onChange({ otherSiteId })}
            onClear={() => onChange({ otherSiteId: null })}
          />
        </Fill>
      </Inline>
      <Inline top wrap>
        <Fill min={136}>
          <RegisterField
            entity="vehicle"
            value={draft.vehicleId}
            mayPick={(id) => mayPick('vehicle', id)}
            recentIds={recent.map((load) => load.vehicleId)}
            error={problems.vehicle && t('load.chooseVehicle')}
            disabled={disabled}
            onChange={(vehicleId) => onChange({ vehicleId })}
          />
        </Fill>
        <Fill min={144}>
          <RegisterField
            entity="site"
            value={draft.siteId}
            mayPick={(id) => mayPick('site', id)}
            recentIds={recent.map((load) => load.siteId)}
            error={problems.site && t('load.chooseSite')}
            disabled={disabled}
            onChange={(siteId) => onChange({ siteId })}
          />
        </Fill>
      </Inline>
      {!hasVehicles && draft.vehicleId === null && <EmptyRegister entity="vehicle" />}
      <Inline top wrap>
        <Fill min={136}>
          <TextField
            label={t('load.ticket')}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            value={draft.ticket}
            error={problems.ticket && t('rules.optionalText', { max: TEXT_LIMITS.ticket })}
            disabled={disabled}
            onChangeText={(ticket) => onChange({ ticket })}
          />
        </Fill>
        <Fill min={144}>{children}</Fill>
      </Inline>
      <TextField
        label={t('load.note')}
        multiline
        value={draft.note}
        error={problems.note && t('rules.optionalText', { max: TEXT_LIMITS.note })}
        disabled={disabled}
        onChangeText={(note) => onChange({ note })}
      />
    </Column>
  );
}
