import { sampleUniform, type Random } from '../../seeded-random';
import { sampleInteger, sampleLogUniform, samplePowerLaw } from '../dsp/distributions';
import { getDecayGain, getRampGain } from '../dsp/envelope';
import { scatterEvents, sequenceEvents } from '../dsp/events';
import { applyFilters, createPassband } from '../dsp/filter';
import { normalizeRms } from '../dsp/level';
import { renderModulator } from '../dsp/modulator';
import { applyStereoReverb } from '../dsp/reverb';
import { addSignal, applyGain, createSilence, renderSignal, type Signal } from '../dsp/signal';
import { mixLayers, type Stereo } from '../dsp/stereo';
import { renderNoiseBurst, renderNoiseLoop } from '../sources/noise';

const SHOCK_WAVES_PER_SEC = 800;

/** Renders the N-shaped pressure wave of one segment of the lightning channel. */
function renderShockWave(random: Random): Signal {
  const durationSec = sampleLogUniform(random, 0.001, 0.016);
  const gain = samplePowerLaw(random, 5) / durationSec ** 0.25;
  return renderSignal(durationSec, (timeSec) => gain * (1 - (2 * timeSec) / durationSec));
}

/** Each branch of the channel arrives as one clap. Later claps come from farther away. */
function renderClapEnvelope(random: Random, durationSec: number): Signal {
  const claps = Array.from({ length: sampleInteger(random, 4, 7) }, (_, index) => ({
    startSec: index === 0 ? 0 : sampleUniform(random, 0.3, 0.55 * durationSec),
    attackSec: index === 0 ? 0.5 : sampleUniform(random, 0.04, 0.25),
    decaySec: index === 0 ? 4 * durationSec : sampleUniform(random, 2, 6),
  }));
  return renderSignal(durationSec, (timeSec) => {
    let gain = 0;
    for (const { startSec, attackSec, decaySec } of claps) {
      const ageSec = timeSec - startSec;
      if (ageSec < 0) continue;
      const distanceGain = 1 - startSec / durationSec;
      gain += distanceGain * getRampGain(ageSec, attackSec) * getDecayGain(ageSec, decaySec);
    }
    return gain * getRampGain(durationSec - timeSec, 0.4 * durationSec);
  });
}

function renderThunder(random: Random): Signal {
  const durationSec = sampleUniform(random, 7, 10);
  const shockWaves = createSilence(durationSec);
  for (let index = 0; index < SHOCK_WAVES_PER_SEC * durationSec; index++) {
    addSignal(shockWaves, renderShockWave(random), sampleUniform(random, 0, durationSec));
  }
  const claps = applyGain(shockWaves, renderClapEnvelope(random, durationSec));

  // Air absorbs high frequencies with distance, so the cutoff falls during the roll.
  const proximity = sampleUniform(random, 0.55, 1);
  const cutoffHz = renderSignal(
    durationSec,
    (timeSec) => 1100 * proximity * 0.15 ** (timeSec / durationSec),
  );
  return applyGain(normalizeRms(applyFilters(claps, createPassband(40, cutoffHz))), proximity);
}

function renderRoofDrop(random: Random): Signal {
  return renderNoiseBurst(random, {
    centerHz: sampleLogUniform(random, 350, 1600),
    decaySec: sampleLogUniform(random, 0.008, 0.03),
    gain: samplePowerLaw(random, 3),
    q: 2,
  });
}

function renderSillDrip(random: Random): Signal {
  return renderNoiseBurst(random, {
    centerHz: sampleLogUniform(random, 1000, 2000),
    decaySec: 0.015,
    gain: samplePowerLaw(random, 2),
    q: 5,
  });
}

/** Rolling thunder heard from indoors, with rain on the roof and drips on the window sill. */
export function renderThunderstorm(random: Random): Stereo {
  const thunder = sequenceEvents(random, {
    minPauseSec: 1.5,
    maxPauseSec: 8,
    pan: 0,
    renderEvent: renderThunder,
  });
  const gusts = renderModulator(random, { minHz: 0.03, maxHz: 0.2, deviationDb: 1.5 });
  const roofRain = scatterEvents(random, {
    ratePerSec: 900,
    density: gusts,
    maxPan: 1,
    renderEvent: renderRoofDrop,
  });
  const drips = scatterEvents(random, {
    ratePerSec: 1.2,
    maxPan: 0.7,
    renderEvent: renderSillDrip,
  });
  const wind = renderNoiseLoop(random, {
    filters: createPassband(45, 300),
    correlation: 0.7,
    gain: gusts,
  });

  return mixLayers([
    { loop: applyStereoReverb(random, thunder, { decaySec: 2.5, wetDb: -3 }), levelDb: 0 },
    { loop: roofRain, levelDb: -9 },
    { loop: drips, levelDb: -25 },
    { loop: wind, levelDb: -7 },
  ]);
}
