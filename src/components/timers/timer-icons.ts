import type { IconSymbol } from '@/constants/icons';

export const timerIcons = {
  bookmark: { ios: 'bookmark', android: 'bookmark' },
  speaker: { ios: 'speaker.wave.2', android: 'volume_up' },
  stop: { ios: 'stop', android: 'stop' },
} satisfies Record<string, IconSymbol>;
