import type { Shift } from '@earthworks/shared';
import { router } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Section, SectionLabel } from '@/components/ui';
import { useEditRights } from '@/features/entries/use-edit-rights';
import { QueryStatus } from '@/features/queries/query-status';
import { LoadRow } from './load-row';
import { useShiftLoads } from './use-shift-loads';

/** For a shift's page: its loads, and the way to add one for whoever may edit the shift. */
export function ShiftLoads({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const { isLocked } = useEditRights('shift', shift);
  const { loads, query } = useShiftLoads(shift);
  // The rows lie below the form, and a day's worth would hold up the page.
  const isOpening = useDeferredValue(false, true);
  return (
    <Column gap="sm" testID="shift-loads">
      <SectionLabel>{t('load.ofShift')}</SectionLabel>
      {!isLocked && (
        <Button
          kind="secondary"
          icon="add"
          label={t('load.addMissed')}
          onPress={() => router.push({ pathname: '/load/new', params: { shiftId: shift.id } })}
        />
      )}
      {!isOpening && loads.length > 0 && (
        <Section>
          {loads.map((load) => (
            <LoadRow key={load.id} load={load} />
          ))}
        </Section>
      )}
      {query && <QueryStatus query={query} />}
    </Column>
  );
}
