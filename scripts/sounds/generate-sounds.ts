import type { AmbienceId } from '@/lib/ambience/catalog';

import { createRandom, type Random } from '../seeded-random';
import { renderBrownNoise } from './ambience/brown-noise';
import { renderCoffeeShop } from './ambience/coffee-shop';
import { renderDawnBirds } from './ambience/dawn-birds';
import { renderFireplace } from './ambience/fireplace';
import { renderOcean } from './ambience/ocean';
import { renderRain } from './ambience/rain';
import { renderStream } from './ambience/stream';
import { renderSummerNight } from './ambience/summer-night';
import { renderThunderstorm } from './ambience/thunderstorm';
import { renderWindyForest } from './ambience/windy-forest';
import { CUE_RENDERERS } from './cues';
import { createSilence } from './dsp/signal';
import type { Stereo } from './dsp/stereo';
import { writeAacLoop, writeWav } from './ffmpeg';
import { masterAmbience, masterCue } from './mastering';
import { getAmbiencePath, getCuePath, selectSounds, SILENCE_ID, SILENCE_PATH } from './sound-files';
import { AMBIENCE_TARGETS, SILENCE_DURATION_SEC } from './targets';

/** The seeds differ so that loops played together share no noise. */
const AMBIENCE_RECIPES: Record<AmbienceId, { render: (random: Random) => Stereo; seed: number }> = {
  fireplace: { render: renderFireplace, seed: 1 },
  windy_forest: { render: renderWindyForest, seed: 2 },
  coffee_shop: { render: renderCoffeeShop, seed: 3 },
  rain: { render: renderRain, seed: 4 },
  brown_noise: { render: renderBrownNoise, seed: 5 },
  ocean: { render: renderOcean, seed: 6 },
  stream: { render: renderStream, seed: 7 },
  summer_night: { render: renderSummerNight, seed: 8 },
  dawn_birds: { render: renderDawnBirds, seed: 9 },
  thunderstorm: { render: renderThunderstorm, seed: 10 },
};
const CUE_SEED = 1;
const SILENCE_SAMPLE_RATE_HZ = 8000;

const { ambienceIds, cueIds, hasSilence } = selectSounds(process.argv.slice(2));

for (const id of ambienceIds) {
  const { render, seed } = AMBIENCE_RECIPES[id];
  const loop = masterAmbience(render(createRandom(seed)), AMBIENCE_TARGETS[id].octaveLevelsDb);
  writeAacLoop(getAmbiencePath(id), loop);
  console.log(`Generated ${id}`);
}

for (const id of cueIds) {
  writeWav(getCuePath(id), masterCue(CUE_RENDERERS[id](createRandom(CUE_SEED))));
  console.log(`Generated ${id}`);
}

if (hasSilence) {
  writeWav(SILENCE_PATH, createSilence(SILENCE_DURATION_SEC), SILENCE_SAMPLE_RATE_HZ);
  console.log(`Generated ${SILENCE_ID}`);
}
