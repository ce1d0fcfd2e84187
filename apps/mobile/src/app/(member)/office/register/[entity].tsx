import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RegisterEntryScreen } from '@/features/registers/register-entry-screen';

export default function RegisterEntryRoute(): ReactElement {
  const { entity, id } = useLocalSearchParams<{ entity: string; id?: string }>();
  return <RegisterEntryScreen entity={entity} id={id} />;
}
