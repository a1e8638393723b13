import { applyGain, type Signal } from './signal';

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function convertGainToDb(gain: number): number {
  return 20 * Math.log10(gain);
}

export function getRms(channels: readonly Signal[]): number {
  let energy = 0;
  let sampleCount = 0;
  for (const channel of channels) {
    energy += channel.reduce((sum, sample) => sum + sample * sample, 0);
    sampleCount += channel.length;
  }
  return Math.sqrt(energy / sampleCount);
}

export function getPeak(channels: readonly Signal[]): number {
  const peaks = channels.map((channel) =>
    channel.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
  );
  return Math.max(...peaks);
}

/** Scales `signal` to an RMS of 1. */
export function normalizeRms(signal: Signal): Signal {
  return applyGain(signal, 1 / getRms([signal]));
}

/** Saturates samples towards `ceilingDb`. Samples under half of the ceiling are unchanged. */
export function limitPeaks(signal: Signal, ceilingDb: number): Signal {
  const knee = convertDbToGain(ceilingDb) / 2;
  return signal.map((sample) => {
    const excess = Math.abs(sample) - knee;
    return excess <= 0 ? sample : Math.sign(sample) * knee * (1 + Math.tanh(excess / knee));
  });
}
