import { wallClock, withWallClock, type Load } from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, DateTimeField, Screen, signal, useLeaveGuard } from '@/components/ui';
import { EntryActions } from '@/features/entries/entry-actions';
import { EntryStatus } from '@/features/entries/entry-status';
import { RegisterField } from '@/features/pickers/register-field';
import { useAction } from '@/features/actions/use-action';
import { useEditRights } from '@/features/entries/use-edit-rights';
import { useWording } from '@/features/wording/use-wording';
import { isOutsideShift } from '@/features/shifts/shift-times';
import { useFormat } from '@/i18n/format';
import { editRecord, findRecord, useRecords, type Local } from '@/store/records';
import { useMember } from '@/store/session';
import { draftOf, type LoadDraft } from './load-draft';
import { LoadFields } from './load-fields';
import { useLoadCheck } from './use-load-check';

export function EditLoadScreen({ load }: { load: Local<Load> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const action = useAction();
  const { timeZone } = useMember().company;
  const shift = useRecords(() => findRecord('shift', load.shiftId));
  const isRefused = useRecords(({ pending }) => Boolean(pending.get(load.id)?.refusal));
  const { isLocked, mayMoveTo } = useEditRights(load);
  // Only what the user changed, so that an edit arriving from the office meanwhile shows and is kept.
  const [changes, setChanges] = useState<Partial<LoadDraft & Pick<Load, 'siteId'>>>({});
  const hasChanges = Object.keys(changes).length > 0;
  const leave = useLeaveGuard(hasChanges);

  const draft = { ...draftOf(load, format), siteId: load.siteId, ...changes };
  const check = useLoadCheck(draft, load);
  const change = (next: typeof changes): void => setChanges({ ...changes, ...next });
  const at = draft.at ?? load.at;
  const { day, time } = wallClock(at, timeZone);
  const tooOld = isLocked || mayMoveTo(at) ? null : t('entry.movedTooFar');

  async function save(): Promise<void> {
    if (!hasChanges && !isRefused) return leave();
    const values = await check.accept();
    if (!values || tooOld) return;
    await editRecord('load', load, { ...values, siteId: draft.siteId, at });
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
      <EntryStatus entry={load} />
      <LoadFields draft={draft} problems={check.problems} onChange={change} disabled={isLocked}>
        <RegisterField
          entity="site"
          value={draft.siteId}
          disabled={isLocked}
          onChange={(siteId) => change({ siteId })}
        />
        <DateTimeField
          mode="date"
          label={t('entry.day')}
          value={day}
          error={check.problems.at ? t('refusals.too_far_ahead') : tooOld}
          disabled={isLocked}
          onChange={(entered) => change({ at: withWallClock(at, { day: entered }, timeZone) })}
        />
        <DateTimeField
          mode="time"
          label={t('load.time')}
          value={time}
          hint={shift && !shift.deleted && isOutsideShift(at, shift) ? t('load.outsideShift') : null}
          disabled={isLocked}
          onChange={(entered) => change({ at: withWallClock(at, { time: entered }, timeZone) })}
        />
      </LoadFields>
    </Screen>
  );
}
