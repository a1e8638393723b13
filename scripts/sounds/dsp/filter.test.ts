import { applyFilter } from './filter';
import { getPeak } from './level';
import { renderSignal } from './signal';

test('attenuates a sine at the low-pass cutoff by 3 dB', () => {
  const sine = renderSignal(0.1, (timeSec) => Math.sin(2 * Math.PI * 1000 * timeSec));

  const filtered = applyFilter(sine, { type: 'lowpass', frequencyHz: 1000 });

  expect(getPeak([filtered])).toBeCloseTo(0.707, 2);
});

test('starts a filtered loop without a transient', () => {
  const constant = new Float32Array(4410).fill(1);

  const filtered = applyFilter(constant, { type: 'lowpass', frequencyHz: 100 });

  expect(filtered[0]).toBeCloseTo(1, 4);
});
