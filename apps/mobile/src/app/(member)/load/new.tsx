import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryPage } from '@/features/entries/entry-page';
import { MissedLoadScreen } from '@/features/loads/missed-load-screen';
import { NewLoadScreen } from '@/features/loads/new-load-screen';
import { WithOpenShift } from '@/features/shifts/with-open-shift';

/** A load on the open shift, or a missed one on the shift that the address names. */
export default function NewLoadRoute(): ReactElement {
  const { t } = useTranslation();
  const { shiftId } = useLocalSearchParams<{ shiftId?: string }>();
  if (!shiftId) return <WithOpenShift title={t('load.new')} page={NewLoadScreen} />;
  return (
    <EntryPage entity="shift" id={shiftId}>
      {(shift) => <MissedLoadScreen key={shiftId} shift={shift} />}
    </EntryPage>
  );
}
