import { getPercent } from './get-percent';

test.each([
  [0, 0, 0],
  [1, 250, 1],
  [2, 3, 67],
  [249, 250, 99],
  [250, 250, 100],
])('gives %i of %i as %i percent', (count, total, expectedPercent) => {
  expect(getPercent(count, total)).toBe(expectedPercent);
});
