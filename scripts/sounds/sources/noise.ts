import { sampleUniform, type Random } from '../../seeded-random';
import { getDecayGain } from '../dsp/envelope';
import { applyFilter, applyFilters, type Filter } from '../dsp/filter';
import { addSignal, applyGain, LOOP_DURATION_SEC, renderSignal, type Signal } from '../dsp/signal';
import { mapChannels, type Stereo } from '../dsp/stereo';

type NoiseLoopOptions = {
  filters: readonly Filter[];
  /** Between the channels: 1 for a point source, 0 for a sound that surrounds the listener. */
  correlation: number;
  gain?: Signal;
};

type BurstOptions = { centerHz: number; decaySec: number; gain: number; q?: number };

const FILTER_TAIL_SEC = 0.003;

export function renderWhiteNoise(random: Random, durationSec: number): Signal {
  return renderSignal(durationSec, () => sampleUniform(random, -1, 1));
}

/** Renders a continuous, turbulent source such as moving air. */
export function renderNoiseLoop(random: Random, options: NoiseLoopOptions): Stereo {
  const { filters, correlation, gain = 1 } = options;
  const common = renderWhiteNoise(random, LOOP_DURATION_SEC);
  return mapChannels([common, common], (channel) => {
    const noise = applyGain(channel, Math.sqrt(correlation));
    addSignal(noise, renderWhiteNoise(random, LOOP_DURATION_SEC), 0, Math.sqrt(1 - correlation));
    return applyGain(applyFilters(noise, filters), gain);
  });
}

/** Renders an unpitched impact, such as a drop on a leaf. */
export function renderNoiseBurst(random: Random, options: BurstOptions): Signal {
  const { centerHz, decaySec, gain, q } = options;
  const excitation = renderSignal(
    decaySec + FILTER_TAIL_SEC,
    (timeSec) => sampleUniform(random, -gain, gain) * getDecayGain(timeSec, decaySec),
  );
  return applyFilter(excitation, { type: 'bandpass', frequencyHz: centerHz, q });
}
