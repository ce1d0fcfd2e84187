import { dayOf, hasRole, type Shift } from '@earthworks/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DateTimeField, Screen, signal, useLeaveGuard } from '@/components/ui';
import { useClock } from '@/features/time/clock';
import { EntryActions } from '@/features/entries/entry-actions';
import { EntryStatus } from '@/features/entries/entry-status';
import { RegisterField } from '@/features/pickers/register-field';
import { useAction } from '@/features/actions/use-action';
import { useEditRights } from '@/features/entries/use-edit-rights';
import { useFormat } from '@/i18n/format';
import { useRecords, type Local } from '@/store/records';
import { useMember } from '@/store/session';
import { correctShift } from './correct-shift';
import { deleteShift } from './shift-actions';
import { checkTimes, movedToDay, timesDraftOf, type TimesDraft } from './shift-times';
import { ShiftTimesFields } from './shift-times-fields';

export function EditShiftScreen({ shift }: { shift: Local<Shift> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const action = useAction();
  const { user, company } = useMember();
  const now = useClock((clock) => clock.now);
  const isRefused = useRecords(({ pending }) => Boolean(pending.get(shift.id)?.refusal));
  const { isLocked, mayMoveTo } = useEditRights(shift);
  const [changes, setChanges] = useState<Partial<TimesDraft & Pick<Shift, 'siteId' | 'vehicleId'>>>({});
  const hasChanges = Object.keys(changes).length > 0;
  const leave = useLeaveGuard(hasChanges);

  const draft = { ...timesDraftOf(shift), siteId: shift.siteId, vehicleId: shift.vehicleId, ...changes };
  const change = (next: typeof changes): void => setChanges({ ...changes, ...next });
  const tooOld = isLocked || mayMoveTo(draft.startAt) ? null : t('entry.movedTooFar');

  async function save(): Promise<void> {
    if (!hasChanges && !isRefused) return leave();
    const { times } = checkTimes(draft, now);
    if (!times || tooOld) return signal('failed');
    if (!(await correctShift(shift, { ...times, siteId: draft.siteId, vehicleId: draft.vehicleId }))) return;
    signal('saved', t('shift.saved'));
    leave();
  }

  async function remove(): Promise<void> {
    if (await deleteShift(shift)) leave();
  }

  return (
    <Screen
      title={t('entities.shift')}
      subtitle={format.day(dayOf(shift.startAt, company.timeZone))}
      action={
        hasRole(user.role, 'foreman') && (
          <Button
            kind="secondary"
            size="pill"
            icon="navigate-outline"
            label={t('shift.route')}
            onPress={() => router.push(`/office/route/${shift.id}`)}
          />
        )
      }
      footer={
        <EntryActions action={action} problem={tooOld} isLocked={isLocked} save={save} remove={remove} />
      }
    >
      <EntryStatus entry={shift} />
      <ShiftTimesFields draft={draft} onChange={change} disabled={isLocked} />
      <DateTimeField
        mode="date"
        label={t('entry.day')}
        value={dayOf(draft.startAt, company.timeZone)}
        error={tooOld}
        disabled={isLocked}
        onChange={(day) => change(movedToDay(draft, day, company.timeZone))}
      />
      <RegisterField
        entity="site"
        value={draft.siteId}
        disabled={isLocked}
        onChange={(siteId) => change({ siteId })}
      />
      <RegisterField
        entity="vehicle"
        value={draft.vehicleId}
        disabled={isLocked}
        onChange={(vehicleId) => change({ vehicleId })}
        onClear={() => change({ vehicleId: null })}
      />
    </Screen>
  );
}
