import { addDays, dayOf, instantsAt, rangeBounds, type DayChange } from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, Screen, SelectField, signal, useLeaveGuard } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { errorText } from '@/features/actions/error-text';
import { firstActiveId, onlyActiveId } from '@/features/pickers/register-options';
import { useTeam } from '@/features/team/use-team';
import { useToday } from '@/features/time/clock';
import { newId, useRecords } from '@/store/records';
import { useMember } from '@/store/session';
import { PlacingFields, type Placing } from './placing-fields';
import { PlannedHours } from './plan-parts';
import { ShiftTimesFields } from './shift-times-fields';
import { useTimesheet } from './timesheet';
import { usePlanner } from './use-planner';
import { useTimesDraft } from './use-times-draft';

const USUAL_START = '07:00';

interface PersonProps {
  value: string | null;
  onChange: (userId: string) => void;
  error: string | null;
}

function PersonField({ error, ...choice }: PersonProps): ReactElement {
  const { t } = useTranslation();
  const team = useTeam();
  const options = (team.data ?? []).map(({ id, displayName, email }) => ({
    value: id,
    label: displayName,
    detail: email,
  }));
  return (
    <SelectField
      {...choice}
      label={t('shift.person')}
      options={options}
      error={team.error ? errorText(t, team.error) : error}
    />
  );
}

/** Adds a shift that is closed from the start: one's own, or with `isForTeam` anyone's. */
export function MissedShiftScreen({ isForTeam }: { isForTeam: boolean }): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const { user, company } = useMember();
  const zone = company.timeZone;
  const today = useToday();
  const { sites, vehicles, shifts } = useRecords((state) => state);
  const [id] = useState(newId);
  const [firstStart] = useState(() => instantsAt({ day: addDays(today, -1), time: USUAL_START }, zone)[0]);
  const [userId, setUserId] = useState(isForTeam ? null : user.id);
  const [placing, setPlacing] = useState<Placing>({});
  const [wasTried, setTried] = useState(false);
  const draft = useTimesDraft({ startAt: firstStart, endAt: null, breakMinutes: 0 });
  const leave = useLeaveGuard(draft.hasChanges || Object.keys(placing).length > 0);

  const last = isForTeam ? undefined : shifts[0];
  const {
    siteId = firstActiveId(sites, [last?.siteId]) ?? onlyActiveId(sites) ?? undefined,
    vehicleId = last ? firstActiveId(vehicles, [last.vehicleId]) : onlyActiveId(vehicles),
  } = placing;
  const { startAt, endAt, edits } = draft;
  const day = dayOf(startAt, zone);
  const { sheet, isLoading, isPartial } = useTimesheet(userId ?? user.id, [day]);
  const planner = usePlanner(sheet);
  const shift = siteId && userId ? { id, siteId, vehicleId, tracking: false } : null;
  const change: DayChange | null =
    shift && endAt && !draft.isBreakUnreadable && !isLoading
      ? { kind: 'addMissed', shift, startAt, endAt, breakMinutes: edits.breakMinutes ?? 0 }
      : null;
  const plan = change && planner.plan(change);
  const bounds = rangeBounds({ from: day, to: day }, zone);

  async function save(): Promise<void> {
    setTried(true);
    if (!change) return signal('failed');
    if (!(await planner.save(change))) return;
    signal('saved', t('shift.saved'));
    leave();
  }

  return (
    <Screen
      title={t('shift.addMissed')}
      footer={
        <>
          <ErrorBanner error={action.error} />
          <Button
            label={t('common.save')}
            busy={action.isRunning || isLoading}
            onPress={() => action.run(save)}
          />
        </>
      }
    >
      {isForTeam && (
        <PersonField
          value={userId}
          onChange={setUserId}
          error={wasTried && !userId ? t('shift.choosePerson') : null}
        />
      )}
      {isPartial && <Banner tone="warning" text={t('shift.othersUnknown')} />}
      <PlacingFields
        day={day}
        siteId={siteId}
        vehicleId={vehicleId}
        siteError={wasTried && !siteId ? t('shift.chooseSite') : null}
        onMove={draft.moveByDays}
        onChange={(next) => setPlacing({ ...placing, ...next })}
      />
      <ShiftTimesFields
        draft={draft}
        plan={plan}
        stretch={{ startAt: bounds.start, endAt: bounds.end }}
        day={day}
        missingEndError={wasTried ? t('shift.endMissing') : null}
      />
      <PlannedHours worked={plan?.counted.get(id)} />
    </Screen>
  );
}
