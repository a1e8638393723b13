import { isNotesTextTooLarge } from './import-limits';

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
