import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RegisterItemScreen } from '@/features/registers/register-item-screen';

export default function RegisterItemRoute(): ReactElement {
  const { entity, id } = useLocalSearchParams<{ entity: string; id?: string }>();
  return <RegisterItemScreen entity={entity} id={id} />;
}
