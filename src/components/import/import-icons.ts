import type { IconSymbol } from '@/constants/icons';

export const importIcons = {
  clear: { ios: 'eraser', android: 'ink_eraser' },
  example: { ios: 'lightbulb', android: 'lightbulb' },
} satisfies Record<string, IconSymbol>;
