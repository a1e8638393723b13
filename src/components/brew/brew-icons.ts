import type { IconSymbol } from '@/constants/icons';

export const brewIcons = {
  advice: { ios: 'lightbulb', android: 'lightbulb' },
  cueOff: { ios: 'speaker.slash', android: 'volume_off' },
  cueOn: { ios: 'speaker.wave.2', android: 'volume_up' },
  currentStep: { ios: 'smallcircle.filled.circle', android: 'radio_button_checked' },
  guides: { ios: 'book', android: 'menu_book' },
  log: { ios: 'clock.arrow.circlepath', android: 'history' },
  tea: { ios: 'leaf', android: 'eco' },
  upcomingStep: { ios: 'circle', android: 'radio_button_unchecked' },
} satisfies Record<string, IconSymbol>;
