import { AppState } from 'react-native';

// iOS is "inactive" under a system dialog or the app switcher, and the app is then still open.
export const isForeground = (): boolean => AppState.currentState !== 'background';

export function watchForeground(listener: (isInFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
  return () => subscription.remove();
}
