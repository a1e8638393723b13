import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { HapticPattern, Haptics } from './haptics';

/** Alternating pause and vibration durations. */
const ANDROID_ALERT_PATTERN_MS = [0, 300, 150, 300];

const PATTERN_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  alert: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const expoHaptics: Haptics = {
  play(pattern) {
    // On Android, expo-haptics vibrates at no more than 60 of 255, which is too faint for an alert.
    if (pattern === 'alert' && Platform.OS === 'android')
      Vibration.vibrate(ANDROID_ALERT_PATTERN_MS);
    else PATTERN_PLAYERS[pattern]().catch(console.warn);
  },
};
