import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { deferred } from '@/features/shell/deferred';

const MemberScreen = deferred('MemberScreen');

export default function MemberRoute(): ReactElement {
  return <MemberScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
