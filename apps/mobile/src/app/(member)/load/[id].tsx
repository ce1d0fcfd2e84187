import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryPage } from '@/features/entries/entry-page';
import { EditLoadScreen } from '@/features/loads/edit-load-screen';

export default function LoadRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EntryPage entity="load" id={id}>
      {(load) => <EditLoadScreen key={id} load={load} />}
    </EntryPage>
  );
}
