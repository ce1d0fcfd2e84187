import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { deferred } from '@/features/shell/deferred';

const RegisterItemScreen = deferred('RegisterItemScreen');

export default function RegisterItemRoute(): ReactElement {
  const { entity, id } = useLocalSearchParams<{ entity: string; id?: string }>();
  return <RegisterItemScreen entity={entity} id={id} />;
}
