import { sampleUniform, type Random } from '../../seeded-random';
import { sampleInteger, sampleLogUniform, samplePowerLaw } from '../dsp/distributions';
import { scatterEvents, sequenceEvents } from '../dsp/events';
import { createPassband } from '../dsp/filter';
import { renderModulator } from '../dsp/modulator';
import { applyStereoReverb } from '../dsp/reverb';
import { addSignal, applyGain, createSilence, type Signal } from '../dsp/signal';
import { mixLayers, type Stereo } from '../dsp/stereo';
import { renderNoiseBurst, renderNoiseLoop } from '../sources/noise';
import { renderStrike, type Mode } from '../sources/resonators';
import { renderPhrase, type Voice } from '../sources/speech';

const TALKER_COUNT = 16;
const TALKER_LEVEL_RANGE_DB = 15;
const TABLE_MODES: Mode[] = [
  { ratio: 1, gain: 1, decaySec: 0.16 },
  { ratio: 1.9, gain: 0.7, decaySec: 0.1 },
  { ratio: 3.3, gain: 0.5, decaySec: 0.06 },
];

function renderTalker(random: Random, hasHighVoice: boolean): Stereo {
  const voice: Voice = hasHighVoice
    ? { pitchHz: sampleUniform(random, 175, 230), formantScale: sampleUniform(random, 1.1, 1.2) }
    : { pitchHz: sampleUniform(random, 95, 135), formantScale: sampleUniform(random, 0.95, 1.05) };
  return sequenceEvents(random, {
    minPauseSec: 0.25,
    maxPauseSec: 4,
    pan: sampleUniform(random, -0.5, 0.5),
    renderEvent: () => renderPhrase(random, voice),
  });
}

/** A spoon or a saucer strikes one cup up to four times. */
function renderCupClinks(random: Random): Signal {
  const modes = Array.from({ length: 12 }, (): Mode => {
    const ratio = sampleLogUniform(random, 1, 7);
    return { ratio, gain: random() / Math.sqrt(ratio), decaySec: sampleUniform(random, 0.04, 0.2) };
  });
  const fundamentalHz = sampleUniform(random, 1500, 2200);
  const clink = renderStrike(modes, { fundamentalHz, attackSec: 0.0003 });
  addSignal(clink, renderNoiseBurst(random, { centerHz: 5000, decaySec: 0.01, gain: 2 }));

  const clinks = createSilence(0.8);
  const gain = samplePowerLaw(random, 4);
  const strikeCount = sampleInteger(random, 1, 4);
  let startSec = 0;
  for (let index = 0; index < strikeCount; index++) {
    addSignal(clinks, clink, startSec, gain * sampleUniform(random, 0.3, 1));
    startSec += sampleUniform(random, 0.05, 0.19);
  }
  return clinks;
}

function renderTableImpact(random: Random): Signal {
  const fundamentalHz = sampleUniform(random, 100, 220);
  const impact = renderStrike(TABLE_MODES, { fundamentalHz, attackSec: 0.002 });
  addSignal(impact, renderNoiseBurst(random, { centerHz: 900, decaySec: 0.04, gain: 3 }));
  return applyGain(impact, samplePowerLaw(random, 2));
}

/** Wordless conversation, crockery, steam and ventilation in a reverberant room. */
export function renderCoffeeShop(random: Random): Stereo {
  const talkers = Array.from({ length: TALKER_COUNT }, (_, index) => ({
    loop: renderTalker(random, index % 2 === 1),
    levelDb: (-TALKER_LEVEL_RANGE_DB * index) / (TALKER_COUNT - 1),
  }));
  const clinks = scatterEvents(random, {
    ratePerSec: 1,
    maxPan: 0.8,
    renderEvent: renderCupClinks,
  });
  const impacts = scatterEvents(random, {
    ratePerSec: 0.6,
    maxPan: 0.6,
    renderEvent: renderTableImpact,
  });
  const roomTone = renderNoiseLoop(random, { filters: createPassband(50, 300), correlation: 0.8 });
  const steam = renderNoiseLoop(random, {
    filters: createPassband(2000, 7000),
    correlation: 0.6,
    gain: renderModulator(random, { minHz: 0.03, maxHz: 0.4, deviationDb: 3 }),
  });

  const directSound = mixLayers([
    { loop: mixLayers(talkers), levelDb: 0 },
    { loop: clinks, levelDb: -18 },
    { loop: impacts, levelDb: -18 },
    { loop: steam, levelDb: -24 },
    { loop: roomTone, levelDb: -10 },
  ]);
  return applyStereoReverb(random, directSound, { decaySec: 0.6, wetDb: 3 });
}
