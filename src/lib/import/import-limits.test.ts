import { hasTooManyCards, isNotesTextTooLarge } from './import-limits';

test.each([
  ['a', 5_242_880, false],
  ['a', 5_242_881, true],
  ['я', 2_621_440, false],
  ['я', 2_621_441, true],
  ['学', 1_747_627, true],
  ['😀', 1_310_720, false],
])('isNotesTextTooLarge for "%s" repeated %i times is %s', (character, count, expected) => {
  expect(isNotesTextTooLarge(character.repeat(count))).toBe(expected);
});

test.each([
  [50_000, false],
  [50_001, true],
])('hasTooManyCards for %i cards is %s', (cardCount, expected) => {
  const cards = Array(cardCount).fill({ front: 'uno', back: 'one' });

  expect(hasTooManyCards({ cards, skippedLines: [] })).toBe(expected);
});
