import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MemberScreen } from '@/features/team/member-screen';

export default function MemberRoute(): ReactElement {
  return <MemberScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
