import {
  dayOf,
  isOutsideShift,
  stretchSpanOf,
  withWallClock,
  type Load,
  type Span,
} from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, DateTimeField, Screen, signal, useLeaveGuard } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { EntryActions } from '@/features/entries/entry-actions';
import { EntryStatus } from '@/features/entries/entry-status';
import { EntryVersions } from '@/features/entries/entry-versions';
import { useEditRights } from '@/features/entries/use-edit-rights';
import { TypedTimeField } from '@/features/time/typed-time-field';
import { useWording } from '@/features/wording/use-wording';
import { useFormat } from '@/i18n/format';
import { editRecord, findRecord, saveAll, useRecords, type Local } from '@/store/records';
import { useMember } from '@/store/session';
import { draftOf, enteredFields, type LoadDraft } from './load-draft';
import { LoadFields } from './load-fields';
import { useLoadCheck } from './use-load-check';
import { useMayPick } from './use-may-pick';

export function EditLoadScreen({ load }: { load: Local<Load> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const action = useAction();
  const mayPick = useMayPick(load);
  const { user, company } = useMember();
  const { timeZone } = company;
  const ownShifts = useRecords((state) => state.shifts);
  const heldShift = useRecords(() => findRecord('shift', load.shiftId));
  const isRefused = useRecords(({ pending }) => Boolean(pending.get(load.id)?.refusal));
  const { isLocked, mayMoveTo } = useEditRights('load', load);
  // Only what the user entered, so that an edit arriving from the office meanwhile shows and is kept.
  const [entered, setEntered] = useState<Partial<LoadDraft>>({});
  const [opened] = useState(load);
  const [chosenDay, setChosenDay] = useState<string | null>(null);

  const stored = draftOf(load, format);
  const draft = { ...stored, ...entered };
  const hasChanges = Object.entries(entered).some(
    ([field, value]) => value !== stored[field as keyof LoadDraft],
  );
  const leave = useLeaveGuard(hasChanges);
  const check = useLoadCheck(draft, mayPick, load);
  const change = (changes: Partial<LoadDraft>): void => setEntered((now) => ({ ...now, ...changes }));

  const at = draft.at ?? load.at;
  const tooOld = isLocked || mayMoveTo(at) ? null : t('entry.movedTooFar');
  const shift = heldShift?.deleted ? undefined : heldShift;
  const stretch = shift && stretchSpanOf(load.userId === user.id ? ownShifts : [], shift);
  // Where the stretch is unknown or the load lies outside it, a typed time is the one nearest to the load's.
  const around: Span =
    stretch && !isOutsideShift(load.at, stretch) ? stretch : { startAt: load.at, endAt: load.at };

  function changeDay(day: string): void {
    setChosenDay(day);
    change({ at: withWallClock(at, { day }, timeZone) });
  }

  async function save(): Promise<void> {
    if (!hasChanges && !isRefused) return leave();
    const values = await check.accept(useRecords.getState().loads);
    if (!values || tooOld) return;
    await saveAll([
      { entity: 'load', shown: load, opened, changes: enteredFields({ ...values, at }, entered) },
    ]);
    signal('saved', t('load.saved', { load: wording.load(values) }));
    leave();
  }

  async function remove(): Promise<void> {
    const question = {
      title: t('load.deleteTitle'),
      message: wording.load(load),
      confirmLabel: t('load.deleteConfirm'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await editRecord('load', load, { deleted: true });
    leave();
  }

  return (
    <Screen
      title={t('entities.load')}
      subtitle={format.dayAndTime(load.at, timeZone)}
      footer={
        <EntryActions
          action={action}
          problem={check.summary ?? tooOld}
          isLocked={isLocked}
          save={save}
          remove={remove}
        />
      }
    >
      <EntryStatus entity="load" entry={load} />
      <LoadFields
        draft={draft}
        problems={check.problems}
        mayPick={mayPick}
        onChange={change}
        disabled={isLocked}
      >
        <TypedTimeField
          label={t('load.time')}
          value={at}
          day={dayOf(load.at, timeZone)}
          purpose={{ kind: 'load', stretch: around }}
          hint={shift && isOutsideShift(at, shift) ? t('load.outsideShift') : null}
          disabled={isLocked}
          onChange={(instant, time) =>
            change({ at: chosenDay ? withWallClock(at, { time }, timeZone) : instant })
          }
        />
      </LoadFields>
      <DateTimeField
        mode="date"
        label={t('entry.day')}
        value={dayOf(at, timeZone)}
        error={check.problems.at ? t('refusals.too_far_ahead') : tooOld}
        disabled={isLocked}
        onChange={changeDay}
      />
      <EntryVersions entity="load" entry={load} />
    </Screen>
  );
}
