import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { deferred } from '@/features/shell/deferred';

const EntryPage = deferred('EntryPage');
const EditShiftScreen = deferred('EditShiftScreen');

export default function ShiftRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EntryPage entity="shift" id={id}>
      {(shift) => <EditShiftScreen key={id} shift={shift} />}
    </EntryPage>
  );
}
