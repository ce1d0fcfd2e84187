import { hasRole } from '@earthworks/shared';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { MainNavigation } from '@/features/shell/main-navigation';
import { useMember } from '@/store/session';
import { useIsWide } from '@/theme';

export default function TabsLayout(): ReactElement {
  const { user } = useMember();
  const isWide = useIsWide();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={() => !isWide && <MainNavigation />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="history" />
      <Tabs.Protected guard={hasRole(user.role, 'foreman')}>
        <Tabs.Screen name="office" />
      </Tabs.Protected>
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}
