import { sampleUniform, type Random } from '../../seeded-random';
import { sampleLogUniform, samplePowerLaw } from '../dsp/distributions';
import { scatterEvents } from '../dsp/events';
import { createPassband } from '../dsp/filter';
import { renderModulator } from '../dsp/modulator';
import type { Signal } from '../dsp/signal';
import { mixLayers, type Stereo } from '../dsp/stereo';
import { renderNoiseBurst, renderNoiseLoop } from '../sources/noise';
import { renderBubble } from '../sources/resonators';

function renderPavementDrop(random: Random): Signal {
  return renderNoiseBurst(random, {
    centerHz: sampleLogUniform(random, 4000, 13_000),
    decaySec: sampleLogUniform(random, 0.002, 0.01),
    gain: samplePowerLaw(random, 9, 2.5),
    q: 1.2,
  });
}

function renderLeafDrop(random: Random): Signal {
  return renderNoiseBurst(random, {
    centerHz: sampleLogUniform(random, 500, 3500),
    decaySec: sampleLogUniform(random, 0.008, 0.025),
    gain: samplePowerLaw(random, 6),
    q: 2.5,
  });
}

function renderPuddleDrop(random: Random): Signal {
  return renderBubble({
    frequencyHz: sampleLogUniform(random, 1400, 6000),
    riseRatio: sampleUniform(random, 0.1, 0.5),
    gain: samplePowerLaw(random, 5),
  });
}

/** Single drops on pavement, leaves and puddles, over the merged noise of distant ones. */
export function renderRain(random: Random): Stereo {
  const intensity = renderModulator(random, { minHz: 0.015, maxHz: 0.15, deviationDb: 1.5 });
  const density = intensity.map((gain) => gain ** 2);
  const scatterDrops = (ratePerSec: number, renderEvent: (random: Random) => Signal): Stereo =>
    scatterEvents(random, { ratePerSec, density, maxPan: 1, renderEvent });
  const renderDistantRain = (lowHz: number, highHz: number): Stereo =>
    renderNoiseLoop(random, {
      filters: createPassband(lowHz, highHz),
      correlation: 0,
      gain: intensity,
    });

  return mixLayers([
    { loop: scatterDrops(700, renderPavementDrop), levelDb: 0 },
    { loop: scatterDrops(120, renderLeafDrop), levelDb: -6 },
    { loop: scatterDrops(15, renderPuddleDrop), levelDb: -15 },
    { loop: renderDistantRain(40, 200), levelDb: -7 },
    { loop: renderDistantRain(250, 1500), levelDb: -4 },
    { loop: renderDistantRain(2500, 12_000), levelDb: -4 },
  ]);
}
