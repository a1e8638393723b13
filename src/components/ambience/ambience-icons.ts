import { icons, moduleIcons, type IconSymbol } from '@/constants/icons';
import type { AmbienceId } from '@/lib/sound/catalog';

export const ambienceIcons = {
  fireplace: icons.flame,
  windy_forest: { ios: 'tree', android: 'forest' },
  coffee_shop: moduleIcons.brew,
  rain: { ios: 'cloud.rain', android: 'rainy' },
  brown_noise: { ios: 'waveform.path', android: 'airwave' },
  ocean: { ios: 'water.waves', android: 'tsunami' },
  stream: { ios: 'drop', android: 'water_drop' },
  summer_night: { ios: 'moon.stars', android: 'moon_stars' },
  dawn_birds: { ios: 'bird', android: 'raven' },
  thunderstorm: { ios: 'cloud.bolt.rain', android: 'thunderstorm' },
  sleepTimer: { ios: 'moon', android: 'bedtime' },
} satisfies Record<AmbienceId | 'sleepTimer', IconSymbol>;
