import { hasRole } from '@earthworks/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissedShiftScreen } from '@/features/shifts/missed-shift-screen';
import { useMember } from '@/store/session';

export default function MissedShiftRoute(): ReactElement {
  const { team } = useLocalSearchParams<{ team?: string }>();
  const { user } = useMember();
  return <MissedShiftScreen isForTeam={team !== undefined && hasRole(user.role, 'foreman')} />;
}
