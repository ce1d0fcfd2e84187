import { hasRole } from '@earthworks/shared';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Fill } from '@/components/ui';
import { MainNavigation } from '@/features/shell/main-navigation';
import { useMustCheckOut } from '@/features/shifts/forgotten-shift';
import { noteTouch } from '@/features/time/clock';
import { useMember } from '@/store/session';
import { useIsWide } from '@/theme';

const PAGES = [
  '(tabs)',
  'check-in',
  'check-out',
  'switch-site',
  'load/new',
  'load/[id]',
  'shift/[id]',
  'missed-shift',
  'queue',
];

// A page opened from its address still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

/** Sees every touch first, and leaves it to the control under it. */
function watchTouch(): boolean {
  noteTouch();
  return false;
}

export default function MemberLayout(): ReactElement {
  const { user } = useMember();
  const isWide = useIsWide();
  const mustCheckOut = useMustCheckOut();

  return (
    <View style={{ flex: 1, flexDirection: 'row' }} onStartShouldSetResponderCapture={watchTouch}>
      {isWide && !mustCheckOut && <MainNavigation rail />}
      <Fill>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={!mustCheckOut}>
            {PAGES.map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
            <Stack.Protected guard={hasRole(user.role, 'foreman')}>
              <Stack.Screen name="office" />
            </Stack.Protected>
          </Stack.Protected>
          <Stack.Protected guard={mustCheckOut}>
            <Stack.Screen name="forgot-check-out" />
          </Stack.Protected>
        </Stack>
      </Fill>
    </View>
  );
}
