import { computeFft, computeInverseFft, multiplySpectra } from './fft';
import { addSignal, SAMPLE_RATE_HZ, type Signal } from './signal';

/** Convolves circularly by overlap-add: the tail past the end of `signal` wraps to its start. */
export function convolveSignal(signal: Signal, impulseResponse: Signal): Signal {
  const fftSize = 2 ** Math.ceil(Math.log2(2 * impulseResponse.length));
  const blockSize = fftSize - impulseResponse.length;
  const frequencyResponse = computeFft(impulseResponse, fftSize);
  const output = new Float32Array(signal.length);

  for (let startIndex = 0; startIndex < signal.length; startIndex += blockSize) {
    const spectrum = computeFft(signal.subarray(startIndex, startIndex + blockSize), fftSize);
    const block = computeInverseFft(multiplySpectra(spectrum, frequencyResponse));
    addSignal(output, block, startIndex / SAMPLE_RATE_HZ);
  }
  return output;
}
