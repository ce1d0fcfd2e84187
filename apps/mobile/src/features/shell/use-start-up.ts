import { SplashScreen } from 'expo-router';
import { useEffect, useState } from 'react';
import { startClock } from '@/features/time/clock';
import { keepQueriesCurrent } from '@/features/queries/query-client';
import { startSync } from '@/features/sync/sync-service';
import { startTracking } from '@/features/tracking/tracking-service';
import { restoreLanguage } from '@/i18n';
import { restoreSession } from '@/store/session';
import { useAppFonts } from '@/theme/use-app-fonts';

void SplashScreen.preventAutoHideAsync();

/** Starts the app's services, and turns true once the first screen can be drawn. It never waits for the network. */
export function useStartUp(): boolean {
  const hasFonts = useAppFonts();
  const [isRestored, setRestored] = useState(false);
  const isReady = hasFonts && isRestored;

  useEffect(() => {
    void Promise.allSettled([restoreLanguage(), restoreSession()]).then(() => setRestored(true));
    return startClock();
  }, []);

  useEffect(() => {
    if (!isReady) return;
    void SplashScreen.hideAsync();
    const stops = [keepQueriesCurrent(), startSync(), startTracking()];
    return () => stops.forEach((stop) => stop());
  }, [isReady]);

  return isReady;
}
