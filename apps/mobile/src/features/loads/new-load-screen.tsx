import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, ErrorBanner, Fill, goBack, Inline, Screen, signal } from '@/components/ui';
import { RecentTimeField } from '@/features/time/recent-time-field';
import { firstActiveId, onlyActiveId } from '@/features/pickers/register-options';

import { useWording } from '@/features/wording/use-wording';
import { isOutsideShift } from '@/features/shifts/shift-times';
import type { OpenShiftProps } from '@/features/shifts/with-open-shift';
import { dotted, useFormat } from '@/i18n/format';
import { useRecords } from '@/store/records';
import { useMember } from '@/store/session';
import { repeatOf, type LoadDraft } from './load-draft';
import { LoadFields } from './load-fields';
import { logLoad } from './log-load';
import { SavedLine } from './saved-line';
import { useDoubleTapGuard } from './use-double-tap-guard';
import { useKeptDraft } from './use-kept-draft';
import { useLoadCheck } from './use-load-check';

export function NewLoadScreen({ shift, action }: OpenShiftProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();

  const isFirstTap = useDoubleTapGuard();
  const { defaultUnit, timeZone } = useMember().company;
  const sites = useRecords((state) => state.sites);
  const vehicles = useRecords((state) => state.vehicles);
  const materials = useRecords((state) => state.materials);
  const loads = useRecords((state) => state.loads);
  const { entered, isStarted, enter, clear } = useKeptDraft(shift.id);

  const [last] = loads;
  const previous = entered.materialId
    ? loads.find((load) => load.materialId === entered.materialId)
    : undefined;
  const filled: LoadDraft = {
    vehicleId: null,
    materialId: null,
    quantity: '',
    unit: defaultUnit,
    direction: (previous ?? last)?.direction ?? 'in',
    otherSiteId: null,
    note: '',
    at: null,
    ...entered,
  };
  // A repeat or a kept draft may name something that has been archived since.
  const vehicleIds = [filled.vehicleId, shift.vehicleId, last?.vehicleId];
  const draft: LoadDraft = {
    ...filled,
    vehicleId: firstActiveId(vehicles, vehicleIds) ?? onlyActiveId(vehicles),
    materialId: firstActiveId(materials, [filled.materialId]),
    otherSiteId: firstActiveId(sites, [filled.otherSiteId]),
  };
  const check = useLoadCheck(draft);

  async function save(): Promise<void> {
    const values = await check.accept();
    if (!values) return;
    await logLoad(shift, { ...values, at: draft.at });
    clear();
    Keyboard.dismiss();
    signal('saved', t('load.saved', { load: wording.load(values) }));
  }

  // The second half of a double tap would meet the cleared form and complain about it.
  function pressSave(): void {
    if (isFirstTap() || isStarted) action.run(save);
  }

  const error = action.error ?? check.summary;
  return (
    <Screen
      title={t('load.new')}
      subtitle={wording.name('site', shift.siteId)}
      action={<Button kind="secondary" size="pill" label={t('common.done')} onPress={goBack} />}
      footer={
        <>
          <ErrorBanner error={error} />
          {!error && !isStarted && <SavedLine shiftId={shift.id} />}
          <Inline>
            {last && (
              <Fill>
                <Button
                  kind="secondary"
                  label={t('load.repeatLast')}
                  onPress={() => enter(repeatOf(last, shift, format))}
                />
              </Fill>
            )}
            <Fill>
              <Button
                label={dotted(t('common.save'), draft.at && format.time(draft.at, timeZone))}
                onPress={pressSave}
              />
            </Fill>
          </Inline>
        </>
      }
    >
      <LoadFields draft={draft} problems={check.problems} onChange={enter} previous={previous}>
        <RecentTimeField
          label={t('load.time')}
          value={draft.at}
          hint={draft.at && isOutsideShift(draft.at, shift) ? t('load.outsideShift') : null}
          error={check.problems.at && t('refusals.too_far_ahead')}
          onChange={(at) => enter({ at })}
        />
      </LoadFields>
    </Screen>
  );
}
