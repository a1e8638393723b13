export const SAMPLE_RATE_HZ = 44_100;

/** The multiple of the 1,024-sample AAC frame nearest to 60 s, so that no frame is padded. */
export const LOOP_SAMPLE_COUNT = 2_646_016;
export const LOOP_DURATION_SEC = LOOP_SAMPLE_COUNT / SAMPLE_RATE_HZ;

/** One channel of audio, or a control value per sample such as a gain or a frequency. */
export type Signal = Float32Array;

export function getSampleCount(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE_HZ);
}

export function renderSignal(durationSec: number, getSample: (timeSec: number) => number): Signal {
  const signal = new Float32Array(getSampleCount(durationSec));
  for (let index = 0; index < signal.length; index++) {
    signal[index] = getSample(index / SAMPLE_RATE_HZ);
  }
  return signal;
}

export function createSilence(durationSec: number): Signal {
  return new Float32Array(getSampleCount(durationSec));
}

/** Multiplies `signal` by a constant `gain`, or by one gain per sample. */
export function applyGain(signal: Signal, gain: number | Signal): Signal {
  return typeof gain === 'number'
    ? signal.map((sample) => sample * gain)
    : signal.map((sample, index) => sample * (gain[index] ?? 0));
}

/** Adds `source` to `target` in place. Samples outside `target` wrap around to its other end. */
export function addSignal(target: Signal, source: Signal, startSec = 0, gain = 1): void {
  const startIndex = (getSampleCount(startSec) % target.length) + target.length;
  for (let offset = 0; offset < source.length; offset++) {
    const index = (startIndex + offset) % target.length;
    target[index] = (target[index] ?? 0) + gain * (source[offset] ?? 0);
  }
}

/** Delays `signal` circularly. A negative `delaySec` advances it. */
export function delaySignal(signal: Signal, delaySec: number): Signal {
  const delayed = new Float32Array(signal.length);
  addSignal(delayed, signal, delaySec);
  return delayed;
}

/** Interpolates linearly between evenly spaced `values`. `position` is clamped to [0, 1]. */
export function interpolateValues(values: readonly number[], position: number): number {
  const fractionalIndex = Math.min(Math.max(position, 0), 1) * (values.length - 1);
  const lowerValue = values[Math.floor(fractionalIndex)] ?? 0;
  const upperValue = values[Math.ceil(fractionalIndex)] ?? 0;
  return lowerValue + (upperValue - lowerValue) * (fractionalIndex % 1);
}
