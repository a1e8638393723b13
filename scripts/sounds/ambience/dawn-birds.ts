import { sampleUniform, type Random } from '../../seeded-random';
import { sequenceEvents } from '../dsp/events';
import { createPassband } from '../dsp/filter';
import { renderModulator } from '../dsp/modulator';
import { applyStereoReverb } from '../dsp/reverb';
import { applyGain } from '../dsp/signal';
import { mixLayers, type Stereo } from '../dsp/stereo';
import {
  composeCardinalSong,
  composeChickadeeSong,
  composeDoveSong,
  composeNuthatchCall,
  composeRobinSong,
  composeWarblerSong,
  composeWoodThrushSong,
  composeWrenSong,
} from '../sources/bird-species';
import { renderSong, type Note } from '../sources/birdsong';
import { renderNoiseLoop } from '../sources/noise';

type Bird = {
  composeSong: (random: Random) => Note[];
  meanPauseSec: number;
  pan: number;
  levelDb: number;
};

const NEAR_BIRDS: Bird[] = [
  { composeSong: composeWrenSong, meanPauseSec: 14, pan: -0.5, levelDb: 0 },
  { composeSong: composeCardinalSong, meanPauseSec: 16, pan: 0.55, levelDb: -1 },
  { composeSong: composeWarblerSong, meanPauseSec: 15, pan: 0.3, levelDb: -6 },
  { composeSong: composeWoodThrushSong, meanPauseSec: 12, pan: -0.7, levelDb: -9 },
];

const DISTANT_BIRDS: Bird[] = [
  { composeSong: composeRobinSong, meanPauseSec: 2.5, pan: 0.7, levelDb: 0 },
  { composeSong: composeRobinSong, meanPauseSec: 3, pan: -0.8, levelDb: -4 },
  { composeSong: composeChickadeeSong, meanPauseSec: 7, pan: -0.3, levelDb: -4 },
  { composeSong: composeCardinalSong, meanPauseSec: 6, pan: -0.9, levelDb: -5 },
  { composeSong: composeWarblerSong, meanPauseSec: 5, pan: -0.6, levelDb: -7 },
  { composeSong: composeNuthatchCall, meanPauseSec: 15, pan: 0.9, levelDb: -8 },
  { composeSong: composeDoveSong, meanPauseSec: 14, pan: 0.2, levelDb: -5 },
];

function renderBirds(random: Random, birds: readonly Bird[]): Stereo {
  const layers = birds.map(({ composeSong, meanPauseSec, pan, levelDb }) => {
    const loop = sequenceEvents(random, {
      minPauseSec: 0.6 * meanPauseSec,
      maxPauseSec: 1.4 * meanPauseSec,
      pan,
      renderEvent: () => {
        const song = renderSong(composeSong(random), sampleUniform(random, 0.96, 1.04));
        return applyGain(song, sampleUniform(random, 0.55, 1));
      },
    });
    return { loop, levelDb };
  });
  return mixLayers(layers);
}

/** Eight species at two distances in a wood, over a faint breeze. */
export function renderDawnBirds(random: Random): Stereo {
  const nearBirds = renderBirds(random, NEAR_BIRDS);
  const distantBirds = renderBirds(random, DISTANT_BIRDS);
  const breeze = renderModulator(random, { minHz: 0.03, maxHz: 0.15, deviationDb: 1.2 });
  const renderBreeze = (lowHz: number, highHz: number): Stereo =>
    renderNoiseLoop(random, {
      filters: createPassband(lowHz, highHz),
      correlation: 0.5,
      gain: breeze,
    });

  return mixLayers([
    { loop: applyStereoReverb(random, nearBirds, { decaySec: 1, wetDb: -8 }), levelDb: 0 },
    { loop: applyStereoReverb(random, distantBirds, { decaySec: 1.4, wetDb: 0 }), levelDb: -14 },
    { loop: renderBreeze(70, 160), levelDb: -13 },
    { loop: renderBreeze(300, 1500), levelDb: -19 },
    { loop: renderBreeze(3000, 14_000), levelDb: -30 },
  ]);
}
