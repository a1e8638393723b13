import { applyAnswerResult } from './mastery';

function applyResults(results) {
  return results.reduce(({ missBitmask }, result) => applyAnswerResult(missBitmask, result), {
    missBitmask: 0,
  });
}

test.each([
  ['recalled', 'known'],
  ['recognized', 'learning'],
  ['missed', 'learning'],
])('makes a %s card %s', (result, expectedLevel) => {
  expect(applyResults([result]).masteryLevel).toBe(expectedLevel);
});

test.each([
  [['missed'], true],
  [['missed', 'recalled'], false],
  [['missed', 'missed', 'recalled', 'recalled', 'recalled'], true],
  [['missed', 'missed', 'recalled', 'recalled', 'recalled', 'recalled'], false],
])('sets isWeak after %j to %s', (results, expected) => {
  expect(applyResults(results).isWeak).toBe(expected);
});
