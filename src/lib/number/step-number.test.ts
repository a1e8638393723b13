import { stepNumber } from './step-number';

const RANGE = { min: 1, max: 180, step: 5 };

test('steps up to the next multiple of the step', () => {
  expect(stepNumber(1, 1, RANGE)).toBe(5);
});

test('stops at the minimum', () => {
  expect(stepNumber(5, -1, RANGE)).toBe(1);
});

test('returns an out-of-range value to the range', () => {
  expect(stepNumber(900, -1, RANGE)).toBe(180);
});

test('starts from the minimum without a value', () => {
  expect(stepNumber(null, 1, RANGE)).toBe(1);
});

test('steps by a fraction without float error', () => {
  expect(stepNumber(0.2, 1, { min: 0, max: 1, step: 0.1 })).toBe(0.3);
});
