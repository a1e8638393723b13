import { SAMPLE_RATE_HZ, type Signal } from './signal';

type Spectrum = { real: Float64Array; imaginary: Float64Array };

/** Returns the spectrum of `signal`, zero-padded to `size` samples. */
export function computeFft(signal: Signal, size: number): Spectrum {
  if (!Number.isInteger(Math.log2(size))) {
    throw new RangeError(`size must be a power of two, received ${size}`);
  }
  const real = new Float64Array(size);
  real.set(signal);
  return transformComplex({ real, imaginary: new Float64Array(size) });
}

export function computeInverseFft({ real, imaginary }: Spectrum): Signal {
  // Swapping the two parts before and after a forward transform inverts it.
  const swapped = transformComplex({ real: imaginary, imaginary: real });
  return new Float32Array(swapped.imaginary).map((sample) => sample / real.length);
}

export function multiplySpectra(left: Spectrum, right: Spectrum): Spectrum {
  const real = new Float64Array(left.real.length);
  const imaginary = new Float64Array(left.real.length);
  for (let bin = 0; bin < real.length; bin++) {
    const leftReal = left.real[bin] ?? 0;
    const leftImaginary = left.imaginary[bin] ?? 0;
    const rightReal = right.real[bin] ?? 0;
    const rightImaginary = right.imaginary[bin] ?? 0;
    real[bin] = leftReal * rightReal - leftImaginary * rightImaginary;
    imaginary[bin] = leftReal * rightImaginary + leftImaginary * rightReal;
  }
  return { real, imaginary };
}

/** Returns the absolute frequency of `bin`. Bins above `size / 2` mirror those below. */
export function getBinFrequencyHz(bin: number, size: number): number {
  return (Math.min(bin, size - bin) * SAMPLE_RATE_HZ) / size;
}

/** Stockham radix-2 FFT: each pass merges pairs of `span`-point transforms into a second buffer. */
function transformComplex({ real, imaginary }: Spectrum): Spectrum {
  const size = real.length;
  let input: Spectrum = { real: real.slice(), imaginary: imaginary.slice() };
  let output: Spectrum = { real: new Float64Array(size), imaginary: new Float64Array(size) };

  for (let span = 1, stride = size / 2; span < size; span *= 2, stride >>= 1) {
    for (let bin = 0; bin < span; bin++) {
      const cosine = Math.cos((Math.PI * bin) / span);
      const sine = -Math.sin((Math.PI * bin) / span);
      for (let lower = bin * stride; lower < (bin + 1) * stride; lower++) {
        const upper = lower + span * stride;
        const even = lower + bin * stride;
        const odd = even + stride;
        const oddReal = (input.real[odd] ?? 0) * cosine - (input.imaginary[odd] ?? 0) * sine;
        const oddImaginary = (input.real[odd] ?? 0) * sine + (input.imaginary[odd] ?? 0) * cosine;
        output.real[lower] = (input.real[even] ?? 0) + oddReal;
        output.real[upper] = (input.real[even] ?? 0) - oddReal;
        output.imaginary[lower] = (input.imaginary[even] ?? 0) + oddImaginary;
        output.imaginary[upper] = (input.imaginary[even] ?? 0) - oddImaginary;
      }
    }
    [input, output] = [output, input];
  }
  return input;
}
