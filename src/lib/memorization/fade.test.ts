import { getNextHiddenPercent, selectHiddenIndexes } from './fade';
import { buildTextPassage } from '../../../test/builders/memorization-builders';

function listHiddenIndexes(wordCount, hiddenPercent) {
  return [...selectHiddenIndexes(Array(wordCount).fill(0), hiddenPercent)];
}

test.each([
  ['16 words in short lines', 'Snow falls,\n'.repeat(8), [0, 4, 8, 12, 16]],
  ['a Chinese poem', '床前明月光，疑是地上霜。\n举头望明月，\n低头思故乡。', [0, 5, 10, 15, 20]],
])('hides a quarter of %s at each level', (_, text, expectedCounts) => {
  const wordCount = buildTextPassage(text).words.length;

  const counts = [0, 25, 50, 75, 100].map(
    (percent) => listHiddenIndexes(wordCount, percent).length,
  );

  expect(counts).toEqual(expectedCounts);
});

test.each([
  [50, 25],
  [75, 50],
  [100, 75],
])('at %i percent still hides the words of %i percent', (higherPercent, lowerPercent) => {
  expect(listHiddenIndexes(23, higherPercent)).toEqual(
    expect.arrayContaining(listHiddenIndexes(23, lowerPercent)),
  );
});

test('hides one word in each group of four at the first level', () => {
  expect(listHiddenIndexes(16, 25).map((index) => Math.floor(index / 4))).toEqual([0, 1, 2, 3]);
});

test('hides the same words each time', () => {
  expect(listHiddenIndexes(23, 50)).toEqual(listHiddenIndexes(23, 50));
});

test('hides the most missed words first', () => {
  expect([...selectHiddenIndexes([0, 0, 0, 0, 1, 2, 0, 3], 25)]).toEqual([7, 5]);
});

test.each([
  [20, 0, 25],
  [2, 0, 50],
  [1, 0, 100],
  [1, 25, undefined],
  [20, 100, undefined],
])('advances %i words from %i percent to %s', (wordCount, hiddenPercent, expectedPercent) => {
  expect(getNextHiddenPercent(wordCount, hiddenPercent)).toBe(expectedPercent);
});
