import { SplashScreen } from 'expo-router';
import { useEffect, useState } from 'react';
import { dismissDialog } from '@/components/ui';
import { startAccountService } from '@/features/account/account-service';
import { startClock } from '@/features/time/clock';
import { keepQueriesCurrent } from '@/features/queries/query-client';
import { startSync } from '@/features/sync/sync-service';
import { startTracking } from '@/features/tracking/tracking-service';
import { restoreLanguage } from '@/i18n';
import { restoreSession, useSession } from '@/store/session';
import { loadFonts } from '@/theme/load-fonts';
import { loadLaterScreens } from './deferred';

void SplashScreen.preventAutoHideAsync();

// The disk works while the router starts. A font that fails to load must not keep a driver from the log.
const restored = Promise.allSettled([restoreSession(), restoreLanguage(), loadFonts()]);

/** The dialog sits above the screens, so it would otherwise outlast them at a sign-out. */
const closeDialogWithSession = (): (() => void) =>
  useSession.subscribe(({ user }, before) => {
    if (before.user && !user) dismissDialog();
  });

/** Starts the app's services, and turns true once the first screen can be drawn. It never waits for the network. */
export function useStartUp(): boolean {
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    void restored.then(() => setReady(true));
    return startClock();
  }, []);

  useEffect(() => {
    if (!isReady) return;
    void SplashScreen.hideAsync();
    loadLaterScreens();
    const stops = [
      keepQueriesCurrent(),
      startSync(),
      startTracking(),
      startAccountService(),
      closeDialogWithSession(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [isReady]);

  return isReady;
}
