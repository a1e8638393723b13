import { SAMPLE_RATE_HZ, type Signal } from './signal';

export type Filter = {
  type: 'lowpass' | 'bandpass' | 'highpass';
  /** A constant, or one frequency per sample. */
  frequencyHz: number | Signal;
  /** The quality factor. The default gives a Butterworth response. */
  q?: number;
};

/**
 * Applies a two-pole state-variable filter, which stays stable while `frequencyHz` is modulated.
 * The state is initialized from the last second of `signal`, so a filtered loop is still a loop.
 */
export function applyFilter(signal: Signal, filter: Filter): Signal {
  const { type, frequencyHz, q = Math.SQRT1_2 } = filter;
  const output = new Float32Array(signal.length);
  const damping = 1 / q;
  let bandState = 0;
  let lowState = 0;

  for (let step = -Math.min(signal.length, SAMPLE_RATE_HZ); step < signal.length; step++) {
    const index = step < 0 ? step + signal.length : step;
    const cutoffHz = typeof frequencyHz === 'number' ? frequencyHz : (frequencyHz[index] ?? 0);
    const gain = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
    const feedback = damping + gain;
    const high = ((signal[index] ?? 0) - feedback * bandState - lowState) / (1 + gain * feedback);
    const band = gain * high + bandState;
    const low = gain * band + lowState;
    bandState = gain * high + band;
    lowState = gain * band + low;

    if (type === 'lowpass') output[index] = low;
    else if (type === 'highpass') output[index] = high;
    else output[index] = damping * band;
  }
  return output;
}

export function applyFilters(signal: Signal, filters: readonly Filter[]): Signal {
  return filters.reduce(applyFilter, signal);
}

/** Returns the filters that pass `lowHz` to `highHz`, with slopes of 12 dB per octave. */
export function createPassband(lowHz: number | Signal, highHz: number | Signal): Filter[] {
  return [
    { type: 'highpass', frequencyHz: lowHz },
    { type: 'lowpass', frequencyHz: highHz },
  ];
}
