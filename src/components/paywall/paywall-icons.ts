import type { IconSymbol } from '@/constants/icons';

export const paywallIcons = {
  infinity: { ios: 'infinity', android: 'all_inclusive' },
  offline: { ios: 'wifi.slash', android: 'wifi_off' },
} satisfies Record<string, IconSymbol>;
