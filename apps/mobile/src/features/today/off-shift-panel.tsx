import { hasRole, REGISTER_ENTITIES, type Shift } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Fill, Inline, Section, Stat, Text } from '@/components/ui';
import { useClock } from '@/features/time/clock';
import { EmptyRegister } from '@/features/pickers/empty-register';
import { isActive, REGISTER_KEYS } from '@/features/pickers/register-options';
import { countedShifts, hoursOf } from '@/features/shifts/counted-shifts';
import { ShiftRow } from '@/features/shifts/shift-row';
import { useFormat } from '@/i18n/format';
import { useRecords } from '@/store/records';
import { useMember } from '@/store/session';
import { useSyncStatus } from '@/store/sync-status';

/** Leads a new company to its first site, vehicle and material. */
function SetUp(): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useMember();
  const records = useRecords((state) => state);
  const hasSyncedOnce = useSyncStatus((status) => status.hasSyncedOnce);
  const empty = REGISTER_ENTITIES.filter(
    (entity) => ![...records[REGISTER_KEYS[entity]].values()].some(isActive),
  );
  if (!hasSyncedOnce || !hasRole(user.role, 'foreman'))
    return empty.includes('site') ? <EmptyRegister entity="site" /> : null;
  if (empty.length === 0) return null;
  return (
    <Section padded label={t('setup.title')}>
      <Text tone="secondary">{t('setup.message')}</Text>
      {empty.map((entity) => (
        <EmptyRegister key={entity} entity={entity} />
      ))}
    </Section>
  );
}

interface Props {
  /** Whole stretches, newest first. */
  shifts: readonly Shift[];
  loadCount: number;
}

export function OffShiftPanel({ shifts, loadCount }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { company } = useMember();
  const now = useClock((clock) => clock.now);
  const done = countedShifts(shifts, now);
  const hours = hoursOf(done);

  return (
    <>
      <Column gap="xs">
        <Text variant="overline" tone="accent">
          {company.name}
        </Text>
        <Text variant="heading">{t(done.length > 0 ? 'today.checkedOut' : 'today.notCheckedIn')}</Text>
      </Column>
      {done.length > 0 && (
        <>
          <Inline top>
            <Fill>
              <Stat large testID="day-hours" label={t('shift.hours')} value={format.hours(hours)} unit="h" />
            </Fill>
            <Fill>
              <Stat large testID="load-count" label={t('today.loads')} value={String(loadCount)} />
            </Fill>
          </Inline>
          <Section label={t('today.shifts')}>
            {done.map((shift) => (
              <ShiftRow key={shift.id} shift={shift} />
            ))}
          </Section>
        </>
      )}
      <SetUp />
    </>
  );
}
