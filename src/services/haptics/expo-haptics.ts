import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticPattern, Haptics } from './haptics';

const PATTERN_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  alert: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const expoHaptics: Haptics = {
  play(pattern) {
    PATTERN_PLAYERS[pattern]().catch(console.warn);
  },
};
