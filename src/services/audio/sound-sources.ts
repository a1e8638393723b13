import type { AudioSource } from 'expo-audio';

import type { AmbienceId, CueId } from '@/lib/ambience/catalog';

export type SoundId = AmbienceId | CueId | 'silence';

export const soundSources: Record<SoundId, AudioSource> = {
  silence: require('../../../assets/sounds/silence.wav'),

  fireplace: require('../../../assets/sounds/ambience/fireplace.m4a'),
  windy_forest: require('../../../assets/sounds/ambience/windy_forest.m4a'),
  coffee_shop: require('../../../assets/sounds/ambience/coffee_shop.m4a'),
  rain: require('../../../assets/sounds/ambience/rain.m4a'),
  brown_noise: require('../../../assets/sounds/ambience/brown_noise.m4a'),
  ocean: require('../../../assets/sounds/ambience/ocean.m4a'),
  stream: require('../../../assets/sounds/ambience/stream.m4a'),
  summer_night: require('../../../assets/sounds/ambience/summer_night.m4a'),
  dawn_birds: require('../../../assets/sounds/ambience/dawn_birds.m4a'),
  thunderstorm: require('../../../assets/sounds/ambience/thunderstorm.m4a'),

  soft_bell: require('../../../assets/sounds/cues/soft_bell.wav'),
  chime: require('../../../assets/sounds/cues/chime.wav'),
  wood_block: require('../../../assets/sounds/cues/wood_block.wav'),
  singing_bowl: require('../../../assets/sounds/cues/singing_bowl.wav'),
  kalimba: require('../../../assets/sounds/cues/kalimba.wav'),
  nuthatch_call: require('../../../assets/sounds/cues/nuthatch_call.wav'),
  chickadee_call: require('../../../assets/sounds/cues/chickadee_call.wav'),
  wood_thrush_call: require('../../../assets/sounds/cues/wood_thrush_call.wav'),
};
