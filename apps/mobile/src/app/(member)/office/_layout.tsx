import { hasRole } from '@earthworks/shared';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useMember } from '@/store/session';

export default function OfficeLayout(): ReactElement {
  const isAdmin = hasRole(useMember().user.role, 'admin');
  return (
    <Stack screenOptions={{ headerShown: false }}>
      {/* First, so that it is where someone who may not see a page lands. */}
      <Stack.Screen name="loads" />
      <Stack.Protected guard={isAdmin}>
        <Stack.Screen name="team" />
        <Stack.Screen name="invite" />
        <Stack.Screen name="member/[id]" />
        <Stack.Screen name="settings" />
        <Stack.Screen name="keys" />
      </Stack.Protected>
    </Stack>
  );
}
