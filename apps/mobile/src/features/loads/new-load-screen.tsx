import { isOutsideShift, isOpenShift, shiftCovering, stretchSpanOf, toInstant } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, ErrorBanner, Fill, goBack, Inline, Screen } from '@/components/ui';
import { onlyActiveId } from '@/features/pickers/register-options';
import type { OpenShiftProps } from '@/features/shifts/with-open-shift';
import { RecentTimeField } from '@/features/time/recent-time-field';
import { useWording } from '@/features/wording/use-wording';
import { dotted, useFormat } from '@/i18n/format';
import { findRecord, useRecords } from '@/store/records';
import { useMember } from '@/store/session';
import { usualVehicleId } from './hauls';
import { useDraftShift, useKeptDraft } from './kept-draft';
import { BLANK_FIELDS, repeatOf, type LoadDraft } from './load-draft';
import { LoadFields } from './load-fields';
import { useLogLoad } from './log-load';
import { SavedLine } from './saved-line';
import { useDoubleTapGuard } from './use-double-tap-guard';
import { useLoadCheck } from './use-load-check';
import { useMayPick } from './use-may-pick';
import { useUnsavedLoadGuard } from './use-unsaved-load-guard';

export function NewLoadScreen({ shift, action }: OpenShiftProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const logLoad = useLogLoad(shift);
  const mayPick = useMayPick();
  const isFirstTap = useDoubleTapGuard();
  const { defaultUnit, timeZone } = useMember().company;
  const vehicles = useRecords((state) => state.vehicles);
  const shifts = useRecords((state) => state.shifts);
  const loads = useRecords((state) => state.loads);
  const { entered, begun, enter, keep, clear } = useKeptDraft(shift.id);
  const home = useDraftShift() ?? shift;

  const [last] = loads;
  const isStarted = begun !== null;
  // A draft that has outlasted its shift is still a load of that time and place.
  const isLeftOver = begun !== null && (begun.shiftId !== shift.id || !isOpenShift(shift));
  const at = entered.at ?? (isLeftOver ? begun.at : null);
  const staysHome = at === null || (!entered.at && !home.deleted);
  const joined = (!staysHome && shiftCovering(shifts, at)) || home;
  const draft: LoadDraft = {
    ...BLANK_FIELDS,
    unit: defaultUnit,
    direction: last?.direction ?? 'in',
    ...entered,
    at,
    siteId: entered.siteId ?? joined.siteId,
    vehicleId: entered.vehicleId ?? usualVehicleId(joined, loads) ?? onlyActiveId(vehicles),
  };
  const check = useLoadCheck(draft, mayPick);

  async function save(): Promise<boolean> {
    const values = await check.accept(loads);
    if (!values) return false;
    await logLoad({ ...values, at, shiftId: joined.id });
    clear();
    Keyboard.dismiss();
    return true;
  }
  useUnsavedLoadGuard(isStarted, action, { save, keep, discard: clear });

  // The second half of a double tap would meet the cleared form and complain about it.
  function pressSave(): void {
    if (isFirstTap() || isStarted) action.run(save);
  }

  function timeHint(): string | null {
    if (joined.id !== shift.id) return t('load.joinsShift', { span: wording.span(joined) });
    return at !== null && isOutsideShift(at, joined) ? t('load.outsideShift') : null;
  }

  const error = action.error ?? check.summary;
  return (
    <Screen
      title={t('load.new')}
      action={<Button kind="secondary" size="pill" label={t('common.done')} onPress={goBack} />}
      footer={
        <>
          <ErrorBanner error={error} />
          {!error && !isStarted && <SavedLine shiftId={shift.id} />}
          <Inline wrap>
            {last && !isLeftOver && (
              <Fill min={110}>
                <Button
                  kind="secondary"
                  label={t('load.repeatLast')}
                  onPress={() => enter(repeatOf(last, findRecord('shift', last.shiftId), shift, format))}
                />
              </Fill>
            )}
            <Fill min={110}>
              <Button label={dotted(t('common.save'), at && format.time(at, timeZone))} onPress={pressSave} />
            </Fill>
          </Inline>
        </>
      }
    >
      <LoadFields draft={draft} problems={check.problems} mayPick={mayPick} onChange={enter} earlier={loads}>
        <RecentTimeField
          label={t('load.time')}
          value={at}
          purpose={{ kind: 'load', stretch: stretchSpanOf(shifts, home) }}
          hint={timeHint()}
          error={check.problems.at && t('refusals.too_far_ahead')}
          onChange={(time) => enter({ at: time ?? (isLeftOver ? toInstant(Date.now()) : null) })}
        />
      </LoadFields>
    </Screen>
  );
}
