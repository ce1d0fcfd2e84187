import { SAMPLE_INTERVAL_MS } from '@earthworks/shared';
import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import type { Obstacle, WatchPosition } from './tracker';

// Android waits for both intervals and iOS ignores the time one, so the sampler gets every fix and chooses.
const EVERY_FIX = {
  accuracy: Accuracy.High,
  timeInterval: 2_000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};
const SETTINGS_CHECK_MS = 10_000;

export async function requestLocationPermission(): Promise<boolean> {
  const permission = await requestForegroundPermissionsAsync().catch(() => null);
  return permission?.granted ?? false;
}

/** A watch is silent about these: Android's succeeds with location off, and approximate counts as granted. */
async function findObstacle(): Promise<Obstacle | null> {
  // First, because with location off iOS reports the permission as denied.
  if (!(await hasServicesEnabledAsync())) return 'locationOff';
  const { granted, android, ios } = await getForegroundPermissionsAsync();
  if (!granted) return 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : null;
}

export const watchPosition: WatchPosition = ({ onPosition, onObstacle }) => {
  let isStopped = false;
  const checkSettings = (): void =>
    void findObstacle().then(
      (obstacle) => !isStopped && onObstacle(obstacle),
      () => undefined,
    );
  const subscription = watchPositionAsync(
    EVERY_FIX,
    ({ coords, timestamp }) => {
      // iOS begins with its cached position, which may be from before the check-in and far away.
      if (Date.now() - timestamp > SAMPLE_INTERVAL_MS) return;
      onPosition({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy });
    },
    checkSettings,
  ).catch(() => null);
  checkSettings();
  // Location can be switched off from the notification shade, with the app still in front.
  const checks = setInterval(checkSettings, SETTINGS_CHECK_MS);
  return () => {
    isStopped = true;
    clearInterval(checks);
    void subscription.then((started) => started?.remove());
  };
};
