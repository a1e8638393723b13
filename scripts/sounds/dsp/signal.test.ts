import { addSignal, delaySignal, interpolateValues } from './signal';

const SAMPLE_SEC = 1 / 44_100;

test('wraps the tail of an added signal to the start of the target', () => {
  const target = new Float32Array(4);

  addSignal(target, Float32Array.of(1, 2, 3), 3 * SAMPLE_SEC);

  expect([...target]).toEqual([2, 3, 0, 1]);
});

test('advances a signal circularly on a negative delay', () => {
  expect([...delaySignal(Float32Array.of(1, 2, 3, 4), -SAMPLE_SEC)]).toEqual([2, 3, 4, 1]);
});

test('interpolates between the two nearest values', () => {
  expect(interpolateValues([0, 10, 30], 0.75)).toBe(20);
});
