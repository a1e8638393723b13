import { getChunkCount, getChunkRange } from './chunks';

test.each([
  [0, 0],
  [20, 1],
  [21, 2],
  [45, 3],
])('splits %i cards into %i chunks of 20', (cardCount, expectedCount) => {
  expect(getChunkCount(cardCount, 20)).toBe(expectedCount);
});

test('ends the last chunk at the last card', () => {
  expect(getChunkRange(2, 45, 20)).toEqual({ startIndex: 40, endIndex: 45 });
});
