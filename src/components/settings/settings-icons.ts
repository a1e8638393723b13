import type { IconSymbol } from '@/constants/icons';

export const settingsIcons = {
  anonymous: { ios: 'eye.slash', android: 'visibility_off' },
  backup: { ios: 'archivebox', android: 'inventory_2' },
  guide: { ios: 'questionmark.circle', android: 'help' },
  offline: { ios: 'wifi.slash', android: 'wifi_off' },
} satisfies Record<string, IconSymbol>;
