import { sampleUniform, type Random } from '../../seeded-random';
import { sampleInteger, sampleLogUniform, samplePowerLaw } from '../dsp/distributions';
import { scatterEvents } from '../dsp/events';
import { createPassband } from '../dsp/filter';
import { renderModulator } from '../dsp/modulator';
import { addSignal, createSilence, type Signal } from '../dsp/signal';
import { mixLayers, type Stereo } from '../dsp/stereo';
import { renderNoiseLoop } from '../sources/noise';
import { renderBubble } from '../sources/resonators';

function renderRippleBubble(random: Random): Signal {
  return renderBubble({
    frequencyHz: sampleLogUniform(random, 700, 5000),
    riseRatio: sampleUniform(random, 0.1, 0.7),
    gain: samplePowerLaw(random, 16, 2.2),
  });
}

function renderSprayBubble(random: Random): Signal {
  return renderBubble({
    frequencyHz: sampleLogUniform(random, 4500, 14_000),
    riseRatio: sampleUniform(random, 0, 0.3),
    gain: samplePowerLaw(random, 10),
  });
}

/** A droplet thrown clear of the water falls back near the listener. */
function renderDroplet(random: Random): Signal {
  return renderBubble({
    frequencyHz: sampleLogUniform(random, 1200, 5500),
    riseRatio: sampleUniform(random, 0.3, 0.9),
    gain: samplePowerLaw(random, 12),
  });
}

/** A pocket of air trapped behind a stone breaks into several large bubbles of similar size. */
function renderGurgle(random: Random): Signal {
  const gurgle = createSilence(0.6);
  const centerHz = sampleLogUniform(random, 420, 1300);
  const bubbleCount = sampleInteger(random, 3, 7);
  for (let index = 0; index < bubbleCount; index++) {
    const bubble = renderBubble({
      frequencyHz: centerHz * sampleLogUniform(random, 0.8, 1.3),
      riseRatio: sampleUniform(random, 0.4, 1.2),
      gain: samplePowerLaw(random, 3) * Math.sqrt(centerHz),
    });
    addSignal(gurgle, bubble, sampleUniform(random, 0, 0.2));
  }
  return gurgle;
}

/** Water over stones is almost entirely the ringing of entrained air bubbles. */
export function renderStream(random: Random): Stereo {
  const eddies = renderModulator(random, { minHz: 1.5, maxHz: 12, deviationDb: 3 });
  const ripples = scatterEvents(random, {
    ratePerSec: 450,
    density: eddies,
    maxPan: 1,
    renderEvent: renderRippleBubble,
  });
  const spray = scatterEvents(random, {
    ratePerSec: 900,
    density: eddies,
    maxPan: 1,
    renderEvent: renderSprayBubble,
  });
  const gurgles = scatterEvents(random, { ratePerSec: 7, maxPan: 1, renderEvent: renderGurgle });
  const droplets = scatterEvents(random, { ratePerSec: 9, maxPan: 1, renderEvent: renderDroplet });
  const distantFlow = renderNoiseLoop(random, {
    filters: createPassband(600, 3000),
    correlation: 0,
  });
  const rumble = renderNoiseLoop(random, { filters: createPassband(30, 90), correlation: 0.2 });

  return mixLayers([
    { loop: ripples, levelDb: 0 },
    { loop: spray, levelDb: -7 },
    { loop: gurgles, levelDb: -8 },
    { loop: droplets, levelDb: -6 },
    { loop: distantFlow, levelDb: -5 },
    { loop: rumble, levelDb: -18 },
  ]);
}
