import { SAMPLE_INTERVAL_MS } from '@earthworks/shared';
import { Accuracy, requestForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';
import type { WatchPosition } from './tracker';

// Android waits for both intervals and iOS ignores the time one, so the sampler gets every fix and chooses.
const EVERY_FIX = {
  accuracy: Accuracy.High,
  timeInterval: 2_000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

export async function requestLocationPermission(): Promise<boolean> {
  const permission = await requestForegroundPermissionsAsync().catch(() => null);
  return permission?.granted ?? false;
}

export const watchPosition: WatchPosition = ({ onPosition, onDenied }) => {
  const subscription = watchPositionAsync(EVERY_FIX, ({ coords, timestamp }) => {
    // iOS begins with its cached position, which may be from before the check-in and far away.
    if (Date.now() - timestamp > SAMPLE_INTERVAL_MS) return;
    onPosition({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy });
  }).catch(onDenied);
  return () => void subscription.then((started) => started?.remove());
};
