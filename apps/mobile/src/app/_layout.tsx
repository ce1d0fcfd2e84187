import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
// Listens for the browser's Back button before the router does.
import '@/components/ui/use-browser-exits';
import { AppFrame } from '@/features/shell/app-frame';
import { useStartUp } from '@/features/shell/use-start-up';
import { useSession } from '@/store/session';

export { CrashScreen as ErrorBoundary } from '@/features/shell/problem-screens';

export default function RootLayout(): ReactElement | null {
  const isReady = useStartUp();
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const hasCompany = useSession((session) => session.company !== null);
  if (!isReady) return null;

  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn && hasCompany}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && !hasCompany}>
          <Stack.Screen name="create-company" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
