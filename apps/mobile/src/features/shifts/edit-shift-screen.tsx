import {
  dayOf,
  hasRole,
  movedByDays,
  spanOf,
  stretchSpanOf,
  type DayChange,
  type Shift,
} from '@earthworks/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Screen, signal, useLeaveGuard } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { EntryActions } from '@/features/entries/entry-actions';
import { EntryStatus } from '@/features/entries/entry-status';
import { EntryVersions } from '@/features/entries/entry-versions';
import { useEditRights } from '@/features/entries/use-edit-rights';
import { ShiftLoads } from '@/features/loads/shift-loads';
import { NoTrackingMark } from '@/features/tracking/no-tracking-mark';
import { useWording } from '@/features/wording/use-wording';
import { duration, useFormat } from '@/i18n/format';
import type { Local } from '@/store/records';
import { useMember } from '@/store/session';
import { OverlapNotice } from './overlap-notice';
import { PlacingFields, type Placing } from './placing-fields';
import { MovedNeighbours, PlannedHours } from './plan-parts';
import { ShiftTimesFields } from './shift-times-fields';
import { useTimesheet } from './timesheet';
import { usePlanner, type ShownPlan } from './use-planner';
import { useTimesDraft } from './use-times-draft';

/** The shift's share of its stretch, and with neighbours the whole that was rounded. */
function ShiftHours({ shift, plan }: { shift: Shift; plan: ShownPlan | null }): ReactElement {
  const { t } = useTranslation();
  const wording = useWording();
  const worked = plan?.counted.get(shift.id);
  const span = plan && plan.stretch.length > 1 ? spanOf(plan.stretch) : undefined;
  const note =
    span?.endAt && worked && plan?.worked
      ? t('shift.partOfStretch', {
          time: duration(worked.minutes),
          span: wording.span({ ...shift, ...span }),
          hours: wording.hours(plan.worked.hours),
        })
      : undefined;
  return <PlannedHours worked={worked} note={note} />;
}

export function EditShiftScreen({ shift }: { shift: Local<Shift> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const action = useAction();
  const { user, company } = useMember();
  const zone = company.timeZone;
  const { isLocked } = useEditRights('shift', shift);
  const draft = useTimesDraft(shift);
  const [placing, setPlacing] = useState<Placing>({});
  const [movedDays, setMovedDays] = useState(0);
  const hasChanges = draft.hasChanges || Object.keys(placing).length > 0;
  const leave = useLeaveGuard(hasChanges);

  const [storedDay, day] = [dayOf(shift.startAt, zone), dayOf(draft.startAt, zone)];
  const { sheet, isLoading, isPartial } = useTimesheet(shift.userId, [storedDay, day], shift);
  const [opened] = useState(shift);
  const planner = usePlanner(sheet, opened);
  const change: DayChange = {
    kind: 'edit',
    shiftId: shift.id,
    edits: { ...draft.edits, ...placing },
    movedDays,
  };
  const plan = isLoading || draft.isBreakUnreadable ? null : planner.plan(change);
  const moved = (instant: string): string => movedByDays(instant, movedDays, zone);
  const stretch = movedDays
    ? { startAt: moved(shift.startAt), endAt: moved(shift.endAt ?? shift.startAt) }
    : stretchSpanOf(sheet.shifts, shift);

  function move(days: number): void {
    draft.moveByDays(days);
    setMovedDays(movedDays + days);
  }

  async function save(): Promise<void> {
    if (!plan) return signal('failed');
    if (!(await planner.save(change))) return;
    signal('saved', t('shift.saved'));
    leave();
  }

  async function remove(): Promise<void> {
    if (await planner.remove(shift)) leave();
  }

  return (
    <Screen
      title={t('entities.shift')}
      subtitle={format.day(storedDay)}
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
      footer={<EntryActions action={action} isLocked={isLocked || isLoading} save={save} remove={remove} />}
    >
      <EntryStatus entity="shift" entry={shift} />
      <NoTrackingMark shift={shift} />
      {isPartial && <Banner tone="warning" text={t('shift.othersUnknown')} />}
      <OverlapNotice sheet={sheet} shifts={[shift]} onSettled={hasChanges ? undefined : leave} />
      <ShiftHours shift={shift} plan={plan} />
      <ShiftTimesFields draft={draft} plan={plan} stretch={stretch} day={storedDay} disabled={isLocked} />
      <MovedNeighbours shift={shift} plan={plan} />
      <PlacingFields
        {...{ siteId: shift.siteId, vehicleId: shift.vehicleId, ...placing }}
        day={day}
        disabled={isLocked}
        onMove={move}
        onChange={(next) => setPlacing({ ...placing, ...next })}
      />
      <ShiftLoads shift={shift} />
      <EntryVersions entity="shift" entry={shift} />
    </Screen>
  );
}
