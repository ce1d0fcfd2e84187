import { hasRole } from '@earthworks/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { deferred } from '@/features/shell/deferred';
import { useMember } from '@/store/session';

const MissedShiftScreen = deferred('MissedShiftScreen');

export default function MissedShiftRoute(): ReactElement {
  const { team } = useLocalSearchParams<{ team?: string }>();
  const { user } = useMember();
  return <MissedShiftScreen isForTeam={team !== undefined && hasRole(user.role, 'foreman')} />;
}
