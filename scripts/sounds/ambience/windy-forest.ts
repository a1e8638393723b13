import type { Random } from '../../seeded-random';
import { sampleLogUniform, samplePowerLaw } from '../dsp/distributions';
import { scatterEvents } from '../dsp/events';
import { createPassband } from '../dsp/filter';
import { renderModulator } from '../dsp/modulator';
import { applyGain, delaySignal, type Signal } from '../dsp/signal';
import { mixLayers, type Stereo } from '../dsp/stereo';
import { renderNoiseBurst, renderNoiseLoop } from '../sources/noise';

/** Air passing an obstacle: the level and the frequency both rise with `gusts`. */
function renderAirflow(
  random: Random,
  gusts: Signal,
  { centerHz, q }: { centerHz: number; q: number },
): Stereo {
  const frequencyHz = gusts.map((gain) => centerHz * gain ** 0.7);
  return renderNoiseLoop(random, {
    filters: [{ type: 'bandpass', frequencyHz, q }],
    correlation: 0.7,
    gain: gusts,
  });
}

function renderLeafContact(random: Random): Signal {
  return renderNoiseBurst(random, {
    centerHz: sampleLogUniform(random, 1800, 7000),
    decaySec: sampleLogUniform(random, 0.01, 0.05),
    gain: samplePowerLaw(random, 4),
    q: 1.5,
  });
}

/** Slow gusts drive the canopy, the leaves and the aeolian tones of two branches. */
export function renderWindyForest(random: Random): Stereo {
  // Gusts faster than 0.12 Hz resemble surf.
  const gusts = renderModulator(random, { minHz: 0.03, maxHz: 0.12, deviationDb: 2 });
  const leafMotion = delaySignal(gusts, 0.5);
  const flutter = renderModulator(random, { minHz: 2, maxHz: 14, deviationDb: 1.5 });

  const rumble = renderNoiseLoop(random, {
    filters: createPassband(40, 260),
    correlation: 0.85,
    gain: gusts,
  });
  const rustle = renderNoiseLoop(random, {
    filters: createPassband(2500, 6000),
    correlation: 0.3,
    gain: applyGain(leafMotion, flutter),
  });
  const leaves = scatterEvents(random, {
    ratePerSec: 300,
    density: leafMotion.map((gain) => gain ** 3),
    maxPan: 1,
    renderEvent: renderLeafContact,
  });

  return mixLayers([
    { loop: rumble, levelDb: 0 },
    { loop: renderAirflow(random, gusts, { centerHz: 750, q: 0.5 }), levelDb: -1 },
    { loop: rustle, levelDb: -8 },
    { loop: leaves, levelDb: -12 },
    { loop: renderAirflow(random, gusts, { centerHz: 520, q: 18 }), levelDb: -18 },
    { loop: renderAirflow(random, leafMotion, { centerHz: 870, q: 22 }), levelDb: -18 },
  ]);
}
