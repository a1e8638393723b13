import { getStepProgress } from './timeline';

const TIMELINE = { leadInMs: 3000, stepDurationsMs: [10_000, 20_000] };

test.each([
  [-3000, { stepIndex: -1, remainingMs: 3000, fraction: 0 }],
  [0, { stepIndex: 0, remainingMs: 10_000, fraction: 0 }],
  [10_000, { stepIndex: 1, remainingMs: 20_000, fraction: 0 }],
  [25_000, { stepIndex: 1, remainingMs: 5000, fraction: 0.75 }],
  [30_000, { stepIndex: 2, remainingMs: 0, fraction: 1 }],
])('maps position %d ms to %j', (positionMs, expectedProgress) => {
  expect(getStepProgress(TIMELINE, positionMs)).toEqual(expectedProgress);
});
