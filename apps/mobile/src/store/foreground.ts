import { AppState } from 'react-native';

// iOS is "inactive" under a system dialog or the app switcher, and the app is then still open.
export const isForeground = (): boolean => AppState.currentState !== 'background';

/** Going to `inactive` and back is neither leaving the app nor returning to it. */
export function watchForeground(listener: (isInFront: boolean) => void): () => void {
  let wasInactive = false;
  let wasInFront = isForeground();
  const subscription = AppState.addEventListener('change', (state) => {
    const isInFront = state !== 'background';
    const isStillOpen = wasInFront && isInFront && (wasInactive || state === 'inactive');
    [wasInFront, wasInactive] = [isInFront, state === 'inactive'];
    if (!isStillOpen) listener(isInFront);
  });
  return () => subscription.remove();
}
