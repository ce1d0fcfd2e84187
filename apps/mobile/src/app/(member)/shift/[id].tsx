import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryPage } from '@/features/entries/entry-page';
import { EditShiftScreen } from '@/features/shifts/edit-shift-screen';

export default function ShiftRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EntryPage entity="shift" id={id}>
      {(shift) => <EditShiftScreen key={id} shift={shift} />}
    </EntryPage>
  );
}
