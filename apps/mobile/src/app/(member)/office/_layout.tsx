import { hasRole } from '@earthworks/shared';
import { Redirect, Stack, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useMember } from '@/store/session';

const ADMIN_PAGES = /^\/office\/(team|invite|member|settings|keys)\b/;

export default function OfficeLayout(): ReactElement {
  const { role } = useMember().user;
  const path = usePathname();
  if (ADMIN_PAGES.test(path) && !hasRole(role, 'admin')) return <Redirect href="/office" />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
