import { applyAnswerResult, getKnownPercent } from './mastery';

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

test.each([
  [{ known: 0, learning: 0, new: 0 }, 0],
  [{ known: 1, learning: 0, new: 999 }, 1],
  [{ known: 74, learning: 24, new: 22 }, 62],
  [{ known: 999, learning: 1, new: 0 }, 99],
  [{ known: 3, learning: 0, new: 0 }, 100],
])('rounds %j to %i percent known', (counts, expectedPercent) => {
  expect(getKnownPercent(counts)).toBe(expectedPercent);
});
