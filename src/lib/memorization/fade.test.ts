import { selectHiddenWords } from './fade';

function listHiddenIndexes(wordCount, hiddenPercent) {
  const words = Array.from({ length: wordCount }, (_, index) => ({ index }));
  return [...selectHiddenWords(words, hiddenPercent)].map(({ index }) => index);
}

test.each([
  [0, 0],
  [25, 5],
  [50, 10],
  [75, 15],
  [100, 20],
])('at %i percent hides %i of 20 words', (hiddenPercent, expectedCount) => {
  expect(listHiddenIndexes(20, hiddenPercent)).toHaveLength(expectedCount);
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

test('hides the same words each time', () => {
  expect(listHiddenIndexes(23, 50)).toEqual(listHiddenIndexes(23, 50));
});

test('hides the only word at the first step', () => {
  expect(listHiddenIndexes(1, 25)).toEqual([0]);
});
