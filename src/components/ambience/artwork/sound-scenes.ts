import type { AmbienceId } from '@/lib/ambience/catalog';

import { BROWN_NOISE_SCENE, COFFEE_SHOP_SCENE, FIREPLACE_SCENE } from './indoor-scenes';
import type { SoundScene } from './scene-parts';
import { OCEAN_SCENE, RAIN_SCENE, STREAM_SCENE, THUNDERSTORM_SCENE } from './water-scenes';
import { DAWN_BIRDS_SCENE, SUMMER_NIGHT_SCENE, WINDY_FOREST_SCENE } from './woodland-scenes';

export const SOUND_SCENES: Record<AmbienceId, SoundScene> = {
  fireplace: FIREPLACE_SCENE,
  windy_forest: WINDY_FOREST_SCENE,
  coffee_shop: COFFEE_SHOP_SCENE,
  rain: RAIN_SCENE,
  brown_noise: BROWN_NOISE_SCENE,
  ocean: OCEAN_SCENE,
  stream: STREAM_SCENE,
  summer_night: SUMMER_NIGHT_SCENE,
  dawn_birds: DAWN_BIRDS_SCENE,
  thunderstorm: THUNDERSTORM_SCENE,
};
