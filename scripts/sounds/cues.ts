import type { CueId } from '@/lib/ambience/catalog';

import type { Random } from '../seeded-random';
import { applyMonoReverb } from './dsp/reverb';
import { addSignal, createSilence, SAMPLE_RATE_HZ, type Signal } from './dsp/signal';
import {
  composeChickadeeSong,
  composeNuthatchCall,
  composeWoodThrushSong,
} from './sources/bird-species';
import { renderSong, type Note } from './sources/birdsong';
import { renderNoiseBurst } from './sources/noise';
import { renderStrike, type Mode } from './sources/resonators';

/** The hum, prime, tierce, quint and nominal of a tuned bell. */
const BELL_MODES: Mode[] = [
  { ratio: 0.5, gain: 0.45, decaySec: 3 },
  { ratio: 1, gain: 1, decaySec: 2.8 },
  { ratio: 1.2, gain: 0.4, decaySec: 2 },
  { ratio: 1.5, gain: 0.2, decaySec: 1.5 },
  { ratio: 2, gain: 0.35, decaySec: 1.2 },
];

/** A metal bar that is free at both ends. */
const CHIME_MODES: Mode[] = [
  { ratio: 1, gain: 1, decaySec: 2 },
  { ratio: 2.76, gain: 0.35, decaySec: 1 },
  { ratio: 5.4, gain: 0.1, decaySec: 0.45 },
];

const WOOD_BLOCK_MODES: Mode[] = [
  { ratio: 1, gain: 1, decaySec: 0.24 },
  { ratio: 1.6, gain: 0.28, decaySec: 0.08 },
  { ratio: 2.7, gain: 0.15, decaySec: 0.05 },
];

const BOWL_MODES: Mode[] = [
  { ratio: 1, gain: 1, decaySec: 7 },
  { ratio: 3, gain: 0.7, decaySec: 6 },
  { ratio: 6, gain: 0.25, decaySec: 3.5 },
  { ratio: 9.7, gain: 0.08, decaySec: 2 },
];

/** A tine clamped at one end, with a weak octave from the sound box. */
const KALIMBA_MODES: Mode[] = [
  { ratio: 1, gain: 1, decaySec: 1.6 },
  { ratio: 2, gain: 0.06, decaySec: 0.6 },
  { ratio: 6.27, gain: 0.22, decaySec: 0.16 },
];

/** Knocks three times, since one knock as loud as the other cues exceeds the peak ceiling. */
function renderWoodBlock(random: Random): Signal {
  const cue = createSilence(0.6);
  for (const startSec of [0, 0.15, 0.3]) {
    const knock = renderStrike(WOOD_BLOCK_MODES, { fundamentalHz: 800, attackSec: 0.005 });
    const contact = renderNoiseBurst(random, { centerHz: 2000, decaySec: 0.015, gain: 0.4 });
    addSignal(knock, contact, 0.002);
    addSignal(cue, knock, startSec);
  }
  return cue;
}

/** A bowl is never perfectly round, so each mode splits into a pair that beats at 1 to 2 Hz. */
function renderSingingBowl(): Signal {
  const fundamentalHz = 260;
  const modePairs = BOWL_MODES.flatMap((mode, index) => {
    const beatHz = 1 + index / 3;
    return [mode, { ...mode, ratio: mode.ratio + beatHz / fundamentalHz, gain: 0.45 * mode.gain }];
  });
  return renderStrike(modePairs, { fundamentalHz, attackSec: 0.02 });
}

/** Plucks a rising major triad: C5, E5, G5. */
function renderKalimba(): Signal {
  const cue = createSilence(2);
  [523.25, 659.26, 783.99].forEach((fundamentalHz, index) => {
    addSignal(cue, renderStrike(KALIMBA_MODES, { fundamentalHz, attackSec: 0.005 }), 0.16 * index);
  });
  return cue;
}

function renderBirdCall(random: Random, notes: readonly Note[]): Signal {
  const decaySec = 0.7;
  const song = renderSong(notes);
  // The reverb is circular, so the buffer must be long enough to hold its tail.
  const cue = createSilence(song.length / SAMPLE_RATE_HZ + decaySec);
  addSignal(cue, song);
  return applyMonoReverb(random, cue, { decaySec, wetDb: -13 });
}

export const CUE_RENDERERS: Record<CueId, (random: Random) => Signal> = {
  soft_bell: () => renderStrike(BELL_MODES, { fundamentalHz: 660, attackSec: 0.008 }),
  chime: () => renderStrike(CHIME_MODES, { fundamentalHz: 1000, attackSec: 0.006 }),
  wood_block: renderWoodBlock,
  singing_bowl: renderSingingBowl,
  kalimba: renderKalimba,
  nuthatch_call: (random) => renderBirdCall(random, composeNuthatchCall()),
  chickadee_call: (random) => renderBirdCall(random, composeChickadeeSong()),
  wood_thrush_call: (random) => renderBirdCall(random, composeWoodThrushSong()),
};
