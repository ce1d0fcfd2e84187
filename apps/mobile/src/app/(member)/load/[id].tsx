import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { deferred } from '@/features/shell/deferred';

const EntryPage = deferred('EntryPage');
const EditLoadScreen = deferred('EditLoadScreen');

export default function LoadRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EntryPage entity="load" id={id}>
      {(load) => <EditLoadScreen key={id} load={load} />}
    </EntryPage>
  );
}
