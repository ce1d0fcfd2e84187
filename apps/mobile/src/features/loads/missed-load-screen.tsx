import { dayOf, isOutsideShift, stretchSpanOf, toInstant, type Load, type Shift } from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner, Button, ErrorBanner, goBack, Screen } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { useNameOf } from '@/features/entries/entry-status';
import { useEditRights } from '@/features/entries/use-edit-rights';
import { onlyActiveId } from '@/features/pickers/register-options';
import { useClock } from '@/features/time/clock';
import { TypedTimeField } from '@/features/time/typed-time-field';
import { useWording } from '@/features/wording/use-wording';
import { dotted, useFormat } from '@/i18n/format';
import { useRecords } from '@/store/records';
import { useMember } from '@/store/session';
import { usualVehicleId } from './hauls';
import { BLANK_FIELDS, type LoadDraft } from './load-draft';
import { LoadFields } from './load-fields';
import { useLogLoad } from './log-load';
import { anotherLike, missedLoadTime } from './missed-load';
import { SavedLine } from './saved-line';
import { useDoubleTapGuard } from './use-double-tap-guard';
import { useLoadCheck } from './use-load-check';
import { useMayPick } from './use-may-pick';
import { useShiftLoads } from './use-shift-loads';
import { useUnsavedLoadGuard } from './use-unsaved-load-guard';

/** Adds loads to a shift afterwards, for whoever may edit it. The form stays filled for the next one. */
export function MissedLoadScreen({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const action = useAction();
  const logLoad = useLogLoad(shift);
  const mayPick = useMayPick(shift);
  const isFirstTap = useDoubleTapGuard();
  const { user, company } = useMember();
  const { isLocked } = useEditRights('shift', shift);
  const owner = useNameOf(shift.userId);
  const now = useClock((clock) => clock.now);
  const vehicles = useRecords((state) => state.vehicles);
  const ownShifts = useRecords((state) => state.shifts);
  const ownLoads = useRecords((state) => state.loads);
  const shiftLoads = useShiftLoads(shift).loads;
  const [entered, setEntered] = useState<LoadDraft | null>(null);
  const [lastSaved, setLastSaved] = useState<Load | null>(null);

  const isOwn = shift.userId === user.id;
  const earlier = isOwn ? ownLoads : shiftLoads;
  const model = lastSaved ?? shiftLoads[0];
  const blank = {
    ...BLANK_FIELDS,
    siteId: shift.siteId,
    vehicleId: usualVehicleId(shift, earlier) ?? onlyActiveId(vehicles),
    unit: company.defaultUnit,
    direction: 'in',
  } as const;
  const draft: LoadDraft = entered ?? {
    ...(model ? anotherLike(model, shiftLoads, format) : blank),
    at: lastSaved?.at ?? missedLoadTime(shift),
  };
  const check = useLoadCheck(draft, mayPick);
  const change = (changes: Partial<LoadDraft>): void => setEntered({ ...draft, ...changes });

  async function save(): Promise<boolean> {
    const values = await check.accept(
      shiftLoads.concat(ownLoads.filter((load) => load.shiftId !== shift.id)),
    );
    if (!values) return false;
    setLastSaved(await logLoad({ ...values, at: draft.at }));
    setEntered(null);
    Keyboard.dismiss();
    return true;
  }
  useUnsavedLoadGuard(entered !== null, action, { save });

  const day = dayOf(shift.startAt, company.timeZone);
  const at = draft.at ?? toInstant(now);
  const error = action.error ?? check.summary;
  return (
    <Screen
      title={t('load.missed')}
      // The count tells one save from the next, which may be just like it.
      subtitle={dotted(
        !isOwn && owner,
        format.day(day),
        wording.span(shift),
        t('common.loads', { count: shiftLoads.length }),
      )}
      action={lastSaved && <Button kind="secondary" size="pill" label={t('common.done')} onPress={goBack} />}
      footer={
        <>
          <ErrorBanner error={error} />
          {!error && !entered && <SavedLine shiftId={shift.id} />}
          <Button
            label={dotted(t('common.save'), draft.at && format.time(draft.at, company.timeZone))}
            disabled={isLocked}
            onPress={() => (isFirstTap() || entered) && action.run(save)}
          />
        </>
      }
    >
      {isLocked && (
        <Banner
          tone="warning"
          icon="lock-closed"
          text={t('entry.locked', { count: company.editWindowDays })}
        />
      )}
      <LoadFields
        draft={draft}
        problems={check.problems}
        mayPick={mayPick}
        onChange={change}
        earlier={earlier}
        disabled={isLocked}
      >
        <TypedTimeField
          label={t('load.time')}
          value={at}
          day={day}
          purpose={{ kind: 'load', stretch: stretchSpanOf(isOwn ? ownShifts : [], shift) }}
          hint={isOutsideShift(at, shift) ? t('load.outsideShift') : null}
          error={check.problems.at && t('refusals.too_far_ahead')}
          disabled={isLocked}
          onChange={(time) => change({ at: time })}
        />
      </LoadFields>
    </Screen>
  );
}
