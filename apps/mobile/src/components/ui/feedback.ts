import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

/** Lets a driver feel, and a screen reader say, how a save went. On the web a live region does the saying. */
export function signal(outcome: 'saved' | 'failed', announcement?: string): void {
  const type = outcome === 'saved' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error;
  // A device with no vibrator rejects.
  notificationAsync(type).catch(() => undefined);
  if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
}
