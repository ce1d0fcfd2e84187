import type { WatchPosition } from './tracker';

// expo-location's web version gives no fixes on a page's second watch.

const isDenial = (error: GeolocationPositionError): boolean => error.code === error.PERMISSION_DENIED;

/** The timeout runs only once the user has answered, so this waits for the answer and not for a fix. */
export async function requestLocationPermission(): Promise<boolean> {
  const mayBeAllowed = await new Promise<boolean>((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      (error) => resolve(!isDenial(error)),
      { timeout: 1 },
    );
  });
  // On a busy device the timeout can come before a standing denial. Safari before 16 cannot be asked.
  const standing = await navigator.permissions?.query({ name: 'geolocation' }).catch(() => null);
  return mayBeAllowed && standing?.state !== 'denied';
}

export const watchPosition: WatchPosition = ({ onPosition, onObstacle }) => {
  const watchId = navigator.geolocation.watchPosition(
    ({ coords }) => onPosition({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy }),
    (error) => isDenial(error) && onObstacle('denied'),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watchId);
};
