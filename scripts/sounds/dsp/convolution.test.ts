import { convolveSignal } from './convolution';

test('wraps the convolution tail to the start of the signal', () => {
  const signal = Float32Array.of(0, 0, 0, 0, 1, 0, 0, 2);

  const output = convolveSignal(signal, Float32Array.of(4, 2, 1));

  expect([...output]).toEqual([4, 2, 0, 0, 4, 2, 1, 8].map((value) => expect.closeTo(value)));
});
