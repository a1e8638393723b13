import { limitPeaks } from './level';

test('limits a large sample to the ceiling', () => {
  expect(limitPeaks(Float32Array.of(-10), -6)[0]).toBeCloseTo(-0.501, 3);
});

test('leaves a sample under half of the ceiling unchanged', () => {
  expect(limitPeaks(Float32Array.of(0.125), -6)[0]).toBe(0.125);
});
