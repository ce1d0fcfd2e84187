import { hasRole } from '@earthworks/shared';
import { router, usePathname, useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationBar } from '@/components/ui';
import { useMember } from '@/store/session';

const TABS = [
  { name: 'today', path: '/', icon: 'today', role: 'worker' },
  { name: 'history', path: '/history', icon: 'time', role: 'worker' },
  { name: 'office', path: '/office', icon: 'briefcase', role: 'foreman' },
  { name: 'profile', path: '/profile', icon: 'person', role: 'worker' },
] as const;

export function MainNavigation({ rail }: { rail?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { user } = useMember();
  const section = `/${usePathname().split('/')[1]}`;
  const isOnTab = useSegments().some((segment) => segment === '(tabs)');
  const destinations = TABS.filter(({ role }) => hasRole(user.role, role)).map(({ name, path, icon }) => ({
    label: t(`tabs.${name}`),
    icon: section === path ? icon : (`${icon}-outline` as const),
    isCurrent: section === path,
    // The rail stays beside pages that lie on top of the tabs.
    onPress: () => (isOnTab ? router.navigate(path) : router.dismissTo(path)),
  }));
  return <NavigationBar rail={rail} destinations={destinations} />;
}
