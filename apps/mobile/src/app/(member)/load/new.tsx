import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftShift } from '@/features/loads/kept-draft';
import { deferred } from '@/features/shell/deferred';
import { WithOpenShift } from '@/features/shifts/with-open-shift';

const EntryPage = deferred('EntryPage');
const MissedLoadScreen = deferred('MissedLoadScreen');
const NewLoadScreen = deferred('NewLoadScreen');

/** A load on the open shift, or a missed one on the shift that the address names. */
export default function NewLoadRoute(): ReactElement {
  const { t } = useTranslation();
  const { shiftId } = useLocalSearchParams<{ shiftId?: string }>();
  const draftShift = useDraftShift();
  if (!shiftId) return <WithOpenShift title={t('load.new')} page={NewLoadScreen} unfinished={draftShift} />;
  return (
    <EntryPage entity="shift" id={shiftId}>
      {(shift) => <MissedLoadScreen key={shiftId} shift={shift} />}
    </EntryPage>
  );
}
