import type { Random } from '../../seeded-random';
import type { Stereo } from '../dsp/stereo';
import { renderNoiseLoop } from '../sources/noise';

/** White noise integrated to -6 dB per octave, without the inaudible energy below 30 Hz. */
export function renderBrownNoise(random: Random): Stereo {
  // A two-pole band-pass filter is an integrator above its center frequency.
  return renderNoiseLoop(random, {
    filters: [
      { type: 'bandpass', frequencyHz: 20 },
      { type: 'highpass', frequencyHz: 30 },
    ],
    correlation: 0.5,
  });
}
