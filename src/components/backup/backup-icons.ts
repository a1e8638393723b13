import type { IconSymbol } from '@/constants/icons';

export const backupIcons = {
  automatic: { ios: 'clock.arrow.circlepath', android: 'history' },
  device: { ios: 'lock.shield', android: 'shield_lock' },
} satisfies Record<string, IconSymbol>;
