import { convolveSignal } from './convolution';
import { getHannGain } from './envelope';
import { computeFft, computeInverseFft, getBinFrequencyHz } from './fft';
import { convertDbToGain } from './level';
import { applyGain, delaySignal, interpolateValues, SAMPLE_RATE_HZ, type Signal } from './signal';
import { mapChannels, type Stereo } from './stereo';

export const OCTAVE_CENTERS_HZ = [62.5, 125, 250, 500, 1000, 2000, 4000, 8000, 16_000] as const;

const FFT_SIZE = 8192;
const HANN_WINDOW = new Float32Array(FFT_SIZE).map((_, index) => getHannGain(index / FFT_SIZE));

/** Returns the fractional index of an FFT `bin` in `OCTAVE_CENTERS_HZ`. */
function getOctaveIndex(bin: number): number {
  return Math.log2(getBinFrequencyHz(bin, FFT_SIZE) / OCTAVE_CENTERS_HZ[0]);
}

/** Returns the power of each octave band, in dB relative to the strongest band. */
export function measureOctaveLevels(channels: readonly Signal[]): number[] {
  const powers = OCTAVE_CENTERS_HZ.map(() => 0);
  for (const channel of channels) {
    for (let endIndex = FFT_SIZE; endIndex <= channel.length; endIndex += FFT_SIZE / 2) {
      const frame = applyGain(channel.subarray(endIndex - FFT_SIZE, endIndex), HANN_WINDOW);
      const { real, imaginary } = computeFft(frame, FFT_SIZE);
      for (let bin = 1; bin < FFT_SIZE / 2; bin++) {
        const band = Math.round(getOctaveIndex(bin));
        if (band < 0) continue;
        powers[band] = (powers[band] ?? 0) + (real[bin] ?? 0) ** 2 + (imaginary[bin] ?? 0) ** 2;
      }
    }
  }
  const maxPower = Math.max(...powers);
  return powers.map((power) => 10 * Math.log10(power / maxPower));
}

/** Moves the octave levels of `loop` towards `targetLevelsDb` with a smooth zero-phase filter. */
export function equalizeOctaves(loop: Stereo, targetLevelsDb: readonly number[]): Stereo {
  const gainsDb = measureOctaveLevels(loop).map(
    (levelDb, band) => (targetLevelsDb[band] ?? levelDb) - levelDb,
  );
  const real = new Float64Array(FFT_SIZE).map((_, bin) =>
    convertDbToGain(interpolateValues(gainsDb, getOctaveIndex(bin) / (gainsDb.length - 1))),
  );
  const latencySec = FFT_SIZE / 2 / SAMPLE_RATE_HZ;
  const kernel = computeInverseFft({ real, imaginary: new Float64Array(FFT_SIZE) });
  const impulseResponse = applyGain(delaySignal(kernel, latencySec), HANN_WINDOW);
  return mapChannels(loop, (channel) =>
    delaySignal(convolveSignal(channel, impulseResponse), -latencySec),
  );
}
