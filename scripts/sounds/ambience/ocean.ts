import { sampleUniform, type Random } from '../../seeded-random';
import { sampleLogUniform, samplePowerLaw } from '../dsp/distributions';
import { getDecayGain, getRampGain } from '../dsp/envelope';
import { scatterEvents } from '../dsp/events';
import { createPassband } from '../dsp/filter';
import { renderModulator } from '../dsp/modulator';
import {
  addSignal,
  applyGain,
  createSilence,
  delaySignal,
  LOOP_DURATION_SEC,
  renderSignal,
  type Signal,
} from '../dsp/signal';
import { mixLayers, type Stereo } from '../dsp/stereo';
import { renderNoiseBurst, renderNoiseLoop } from '../sources/noise';
import { renderBubble } from '../sources/resonators';

type Wave = { breakSec: number; height: number };

const WAVE_COUNT = 9;
const SPLASH_DROPLET_COUNT = 50;

/** Returns waves that break 3 to 10 seconds apart. */
function sampleWaves(random: Random): Wave[] {
  return Array.from({ length: WAVE_COUNT }, (_, index) => ({
    breakSec: ((index + 0.4) * LOOP_DURATION_SEC) / WAVE_COUNT + sampleUniform(random, -1.7, 1.7),
    height: sampleLogUniform(random, 0.45, 1),
  }));
}

/** Returns a gain curve that peaks as each wave breaks and never falls below `minGain`. */
function renderWaveEnvelope(
  waves: readonly Wave[],
  { riseSec, decaySec, minGain }: { riseSec: number; decaySec: number; minGain: number },
): Signal {
  const shape = renderSignal(riseSec + decaySec, (timeSec) =>
    timeSec < riseSec ? getRampGain(timeSec, riseSec) : getDecayGain(timeSec - riseSec, decaySec),
  );
  const envelope = createSilence(LOOP_DURATION_SEC).fill(minGain);
  for (const { breakSec, height } of waves) addSignal(envelope, shape, breakSec - riseSec, height);
  return envelope;
}

function renderSurfBubble(random: Random): Signal {
  return renderBubble({
    frequencyHz: sampleLogUniform(random, 500, 7000),
    riseRatio: sampleUniform(random, 0, 0.3),
    gain: samplePowerLaw(random, 12),
  });
}

/** Water hits a rock and falls back as droplets, each of which entrains a bubble. */
function renderSplash(random: Random): Signal {
  const splash = createSilence(0.7);
  for (let index = 0; index < SPLASH_DROPLET_COUNT; index++) {
    const startSec = sampleLogUniform(random, 0.04, 0.45);
    const centerHz = sampleLogUniform(random, 1000, 4000);
    addSignal(
      splash,
      renderNoiseBurst(random, { centerHz, decaySec: 0.03, gain: 4, q: 2 }),
      startSec,
    );
    addSignal(splash, renderSurfBubble(random), startSec);
  }
  return applyGain(splash, samplePowerLaw(random, 3));
}

/** Each wave swells, brightens as it breaks, then runs up the beach as bubbles and foam. */
export function renderOcean(random: Random): Stereo {
  const waves = sampleWaves(random);
  const swellGain = renderWaveEnvelope(waves, { riseSec: 2.8, decaySec: 14, minGain: 0.25 });
  const breakGain = renderWaveEnvelope(waves, { riseSec: 0.9, decaySec: 11, minGain: 0.12 });
  const foamGain = delaySignal(
    renderWaveEnvelope(waves, { riseSec: 1.6, decaySec: 13, minGain: 0.03 }),
    1.2,
  );
  const turbulence = renderModulator(random, { minHz: 1, maxHz: 14, deviationDb: 1.5 });
  const breakCutoffHz = breakGain.map((gain) => 1100 + 3000 * gain);

  const swell = renderNoiseLoop(random, {
    filters: createPassband(110, 600),
    correlation: 0.75,
    gain: swellGain,
  });
  const breakers = renderNoiseLoop(random, {
    filters: createPassband(350, breakCutoffHz),
    correlation: 0.7,
    gain: applyGain(breakGain, turbulence),
  });
  const foam = renderNoiseLoop(random, {
    filters: createPassband(2500, 7000),
    correlation: 0.3,
    gain: foamGain,
  });
  const bubbles = scatterEvents(random, {
    ratePerSec: 900,
    density: foamGain,
    maxPan: 1,
    renderEvent: renderSurfBubble,
  });
  const splashes = scatterEvents(random, {
    ratePerSec: 1.2,
    maxPan: 0.8,
    renderEvent: renderSplash,
  });

  return mixLayers([
    { loop: swell, levelDb: -3 },
    { loop: breakers, levelDb: 0 },
    { loop: foam, levelDb: -8 },
    { loop: bubbles, levelDb: -12 },
    { loop: splashes, levelDb: -13 },
  ]);
}
