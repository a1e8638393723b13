import { sampleUniform, type Random } from '../../seeded-random';
import { sampleInteger, sampleLogUniform, samplePowerLaw } from '../dsp/distributions';
import { scatterEvents } from '../dsp/events';
import { createPassband } from '../dsp/filter';
import { renderModulator } from '../dsp/modulator';
import { applyStereoReverb } from '../dsp/reverb';
import { addSignal, createSilence, type Signal } from '../dsp/signal';
import { mixLayers, type Stereo } from '../dsp/stereo';
import { renderNoiseBurst, renderNoiseLoop } from '../sources/noise';

/** A pocket of steam splits the wood in one to four bursts. */
function renderCrackle(random: Random): Signal {
  const crackle = createSilence(0.15);
  const burstCount = sampleInteger(random, 1, 4);
  for (let index = 0; index < burstCount; index++) {
    const burst = renderNoiseBurst(random, {
      centerHz: sampleLogUniform(random, 900, 7000),
      decaySec: sampleLogUniform(random, 0.002, 0.02),
      gain: samplePowerLaw(random, 5),
    });
    addSignal(crackle, burst, sampleUniform(random, 0, 0.12));
  }
  return crackle;
}

function renderEmberTick(random: Random): Signal {
  return renderNoiseBurst(random, {
    centerHz: sampleLogUniform(random, 2500, 10_000),
    decaySec: sampleLogUniform(random, 0.001, 0.004),
    gain: samplePowerLaw(random, 4),
    q: 1.5,
  });
}

/** A log fire in a room: flickering combustion, escaping steam and cracking wood. */
export function renderFireplace(random: Random): Stereo {
  const flicker = renderModulator(random, { minHz: 0.15, maxHz: 9, deviationDb: 2.2 });
  const activity = renderModulator(random, { minHz: 0.05, maxHz: 0.5, deviationDb: 3 });

  const rumble = renderNoiseLoop(random, {
    filters: createPassband(45, 130),
    correlation: 0.9,
    gain: flicker,
  });
  const flames = renderNoiseLoop(random, {
    filters: [{ type: 'bandpass', frequencyHz: 350 }],
    correlation: 0.7,
    gain: flicker,
  });
  const hiss = renderNoiseLoop(random, {
    filters: [{ type: 'bandpass', frequencyHz: 7000 }],
    correlation: 0.6,
  });
  const ticks = scatterEvents(random, {
    ratePerSec: 25,
    density: activity,
    maxPan: 0.6,
    renderEvent: renderEmberTick,
  });
  const crackles = scatterEvents(random, {
    ratePerSec: 3,
    density: activity,
    maxPan: 0.5,
    renderEvent: renderCrackle,
  });

  return mixLayers([
    { loop: rumble, levelDb: 0 },
    { loop: flames, levelDb: -7 },
    { loop: hiss, levelDb: -12 },
    { loop: ticks, levelDb: -12 },
    { loop: applyStereoReverb(random, crackles, { decaySec: 0.3, wetDb: -8 }), levelDb: -3 },
  ]);
}
