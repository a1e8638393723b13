import { sampleUniform, type Random } from '../../seeded-random';
import { sampleInteger } from '../dsp/distributions';
import { getHannGain } from '../dsp/envelope';
import { sequenceEvents } from '../dsp/events';
import { createPassband } from '../dsp/filter';
import { renderModulator } from '../dsp/modulator';
import { applyStereoReverb } from '../dsp/reverb';
import {
  applyGain,
  interpolateValues,
  renderSignal,
  SAMPLE_RATE_HZ,
  type Signal,
} from '../dsp/signal';
import { mapChannels, mixLayers, type Stereo } from '../dsp/stereo';
import { renderNoiseLoop } from '../sources/noise';

type Cricket = { carrierHz: number; pulseRateHz: number; pan: number };

const DISTANT_CRICKET_COUNT = 9;

/** Each wing stroke is one pulse, whose pitch falls as the wing slows. */
function renderChirp(random: Random, { carrierHz, pulseRateHz }: Cricket): Signal {
  const durationSec = sampleInteger(random, 5, 7) / pulseRateHz;
  const gain = sampleUniform(random, 0.75, 1);
  let phase = 0;
  return renderSignal(durationSec, (timeSec) => {
    const pulseProgress = (timeSec * pulseRateHz) % 1;
    phase += (2 * Math.PI * carrierHz * (1.025 - 0.05 * pulseProgress)) / SAMPLE_RATE_HZ;
    const tone = Math.sin(phase) + 0.04 * Math.sin(2 * phase) + 0.04 * Math.sin(3 * phase);
    const chirpGain = interpolateValues([0.5, 1, 1, 0.7], timeSec / durationSec);
    return gain * chirpGain * getHannGain(pulseProgress) * tone;
  });
}

/** Renders about 2.4 chirps per second. */
function renderCricket(random: Random, cricket: Cricket): Stereo {
  const chirps = sequenceEvents(random, {
    minPauseSec: 0.22,
    maxPauseSec: 0.36,
    pan: cricket.pan,
    renderEvent: () => renderChirp(random, cricket),
  });
  const drift = renderModulator(random, { minHz: 0.05, maxHz: 0.5, deviationDb: 1.6 });
  return mapChannels(chirps, (channel) => applyGain(channel, drift));
}

/** One near cricket, a detuned chorus of distant ones, and still night air. */
export function renderSummerNight(random: Random): Stereo {
  const nearCricket = renderCricket(random, { carrierHz: 4300, pulseRateHz: 48, pan: 0.1 });
  const chorus = mixLayers(
    Array.from({ length: DISTANT_CRICKET_COUNT }, () => ({
      loop: renderCricket(random, {
        carrierHz: sampleUniform(random, 3300, 4900),
        pulseRateHz: sampleUniform(random, 36, 56),
        pan: sampleUniform(random, -0.9, 0.9),
      }),
      levelDb: sampleUniform(random, -8, 0),
    })),
  );
  const rumble = renderNoiseLoop(random, { filters: createPassband(50, 120), correlation: 0.9 });
  const air = renderNoiseLoop(random, { filters: createPassband(200, 1200), correlation: 0.6 });

  return mixLayers([
    { loop: applyStereoReverb(random, nearCricket, { decaySec: 0.5, wetDb: -12 }), levelDb: 0 },
    { loop: applyStereoReverb(random, chorus, { decaySec: 1, wetDb: 0 }), levelDb: -12 },
    { loop: rumble, levelDb: -7 },
    { loop: air, levelDb: -15 },
  ]);
}
